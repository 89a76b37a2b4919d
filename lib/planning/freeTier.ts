import { addMonths, type Month } from './month';
import { compareByCreation, type Commitment } from './records';
import { isActive } from './schedule';

export const FREE_COMMITMENT_LIMIT = 15;
export const FREE_MONTH_COUNT = 3;

export function listActiveCommitments(
  commitments: readonly Commitment[],
  currentMonth: Month,
): Commitment[] {
  return commitments.filter((commitment) => isActive(commitment, currentMonth));
}

export function getLastFreeMonth(currentMonth: Month): Month {
  return addMonths(currentMonth, FREE_MONTH_COUNT - 1);
}

/** After a subscription lapses, only the oldest active commitments within the limit stay editable. */
export function getIdsOverFreeLimit(
  commitments: readonly Commitment[],
  currentMonth: Month,
): ReadonlySet<string> {
  const oldestFirst = listActiveCommitments(commitments, currentMonth).sort(compareByCreation);
  return new Set(oldestFirst.slice(FREE_COMMITMENT_LIMIT).map((commitment) => commitment.id));
}
