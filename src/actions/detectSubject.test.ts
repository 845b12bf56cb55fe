import { addProject, createTestContext } from '@dev/testing/actionHarness';
import { getSamplePhoto } from '@dev/testing/createTestServices';

import type { PassportAdjust } from '@/types/passport';
import type { VisaAdjust } from '@/types/visa';

import { getProject } from './context';
import { passportDetector, visaDetector } from './detectSubject';
import { importPhoto } from './importPhoto';

describe('visaDetector', () => {
  const initial: VisaAdjust = {
    scale: 1,
    offsetX: 0,
    offsetY: 0,
    rotationDeg: 0,
    faceFound: false,
  };
  const proposed: VisaAdjust = { ...initial, scale: 2, faceFound: true };

  it('proposes a crop for the detected head', async () => {
    const context = await createTestContext();
    const project = getProject(
      context,
      await importPhoto(context, getSamplePhoto('portrait'), { kind: 'visa' }),
    );

    const detection = await visaDetector.detectSubject(context, project);

    expect(detection.faceCount).toBe(1);
    expect(visaDetector.proposeAdjust(project, detection).faceFound).toBe(true);
  });

  it('reports no face when the detector fails', async () => {
    const context = await createTestContext();
    const project = getProject(context, await addProject(context));
    jest
      .spyOn(context.services.faceDetection, 'detectFaces')
      .mockRejectedValue(new Error('detectFaces failed'));

    expect(await visaDetector.detectSubject(context, project)).toEqual({
      head: null,
      faceCount: 0,
    });
  });

  it('takes the proposal when the user has changed nothing', () => {
    expect(
      visaDetector.mergeProposal({
        initial,
        current: { ...initial },
        proposed,
      }),
    ).toEqual(proposed);
  });

  it('keeps a crop that the user has moved and takes only faceFound', () => {
    const current = { ...initial, offsetX: 12 };

    expect(visaDetector.mergeProposal({ initial, current, proposed })).toEqual({
      ...current,
      faceFound: true,
    });
  });
});

describe('passportDetector', () => {
  const createAdjust = (left: number): PassportAdjust => ({
    corners: [
      { x: left, y: 0 },
      { x: 400, y: 0 },
      { x: 400, y: 300 },
      { x: left, y: 300 },
    ],
    quarterTurns: 0,
    brightness: 0,
  });
  const initial = createAdjust(0);
  const proposed: PassportAdjust = { ...createAdjust(20), quarterTurns: 2 };

  it('proposes the corners of the detected page', async () => {
    const context = await createTestContext();
    const project = getProject(
      context,
      await importPhoto(context, getSamplePhoto('passport'), {
        kind: 'passport',
      }),
    );

    const detection = await passportDetector.detectSubject(context, project);

    expect(passportDetector.proposeAdjust(project, detection).corners).toEqual(
      detection.page?.corners,
    );
  });

  it('reports no page when the source cannot be read', async () => {
    const context = await createTestContext();
    const project = getProject(context, await addProject(context, 'passport'));
    context.services.fileSystem.files.clear();

    expect(await passportDetector.detectSubject(context, project)).toEqual({
      page: null,
    });
  });

  it('takes the proposed outline and keeps a changed brightness', () => {
    const current = { ...initial, brightness: 10 };

    expect(
      passportDetector.mergeProposal({ initial, current, proposed }),
    ).toEqual({ ...proposed, brightness: 10 });
  });

  it.each<[string, PassportAdjust]>([
    ['moved a corner', createAdjust(5)],
    ['rotated the page', { ...initial, quarterTurns: 1 }],
  ])('keeps the outline when the user has %s', (_change, current) => {
    expect(
      passportDetector.mergeProposal({ initial, current, proposed }),
    ).toEqual(current);
  });
});

describe.each([
  ['visa', visaDetector],
  ['passport', passportDetector],
] as const)('the %s proposal before detection', (kind, detector) => {
  it('equals the stored adjustment, so an untouched project takes the detected one', async () => {
    const context = await createTestContext();
    const project = getProject(context, await addProject(context, kind));

    expect(detector.proposeAdjust(project, null)).toEqual(project.adjust);
  });
});
