import {
  addProject,
  changeAdjust,
  createDeferred,
  createTestContext,
  EXPORT_TARGETS,
  getDeliveredCount,
  type TestContext,
} from '@dev/testing/actionHarness';

import { getProject } from './context';
import { setTravelerName } from './editProject';
import { exportProject } from './exportProject';
import { renderProject } from './renderProject';

let context: TestContext;
let id: string;

beforeEach(async () => {
  context = await createTestContext();
  id = await addProject(context);
});

const readPreviewedBytes = async (): Promise<Uint8Array> =>
  context.services.fileSystem.readFile((await renderProject(context, id)).path);

describe('a save to the library', () => {
  it('writes the previewed bytes', async () => {
    const previewedBytes = await readPreviewedBytes();

    const result = await exportProject(context, id, { type: 'library' });

    expect(result).toEqual({ outcome: 'saved', isRecorded: true });
    expect(context.services.photoLibrary.savedPhotos).toMatchObject([
      { bytes: previewedBytes },
    ]);
  });

  it('marks the project as saved, with the asset id', async () => {
    await exportProject(context, id, { type: 'library' });

    expect(getProject(context, id)).toMatchObject({
      status: 'saved',
      savedAssetId: context.services.photoLibrary.savedPhotos[0]?.id,
    });
  });

  it('falls back to the share sheet without add-only permission', async () => {
    context.services.photoLibrary.canAddPhotos = false;

    const result = await exportProject(context, id, { type: 'library' });

    expect(result).toEqual({ outcome: 'shared', isRecorded: true });
    expect(context.services.sharing.sharedFiles).toMatchObject([
      { mimeType: 'image/jpeg', bytes: await readPreviewedBytes() },
    ]);
  });

  it('reports a saved file whose record cannot be stored', async () => {
    await renderProject(context, id);
    context.services.storage.isDiskFull = true;

    expect(await exportProject(context, id, { type: 'library' })).toEqual({
      outcome: 'saved',
      isRecorded: false,
    });
  });

  it('leaves a project that was edited during the save a draft', async () => {
    jest
      .spyOn(context.services.photoLibrary, 'savePhoto')
      .mockImplementation(async () => {
        await changeAdjust(context, id);
        return 'asset';
      });

    await exportProject(context, id, { type: 'library' });

    expect(getProject(context, id).status).toBe('draft');
  });
});

describe('a share', () => {
  it('sends the previewed bytes as a JPG', async () => {
    const previewedBytes = await readPreviewedBytes();

    await exportProject(context, id, { type: 'shareJpg' });

    expect(context.services.sharing.sharedFiles).toMatchObject([
      { mimeType: 'image/jpeg', bytes: previewedBytes },
    ]);
  });

  it('embeds the previewed bytes in the PDF', async () => {
    const previewedBytes = await readPreviewedBytes();

    await exportProject(context, id, { type: 'sharePdf' });

    const [file] = context.services.sharing.sharedFiles;
    expect(file?.mimeType).toBe('application/pdf');
    expect(Buffer.from(file!.bytes).includes(Buffer.from(previewedBytes))).toBe(
      true,
    );
  });

  it('of the print mock leaves the project a draft', async () => {
    await exportProject(
      context,
      id,
      EXPORT_TARGETS.find(({ type }) => type === 'sharePrint')!,
    );

    expect(context.services.viewCapture.captureCount).toBe(1);
    expect(getProject(context, id).status).toBe('draft');
  });

  it('keeps the asset id of an earlier save', async () => {
    await exportProject(context, id, { type: 'library' });
    const { savedAssetId } = getProject(context, id);

    await exportProject(context, id, { type: 'shareJpg' });

    expect(getProject(context, id).savedAssetId).toBe(savedAssetId);
  });

  it('does not block a save while its sheet is open', async () => {
    const sheet = createDeferred();
    jest
      .spyOn(context.services.sharing, 'shareFile')
      .mockReturnValue(sheet.promise);
    const share = exportProject(context, id, { type: 'shareJpg' });

    await exportProject(context, id, { type: 'library' });

    expect(getDeliveredCount(context)).toBe(1);
    sheet.resolve();
    await share;
  });
});

describe('the file name', () => {
  it.each([
    ['visa', 'shareJpg', /^visa-photo-alex-\d{8}-\d{4}\.jpg$/],
    ['passport', 'shareJpg', /^passport-page-alex-\d{8}-\d{4}\.jpg$/],
    ['passport', 'sharePdf', /^passport-page-alex-\d{8}-\d{4}\.pdf$/],
    ['visa', 'sharePrint', /^print-preview-alex-\d{8}-\d{4}\.jpg$/],
  ] as const)(
    'of a %s project for %s matches %s',
    async (kind, targetType, pattern) => {
      const projectId = await addProject(context, kind);
      await setTravelerName(context, projectId, 'Alex');

      await exportProject(
        context,
        projectId,
        EXPORT_TARGETS.find(({ type }) => type === targetType)!,
      );

      expect(context.services.sharing.sharedFiles[0]?.name).toMatch(pattern);
    },
  );

  it('has a name whose autosave is still in progress', async () => {
    await Promise.all([
      setTravelerName(context, id, 'Alex'),
      exportProject(context, id, { type: 'library' }),
    ]);

    expect(context.services.photoLibrary.savedPhotos[0]?.name).toMatch(
      /^visa-photo-alex-/,
    );
  });
});
