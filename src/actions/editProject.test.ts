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
import { saveEdit, setTravelerName } from './editProject';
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
  saveEdit(context, project, {
    adjust: { ...project.adjust, scale },
    detection: null,
  });

describe('saveEdit', () => {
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

  it('makes a saved project a draft that stays counted', async () => {
    await exportProject(context, project.id, { type: 'library' });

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

  it('neither writes nor notifies when nothing has changed', async () => {
    const setItem = jest.spyOn(context.services.storage, 'setItem');
    const listener = jest.fn();
    context.projects.subscribe(listener);

    await saveScale(project.adjust.scale);

    expect(setItem).not.toHaveBeenCalled();
    expect(listener).not.toHaveBeenCalled();
  });

  it('stores a detection without discarding the output', async () => {
    const { path } = await renderProject(context, project.id);
    const detection = { head: null, faceCount: 0 };

    await saveEdit(context, project, { adjust: project.adjust, detection });

    expect(getProject(context, project.id)).toMatchObject({
      detection,
      outputPath: path,
      revision: 0,
    });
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
      previousId: project.id,
    });
    const retaken = getProject(context, project.id);

    await saveScale(2);

    expect(getProject(context, project.id)).toBe(retaken);
  });

  it('does not bring back a deleted project', async () => {
    await deleteProject(context, project.id);

    await saveScale(2);

    expect(context.projects.getState()).toEqual({});
  });
});

describe('setTravelerName', () => {
  it.each([
    ['  Alex ', 'Alex'],
    ['   ', null],
    ['李/明 🌴', '李/明 🌴'],
  ])('stores "%s" as %s', async (name, expected) => {
    await setTravelerName(context, project.id, name);

    expect(
      getProject(await restartContext(context), project.id).travelerName,
    ).toBe(expected);
  });

  it('keeps the status and the output', async () => {
    await exportProject(context, project.id, { type: 'library' });
    const { outputPath } = getProject(context, project.id);

    await setTravelerName(context, project.id, 'Alex');

    expect(getProject(context, project.id)).toMatchObject({
      status: 'saved',
      outputPath,
    });
  });
});
