/** How long a user waits for sign-in or a callable. */
const REQUEST_TIMEOUT_MS = 15_000;

/** Settles like `operation`, or resolves to `timeoutResult` after `timeoutMs`. */
export function raceWithTimeout<T>(
  operation: Promise<T>,
  timeoutResult: NoInfer<T>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(timeoutResult), timeoutMs);
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
