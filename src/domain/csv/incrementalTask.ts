/** Long work that yields its progress, from 0 to 1, wherever the caller may pause it. */
export type IncrementalTask<Result> = Generator<number, Result, void>;

/** The rows that a task processes between two yields. */
export const BATCH_SIZE = 500;

export function runToCompletion<Result>(task: IncrementalTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Calls `visit` with each of `items`, and yields after each batch. */
export function* visitInBatches<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
): IncrementalTask<void> {
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    items.slice(index, index + BATCH_SIZE).forEach(visit);
    yield index / items.length;
  }
}

/** Runs `task` as the part of a larger task between `startFraction` and `endFraction`. */
export function* scaleProgress<Result>(
  task: IncrementalTask<Result>,
  startFraction: number,
  endFraction: number,
): IncrementalTask<Result> {
  let step = task.next();
  while (!step.done) {
    yield startFraction + step.value * (endFraction - startFraction);
    step = task.next();
  }
  return step.value;
}
