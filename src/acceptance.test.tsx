import {
  chooseSample,
  decodeSavedPhoto,
  importSample,
  openSourcePicker,
  PROJECT_ROW_NAME,
  renderEditor,
  renderPreview,
  waitForAutosave,
} from '@dev/testing/appFlows';
import { createTestServices } from '@dev/testing/createTestServices';
import { performDrag, performPinch } from '@dev/testing/gestures';
import { renderApp } from '@dev/testing/renderApp';
import {
  getStoredVisa,
  seedProject,
  seedSettings,
} from '@dev/testing/seedProjects';
import {
  getButton,
  pressButton,
  pressElement,
  queryButton,
  selectOption,
} from '@dev/testing/userActions';
import { screen, within } from '@testing-library/react-native';

import { getSourceSize } from '@/helpers/project';
import germanMessages from '@/i18n/locales/de.json';
import { measureFraming } from '@/imaging/visa/visaFraming';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

const getRenderedTexts = (): string[] =>
  screen.getAllByText(/\p{L}/u).map(({ children }) => children.join(''));

const getTruncatedTexts = () =>
  screen.getAllByText(/./).filter(({ props }) => props.numberOfLines > 0);

it('1: a fresh install shows the empty state and no sign-in prompt', async () => {
  await renderApp();

  expect(screen.getByText('Start by creating your visa photo')).toBeVisible();
  expect(getButton('Visa photo, Not created yet')).toBeVisible();
  expect(getButton('Passport page, Not created yet')).toBeVisible();
  expect(screen.queryByText(/sign in|log in|register/i)).toBeNull();
});

it('2: with the camera permission denied, Open Settings is shown and a library import succeeds', async () => {
  await renderApp(createTestServices({ cameraPermission: 'denied' }));
  await openSourcePicker('visa');

  await pressButton(/^Take photo/);
  expect(screen.getByText(/Camera access is off/)).toBeVisible();
  expect(getButton('Open Settings')).toBeEnabled();

  await chooseSample('portrait');
  expect(getButton('Preview')).toBeEnabled();
});

it('3: the initial crop centers one clear face at a head height within the target range', async () => {
  const services = await renderApp();

  await importSample('visa', 'portrait');

  const project = getStoredVisa(services);
  const framing = measureFraming(
    project.adjust,
    getSourceSize(project),
    project.detection.heads[0],
  );
  expect(framing.centerOffset).toBeCloseTo(0);
  expect(screen.getByText('Centered')).toBeVisible();
  expect(screen.getByText('Head size OK')).toBeVisible();
});

it('4: a photo without a face shows faceNotFound and accepts pinch and drag', async () => {
  const services = await renderApp();
  await importSample('visa', 'landscape');

  await performPinch(2);
  await performDrag('crop-pan', { x: 40 });
  await waitForAutosave();

  expect(screen.getByText('Face not found – align manually')).toBeVisible();
  expect(getStoredVisa(services).adjust.scale).toBeCloseTo(2);
  expect(getStoredVisa(services).adjust.offsetX).toBeLessThan(0);
});

it('5: an adjusted visa photo is saved as a 400 × 600 JPEG within 1,000 KB', async () => {
  const services = await renderEditor();
  await performPinch(1.05);

  await pressButton('Preview');
  await pressButton('Save JPG');
  await pressButton('Done');

  const { bytes } = services.photoLibrary.savedPhotos[0]!;
  const image = decodeSavedPhoto(services);
  expect([...bytes.subarray(0, 3)]).toEqual(JPEG_SIGNATURE);
  expect([image.width(), image.height()]).toEqual([400, 600]);
  expect(bytes.length).toBeLessThanOrEqual(1_000_000);
  expect(getButton(PROJECT_ROW_NAME)).toHaveAccessibleName(
    /Visa photo, .*Saved/,
  );
});

it('6: a third free save opens the paywall and writes no file', async () => {
  const services = createTestServices();
  seedSettings(services, { freeExportsUsed: 2 });
  await renderPreview({ services });

  await pressButton('Save JPG');

  expect(screen.getByText('You have used your free saves.')).toBeVisible();
  expect(getButton(/^Unlock/)).toBeEnabled();
  expect(services.photoLibrary.savedPhotos).toEqual([]);
  expect(services.fileSystem.temporaryFiles.size).toBe(0);
});

it('7: Restore purchases after a reinstall removes the export limit', async () => {
  const services = createTestServices({
    billing: { purchaseState: 'restorable' },
  });
  seedSettings(services, { freeExportsUsed: 2 });
  await seedProject(services);
  await renderApp(services, { initialUrl: '/settings' });

  await pressButton('Restore purchases');
  await pressButton('Back');
  await pressButton(PROJECT_ROW_NAME);
  await pressButton('Preview');
  await pressButton('Save JPG');

  expect(services.photoLibrary.savedPhotos).toHaveLength(1);
  expect(services.billing.purchaseCount).toBe(0);
});

it('8: crossed passport corners disable Preview until the quadrilateral is convex', async () => {
  const services = await renderEditor({ kind: 'passport' });

  await performDrag('corner-0', { x: 310, y: 60 });
  expect(getButton('Preview')).toBeDisabled();
  expect(screen.getByText('Not a page shape')).toBeVisible();

  await performDrag('corner-0', { x: -310, y: -60 });
  await pressButton('Preview');
  await pressButton('Save JPG');
  const image = decodeSavedPhoto(services);
  expect(Math.max(image.width(), image.height())).toBe(1600);
});

// e2e/flows.e2e.ts runs the same flow with the browser offline.
it('9: a visa photo is created and saved without the store and without an error', async () => {
  const services = createTestServices({ billing: { behavior: 'unavailable' } });
  const storeSpies = ['getProduct', 'purchase', 'restore'].map((methodName) =>
    jest.spyOn(services.billing, methodName),
  );
  await renderApp(services);

  await importSample('visa', 'portrait');
  await pressButton('Preview');
  await pressButton('Save JPG');

  expect(services.photoLibrary.savedPhotos).toHaveLength(1);
  expect(storeSpies.flatMap(({ mock }) => mock.calls)).toEqual([]);
  expect(services.errorLog.getEntries()).toEqual([]);
});

it('10: a language change updates all text on Home without a restart', async () => {
  await renderApp();
  const englishTexts = getRenderedTexts();

  await pressButton('Language');
  await selectOption('Deutsch');
  await pressButton(germanMessages.common.back);

  expect(screen.getByText(germanMessages.home.emptyTitle)).toBeVisible();
  expect(
    getRenderedTexts().filter((text) => englishTexts.includes(text)),
  ).toEqual(['Bingkai']);
});

it('11: deleting a saved project keeps its image in the photo library', async () => {
  const services = await renderPreview();
  await pressButton('Save JPG');
  await pressButton('Done');

  await pressElement(
    screen.getByTestId('swipe-delete', { includeHiddenElements: true }),
  );
  await pressButton('Delete');

  expect(queryButton(PROJECT_ROW_NAME)).toBeNull();
  expect(services.fileSystem.files.size).toBe(0);
  expect(services.photoLibrary.savedPhotos).toHaveLength(1);
});

// Jest has no layout engine. e2e/screens.e2e.ts measures the overflow in a browser.
it('12: the largest text in the dark theme truncates no label, and chips have an icon and text', async () => {
  const services = createTestServices();
  seedSettings(services, { theme: 'dark' });
  await renderEditor({ services, fontScale: 3.1 });

  const chips = screen.getAllByTestId('pill');
  expect(chips).toHaveLength(3);
  chips.forEach((chip) => {
    expect(within(chip).getByText(/\p{L}/u)).toBeVisible();
    // An icon is a glyph in Unicode's private use area.
    expect(
      within(chip).getByText(/\p{Co}/u, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
  expect(getTruncatedTexts()).toEqual([]);

  await pressButton('Preview');
  expect(getButton('Save JPG')).toBeVisible();
  expect(getTruncatedTexts()).toEqual([]);
});
