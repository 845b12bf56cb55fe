import {
  addLibraryPhoto,
  addProject,
  changeAdjust,
  createTestContext,
  getStoredPaths,
  restartContext,
  type TestContext,
} from '@dev/testing/actionHarness';

import type { VisaProject } from '@/types/project';

import { getProject } from './context';
import { deleteProject } from './deleteProject';
import { saveAdjust, setByteLimit } from './editProject';
import { exportProject } from './exportProject';
import { importPhoto } from './importPhoto';
import { renderProject } from './renderProject';

let context: TestContext;
let project: VisaProject;

beforeEach(async () => {
  context = await createTestContext();
  project = getProject(context, await addProject(context)) as VisaProject;
});

const saveScale = (scale: number): Promise<void> =>
  saveAdjust(context, project, { ...project.adjust, scale });

describe('saveAdjust', () => {
  it('stores the adjustment as the next revision', async () => {
    await saveScale(2);

    expect(getProject(await restartContext(context), project.id)).toMatchObject(
      { revision: 1, adjust: { scale: 2 } },
    );
  });

  it('keeps the last of several concurrent edits', async () => {
    await Promise.all([2, 3, 4].map(saveScale));

    expect(
      getProject(await restartContext(context), project.id).adjust,
    ).toMatchObject({ scale: 4 });
  });

  it('resets status to draft and keeps firstExportedAt', async () => {
    await exportProject(context, project.id, 'library');

    await changeAdjust(context, project.id);

    expect(getProject(context, project.id)).toMatchObject({
      status: 'draft',
      firstExportedAt: expect.any(String),
    });
  });

  it('deletes the output of the previous revision', async () => {
    await renderProject(context, project.id);

    await changeAdjust(context, project.id);

    expect(getProject(context, project.id).outputPath).toBeNull();
    expect(getStoredPaths(context)).toEqual([project.sourcePath]);
  });

  it('neither writes nor notifies for an equal adjust', async () => {
    const setItem = jest.spyOn(context.services.storage, 'setItem');
    const listener = jest.fn();
    context.projects.subscribe(listener);

    await saveScale(project.adjust.scale);

    expect(setItem).not.toHaveBeenCalled();
    expect(listener).not.toHaveBeenCalled();
  });

  it('rejects NaN, which would make the record unreadable', async () => {
    await expect(saveScale(NaN)).rejects.toThrow();

    expect(getProject(await restartContext(context), project.id)).toEqual(
      project,
    );
  });

  it('discards an edit of a source that a retake has replaced', async () => {
    await importPhoto(context, addLibraryPhoto(context), {
      kind: 'visa',
      retakeId: project.id,
    });
    const retakenProject = getProject(context, project.id);

    await saveScale(2);

    expect(getProject(context, project.id)).toBe(retakenProject);
  });

  it('does not recreate a deleted project', async () => {
    await deleteProject(context, project.id);

    await saveScale(2);

    expect(context.projects.getState()).toEqual({});
  });
});

describe('setByteLimit', () => {
  it('stores byteLimit as the next revision, with status draft', async () => {
    await exportProject(context, project.id, 'library');

    await setByteLimit(context, project.id, 'small');

    expect(getProject(context, project.id)).toMatchObject({
      byteLimit: 'small',
      revision: 1,
      status: 'draft',
      outputPath: null,
    });
  });

  it('does not update the project for an equal byteLimit', async () => {
    await setByteLimit(context, project.id, 'default');

    expect(getProject(context, project.id)).toBe(project);
  });
});
