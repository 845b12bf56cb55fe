/**
 * Runs the tasks of one project in order, so that none deletes or replaces a file that another is
 * about to record. Tasks of different projects run concurrently.
 */
export interface ProjectQueue {
  /** `task` must not await another task of the same project, which would deadlock. */
  runTask<Result>(
    projectId: string,
    task: () => Promise<Result>,
  ): Promise<Result>;
  /** Resolves when every task queued so far has settled. */
  waitForTasks(): Promise<void>;
}

export const createProjectQueue = (): ProjectQueue => {
  const lastTasks = new Map<string, Promise<unknown>>();
  return {
    runTask: (projectId, task) => {
      const result = Promise.resolve(lastTasks.get(projectId)).then(task);
      lastTasks.set(projectId, Promise.allSettled([result]));
      return result;
    },
    waitForTasks: async () => {
      await Promise.all(lastTasks.values());
    },
  };
};
