/** Runs the tasks of one key in order. Tasks of different keys run concurrently. */
export interface TaskQueue {
  /** `task` must not await another task of the same key, which would deadlock. */
  runTask<Result>(key: string, task: () => Promise<Result>): Promise<Result>;
  /** Resolves when every task queued so far has settled. */
  waitForTasks(): Promise<void>;
}

export const createTaskQueue = (): TaskQueue => {
  const lastTasks = new Map<string, Promise<unknown>>();
  return {
    runTask: (key, task) => {
      const result = Promise.resolve(lastTasks.get(key)).then(task);
      // The caller receives a rejection through `result`; the next task only waits for it.
      lastTasks.set(key, Promise.allSettled([result]));
      return result;
    },
    waitForTasks: async () => {
      await Promise.all(lastTasks.values());
    },
  };
};
