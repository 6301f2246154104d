export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** A queue that runs one task at a time, so that two read-modify-write tasks never overlap. */
export function newQueue(): TaskQueue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
