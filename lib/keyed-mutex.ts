import { createTaskQueue } from './task-queue';

/** Runs `task` after every earlier task with the same `key` has settled. Not reentrant. */
export type RunExclusive = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

export function createKeyedMutex(): RunExclusive {
  const queues = new Map<string, ReturnType<typeof createTaskQueue>>();
  return (key, task) => {
    const runTask = queues.get(key) ?? createTaskQueue();
    queues.set(key, runTask);
    return runTask(task);
  };
}
