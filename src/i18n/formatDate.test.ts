import { formatDate } from './formatDate';

const NOW = new Date(2027, 0, 10, 18, 0);

describe('formatDate', () => {
  it.each([
    ['en', 'Today at 2:02 PM'],
    ['de', 'Heute um 14:02'],
    ['ru', 'Сегодня в 14:02'],
  ])('formats today with the time in %s', (language, expected) => {
    const today = new Date(2027, 0, 10, 14, 2);

    expect(formatDate(today, NOW, language)).toBe(expected);
  });

  it('counts yesterday in calendar days, not in 24-hour periods', () => {
    const yesterday = new Date(2027, 0, 9, 0, 5);

    expect(formatDate(yesterday, NOW, 'fr')).toBe('Hier à 00:05');
  });

  it.each([
    ['en', 'Jan 8, 2027'],
    ['de', '8. Jan. 2027'],
    ['ru', '8 янв. 2027 г.'],
    ['ja', '2027/01/08'],
  ])('formats an earlier day as a date in %s', (language, expected) => {
    const earlierDay = new Date(2027, 0, 8, 23, 59);

    expect(formatDate(earlierDay, NOW, language)).toBe(expected);
  });
});
