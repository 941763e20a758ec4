/** Runs `task` after every earlier task has settled. Not reentrant. */
export type RunExclusive = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Like `RunExclusive`, but waits only for the tasks with the same `key`. */
export type RunExclusiveByKey = <Result>(
  key: string,
  task: () => Promise<Result>,
) => Promise<Result>;

export function createMutex(): RunExclusive {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

export function createKeyedMutex(): RunExclusiveByKey {
  const mutexes = new Map<string, RunExclusive>();
  return (key, task) => {
    const runExclusive = mutexes.get(key) ?? createMutex();
    mutexes.set(key, runExclusive);
    return runExclusive(task);
  };
}
