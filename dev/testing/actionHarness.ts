import {
  type ActionContext,
  createActionContext,
  getProject,
} from '@/actions/context';
import { saveAdjust } from '@/actions/editProject';
import { importPhoto } from '@/actions/importPhoto';
import { getProjectPaths } from '@/actions/projectFiles';
import { observePurchases } from '@/actions/purchaseUnlock';
import { startApp } from '@/actions/startApp';
import { yieldToEventLoop } from '@/helpers/scheduling';
import { withDisposal } from '@/imaging/raster';
import type { ExportTarget } from '@/types/export';
import type { Size } from '@/types/geometry';
import type { ProjectKind } from '@/types/project';
import type { PhotoSource, Services } from '@/types/services';

import type { SampleId } from '../samples';
import {
  createTestServices,
  getSamplePhoto,
  type TestServices,
} from './createTestServices';
import { createPaint, drawImage } from './drawImage';
import { graphics } from './graphics';
import { type GraphicsTracker, trackGraphics } from './trackGraphics';

/** An action context whose services are the fakes. */
export interface TestContext extends ActionContext {
  services: TestServices;
}

export const SMALL_PHOTO_SIZE = { width: 240, height: 320 };

export const EXPORT_TARGETS: ExportTarget[] = [
  'library',
  'shareJpg',
  'sharePdf',
];

/** Starts the app as `AppProviders` does and waits for its background work. */
export const startContext = async <AppServices extends Services>(
  services: AppServices,
): Promise<ActionContext & { services: AppServices }> => {
  const context = { ...createActionContext(services), services };
  await startApp(context);
  observePurchases(context);
  await yieldToEventLoop();
  return context;
};

export const createTestContext = (
  ...options: Parameters<typeof createTestServices>
): Promise<TestContext> => startContext(createTestServices(...options));

/** The import fake keeps the untracked graphics, so `tracker` records only the actions' calls. */
export const createTrackedContext = async (): Promise<{
  context: TestContext;
  tracker: GraphicsTracker;
}> => {
  const tracker = trackGraphics(graphics);
  const context = await startContext({
    ...createTestServices(),
    graphics: { ...graphics, ...tracker.graphics },
  });
  return { context, tracker };
};

/** Creates a new context over the same services, so only persisted data remains. */
export const restartContext = ({
  services,
}: TestContext): Promise<TestContext> => startContext(services);

/** Returns a JPEG with an off-center disc, so that different crops give different bytes. */
export const drawJpeg = (size: Size = SMALL_PHOTO_SIZE): Uint8Array =>
  withDisposal(
    drawImage(size, 'lightgray', (canvas) =>
      canvas.drawCircle(100, 120, 50, createPaint('teal')),
    ),
    (image) => image.encodeToBytes(graphics.ImageFormat.JPEG),
  );

export const addLibraryPhoto = (
  { services }: TestContext,
  bytes: Uint8Array = drawJpeg(),
): PhotoSource => services.photoLibrary.addPhoto({ name: 'photo.jpg', bytes });

/** Imports a small photo without a face or a page, and returns the project's id. */
export const addProject = async (
  context: TestContext,
  kind: ProjectKind = 'visa',
  travelerId?: string,
): Promise<string> =>
  (await importPhoto(context, addLibraryPhoto(context), { kind, travelerId }))!;

/** Saves an edit that changes the output: a larger scale, or more brightness. */
export const changeAdjust = (
  context: ActionContext,
  projectId: string,
): Promise<void> => {
  const project = getProject(context, projectId);
  const adjust =
    project.kind === 'visa'
      ? { ...project.adjust, scale: project.adjust.scale + 0.5 }
      : { ...project.adjust, brightness: project.adjust.brightness + 5 };
  return saveAdjust(context, project, adjust);
};

export const getStoredPaths = ({ services }: TestContext): string[] =>
  [...services.fileSystem.files.keys()].sort();

export const getReferencedPaths = ({ projects }: ActionContext): string[] =>
  Object.values(projects.getState()).flatMap(getProjectPaths).sort();

/** Returns the number of saved and shared files. */
export const getDeliveredCount = ({ services }: TestContext): number =>
  services.photoLibrary.savedPhotos.length +
  services.sharing.sharedFiles.length;

export const createDeferred = (): {
  promise: Promise<void>;
  resolve: () => void;
} => {
  let resolve = (): void => undefined;
  const promise = new Promise<void>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
};

/** Imports a sample as a visa photo, or as a passport page for the passport sample. */
export const addSampleProject = async (
  context: TestContext,
  sampleId: SampleId,
  travelerId?: string,
): Promise<string> =>
  (await importPhoto(context, getSamplePhoto(sampleId), {
    kind: sampleId === 'passport' ? 'passport' : 'visa',
    travelerId,
  }))!;
