import type { MrzLines } from '@/types/mrz';

import { getPassportValidity, hasValidCheckDigits, parseMrz } from './mrz';

const TODAY = new Date(2027, 0, 10);

/** The specimen of ICAO 9303. */
const NAME_LINE = 'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<';
const DATA_LINE = 'L898902C36UTO7408122F1204159ZE184226B<<<<<10';

const replaceInDataLine = (index: number, text: string): MrzLines => [
  NAME_LINE,
  DATA_LINE.slice(0, index) + text + DATA_LINE.slice(index + text.length),
];

describe('parseMrz', () => {
  it('returns the fields of the ICAO specimen', () => {
    expect(parseMrz([NAME_LINE, DATA_LINE], TODAY)).toEqual({
      surname: 'ERIKSSON',
      givenNames: 'ANNA MARIA',
      documentNumber: 'L898902C3',
      nationality: 'UTO',
      birthDate: '1974-08-12',
      expiryDate: '2012-04-15',
    });
  });

  it.each([
    ['PPUTOVAN<DAM<<JO', 'VAN DAM', 'JO'],
    ['P<D<<MUSTER<<ERIKA', 'MUSTER', 'ERIKA'],
    ['P<UTO<<SUKMA', '', 'SUKMA'],
    ['P<UTOALI<BIN<OMAR', 'ALI BIN OMAR', ''],
    [`P<UTO${'AB<'.repeat(12)}ABC`, `${'AB '.repeat(12)}ABC`, ''],
    [`P<UTOLEE<<${'A'.repeat(34)}`, 'LEE', 'A'.repeat(34)],
  ])('splits the name of %s', (nameLine, surname, givenNames) => {
    expect(
      parseMrz([nameLine.padEnd(44, '<'), DATA_LINE], TODAY),
    ).toMatchObject({ surname, givenNames });
  });

  it('removes the padding of a short document number', () => {
    const { documentNumber } = parseMrz(
      replaceInDataLine(0, 'S998527<<'),
      TODAY,
    );
    expect(documentNumber).toBe('S998527');
  });

  it.each([
    ['D<<', 'DEU'],
    ['XXB', 'XXB'],
  ])('maps nationality %s to %s', (code, expected) => {
    expect(parseMrz(replaceInDataLine(10, code), TODAY).nationality).toBe(
      expected,
    );
  });

  it.each([
    ['980104', '1998-01-04'],
    ['370109', '2037-01-09'],
    ['310231', '2031-02-28'],
    ['31<<<<', '2031-01-01'],
  ])('maps expiry date %s to %s', (text, expected) => {
    expect(parseMrz(replaceInDataLine(21, text), TODAY).expiryDate).toBe(
      expected,
    );
  });

  it.each([
    ['270110', '350101', '2027-01-10'],
    ['270111', '350101', '1927-01-11'],
    ['200301', '980104', '1920-03-01'],
    ['000229', '350101', '2000-02-29'],
    ['74<<<<', '350101', null],
    ['740000', '350101', null],
    ['<<<<<<', '350101', null],
    ['740231', '350101', null],
  ])('maps birth date %s with expiry %s to %s', (birth, expiry, expected) => {
    const lines = replaceInDataLine(13, `${birth}0F${expiry}`);
    expect(parseMrz(lines, TODAY).birthDate).toBe(expected);
  });
});

describe('hasValidCheckDigits', () => {
  it.each([
    DATA_LINE,
    'C01YPTNHM1D<<6408125F2702283<<<<<<<<<<<<<<<8',
    'C01YPTNHM1D<<6408125F2702283<<<<<<<<<<<<<<08',
  ])('accepts %s', (dataLine) => {
    expect(hasValidCheckDigits([NAME_LINE, dataLine])).toBe(true);
  });

  it.each([9, 19, 27, 42, 43])('rejects a wrong digit at index %i', (index) => {
    expect(hasValidCheckDigits(replaceInDataLine(index, '5'))).toBe(false);
  });
});

describe('getPassportValidity', () => {
  it.each([
    ['2027-01-09', 'expired'],
    ['2027-01-10', 'expiring'],
    ['2027-07-09', 'expiring'],
    ['2027-07-10', 'valid'],
  ])(
    'maps expiry date %s to status %s on 2027-01-10',
    (expiryDate, expected) => {
      expect(getPassportValidity(expiryDate, TODAY).status).toBe(expected);
    },
  );

  it.each([
    ['2035-04-15', '2034-10-15'],
    ['2031-08-31', '2031-02-28'],
    ['2032-08-31', '2032-02-29'],
  ])('maps expiry date %s to lastArrivalDate %s', (expiry, lastArrivalDate) => {
    expect(getPassportValidity(expiry, TODAY)).toEqual({
      status: 'valid',
      lastArrivalDate,
    });
  });

  it('uses the local calendar day until midnight', () => {
    const lateEvening = new Date(2027, 0, 10, 23, 59);
    expect(getPassportValidity('2027-07-10', lateEvening).status).toBe('valid');
  });
});
