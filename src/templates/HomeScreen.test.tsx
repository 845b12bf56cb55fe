import { importSample, PROJECT_ROW_NAME } from '@dev/testing/appFlows';
import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import {
  getStoredProjects,
  getStoredVisa,
  seedProject,
  seedSettings,
} from '@dev/testing/seedProjects';
import {
  advanceTime,
  getButton,
  performAccessibilityAction,
  pressButton,
  queryButton,
} from '@dev/testing/userActions';
import { fireEvent, screen } from '@testing-library/react-native';

const DIALOG_FADE_MS = 500;

const getRows = () => screen.getAllByRole('button', { name: PROJECT_ROW_NAME });

const getThumbnails = () =>
  screen.queryAllByTestId('thumbnail', { includeHiddenElements: true });

const getThumbnailUris = (): string[] =>
  getThumbnails().map(({ props }) => props.source[0].uri);

const renderHome = async (projectCount = 1) => {
  const services = createTestServices();
  for (let index = 0; index < projectCount; index += 1)
    await seedProject(services);
  return renderApp(services);
};

it('saves a JPG in five taps', async () => {
  const { photoLibrary } = await renderApp();

  await pressButton('Create visa photo');
  await pressButton(/^Choose from library/);
  await pressButton('Photo 1');
  await pressButton('Preview');
  await pressButton('Save JPG');

  expect(photoLibrary.savedPhotos).toHaveLength(1);
});

it.each([
  [0, '2 free saves left'],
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

it('shows no free-save count to an unlocked user', async () => {
  await renderApp(createTestServices({ billing: { purchaseState: 'synced' } }));

  expect(screen.queryByText(/free save/)).toBeNull();
});

it('keeps the disclaimer dismissed after a restart', async () => {
  const services = await renderApp();
  expect(screen.getByText(/Bingkai is independent/)).toBeVisible();

  await pressButton('Hide this notice');
  await renderApp(services);

  expect(screen.queryByText(/Bingkai is independent/)).toBeNull();
});

describe('project list', () => {
  it('lists kind, traveler, date and status, newest first', async () => {
    const services = createTestServices();
    await seedProject(services, {
      fields: {
        createdAt: '2026-03-05T12:00:00.000Z',
        status: 'saved',
        travelerName: 'Alex',
      },
    });
    await seedProject(services, {
      kind: 'passport',
      fields: { createdAt: '2026-04-07T12:00:00.000Z' },
    });

    await renderApp(services);

    const [newest, oldest] = getRows();
    expect(newest).toHaveAccessibleName(/^Passport page, Draft, .*Apr.*2026/);
    expect(oldest).toHaveAccessibleName(
      /^Visa photo, Saved, Alex, .*Mar.*2026/,
    );
  });

  it('shows the latest project of each kind on its card', async () => {
    const services = createTestServices();
    await seedProject(services, {
      fields: { createdAt: '2026-03-05T12:00:00.000Z' },
    });
    await seedProject(services, { fields: { status: 'saved' } });

    await renderApp(services);

    expect(getButton('Visa photo, Saved')).toBeVisible();
    expect(getButton('Passport page, Not created yet')).toBeVisible();
  });

  it('shows a new draft with its thumbnail on return from the editor', async () => {
    const services = await renderApp();
    await importSample('visa', 'portrait');

    await pressButton('Back');

    expect(getRows()).toHaveLength(1);
    expect(getThumbnailUris()).toContain(
      services.fileSystem.getUri(getStoredVisa(services).thumbnailPath!),
    );
  });

  it('opens the editor from a row', async () => {
    await renderHome();

    await pressButton(PROJECT_ROW_NAME);

    expect(screen.getByText('Head size OK')).toBeVisible();
  });

  it('replaces a thumbnail that fails to load with the illustration', async () => {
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

  it.each([10, 100, 1000])(
    'mounts at most 14 rows of %i projects',
    async (projectCount) => {
      await renderHome(projectCount);

      expect(getRows().length).toBeLessThanOrEqual(14);
    },
  );

  it('loads thumbnails and never a source', async () => {
    await renderHome(10);

    const uris = getThumbnailUris();
    expect(uris.length).toBeGreaterThan(0);
    expect(uris.filter((uri) => !uri.includes('-thumbnail-'))).toEqual([]);
  });
});

describe('deletion', () => {
  it('deletes only the chosen project through the accessibility action', async () => {
    const services = createTestServices();
    await seedProject(services, { fields: { travelerName: 'Alex' } });
    const otherProject = await seedProject(services);
    await renderApp(services);

    await performAccessibilityAction(/, Alex,/, 'delete');
    await pressButton('Delete');

    expect(getRows()).toHaveLength(1);
    expect(getStoredProjects(services)).toMatchObject([
      { id: otherProject.id },
    ]);
  });

  it('asks for confirmation after a long press', async () => {
    await renderHome();

    fireEvent(getButton(PROJECT_ROW_NAME), 'longPress');
    await advanceTime(DIALOG_FADE_MS);

    expect(screen.getByText('Delete this project?')).toBeOnTheScreen();
  });

  it('keeps the project on Cancel', async () => {
    const services = await renderHome();
    await performAccessibilityAction(PROJECT_ROW_NAME, 'delete');

    await pressButton('Cancel');
    await advanceTime(DIALOG_FADE_MS);

    expect(queryButton('Delete')).toBeNull();
    expect(getStoredProjects(services)).toHaveLength(1);
  });

  it('keeps the row and shows a message when deleting fails', async () => {
    const { storage } = await renderHome();
    jest
      .spyOn(storage, 'removeItem')
      .mockRejectedValueOnce(new Error('I/O error'));
    await performAccessibilityAction(PROJECT_ROW_NAME, 'delete');

    await pressButton('Delete');
    await advanceTime(DIALOG_FADE_MS);

    expect(screen.getByText(/Couldn’t finish deleting/)).toBeOnTheScreen();
    expect(getRows()).toHaveLength(1);
  });
});
