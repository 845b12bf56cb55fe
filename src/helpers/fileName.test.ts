import * as fc from 'fast-check';

import { createFileName } from './fileName';

const DEFAULT_PARTS = {
  prefix: 'visa-photo',
  travelerName: null,
  date: new Date(2027, 0, 10, 14, 2),
  extension: 'jpg',
};

const createTravelerFileName = (travelerName) =>
  createFileName({ ...DEFAULT_PARTS, travelerName });

const anyText = fc.string({ unit: 'binary', maxLength: 500, size: 'max' });

describe('createFileName', () => {
  it('joins the prefix, the traveler name and the local time', () => {
    expect(createTravelerFileName('Alex')).toBe(
      'visa-photo-alex-20270110-1402.jpg',
    );
  });

  it('uses the given prefix and extension', () => {
    expect(
      createFileName({ ...DEFAULT_PARTS, prefix: 'page', extension: 'pdf' }),
    ).toBe('page-20270110-1402.pdf');
  });

  it.each([null, '', '   ', '../..', '👨‍👩‍👧❤️', '\u3164', '\u0301', '\ud83d'])(
    'omits the traveler name %j, which has no visible letter',
    (travelerName) => {
      expect(createTravelerFileName(travelerName)).toBe(
        'visa-photo-20270110-1402.jpg',
      );
    },
  );

  it.each([
    ['spaces', '  Mary   Jane ', 'mary-jane'],
    ['path separators', '../a/b\\c', 'a-b-c'],
    ['URI syntax', 'a%2Fb?c#d.exe', 'a-2fb-c-d-exe'],
    ['control characters', 'a\u0000b\nc', 'a-b-c'],
    ['bidirectional overrides', 'a\u202egpj', 'agpj'],
    ['emoji', 'Alex 🌴 1️⃣', 'alex-1'],
  ])('removes %s', (_, travelerName, expectedSlug) => {
    expect(createTravelerFileName(travelerName)).toBe(
      `visa-photo-${expectedSlug}-20270110-1402.jpg`,
    );
  });

  it.each(['josé', 'мария', '𠮷田', '김민수', 'प्रिया', 'محمد', 'สมศักดิ์'])(
    'keeps the letters and marks of %s',
    (travelerName) => {
      expect(createTravelerFileName(travelerName)).toBe(
        `visa-photo-${travelerName}-20270110-1402.jpg`,
      );
    },
  );

  it('composes a decomposed accent', () => {
    expect(createTravelerFileName('Jose\u0301')).toBe(
      createTravelerFileName('Jos\u00e9'),
    );
  });

  it('truncates a long name between code points', () => {
    expect(createTravelerFileName(`a${'𠮷'.repeat(500)}`)).toBe(
      `visa-photo-a${'𠮷'.repeat(39)}-20270110-1402.jpg`,
    );
  });

  it('leaves no hyphen at the point of truncation', () => {
    expect(createTravelerFileName(`${'a'.repeat(39)} b`)).not.toContain('--');
  });

  it('stays within 200 UTF-8 bytes for any text', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(Buffer.byteLength(createTravelerFileName(text))).toBeLessThan(
          200,
        );
      }),
    );
  });

  it('contains only letters, marks, digits and hyphens for any text', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(createTravelerFileName(text)).toMatch(
          /^[\p{L}\p{M}\p{N}-]+\.jpg$/u,
        );
      }),
    );
  });
});
