import type {
  CheckResult,
  CheckStatus,
  CheckTopic,
  Problem,
} from '@/types/checks';

/** Returns the result of a check. It carries `problem` only when `status` is `warning`. */
export const toCheckResult = (
  topic: CheckTopic,
  status: CheckStatus,
  problem: Problem,
): CheckResult =>
  status === 'warning' ? { topic, status, ...problem } : { topic, status };
