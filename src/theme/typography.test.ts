import { getTextStyle } from './typography';

/** Returns the size of body text, in points, after the system has applied `fontScale`. */
const getRenderedFontSize = (text, fontScale) =>
  getTextStyle('body', true, { width: 320, fontScale }, text).fontSize! *
  fontScale;

it.each([
  ['Save', 2, 32],
  ['Save', 3.1, 40],
  ['Requirements may change', 3.1, 29.6],
  ['X0000000', 3.1, 37.3],
  ['Разблокировать', 3.1, 25.8],
  ['パスポートの顔写真ページを撮影します', 3.1, 40],
  ['A'.repeat(39), 3.1, 16],
])('sizes "%s" at fontScale %d to %d points', (text, fontScale, expected) => {
  expect(getRenderedFontSize(text, fontScale)).toBeCloseTo(expected, 1);
});
