import {
  addProject,
  createTrackedContext,
  type TestContext,
} from '@dev/testing/actionHarness';
import type { GraphicsTracker } from '@dev/testing/trackGraphics';

import { yieldToEventLoop } from '@/helpers/scheduling';

import { getProject } from './context';
import { renderProject } from './renderProject';

let context: TestContext;
let tracker: GraphicsTracker;

beforeEach(async () => {
  ({ context, tracker } = await createTrackedContext());
});

describe('an image in SourceImageCache', () => {
  it('is not disposed until the last lease is released', async () => {
    const project = getProject(context, await addProject(context));
    const lease = context.sourceImages.retainImage(project);

    await renderProject(context, project.id);
    await yieldToEventLoop();

    expect(tracker.getLiveObjects()).toEqual(['Image']);
    lease.release();
  });

  it('is disposed when it is released during the decode', async () => {
    const lease = context.sourceImages.retainImage(
      getProject(context, await addProject(context)),
    );

    lease.release();
    await lease.image;
    await yieldToEventLoop();

    expect(tracker.getLiveObjects()).toEqual([]);
  });

  it('is disposed when the output cannot be written', async () => {
    const id = await addProject(context);
    context.services.fileSystem.isDiskFull = true;

    await expect(renderProject(context, id)).rejects.toThrow();
    await yieldToEventLoop();

    expect(tracker.getLiveObjects()).toEqual([]);
  });
});
