import { isAccidentalTap } from './taps';

const NOW = 10_000;
const previousTap = {
  x: 100,
  y: 700,
  timestamp: 0,
  control: { appearedAt: 0 },
};
const secondTap = {
  ...previousTap,
  timestamp: 250,
  control: { appearedAt: 0 },
};

it.each([
  ['another control after 250 ms', {}, true],
  ['another control 32 points away', { x: 132 }, true],
  ['another control 33 points away', { x: 133 }, false],
  ['another control after 500 ms', { timestamp: 500 }, false],
  ['the same control', { control: previousTap.control }, false],
  [
    'a control that appeared 299 ms ago',
    { timestamp: 3000, control: { appearedAt: NOW - 299 } },
    true,
  ],
  [
    'a control that appeared 300 ms ago',
    { timestamp: 3000, control: { appearedAt: NOW - 300 } },
    false,
  ],
])('isAccidentalTap on %s with %j returns %s', (_, changes, expected) => {
  expect(isAccidentalTap({ ...secondTap, ...changes }, previousTap, NOW)).toBe(
    expected,
  );
});
