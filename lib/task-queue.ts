export type RunTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task after all earlier tasks have settled. */
export function createTaskQueue(): RunTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
