/** Runs `task` after every earlier task with the same `key` has settled. Not reentrant. */
export type RunExclusive = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

export function createKeyedMutex(): RunExclusive {
  const lastTasks = new Map<string, Promise<unknown>>();
  return (key, task) => {
    const result = Promise.resolve(lastTasks.get(key)).then(task);
    lastTasks.set(
      key,
      result.catch(() => undefined),
    );
    return result;
  };
}
