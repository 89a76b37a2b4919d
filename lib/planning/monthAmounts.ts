import { countMonthsBetween, type Month } from './month';
import type { MonthAmount } from './records';

/** Returns the latest of `changes` that has taken effect by `month`. */
export function findApplicableChange(
  changes: readonly MonthAmount[],
  month: Month,
): MonthAmount | undefined {
  let latest: MonthAmount | undefined;
  for (const change of changes) {
    if (change.month <= month && (!latest || change.month > latest.month)) latest = change;
  }
  return latest;
}

export function removeMonthAmount(entries: readonly MonthAmount[], month: Month): MonthAmount[] {
  return entries.filter((entry) => entry.month !== month);
}

/** Returns `entries` in month order, with `newEntry` replacing any entry of the same month. */
export function upsertMonthAmount(
  entries: readonly MonthAmount[],
  newEntry: MonthAmount,
): MonthAmount[] {
  return [...removeMonthAmount(entries, newEntry.month), newEntry].sort((first, second) =>
    countMonthsBetween(second.month, first.month),
  );
}
