import type { IncrementalTask } from '../domain/csv/incrementalTask';

const TIME_SLICE_MS = 25;

/** Runs `task`, and lets the app render and handle touches between its time slices. */
export async function runInTimeSlices<Result>(
  task: IncrementalTask<Result>,
  onProgress?: (fraction: number) => void,
): Promise<Result> {
  let sliceStart = Date.now();
  let step = task.next();
  while (!step.done) {
    if (Date.now() - sliceStart >= TIME_SLICE_MS) {
      onProgress?.(step.value);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = Date.now();
    }
    step = task.next();
  }
  return step.value;
}
