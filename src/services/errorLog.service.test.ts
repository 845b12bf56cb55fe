import { AppError } from '@/types/errors';

import { createErrorLogService, MAX_ENTRY_COUNT } from './errorLog.service';

const recordEntry = (operation, error) => {
  const errorLog = createErrorLogService();
  errorLog.recordError(operation, error);
  return errorLog.getEntries()[0];
};

it('records the time, the operation, the error class and the code', () => {
  expect(
    recordEntry('export.save', new AppError('storageFull', 'No space')),
  ).toEqual({
    time: expect.stringMatching(/^\d{4}-.*Z$/),
    operation: 'export.save',
    errorClass: 'AppError',
    code: 'storageFull',
  });
});

it('records the code of a native error event', () => {
  expect(recordEntry('purchase', { code: 'network-error' })).toMatchObject({
    errorClass: 'object',
    code: 'network-error',
  });
});

it('omits a thrown string', () => {
  expect(JSON.stringify(recordEntry('read', 'Eriksson'))).not.toContain(
    'Eriksson',
  );
});

it.each([
  'file:///data/projects/a.jpg',
  'Anna Eriksson',
  'P<UTOERIKSSON<<ANNA',
  'L898902C3',
])('omits %s from every field', (text) => {
  const error = Object.assign(new Error(text), { name: text, code: text });

  expect(JSON.stringify(recordEntry(text, error))).not.toContain(text);
});

it('drops the oldest entry above MAX_ENTRY_COUNT', () => {
  const errorLog = createErrorLogService();
  errorLog.recordError('first', null);

  for (let count = 0; count < MAX_ENTRY_COUNT; count += 1) {
    errorLog.recordError('later', null);
  }

  expect(errorLog.getEntries().map(({ operation }) => operation)).toEqual(
    Array(MAX_ENTRY_COUNT).fill('later'),
  );
});
