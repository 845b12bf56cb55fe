import { waitForPaywallClose } from '@dev/testing/appFlows';
import { renderApp } from '@dev/testing/renderApp';
import { getStoredProjects, seedSettings } from '@dev/testing/seedProjects';
import { seedTravelers } from '@dev/testing/seedTravelers';
import { getAnnouncements } from '@dev/testing/systemEvents';
import {
  flushPendingUpdates,
  getButton,
  pressButton,
} from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

const VISA = { isJudged: true };
const TWO_TRAVELERS = { Alex: [VISA], Sam: [VISA] };

const waitForChecks = async () => {
  while (screen.queryByText(/^Checking file/)) await flushPendingUpdates();
};

const openExportSheet = async (services) => {
  await renderApp(services);
  await pressButton('Export all');
  await waitForChecks();
  return services;
};

const getEntryNames = ({ sharing }) =>
  sharing.sharedFiles.flatMap(({ bytes }) => Object.keys(unzipSync(bytes)));

it('shares the latest files of all travelers', async () => {
  const services = await openExportSheet(
    await seedTravelers({ Alex: [{}, VISA], Sam: [VISA] }),
  );

  await pressButton('Share 2 files');

  expect(getEntryNames(services)).toEqual([
    '1-alex-visa-photo.jpg',
    '2-sam-visa-photo.jpg',
  ]);
});

it('shares only the selected traveler from the traveler sheet', async () => {
  const services = await renderApp(await seedTravelers(TWO_TRAVELERS));
  await pressButton('Options for Sam');
  await pressButton(/^Export files/);

  await pressButton('Share 1 file');

  expect(getEntryNames(services)).toEqual(['2-sam-visa-photo.jpg']);
});

it('announces the progress of the checks', async () => {
  await openExportSheet(await seedTravelers({ Alex: [VISA], Sam: [{}] }));

  expect(getAnnouncements()).toContain('Checking file 2 of 2…');
});

it('shows the warning of a file that had no verdict', async () => {
  await openExportSheet(
    await seedTravelers({ Alex: [{ sampleId: 'landscape' }] }),
  );

  expect(getButton(/^Alex · Visa photo, Face not found/)).toBeVisible();
});

it('opens the source picker from a missing file', async () => {
  await openExportSheet(await seedTravelers(TWO_TRAVELERS));

  await pressButton(/^Alex · Passport page, Not created yet/);

  expect(screen).toHaveSearchParams({ kind: 'passport', travelerId: 'Alex' });
});

describe('with a missing source', () => {
  const openWithMissingSource = async () => {
    const services = await seedTravelers({ Alex: [{}], Sam: [VISA] });
    services.fileSystem.files.delete(getStoredProjects(services)[0].sourcePath);
    return openExportSheet(services);
  };

  it('lists the file with its error', async () => {
    await openWithMissingSource();

    expect(
      getButton(/^Alex · Visa photo, Couldn’t be made.*no longer on/s),
    ).toBeVisible();
  });

  it('shares the other files', async () => {
    const services = await openWithMissingSource();

    await pressButton('Share 1 file');

    expect(getEntryNames(services)).toEqual(['2-sam-visa-photo.jpg']);
  });
});

it('shows an error in the sheet when shareFile rejects', async () => {
  const { sharing } = await openExportSheet(await seedTravelers(TWO_TRAVELERS));
  jest.spyOn(sharing, 'shareFile').mockRejectedValueOnce(new Error('Busy'));

  await pressButton('Share 2 files');

  expect(screen.getByText(/Couldn’t share the file/)).toBeVisible();
});

describe('free saves', () => {
  const shareWithOneFreeSave = async () => {
    const services = await seedTravelers(TWO_TRAVELERS);
    seedSettings(services, { freeExportsUsed: 1 });
    await openExportSheet(services);
    await pressButton('Share 2 files');
    return services;
  };

  it('counts only the projects that were never exported', async () => {
    const fields = { firstExportedAt: '2026-03-06T12:00:00.000Z' };

    await openExportSheet(
      await seedTravelers({ Alex: [{ ...VISA, fields }], Sam: [VISA] }),
    );

    expect(screen.getByText('This uses 1 free save.')).toBeVisible();
  });

  it('opens the paywall and writes no file when the export exceeds the free limit', async () => {
    const { fileSystem } = await shareWithOneFreeSave();

    expect(screen).toHavePathname('/paywall');
    expect(fileSystem.temporaryFiles.size).toBe(0);
  });

  it('resumes after a purchase', async () => {
    const services = await shareWithOneFreeSave();

    await pressButton(/^Unlock · /);
    await waitForPaywallClose();

    expect(getEntryNames(services)).toHaveLength(2);
  });
});
