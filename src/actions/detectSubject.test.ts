import {
  addProject,
  addSampleProject,
  changeAdjust,
  createTestContext,
  restartContext,
  type TestContext,
} from '@dev/testing/actionHarness';

import { getProject } from './context';
import { detectSubject, proposeAdjust } from './detectSubject';
import { renderProject } from './renderProject';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

const failNextDetection = () =>
  jest
    .spyOn(context.services.faceDetection, 'detectFaces')
    .mockRejectedValueOnce(new Error('detectFaces failed'));

describe('detectSubject', () => {
  it('stores the proposed crop of a portrait', async () => {
    const id = await addSampleProject(context, 'portrait');

    await detectSubject(context, id);

    expect(getProject(await restartContext(context), id)).toMatchObject({
      detection: { status: 'done', heads: [{}] },
      adjust: { faceFound: true },
    });
  });

  it('stores the corners of a detected page', async () => {
    const id = await addSampleProject(context, 'passport');

    const { adjust, detection } = await detectSubject(context, id);

    expect(adjust.corners).toEqual(detection.page.corners);
  });

  it.each([
    ['changed', changeAdjust],
    ['rendered', renderProject],
  ])('keeps an adjustment that was %s', async (_description, runAction) => {
    const id = await addSampleProject(context, 'portrait');
    await runAction(context, id);
    const { adjust } = getProject(context, id);

    expect((await detectSubject(context, id)).adjust).toEqual(adjust);
  });

  it('runs the detector once for a result without a face', async () => {
    const id = await addProject(context);
    const detectFaces = jest.spyOn(
      context.services.faceDetection,
      'detectFaces',
    );

    await Promise.all([detectSubject(context, id), detectSubject(context, id)]);

    expect(detectFaces).toHaveBeenCalledTimes(1);
  });
});

describe('a detector error', () => {
  it('sets detection.status to failed', async () => {
    failNextDetection();

    const { detection } = await detectSubject(
      context,
      await addProject(context),
    );

    expect(detection).toEqual({ status: 'failed' });
  });

  it('is recorded in errorLog', async () => {
    failNextDetection();

    await detectSubject(context, await addProject(context));

    expect(context.services.errorLog.getEntries()).toMatchObject([
      { operation: 'detect.visa' },
    ]);
  });

  it('is retried by the next call, also after a restart', async () => {
    const id = await addSampleProject(context, 'portrait');
    failNextDetection();
    await detectSubject(context, id);

    const { adjust } = await detectSubject(await restartContext(context), id);

    expect(adjust.faceFound).toBe(true);
  });
});

describe('proposeAdjust', () => {
  it.each(['visa', 'passport'])(
    'equals the adjustment of a new %s project',
    async (kind) => {
      const project = getProject(context, await addProject(context, kind));

      expect(proposeAdjust(project)).toEqual(project.adjust);
    },
  );
});
