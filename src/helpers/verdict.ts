import {
  CHECK_TOPICS,
  type CheckTopic,
  type Problem,
  type Remedy,
  type Verdict,
  type Warning,
  WARNINGS,
} from '@/types/checks';
import type { PassportFields, PassportValidity } from '@/types/mrz';
import type { Project } from '@/types/project';

import { getPassportValidity, parseMrz } from './mrz';

/** Raise it when a change to the checks can alter a verdict. Stored ones are then made again. */
export const CHECKS_VERSION = 2;

/** A problem that the editor cannot fix makes the editor's fixes pointless, so it comes first. */
const REMEDY_ORDER: Remedy[] = ['renewPassport', 'retake', 'adjust'];

/** A verdict as screens show it on one day. */
export interface VerdictSummary {
  /** Worst first. The first one's remedy is the file's. */
  problems: Problem[];
  passedTopics: CheckTopic[];
  /** Topics without a problem on which a check had no evidence. */
  skippedTopics: CheckTopic[];
  passport: (PassportFields & { validity: PassportValidity }) | null;
}

/** Returns the verdict on the project's current JPG, or null when that has not been judged. */
export const getCurrentVerdict = ({
  verdict,
  revision,
}: Project): Verdict | null =>
  verdict?.revision === revision && verdict.checksVersion === CHECKS_VERSION
    ? verdict
    : null;

/** Orders warnings worst first. */
export const compareWarnings = (first: Warning, second: Warning): number =>
  WARNINGS.indexOf(first) - WARNINGS.indexOf(second);

const compareProblems = (first: Problem, second: Problem): number =>
  REMEDY_ORDER.indexOf(first.remedy) - REMEDY_ORDER.indexOf(second.remedy) ||
  compareWarnings(first.warning, second.warning);

const getValidityProblems = ({ status }: PassportValidity): Problem[] => {
  if (status === 'valid') return [];
  const warning = status === 'expired' ? 'passportExpired' : 'passportExpiring';
  return [{ warning, remedy: 'renewPassport' }];
};

export const summarizeVerdict = (
  { checks, mrz }: Verdict,
  today: Date,
): VerdictSummary => {
  const fields = mrz && parseMrz(mrz, today);
  const passport = fields
    ? { ...fields, validity: getPassportValidity(fields.expiryDate, today) }
    : null;
  const getTopics = (status: string): CheckTopic[] =>
    CHECK_TOPICS.filter((topic) =>
      checks.some((check) => check.topic === topic && check.status === status),
    );
  const warnedTopics = getTopics('warning');
  const skippedTopics = getTopics('skipped').filter(
    (topic) => !warnedTopics.includes(topic),
  );
  return {
    problems: [
      ...checks.filter((check) => check.status === 'warning'),
      ...(passport ? getValidityProblems(passport.validity) : []),
    ].sort(compareProblems),
    passedTopics: getTopics('passed').filter(
      (topic) =>
        !warnedTopics.includes(topic) && !skippedTopics.includes(topic),
    ),
    skippedTopics,
    passport,
  };
};

/** Returns the worst problem of the project's current JPG; undefined also when it is not judged. */
export const getWorstProblem = (
  project: Project,
  today: Date,
): Problem | undefined => {
  const verdict = getCurrentVerdict(project);
  return verdict ? summarizeVerdict(verdict, today).problems[0] : undefined;
};
