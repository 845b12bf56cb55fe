import '@dev/testing/native/install';
import '@dev/testing/realReanimated';
import '../../index';

import { importSample } from '@dev/testing/appFlows';
import { readDiskFile } from '@dev/testing/native/disk';
import { detector } from '@dev/testing/native/faceDetection.mock';
import { addAsset, library } from '@dev/testing/native/mediaLibrary.mock';
import { shareSheet } from '@dev/testing/native/sharing.mock';
import { renderApp } from '@dev/testing/renderApp';
import { SAMPLE_FACES } from '@dev/testing/sampleFaces';
import { readSample } from '@dev/testing/sampleFiles';
import { flushPendingUpdates, pressButton } from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));

// `App` finds the routes with Metro's `require.context`. `renderApp` builds the same tree from disk.
jest.mock('@/App', () => ({ App: () => null }));

const [Root] = (registerRootComponent as jest.Mock).mock.lastCall;

const openVisaPreview = async () => {
  addAsset({ bytes: readSample('portrait') });
  detector.faces = SAMPLE_FACES.portrait.map(({ box }) => ({ frame: box }));
  await renderApp(Root().props.services);
  await importSample('visa', 'portrait');
  await pressButton('Preview');
};

const readStoredProject = async () => {
  const [[, record]] =
    await Root().props.services.storage.readEntries('projects/');
  return JSON.parse(record).value;
};

const readOutputFile = async () =>
  Root().props.services.fileSystem.readFile(
    (await readStoredProject()).outputPath,
  );

/** Both platforms resolve a cancelled share like a completed one, so the mock has one outcome. */
const cancelShare = async () => {
  await pressButton('Share');
  await pressButton(/^Share JPG/);
};

it('saves the previewed bytes to the photo library as a JPG', async () => {
  await openVisaPreview();

  await pressButton('Save JPG');

  expect(library.assets.at(-1)).toMatchObject({
    bytes: await readOutputFile(),
    filename: expect.stringMatching(/\.jpg$/),
  });
  expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
});

it('does not report a cancelled share as saved', async () => {
  await openVisaPreview();

  await cancelShare();

  expect(await readStoredProject()).toMatchObject({ status: 'shared' });
  expect(screen.queryByText(/Saved/)).toBeNull();
});

it('keeps a shared file readable after the return to Home', async () => {
  await openVisaPreview();
  await cancelShare();

  act(() => router.dismissTo('/'));
  await flushPendingUpdates();

  expect(shareSheet.sharedUris.map(readDiskFile)).toEqual([
    await readOutputFile(),
  ]);
});
