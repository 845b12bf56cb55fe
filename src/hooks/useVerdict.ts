import { useCallback } from 'react';

import { judgeProject } from '@/actions/judgeProject';
import {
  getCurrentVerdict,
  summarizeVerdict,
  type VerdictSummary,
} from '@/helpers/verdict';
import type { Project } from '@/types/project';

import { useActionContext } from './useActionContext';
import { useAsyncValue } from './useAsyncValue';
import { useToday } from './useToday';

export type VerdictState = { retry(): void } & (
  | { status: 'checking' }
  | { status: 'failed'; error: unknown }
  | { status: 'judged'; summary: VerdictSummary; suggestsSmallerHead: boolean }
);

/** Judges the project's current JPG once `isEnabled` is true, and returns the stored verdict. */
export const useVerdict = (
  project: Project,
  isEnabled: boolean,
): VerdictState => {
  const context = useActionContext();
  const today = useToday();
  const { id } = project;
  const judgeResult = useAsyncValue(
    useCallback(
      async () => isEnabled && judgeProject(context, id),
      [context, id, isEnabled],
    ),
    'judge',
  );
  const { retry } = judgeResult;
  const verdict = getCurrentVerdict(project);
  const isDetecting =
    judgeResult.status === 'loading' && project.detection.status !== 'done';

  if (verdict && !isDetecting) {
    return {
      status: 'judged',
      summary: summarizeVerdict(verdict, today),
      suggestsSmallerHead: verdict.suggestsSmallerHead ?? false,
      retry,
    };
  }
  return judgeResult.status === 'failed'
    ? { status: 'failed', error: judgeResult.error, retry }
    : { status: 'checking', retry };
};
