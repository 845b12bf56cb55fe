import {
  addLibraryPhoto,
  addProject,
  createTestContext,
} from '@dev/testing/actionHarness';
import { createProjectRecord } from '@dev/testing/createProjectRecord';
import { drawImage } from '@dev/testing/drawImage';

import { getRectCorners } from '@/imaging/geometry';
import type { Quad } from '@/types/geometry';
import type { PassportProject } from '@/types/project';
import type { VisaAdjust } from '@/types/visa';

import {
  checkGeometry,
  checkQuality,
  exceedsPortalHeadHeight,
} from './checkProject';
import { getProject } from './context';
import { importPhoto } from './importPhoto';
import { renderProject } from './renderProject';

const framedProject = createProjectRecord();
const head = framedProject.detection!.head!;

const createVisaProject = (adjust: Partial<VisaAdjust>) =>
  createProjectRecord({ adjust: { ...framedProject.adjust, ...adjust } });

describe('checkGeometry of a visa photo', () => {
  it('passes a crop inside the targets', () => {
    expect(checkGeometry(framedProject)).toEqual([
      { topic: 'framing', status: 'passed' },
    ]);
  });

  it('skips the framing when no face was found', () => {
    const project = createProjectRecord({
      detection: { head: null, faceCount: 0 },
    });

    expect(checkGeometry(project)).toEqual([
      { topic: 'framing', status: 'skipped' },
    ]);
  });

  it('names what the user can correct', () => {
    expect(checkGeometry(createVisaProject({ offsetX: 100 }))).toEqual([
      { topic: 'framing', status: 'warning', warning: 'offCenter' },
    ]);
  });

  it('passes the framing beside the warning of multiple faces', () => {
    const project = createProjectRecord({ detection: { head, faceCount: 2 } });

    expect(checkGeometry(project)).toMatchObject([
      { warning: 'multipleFaces' },
      { status: 'passed' },
    ]);
  });

  it('blames the source when no crop meets the targets', () => {
    const largeHead = {
      ...head,
      crown: { x: 600, y: 20 },
      chin: { x: 600, y: 1500 },
    };
    const project = createProjectRecord({
      detection: { head: largeHead, faceCount: 1 },
    });

    expect(checkGeometry(project)).toEqual([
      { topic: 'framing', status: 'warning', warning: 'sourceTooTight' },
    ]);
  });
});

describe('checkGeometry of a passport page', () => {
  const pageRect = { left: 100, top: 100, width: 1000, height: 700 };
  const page = {
    corners: getRectCorners(pageRect),
    quarterTurns: 0 as const,
    mrzCorners: getRectCorners({ left: 150, top: 660, width: 900, height: 90 }),
  };
  const createPassportProject = (corners: Quad): PassportProject => ({
    ...framedProject,
    kind: 'passport',
    adjust: { corners, quarterTurns: 0, brightness: 0 },
    detection: { page },
  });

  it('passes corners on the detected page', () => {
    expect(checkGeometry(createPassportProject(page.corners))).toEqual([
      { topic: 'page', status: 'passed' },
      { topic: 'mrz', status: 'passed' },
    ]);
  });

  it('warns when the corners cut off the bottom of the page', () => {
    const project = createPassportProject(
      getRectCorners({ ...pageRect, height: 550 }),
    );

    expect(checkGeometry(project)).toMatchObject([
      { warning: 'pageCropped' },
      { warning: 'mrzCropped' },
    ]);
  });

  it('skips both checks when no page was found', () => {
    const project = {
      ...createPassportProject(page.corners),
      detection: { page: null },
    };

    expect(checkGeometry(project)).toMatchObject([
      { status: 'skipped' },
      { status: 'skipped' },
    ]);
  });
});

describe('exceedsPortalHeadHeight', () => {
  // The head is 620 px of the source's 1,600 px, so it fills 38.75% of the frame at scale 1.
  it.each([
    [1.5, false],
    [1.7, true],
    [2, false],
  ])('at scale %d is %s', (scale, expected) => {
    expect(exceedsPortalHeadHeight(createVisaProject({ scale }))).toBe(
      expected,
    );
  });
});

describe('checkQuality', () => {
  it.each([
    ['visa', ['background', 'exposure', 'resolution', 'sharpness']],
    ['passport', ['exposure', 'glare', 'resolution', 'sharpness']],
  ] as const)(
    'gives one result for each %s topic',
    async (kind, expectedTopics) => {
      const context = await createTestContext();
      const id = await addProject(context, kind);
      const { path } = await renderProject(context, id);

      const results = await checkQuality(
        context,
        getProject(context, id),
        path,
      );

      expect(results.map(({ topic }) => topic).sort()).toEqual(expectedTopics);
    },
  );

  it('warns for a topic when one of its checks warns', async () => {
    const context = await createTestContext();
    const darkImage = drawImage({ width: 400, height: 600 }, '#101010');
    const id = await importPhoto(
      context,
      addLibraryPhoto(context, darkImage.encodeToBytes()),
      { kind: 'visa' },
    );
    const { path } = await renderProject(context, id);

    expect(
      await checkQuality(context, getProject(context, id), path),
    ).toContainEqual({
      topic: 'exposure',
      status: 'warning',
      warning: 'underexposed',
    });
  });

  it('reports a skip when the output cannot be read', async () => {
    const context = await createTestContext();

    expect(
      await checkQuality(context, framedProject, 'projects/absent.jpg'),
    ).toEqual([{ topic: 'quality', status: 'skipped' }]);
  });
});
