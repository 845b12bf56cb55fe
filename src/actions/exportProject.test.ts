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
import { exportProject, sharePrintPreview } from './exportProject';
import { renderProject } from './renderProject';
import { renameTraveler } from './travelers';

let context: TestContext;
let id: string;

beforeEach(async () => {
  context = await createTestContext();
  id = await addProject(context);
});

// The fake capture only checks that a view is mounted.
const PRINT_VIEW = { current: {} };

const readPreviewedBytes = async (): Promise<Uint8Array> =>
  context.services.fileSystem.readFile((await renderProject(context, id)).path);

describe('exportProject to library', () => {
  it('writes the previewed bytes', async () => {
    const previewedBytes = await readPreviewedBytes();

    const result = await exportProject(context, id, 'library');

    expect(result).toEqual({ outcome: 'saved', isRecorded: true });
    expect(context.services.photoLibrary.savedPhotos).toMatchObject([
      { bytes: previewedBytes },
    ]);
  });

  it('sets status to saved and stores savedAssetId', async () => {
    await exportProject(context, id, 'library');

    expect(getProject(context, id)).toMatchObject({
      status: 'saved',
      savedAssetId: context.services.photoLibrary.savedPhotos[0]?.id,
    });
  });

  it('falls back to the share sheet without add-only permission', async () => {
    context.services.photoLibrary.canAddPhotos = false;

    const result = await exportProject(context, id, 'library');

    expect(result).toEqual({ outcome: 'shared', isRecorded: true });
    expect(context.services.sharing.sharedFiles).toMatchObject([
      { mimeType: 'image/jpeg', bytes: await readPreviewedBytes() },
    ]);
  });

  it('returns isRecorded false when the record cannot be stored', async () => {
    await renderProject(context, id);
    context.services.storage.isDiskFull = true;

    expect(await exportProject(context, id, 'library')).toEqual({
      outcome: 'saved',
      isRecorded: false,
    });
  });

  it('keeps status draft after an edit during the save', async () => {
    jest
      .spyOn(context.services.photoLibrary, 'savePhoto')
      .mockImplementation(async () => {
        await changeAdjust(context, id);
        return 'asset';
      });

    await exportProject(context, id, 'library');

    expect(getProject(context, id).status).toBe('draft');
  });
});

describe('exportProject to the share sheet', () => {
  it('shares the previewed bytes as a JPG', async () => {
    const previewedBytes = await readPreviewedBytes();

    await exportProject(context, id, 'shareJpg');

    expect(context.services.sharing.sharedFiles).toMatchObject([
      { mimeType: 'image/jpeg', bytes: previewedBytes },
    ]);
  });

  it('embeds the previewed bytes in the PDF', async () => {
    const previewedBytes = await readPreviewedBytes();

    await exportProject(context, id, 'sharePdf');

    const [file] = context.services.sharing.sharedFiles;
    expect(file?.mimeType).toBe('application/pdf');
    expect(Buffer.from(file!.bytes).includes(Buffer.from(previewedBytes))).toBe(
      true,
    );
  });

  it.each(EXPORT_TARGETS)(
    'to %s without add-only permission sets status to shared',
    async (target) => {
      context.services.photoLibrary.canAddPhotos = false;

      await exportProject(context, id, target);

      expect(getProject(context, id).status).toBe('shared');
    },
  );

  it('keeps status saved for the same revision', async () => {
    await exportProject(context, id, 'library');

    await exportProject(context, id, 'shareJpg');

    expect(getProject(context, id).status).toBe('saved');
  });

  it('sets status to shared when only an earlier revision was saved', async () => {
    await exportProject(context, id, 'library');
    await changeAdjust(context, id);

    await exportProject(context, id, 'shareJpg');

    expect(getProject(context, id)).toMatchObject({
      status: 'shared',
      savedAssetId: null,
    });
  });

  it('keeps the savedAssetId of an earlier save', async () => {
    await exportProject(context, id, 'library');
    const { savedAssetId } = getProject(context, id);

    await exportProject(context, id, 'shareJpg');

    expect(getProject(context, id).savedAssetId).toBe(savedAssetId);
  });

  it('does not block a save while its sheet is open', async () => {
    const sheetClosed = createDeferred();
    jest
      .spyOn(context.services.sharing, 'shareFile')
      .mockReturnValue(sheetClosed.promise);
    const shareResult = exportProject(context, id, 'shareJpg');

    await exportProject(context, id, 'library');

    expect(getDeliveredCount(context)).toBe(1);
    sheetClosed.resolve();
    await shareResult;
  });
});

describe('the file name', () => {
  it.each([
    ['visa', 'shareJpg', /^visa-photo-alex-\d{8}-\d{4}\.jpg$/],
    ['passport', 'shareJpg', /^passport-page-alex-\d{8}-\d{4}\.jpg$/],
    ['passport', 'sharePdf', /^passport-page-alex-\d{8}-\d{4}\.pdf$/],
  ] as const)(
    'of a %s project for %s matches %s',
    async (kind, target, pattern) => {
      const projectId = await addProject(context, kind);
      await renameTraveler(
        context,
        getProject(context, projectId).travelerId,
        'Alex',
      );

      await exportProject(context, projectId, target);

      expect(context.services.sharing.sharedFiles[0]?.name).toMatch(pattern);
    },
  );
});

describe('sharePrintPreview', () => {
  it('shares the capture when no free export remains', async () => {
    await context.settings.raiseFreeExportsUsed(2);

    await sharePrintPreview(context, id, PRINT_VIEW);

    expect(context.services.sharing.sharedFiles).toMatchObject([
      { name: expect.stringMatching(/^print-preview-/) },
    ]);
  });

  it('writes nothing to storage', async () => {
    const setItem = jest.spyOn(context.services.storage, 'setItem');

    await sharePrintPreview(context, id, PRINT_VIEW);

    expect(setItem).not.toHaveBeenCalled();
  });
});
