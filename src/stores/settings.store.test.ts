import { createFakeStorage, type FakeStorage } from '@dev/storage.fake';

import { createErrorLogService } from '@/services/errorLog.service';

import { createSettingsStore, type SettingsStore } from './settings.store';

const loadStore = async (storage: FakeStorage): Promise<SettingsStore> => {
  const store = createSettingsStore({
    storage,
    errorLog: createErrorLogService(),
  });
  await store.load();
  return store;
};

describe('createSettingsStore', () => {
  it('returns the defaults for empty storage', async () => {
    expect((await loadStore(createFakeStorage())).getState()).toEqual({
      language: 'system',
      theme: 'system',
      disclaimerDismissed: false,
      freeExportsUsed: 0,
      cameraFacing: 'front',
      timerDelay: 0,
    });
  });

  it('stores concurrent changes', async () => {
    const storage = createFakeStorage();
    const store = await loadStore(storage);

    await Promise.all([
      store.setLanguage('de'),
      store.setTheme('dark'),
      store.setDisclaimerDismissed(true),
    ]);

    expect((await loadStore(storage)).getState()).toMatchObject({
      language: 'de',
      theme: 'dark',
      disclaimerDismissed: true,
    });
  });

  it('never decreases freeExportsUsed', async () => {
    const store = await loadStore(createFakeStorage());
    await store.raiseFreeExportsUsed(2);

    await store.raiseFreeExportsUsed(1);

    expect(store.getState().freeExportsUsed).toBe(2);
  });

  it('uses the default for an invalid setting and keeps the others', async () => {
    const storage = createFakeStorage({
      initialEntries: [
        ['settings/language', '{"version":1,"value":"xx"}'],
        ['settings/theme', '{"version":1,"value":"dark"}'],
      ],
    });

    expect((await loadStore(storage)).getState()).toMatchObject({
      language: 'system',
      theme: 'dark',
    });
  });

  it('does not overwrite a setting in an unknown format when another changes', async () => {
    const text = '{"version":2,"value":[1]}';
    const storage = createFakeStorage({
      initialEntries: [['settings/freeExportsUsed', text]],
    });

    await (await loadStore(storage)).setTheme('dark');

    expect(storage.entries.get('settings/freeExportsUsed')).toBe(text);
  });
});
