import '@dev/testing/native/install';
import '@dev/testing/realReanimated';
import '../../index';

import { getDocumentUri, listAppFiles } from '@dev/testing/native/disk';
import { detector } from '@dev/testing/native/faceDetection.mock';
import { decodeImageFile } from '@dev/testing/native/imageFiles';
import { addAsset, library } from '@dev/testing/native/mediaLibrary.mock';
import { renderApp } from '@dev/testing/renderApp';
import { SAMPLE_FACES } from '@dev/testing/sampleFaces';
import { readSample } from '@dev/testing/sampleFiles';
import { pressButton } from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));

// `App` finds the routes with Metro's `require.context`. `renderApp` builds the same tree from disk.
jest.mock('@/App', () => ({ App: () => null }));

const [Root] = (registerRootComponent as jest.Mock).mock.lastCall;

const openVisaEditor = async () => {
  addAsset({ bytes: readSample('portrait') });
  detector.faces = SAMPLE_FACES.portrait.map(({ box }) => ({ frame: box }));
  await renderApp(Root().props.services);
  await pressButton('Create visa photo');
  await pressButton(/Choose from library/);
  await pressButton('Photo 1');
};

const saveVisaPhoto = async () => {
  await openVisaEditor();
  await pressButton('Preview');
  await pressButton('Save JPG');
};

it('frames the face that ML Kit finds', async () => {
  await openVisaEditor();

  expect(screen.getByText('Head size OK')).toBeOnTheScreen();
});

it('goes from Home to a 400 × 600 JPG in the photo library', async () => {
  await saveVisaPhoto();

  const { bytes, filename } = library.assets.at(-1)!;
  const image = decodeImageFile(bytes)!;
  expect(filename).toMatch(/\.jpg$/);
  expect([image.width(), image.height()]).toEqual([400, 600]);
});

it('keeps only project files after the return to Home', async () => {
  await saveVisaPhoto();

  await pressButton('Done');

  const projectsUri = `${getDocumentUri()}projects/`;
  expect(listAppFiles().filter((uri) => !uri.startsWith(projectsUri))).toEqual(
    [],
  );
});
