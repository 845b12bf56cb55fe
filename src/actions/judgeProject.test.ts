import {
  addProject,
  addSampleProject,
  changeAdjust,
  createTestContext,
  createTrackedContext,
  restartContext,
  type TestContext,
} from '@dev/testing/actionHarness';

import { yieldToEventLoop } from '@/helpers/scheduling';
import { CHECKS_VERSION, getCurrentVerdict } from '@/helpers/verdict';

import { getProject } from './context';
import { exportProject } from './exportProject';
import { judgeProject } from './judgeProject';
import { refreshThumbnail } from './renderProject';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('judgeProject', () => {
  it('stores the verdict with the project', async () => {
    const id = await addProject(context);

    const verdict = await judgeProject(context, id);

    expect(
      getCurrentVerdict(getProject(await restartContext(context), id)),
    ).toEqual(verdict);
  });

  it.each([
    ['visa', 'faceNotFound'],
    ['passport', 'pageNotFound'],
  ])(
    'for a %s project without its subject returns %s',
    async (kind, warning) => {
      const { checks } = await judgeProject(
        context,
        await addProject(context, kind),
      );

      expect(checks).toContainEqual(expect.objectContaining({ warning }));
    },
  );

  it('discards the verdict on an edit', async () => {
    const id = await addProject(context);
    await judgeProject(context, id);

    await changeAdjust(context, id);

    expect(getProject(context, id).verdict).toBeNull();
  });

  it('replaces a verdict from another version of the checks', async () => {
    const id = await addProject(context);
    const verdict = await judgeProject(context, id);
    await context.projects.updateProject(id, (project) => ({
      ...project,
      verdict: { ...verdict, checks: [], checksVersion: CHECKS_VERSION - 1 },
    }));

    expect(await judgeProject(context, id)).toEqual(verdict);
  });
});

describe('judgeProject after a detector error', () => {
  let id: string;

  beforeEach(async () => {
    id = await addSampleProject(context, 'portrait');
    jest
      .spyOn(context.services.faceDetection, 'detectFaces')
      .mockRejectedValueOnce(new Error('detectFaces failed'));
  });

  it('skips the framing check', async () => {
    const { checks } = await judgeProject(context, id);

    expect(checks.filter(({ topic }) => topic === 'framing')).toEqual([
      { topic: 'framing', status: 'skipped' },
    ]);
  });

  it('skips the page check of a passport instead of returning pageNotFound', async () => {
    const passportId = await addProject(context, 'passport');
    jest
      .spyOn(context.services.fileSystem, 'readFile')
      .mockRejectedValueOnce(new Error('readFile failed'));

    const { checks } = await judgeProject(context, passportId);

    expect(checks).toEqual([{ topic: 'page', status: 'skipped' }]);
  });

  it('repeats the detection and the checks on the next call', async () => {
    await judgeProject(context, id);

    const { checks } = await judgeProject(context, id);

    expect(checks).not.toContainEqual({ topic: 'framing', status: 'skipped' });
  });
});

describe.each(['portrait', 'passport'])(
  'the %s sample, from the editor to a save',
  (sampleId) => {
    let tracker;

    beforeAll(async () => {
      ({ context, tracker } = await createTrackedContext());
      const id = await addSampleProject(context, sampleId);
      // The editor holds this lease while Preview is open.
      const lease = context.sourceImages.retainImage(getProject(context, id));
      await judgeProject(context, id);
      await exportProject(context, id, 'library');
      await judgeProject(context, id);
      await refreshThumbnail(context, id);
      lease.release();
      await yieldToEventLoop();
    });

    it('decodes the source once, and the output for the checks and the thumbnail', () => {
      expect(tracker.getCallCount('MakeImageFromEncoded')).toBe(3);
    });

    it('encodes one output and one thumbnail', () => {
      expect(tracker.getCallCount('encodeToBytes')).toBe(2);
    });

    it('disposes every Skia object', () => {
      expect(tracker.getLiveObjects()).toEqual([]);
    });
  },
);
