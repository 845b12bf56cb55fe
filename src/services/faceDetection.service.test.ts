import '@dev/testing/native/install';

import { detector } from '@dev/testing/native/faceDetection.mock';

import { createRange } from '@/helpers/math';

import { faceDetectionService } from './faceDetection.service';
import { fileSystemService } from './fileSystem.service';

const PATH = 'projects/source.jpg';
const frame = { left: 100, top: 100, width: 200, height: 200 };

const detectFaces = () => faceDetectionService.detectFaces(PATH);

beforeEach(() => fileSystemService.writeFile(PATH, Uint8Array.of(1)));

it('returns only the box of a face without landmarks, contours or angles', async () => {
  detector.faces = [{ frame, landmarks: {}, contours: {} }];

  expect(await detectFaces()).toEqual([
    { box: frame, eyes: null, chin: null, yawDeg: null, pitchDeg: null },
  ]);
});

it('returns every face', async () => {
  detector.faces = [{ frame }, { frame }];

  expect(await detectFaces()).toHaveLength(2);
});

it('orders the eyes by x', async () => {
  const leftEye = { position: { x: 240, y: 170 } };
  const rightEye = { position: { x: 160, y: 180 } };
  detector.faces = [{ frame, landmarks: { leftEye, rightEye } }];

  const [face] = await detectFaces();

  expect(face?.eyes).toEqual([rightEye.position, leftEye.position]);
});

it('returns no eyes when one eye landmark is missing', async () => {
  detector.faces = [
    { frame, landmarks: { leftEye: { position: { x: 240, y: 170 } } } },
  ];

  const [face] = await detectFaces();

  expect(face?.eyes).toBeNull();
});

it('returns the bottom point of the face contour as chin', async () => {
  const points = createRange(36).map((index) => {
    const angle = (index / 36) * 2 * Math.PI;
    return {
      x: Math.round(200 + 90 * Math.sin(angle)),
      y: Math.round(200 - 110 * Math.cos(angle)),
    };
  });
  detector.faces = [{ frame, contours: { face: { points } } }];

  const [face] = await detectFaces();

  expect(face?.chin).toEqual({ x: 200, y: 310 });
});

it('returns rotationY as yawDeg and rotationX as pitchDeg', async () => {
  detector.faces = [{ frame, rotationX: -8, rotationY: 21 }];

  expect(await detectFaces()).toMatchObject([{ yawDeg: 21, pitchDeg: -8 }]);
});

it('rejects with sourceMissing before ML Kit reads a missing file', async () => {
  await fileSystemService.deleteFile(PATH);

  await expect(detectFaces()).rejects.toMatchObject({ code: 'sourceMissing' });
  expect(detector.hasCrashed).toBe(false);
});

it('rejects when the library throws synchronously', async () => {
  detector.isLinked = false;

  await expect(detectFaces()).rejects.toThrow('not linked');
});
