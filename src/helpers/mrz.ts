import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { parse } from 'mrz';

import type { MrzLines, PassportFields, PassportValidity } from '@/types/mrz';

import { clampValue } from './math';

/** Indonesia requires this validity on the day of arrival. */
const MIN_VALID_MONTHS = 6;

/** No passport is issued for longer, so a later two-digit year is in the previous century. */
const MAX_VALIDITY_YEARS = 25;

const NAME_START = 5;

/** Germany's MRZ code is the only one that is not three letters. */
const GERMANY = { mrzCode: 'D', isoCode: 'DEU' };

const formatDay = (date: Date): string => lightFormat(date, 'yyyy-MM-dd');

const replaceFillers = (text: string): string =>
  text.replace(/<+/g, ' ').trim();

/** Splits `yyMMdd` into a two-digit year, a month index and a day. A filler gives NaN. */
const splitDate = (text: string): [number, number, number] => [
  Number(text.slice(0, 2)),
  Number(text.slice(2, 4)) - 1,
  Number(text.slice(4, 6)),
];

/** Returns the latest year up to `maxYear` that ends in `twoDigitYear`. */
const expandYear = (twoDigitYear: number, maxYear: number): number =>
  maxYear - ((maxYear - twoDigitYear) % 100);

/** Clamps an impossible month or day to the calendar. */
const parseExpiryDate = (text: string, today: Date): Date => {
  const [twoDigitYear, monthIndex, day] = splitDate(text.replace(/\D/g, '0'));
  const date = new Date(
    expandYear(twoDigitYear, today.getFullYear() + MAX_VALIDITY_YEARS),
    clampValue(monthIndex, 0, 11),
  );
  date.setDate(clampValue(day, 1, getDaysInMonth(date)));
  return date;
};

/** Returns the latest matching date up to `maxDate`, or null when `text` is partly unknown or impossible. */
const parseBirthDate = (text: string, maxDate: Date): string | null => {
  const [twoDigitYear, monthIndex, day] = splitDate(text);
  const latestYear = expandYear(twoDigitYear, maxDate.getFullYear());
  const year =
    new Date(latestYear, monthIndex, day) > maxDate
      ? latestYear - 100
      : latestYear;
  return isExists(year, monthIndex, day)
    ? formatDay(new Date(year, monthIndex, day))
    : null;
};

/** Returns whether all five check digits of the second line match. */
export const hasValidCheckDigits = (lines: MrzLines): boolean =>
  parse(lines).details.every(
    ({ field, valid }) => valid || !field?.endsWith('CheckDigit'),
  );

/**
 * Parses `lines` that the reader accepted; `today` selects the centuries. The `mrz` package's
 * fields are not used: it drops unlisted nationalities and repeats a name that has no `<<`.
 */
export const parseMrz = (
  [nameLine, dataLine]: MrzLines,
  today: Date,
): PassportFields => {
  const [surname = '', ...givenNames] = nameLine.slice(NAME_START).split('<<');
  const nationality = replaceFillers(dataLine.slice(10, 13));
  const expiryDate = parseExpiryDate(dataLine.slice(21, 27), today);
  return {
    surname: replaceFillers(surname),
    givenNames: replaceFillers(givenNames.join('<')),
    documentNumber: dataLine.slice(0, 9).replace(/</g, ''),
    nationality:
      nationality === GERMANY.mrzCode ? GERMANY.isoCode : nationality,
    birthDate: parseBirthDate(
      dataLine.slice(13, 19),
      expiryDate < today ? expiryDate : today,
    ),
    expiryDate: formatDay(expiryDate),
  };
};

/** Applies the six-month rule on the local calendar day of `today`. A passport is valid through `expiryDate`. */
export const getPassportValidity = (
  expiryDate: string,
  today: Date,
): PassportValidity => {
  const currentDate = formatDay(today);
  if (expiryDate < currentDate) return { status: 'expired' };
  const lastArrivalDate = formatDay(
    subMonths(parseISO(expiryDate), MIN_VALID_MONTHS),
  );
  return lastArrivalDate < currentDate
    ? { status: 'expiring' }
    : { status: 'valid', lastArrivalDate };
};
