import { importSample } from '@dev/testing/appFlows';
import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import {
  getStoredProjects,
  getStoredVisa,
  seedProject,
  seedSettings,
} from '@dev/testing/seedProjects';
import { seedTravelers } from '@dev/testing/seedTravelers';
import { changeAppState } from '@dev/testing/systemEvents';
import {
  getButton,
  performAccessibilityAction,
  pressButton,
} from '@dev/testing/userActions';
import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { TEMPORARY_FILE_LIFETIME_MS } from '@/types/services';

const getRows = () => screen.getAllByTestId('project-row');

const getRowLabels = () =>
  getRows().map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

const getThumbnails = () =>
  screen.queryAllByTestId('thumbnail', { includeHiddenElements: true });

const renderHome = async (projectsByName = { Alex: [{}] }) =>
  renderApp(await seedTravelers(projectsByName));

describe('first run', () => {
  it.each([
    [0, /^Two saves free/],
    [1, '1 free save left'],
    [2, 'No free saves left'],
  ])(
    'shows the free saves after %i exports',
    async (freeExportsUsed, expectedText) => {
      const services = createTestServices();
      seedSettings(services, { freeExportsUsed });

      await renderApp(services);

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  it('shows no free saves to an unlocked user', async () => {
    await renderApp(
      createTestServices({ billing: { purchaseState: 'synced' } }),
    );

    expect(screen.queryByText(/free/)).toBeNull();
  });

  it('keeps the banner dismissed after a restart', async () => {
    const services = await renderApp();

    await pressButton('Hide this notice');
    await renderApp(services);

    expect(screen.queryByText(/not a government app/)).toBeNull();
  });
});

it('deletes expired temporary files on focus', async () => {
  const { fileSystem } = await renderApp();
  await pressButton('Settings');
  await fileSystem.writeTemporaryFile('shared.zip', new Uint8Array(1));
  jest.setSystemTime(Date.now() + TEMPORARY_FILE_LIFETIME_MS);

  await pressButton('Back');

  expect(fileSystem.temporaryFiles.size).toBe(0);
});

describe('project list', () => {
  it('lists traveler, kind, date and status, newest first', async () => {
    await renderHome({
      Alex: [{ fields: { status: 'saved' } }, { kind: 'passport' }],
      Sam: [{ fields: { status: 'shared' } }],
    });

    expect(getRowLabels()).toEqual([
      'Sam, Visa photo, Mar 5, 2026, Shared',
      'Alex, Passport page, Mar 5, 2026, Draft',
      'Alex, Visa photo, Mar 5, 2026, Saved',
    ]);
  });

  it('adds the worst warning to the status of a saved project', async () => {
    await renderHome({
      Alex: [
        { sampleId: 'landscape', isJudged: true, fields: { status: 'saved' } },
      ],
    });

    expect(getRows()[0]).toHaveAccessibleName(
      /, Saved, Face not found, Retake$/,
    );
  });

  it('updates the date when the app becomes active on the next day', async () => {
    const services = createTestServices();
    await seedProject(services);
    await renderApp(services);
    expect(getRows()[0]).toHaveAccessibleName(/, Today,/);

    jest.setSystemTime(addDays(Date.now(), 1));
    await changeAppState('active');

    expect(getRows()[0]).toHaveAccessibleName(/, Yesterday,/);
  });

  it('shows the thumbnail of a new draft on return from the editor', async () => {
    const services = await renderApp();
    await importSample('visa', 'portrait');

    await pressButton('Back');

    expect(getThumbnails().map(({ props }) => props.source[0].uri)).toContain(
      services.fileSystem.getUri(getStoredVisa(services).thumbnailPath!),
    );
  });

  it('opens the editor from a row', async () => {
    const services = await renderHome();

    await pressButton(/^Alex, Visa photo/);

    expect(screen).toHavePathname(`/editor/${getStoredVisa(services).id}`);
  });

  it('removes a thumbnail that fails to load', async () => {
    await renderHome();

    getThumbnails().forEach((thumbnail) =>
      fireEvent(thumbnail, 'error', { nativeEvent: { error: 'No such file' } }),
    );

    expect(getThumbnails()).toEqual([]);
  });

  it('reports a damaged record and lists the others', async () => {
    const services = createTestServices({
      storageEntries: { 'projects/damaged': '{"version":' },
    });
    await seedProject(services);

    await renderApp(services);

    expect(screen.getByText(/Some projects are damaged/)).toBeVisible();
    expect(getRows()).toHaveLength(1);
  });

  it('virtualizes 100 travelers and 1,000 projects', async () => {
    await renderHome(
      Object.fromEntries(
        Array.from({ length: 100 }, (_, index) => [
          `Person ${index}`,
          Array(10).fill({}),
        ]),
      ),
    );

    expect(getRows().length).toBeLessThanOrEqual(14);
    expect(screen.getAllByRole('radio').length).toBeLessThanOrEqual(14);
  });
});

describe('project deletion', () => {
  const requestDeletion = () =>
    performAccessibilityAction(/^Alex, Visa photo/, 'delete');

  it('shows the project’s title in the dialog', async () => {
    await renderHome();
    await pressButton('Options for Alex · Visa photo');

    await pressButton('Delete project');

    expect(screen.getByText(/^“Alex · Visa photo” and/)).toBeOnTheScreen();
  });

  it('deletes only the selected project', async () => {
    const services = await renderHome({ Alex: [{}], Sam: [{}] });
    await requestDeletion();

    await pressButton('Delete');

    expect(getStoredProjects(services)).toMatchObject([{ travelerId: 'Sam' }]);
  });

  it('keeps the project on Cancel', async () => {
    await renderHome();
    await requestDeletion();

    await pressButton('Cancel');

    expect(getButton(/^Alex, Visa photo/)).toBeVisible();
  });

  it('shows an error when removeItem rejects', async () => {
    const { storage } = await renderHome();
    jest
      .spyOn(storage, 'removeItem')
      .mockRejectedValueOnce(new Error('I/O error'));
    await requestDeletion();

    await pressButton('Delete');

    expect(screen.getByText(/Couldn’t finish deleting/)).toBeOnTheScreen();
  });
});
