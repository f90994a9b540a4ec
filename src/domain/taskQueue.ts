export type TaskQueue = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time in call order. A failed task does not affect later ones. */
export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
