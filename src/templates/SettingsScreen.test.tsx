import {
  createTestServices,
  type TestServices,
} from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import {
  getStoredProjects,
  seedProject,
  seedSettings,
} from '@dev/testing/seedProjects';
import {
  pressButton,
  queryButton,
  selectOption,
} from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { PALETTES } from '@/theme/tokens';

const renderSettings = (services?: TestServices) =>
  renderApp(services, { initialUrl: '/settings' });

const renderWithProjects = async () => {
  const services = createTestServices();
  await seedProject(services);
  await seedProject(services);
  return renderSettings(services);
};

describe('appearance', () => {
  it('defaults to System', async () => {
    await renderSettings();

    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });

  it('applies Dark to the text, the status bar and the system views', async () => {
    const { appearance } = await renderSettings();

    await selectOption('Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: PALETTES.dark.text,
    });
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
      'light-content',
    );
    expect(appearance).toMatchObject({
      themePreference: 'dark',
      windowColor: PALETTES.dark.background,
    });
  });

  it('restores the theme after a restart', async () => {
    const services = await renderSettings();
    await selectOption('Dark');

    await renderSettings(services);

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('reverts with an error when the disk is full', async () => {
    const { storage } = await renderSettings();
    storage.isDiskFull = true;

    await selectOption('Dark');

    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });
});

describe('purchase', () => {
  it('opens the paywall', async () => {
    await renderSettings();

    await pressButton('Unlock unlimited saves');

    expect(screen).toHavePathname('/paywall');
  });

  it.each([
    [{ purchaseState: 'restorable' }, 'Your purchase is restored.'],
    [{ purchaseState: 'none' }, /No earlier purchase was found/],
    [{ behavior: 'unavailable' }, /Store unavailable/],
  ] as const)(
    'reports a restore with the store %j',
    async (billing, expectedMessage) => {
      await renderSettings(createTestServices({ billing }));

      await pressButton('Restore purchases');

      expect(screen.getByText(expectedMessage)).toBeVisible();
    },
  );
});

describe('about', () => {
  it('shows the disclaimer', async () => {
    await renderSettings();

    expect(screen.getByText(/Bingkai is independent/)).toBeVisible();
  });

  it('shows appVersion', async () => {
    const { device } = await renderSettings();

    expect(screen.getByText(`Version ${device.appVersion}`)).toBeVisible();
  });

  it('shows the dismissed disclaimer on Home again', async () => {
    const services = createTestServices();
    seedSettings(services, { disclaimerDismissed: true });
    await renderSettings(services);

    await pressButton('Show this notice on Home');

    expect(screen).toHavePathname('/');
    expect(screen.getByText(/not a government app/)).toBeVisible();
  });

  it('shares the diagnostics as a text file', async () => {
    const { sharing } = await renderSettings();

    await pressButton(/^Share diagnostics/);

    expect(sharing.sharedFiles).toMatchObject([{ mimeType: 'text/plain' }]);
  });

  it('opens the Privacy page', async () => {
    await renderSettings();

    await pressButton('Privacy');

    expect(screen).toHavePathname('/privacy');
  });

  it('shows a message when openUrl rejects', async () => {
    const { linking } = await renderSettings();
    jest
      .spyOn(linking, 'openUrl')
      .mockRejectedValueOnce(new Error('No browser'));

    await pressButton(/^Check official guidance/);

    expect(screen.getByText(/Couldn’t open that/)).toBeOnTheScreen();
  });
});

describe('Delete all projects', () => {
  it('deletes every record and file', async () => {
    const services = await renderWithProjects();
    await services.fileSystem.writeTemporaryFile(
      'capture.jpg',
      new Uint8Array(1),
    );

    await pressButton('Delete all projects');
    await pressButton('Delete');

    expect(getStoredProjects(services)).toEqual([]);
    expect(services.fileSystem.files.size).toBe(0);
    expect(services.fileSystem.temporaryFiles.size).toBe(0);
  });

  it('reports success', async () => {
    await renderWithProjects();
    await pressButton('Delete all projects');

    await pressButton('Delete');

    expect(screen.getByText('All projects deleted')).toBeOnTheScreen();
  });

  it('is disabled without projects', async () => {
    await renderSettings();

    expect(screen.getByText('Nothing to delete')).toBeVisible();
    expect(queryButton(/^Delete all projects/)).toBeNull();
  });

  it('deletes a damaged record when there is no other project', async () => {
    const { storage } = await renderSettings(
      createTestServices({ storageEntries: { 'projects/damaged': '{' } }),
    );
    await pressButton('Delete all projects');

    await pressButton('Delete');

    expect(storage.entries.has('projects/damaged')).toBe(false);
  });

  it('deletes nothing on Cancel', async () => {
    const services = await renderWithProjects();
    await pressButton('Delete all projects');

    await pressButton('Cancel');

    expect(getStoredProjects(services)).toHaveLength(2);
  });

  it('reports no success when deleteFile rejects', async () => {
    const { fileSystem } = await renderWithProjects();
    jest
      .spyOn(fileSystem, 'deleteFile')
      .mockRejectedValueOnce(new Error('I/O error'));
    await pressButton('Delete all projects');

    await pressButton('Delete');

    expect(screen.getByText(/Couldn’t finish deleting/)).toBeOnTheScreen();
    expect(screen.queryByText('All projects deleted')).toBeNull();
  });
});
