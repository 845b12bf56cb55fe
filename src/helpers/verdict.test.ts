import { createProjectRecord } from '@dev/testing/createProjectRecord';

import { CHECKS_VERSION, getCurrentVerdict, summarizeVerdict } from './verdict';

/** The specimen of ICAO Doc 9303, which expires on 15 April 2012. */
const MRZ = [
  'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<',
  'L898902C36UTO7408122F1204159ZE184226B<<<<<10',
];

const createVerdict = (fields) => ({
  revision: 1,
  checksVersion: CHECKS_VERSION,
  checks: [],
  ...fields,
});

const summarizeChecks = (checks) =>
  summarizeVerdict(createVerdict({ checks }), new Date());

const createWarning = (topic, warning, remedy) => ({
  topic,
  status: 'warning',
  warning,
  remedy,
});

describe('summarizeVerdict', () => {
  it('orders problems by remedy, then by severity', () => {
    const { problems } = summarizeChecks([
      createWarning('framing', 'headTooSmall', 'adjust'),
      createWarning('color', 'colorCast', 'retake'),
      createWarning('sharpness', 'blur', 'retake'),
    ]);

    expect(problems.map(({ warning }) => warning)).toEqual([
      'blur',
      'colorCast',
      'headTooSmall',
    ]);
  });

  it.each([
    ['a warning', createWarning('exposure', 'overexposed', 'retake')],
    ['a skipped check', { topic: 'exposure', status: 'skipped' }],
  ])('does not pass a topic that also has %s', (_description, check) => {
    const { passedTopics } = summarizeChecks([
      { topic: 'exposure', status: 'passed' },
      check,
    ]);

    expect(passedTopics).toEqual([]);
  });

  it.each([
    [new Date(2011, 0, 1), []],
    [new Date(2012, 0, 1), ['passportExpiring']],
    [new Date(2013, 0, 1), ['passportExpired']],
  ])('derives the validity warnings on %s', (today, expected) => {
    const { problems } = summarizeVerdict(createVerdict({ mrz: MRZ }), today);

    expect(problems.map(({ warning }) => warning)).toEqual(expected);
  });
});

describe('getCurrentVerdict', () => {
  it.each([{ revision: 0 }, { checksVersion: CHECKS_VERSION + 1 }])(
    'returns null for %j',
    (fields) => {
      const project = createProjectRecord({
        revision: 1,
        verdict: createVerdict(fields),
      });

      expect(getCurrentVerdict(project)).toBeNull();
    },
  );
});
