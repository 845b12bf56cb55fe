import { drawImage } from '@dev/testing/drawImage';
import { drawPortrait } from '@dev/testing/drawPortrait';
import { graphics } from '@dev/testing/graphics';

import { detectHeads, MAX_TRACED_HEAD_COUNT } from './detectHeads';

const { image, size, face } = drawPortrait();
const blankImage = drawImage(size, 'gray');

const detectHead = async (source, changes = {}) => {
  const [head] = await detectHeads(graphics, source, [{ ...face, ...changes }]);
  return head;
};

it('returns no heads without faces', async () => {
  expect(await detectHeads(graphics, image, [])).toEqual([]);
});

it('returns every head, largest first', async () => {
  const box = { left: 0, top: 100, width: 90, height: 90 };
  const smallFace = { ...face, box, eyes: null, chin: null };
  const heads = await detectHeads(graphics, image, [smallFace, face]);
  expect(heads.map(({ eyeCenter }) => eyeCenter.x)).toEqual([450, 45]);
});

it('traces at most MAX_TRACED_HEAD_COUNT heads', async () => {
  const heads = await detectHeads(graphics, image, Array(30).fill(face));
  expect(
    heads.filter(({ crownStatus }) => crownStatus === 'traced'),
  ).toHaveLength(MAX_TRACED_HEAD_COUNT);
});

it('keeps the yaw and pitch of the face', async () => {
  const pose = { yawDeg: 21, pitchDeg: null };
  expect(await detectHead(image, pose)).toMatchObject(pose);
});

it('traces the same head for any box', async () => {
  const box = { left: 200, top: 300, width: 500, height: 500 };
  expect(await detectHead(image, { box })).toEqual(await detectHead(image));
});

it('traces the crown from the box alone', async () => {
  const { crown } = await detectHead(image, { eyes: null, chin: null });
  expect(Math.abs(crown.y - 360)).toBeLessThan(10);
});

describe('without an outline', () => {
  it('marks the crown as guessed', async () => {
    expect((await detectHead(blankImage)).crownStatus).toBe('guessed');
  });

  it('uses a head height of 1.3 box heights', async () => {
    const { crown, chin } = await detectHead(blankImage);
    expect(chin.y - crown.y).toBeCloseTo(1.3 * face.box.height);
  });

  it('keeps the crown 0.75 face units above the eyes for a short box', async () => {
    const box = { ...face.box, height: 220 };
    const { crown } = await detectHead(blankImage, { box });
    expect(crown.y).toBeCloseTo(560 - 0.75 * 200);
  });
});
