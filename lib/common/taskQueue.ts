export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** A queue whose tasks run one at a time, so that a read, a change and a write are never interleaved. */
export function newQueue(): TaskQueue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
