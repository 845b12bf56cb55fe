import { getFaceAxis } from './faceAxis';

const FACE = {
  box: { left: 300, top: 460, width: 300, height: 300 },
  eyes: [
    { x: 400, y: 560 },
    { x: 500, y: 560 },
  ],
  chin: { x: 450, y: 740 },
};

const getAxis = (changes) => getFaceAxis({ ...FACE, ...changes });

it('takes the roll from the eyes', () => {
  const eyes = [
    { x: 400, y: 510 },
    { x: 500, y: 610 },
  ];
  expect(getAxis({ eyes }).rollDeg).toBeCloseTo(45);
});

it('projects the chin of a turned head onto the axis', () => {
  expect(getAxis({ chin: { x: 490, y: 740 } }).eyeToChin).toBe(180);
});

it('takes the chin from the box when the detector reports none', () => {
  expect(getAxis({ chin: null }).eyeToChin).toBe(200);
});

it('takes the eyes from the box when the detector reports none', () => {
  expect(getAxis({ eyes: null }).eyeCenter).toEqual({ x: 450, y: 565 });
});

it('uses the box when the chin landmark is level with the eyes', () => {
  expect(getAxis({ chin: { x: 450, y: 570 } }).eyeToChin).toBeCloseTo(195);
});

it('returns a roll of 180° when the chin is above the eyes', () => {
  expect(getAxis({ chin: { x: 450, y: 380 } })).toMatchObject({
    rollDeg: 180,
    eyeToChin: 180,
  });
});
