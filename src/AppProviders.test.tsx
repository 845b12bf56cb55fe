import { PROJECT_ROW_NAME } from '@dev/testing/appFlows';
import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import { seedProject, seedSettings } from '@dev/testing/seedProjects';
import { getButton, pressButton } from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

import { PALETTES } from '@/theme/tokens';

const createUnreadableServices = async () => {
  const services = createTestServices();
  await seedProject(services);
  const readEntries = jest
    .spyOn(services.storage, 'readEntries')
    .mockRejectedValue(new Error('Database is locked'));
  return { services, readEntries };
};

it('renders no text and keeps the splash screen until the stores have loaded', async () => {
  const services = createTestServices();
  jest
    .spyOn(services.storage, 'readEntries')
    .mockReturnValue(new Promise(() => {}));

  await renderApp(services);

  expect(screen.queryAllByText(/./)).toEqual([]);
  expect(services.appearance.isSplashScreenVisible).toBe(true);
});

it('hides the splash screen once Home is rendered', async () => {
  const { appearance } = await renderApp();

  expect(appearance.isSplashScreenVisible).toBe(false);
});

it('sets the window color once, for the stored theme', async () => {
  const services = createTestServices();
  seedSettings(services, { theme: 'dark' });
  const setWindowColor = jest.spyOn(services.appearance, 'setWindowColor');

  await renderApp(services);

  expect(setWindowColor.mock.calls).toEqual([[PALETTES.dark.background]]);
});

it('replaces the splash screen with an error when the load fails', async () => {
  const { services } = await createUnreadableServices();

  await renderApp(services);

  expect(screen.getByText('Couldn’t load your projects')).toBeVisible();
  expect(services.appearance.isSplashScreenVisible).toBe(false);
});

it('modifies no record or file when the load fails', async () => {
  const { services } = await createUnreadableServices();
  const entries = [...services.storage.entries];
  const paths = [...services.fileSystem.files.keys()];

  await renderApp(services);

  expect([...services.storage.entries]).toEqual(entries);
  expect([...services.fileSystem.files.keys()]).toEqual(paths);
});

it('shows the projects on Try again after a failed load', async () => {
  const { services, readEntries } = await createUnreadableServices();
  await renderApp(services);
  readEntries.mockRestore();

  await pressButton('Try again');

  expect(getButton(PROJECT_ROW_NAME)).toBeVisible();
});
