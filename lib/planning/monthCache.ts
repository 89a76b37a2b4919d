import type { Month } from './month';
import type { Plan } from './plan';

type MonthFunction<Result> = (plan: Plan, month: Month) => Result;

interface CacheEntry<Result> {
  inputs: unknown[];
  result: Result;
}

/**
 * Caches a result that depends on one month of a plan. Paying a bill makes a new plan that
 * differs in a single month, so every other month keeps its result.
 */
export function memoizeByMonth<Result>(
  computeResult: MonthFunction<Result>,
): MonthFunction<Result> {
  const cache = new WeakMap<Plan['commitments'], Map<Month, CacheEntry<Result>>>();

  return (plan, month) => {
    const { commitments, profile, occurrenceIndex, holidayDates, today, isPremium } = plan;
    const inputs = [profile, occurrenceIndex[month], holidayDates, today, isPremium];
    const entries = cache.get(commitments) ?? new Map<Month, CacheEntry<Result>>();
    const entry = entries.get(month);
    if (entry?.inputs.every((input, index) => input === inputs[index])) return entry.result;

    const result = computeResult(plan, month);
    cache.set(commitments, entries.set(month, { inputs, result }));
    return result;
  };
}
