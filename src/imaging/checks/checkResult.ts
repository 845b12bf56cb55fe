import type {
  CheckResult,
  CheckStatus,
  CheckTopic,
  Problem,
} from '@/types/checks';

export const toWarningResult = (
  topic: CheckTopic,
  problem: Problem,
): CheckResult => ({ topic, status: 'warning', ...problem });

/** Returns the result of a check. It carries `problem` only when `status` is `warning`. */
export const toCheckResult = (
  topic: CheckTopic,
  status: CheckStatus,
  problem: Problem,
): CheckResult =>
  status === 'warning' ? toWarningResult(topic, problem) : { topic, status };
