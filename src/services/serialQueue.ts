export type Enqueue = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that runs each `task` after all earlier ones have settled. */
export function createSerialQueue(): Enqueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    // The caller receives the rejection through `result`; the queue continues.
    tail = result.catch(() => undefined);
    return result;
  };
}
