import type { SkImage } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';

import { decodeImage } from '@/imaging/decode';
import type { Inspection } from '@/types/checks';
import type { ProjectKind } from '@/types/project';

import { SAMPLE_IDS, type SampleId } from '../samples';
import { createTestServices, type TestServices } from './createTestServices';
import { graphics } from './graphics';
import { renderApp, type RenderOptions } from './renderApp';
import { type SeedOptions, seedProject } from './seedProjects';
import { seedVerdict } from './seedVerdict';
import {
  advanceTime,
  flushPendingUpdates,
  pressButton,
  pressElement,
} from './userActions';

interface OpenOptions extends SeedOptions, Omit<RenderOptions, 'initialUrl'> {
  services?: TestServices;
}

/** A row's name starts with the traveler, and a card's name with the kind. */
export const PROJECT_ROW_NAME = /, (Visa photo|Passport page), /;

export const openSourcePicker = (kind: ProjectKind): Promise<void> =>
  pressElement(screen.getByTestId(`card-${kind}`));

/** Navigates from the source picker to the editor. */
export const chooseSample = async (sampleId: SampleId): Promise<void> => {
  await pressButton(/^Choose from library/);
  await pressButton(`Photo ${SAMPLE_IDS.indexOf(sampleId) + 1}`);
};

/** Navigates from Home to the editor of a new project. */
export const importSample = async (
  kind: ProjectKind,
  sampleId: SampleId,
): Promise<void> => {
  await openSourcePicker(kind);
  await chooseSample(sampleId);
};

/** Seeds a project and starts the app on its editor, with Home below it in the stack. */
export const renderEditor = async ({
  services = createTestServices(),
  ...options
}: OpenOptions = {}): Promise<TestServices> => {
  const { id } = await seedProject(services, options);
  return renderApp(services, { ...options, initialUrl: `/editor/${id}` });
};

export const renderPreview = async (
  options?: OpenOptions,
): Promise<TestServices> => {
  const services = await renderEditor(options);
  await pressButton('Preview');
  return services;
};

/** Advances by the 500 ms autosave delay and the adjacent frames. */
export const waitForAutosave = (): Promise<void> => advanceTime(550);

/** Advances past the timeout after which the paywall closes its confirmation. */
export const waitForPaywallClose = async (): Promise<void> => {
  await advanceTime(1400);
  await flushPendingUpdates();
};

export const decodeSavedPhoto = ({ photoLibrary }: TestServices): SkImage =>
  decodeImage(graphics, photoLibrary.savedPhotos.at(-1)!.bytes, 'srgb');

/** Starts the app on the Preview of a project that has `inspection` as its verdict, with Home below it in the stack. */
export const renderVerdict = async (
  inspection: Partial<Inspection> = {},
  { services = createTestServices(), ...options }: OpenOptions = {},
): Promise<TestServices> => {
  const { id } = await seedVerdict(services, inspection, options);
  return renderApp(services, { ...options, initialUrl: `/preview/${id}` });
};
