/** Long work that yields its progress, from 0 to 1, wherever the caller may pause it. */
export type IncrementalTask<Result> = Generator<number, Result, void>;

/** The rows that a task processes between two yields. */
export const BATCH_SIZE = 500;

export function runToCompletion<Result>(task: IncrementalTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** Calls `visit` with each of `items`, and yields after each batch. */
export function* visitInBatches<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
): IncrementalTask<void> {
  const batches = splitIntoBatches(items);
  for (const [index, batch] of batches.entries()) {
    batch.forEach(visit);
    yield index / batches.length;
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
