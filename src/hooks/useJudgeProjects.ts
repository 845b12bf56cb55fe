import { useEffect, useState } from 'react';

import { judgeProject } from '@/actions/judgeProject';

import { useActionContext } from './useActionContext';

export interface JudgeProgress {
  completedCount: number;
  totalCount: number;
  /** The error of each project that could not be rendered or judged, by project id. */
  errors: ReadonlyMap<string, unknown>;
}

/** Judges the first render's `initialProjectIds` one at a time, and stops on unmount. */
export const useJudgeProjects = (
  initialProjectIds: string[],
): JudgeProgress => {
  const context = useActionContext();
  const [projectIds] = useState(initialProjectIds);
  const [completedCount, setCompletedCount] = useState(0);
  const [errors, setErrors] = useState(new Map<string, unknown>());
  const projectId = projectIds[completedCount];

  useEffect(() => {
    if (!projectId) return;
    void judgeProject(context, projectId)
      .catch((error: unknown) => {
        context.services.errorLog.recordError('judgeProject', error);
        setErrors((previous) => new Map(previous).set(projectId, error));
      })
      .then(() => setCompletedCount(completedCount + 1));
  }, [context, projectId, completedCount]);

  return { completedCount, totalCount: projectIds.length, errors };
};
