import {
  addProject,
  createTestContext,
  getStoredPaths,
  SMALL_PHOTO_SIZE,
} from '@dev/testing/actionHarness';
import { readRgb } from '@dev/testing/drawImage';

import { getProject } from './context';
import { detectSubject } from './detectSubject';
import { rotateSource } from './rotateSource';

describe('rotateSource', () => {
  let context;
  let project;

  beforeAll(async () => {
    context = await createTestContext();
    const id = await addProject(context);
    await detectSubject(context, id);
    await rotateSource(context, id);
    project = getProject(context, id);
  });

  it('rotates the pixels clockwise', async () => {
    // The teal disc of the source is centered at (100, 120).
    const [red] = await context.sourceImages.withImage(project, (image) =>
      readRgb(image, SMALL_PHOTO_SIZE.height - 120, 100),
    );

    expect(red).toBeLessThan(10);
  });

  it('swaps the stored size', () => {
    expect(project).toMatchObject({
      sourceWidth: SMALL_PHOTO_SIZE.height,
      sourceHeight: SMALL_PHOTO_SIZE.width,
    });
  });

  it('resets detection.status to pending', () => {
    expect(project.detection).toEqual({ status: 'pending' });
  });

  it('deletes the previous source', () => {
    expect(getStoredPaths(context)).toEqual([project.sourcePath]);
  });
});
