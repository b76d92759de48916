export const STORAGE_TIMEOUT_MS = 8000;

export class TimeoutError extends Error {}

/** Rejects with a TimeoutError unless operation settles within timeoutMs. It is not cancelled. */
export function applyTimeout<T>(operation: Promise<T>, timeoutMs = STORAGE_TIMEOUT_MS): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`storage did not respond within ${timeoutMs} ms`)),
      timeoutMs,
    );
    void operation.then(resolve, reject).then(() => clearTimeout(timer));
  });
}
