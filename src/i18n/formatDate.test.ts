import { formatDate } from './formatDate';

it.each([
  ['en', 'Jan 8, 2027'],
  ['de', '8. Jan. 2027'],
  ['ru', '8 янв. 2027 г.'],
  ['ja', '2027/01/08'],
] as const)('formats a date in %s', (language, expected) => {
  expect(formatDate(new Date(2027, 0, 8, 23, 59), language)).toBe(expected);
});
