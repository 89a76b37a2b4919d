const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];

/** `failureCount` counts consecutive failures from 1. The last delay repeats. */
export function getRetryDelayMs(failureCount: number): number {
  return RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length) - 1];
}
