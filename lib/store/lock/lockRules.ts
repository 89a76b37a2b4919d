import type { LockRecord } from './lockRecord';

export const PIN_LENGTHS = [4, 5, 6];
export const BLOCK_DURATION_MS = 30_000;
const MAX_ATTEMPT_COUNT = 5;
const LOCK_TIMEOUT_MS = 60_000;

/** A clock that was set back counts as a timeout, because the elapsed time is then unknown. */
export function hasLockTimedOut(backgroundedAt: number, nowMs: number): boolean {
  const elapsedMs = nowMs - backgroundedAt;
  return elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS;
}

export function getRemainingBlockMs({ blockedUntil }: LockRecord, nowMs: number): number {
  return blockedUntil === null ? 0 : Math.max(0, blockedUntil - nowMs);
}

export function getRemainingAttemptCount(record: LockRecord): number {
  return MAX_ATTEMPT_COUNT - record.failedAttemptCount;
}

/** The last attempt starts the block, after which all attempts are available again. */
export function addFailedAttempt(record: LockRecord, nowMs: number): LockRecord {
  const failedAttemptCount = record.failedAttemptCount + 1;
  if (failedAttemptCount < MAX_ATTEMPT_COUNT)
    return { ...record, failedAttemptCount, blockedUntil: null };
  return { ...record, failedAttemptCount: 0, blockedUntil: nowMs + BLOCK_DURATION_MS };
}
