import { createProjectRecord } from '@dev/testing/createProjectRecord';
import { createMrz } from '@dev/testing/passports/identities';

import { getTravelerState } from './readiness';
import { getTravelerProfiles } from './travelers';
import { CHECKS_VERSION } from './verdict';

const TODAY = new Date(2027, 0, 10);

const createVerdict = (fields = {}) => ({
  revision: 1,
  checksVersion: CHECKS_VERSION,
  checks: [{ topic: 'sharpness', status: 'passed' }],
  ...fields,
});

const createSavedProject = (fields) =>
  createProjectRecord({ status: 'saved', verdict: createVerdict(), ...fields });

/** Returns the state of a traveler with a saved visa photo and a passport with `passportFields`. */
const getStateWithPassport = (passportFields) => {
  const [traveler] = getTravelerProfiles(
    {},
    {
      visa: createSavedProject({ id: 'visa' }),
      passport: createSavedProject({
        id: 'passport',
        kind: 'passport',
        holder: null,
        ...passportFields,
      }),
    },
  );
  return getTravelerState(traveler!, TODAY);
};

const BLUR = {
  topic: 'sharpness',
  status: 'warning',
  warning: 'blur',
  remedy: 'retake',
};

it.each([
  ['ready', 'passed checks', {}],
  ['unfinished', 'a draft', { status: 'draft' }],
  ['unchecked', 'no verdict', { verdict: null }],
  ['unchecked', 'a verdict of another revision', { revision: 2 }],
  [
    'unchecked',
    'a skipped check',
    {
      verdict: createVerdict({ checks: [{ topic: 'mrz', status: 'skipped' }] }),
    },
  ],
  ['attention', 'a warning', { verdict: createVerdict({ checks: [BLUR] }) }],
  [
    'attention',
    'an unconfirmed holder',
    { verdict: createVerdict({ mrz: createMrz({}) }) },
  ],
])('getTravelerState returns %s for %s', (expected, _case, passportFields) => {
  expect(getStateWithPassport(passportFields)).toBe(expected);
});
