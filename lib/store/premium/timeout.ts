export class TimeoutError extends Error {}

/** Rejects with a `TimeoutError` after `timeoutMs`. The work behind `promise` is not cancelled. */
export function waitWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`promise did not settle within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
