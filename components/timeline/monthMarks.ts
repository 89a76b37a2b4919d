import { addMonths, type Month } from '@/lib/planning/month';
import type { MonthSummary } from '@/lib/planning/monthSummary';
import { listEndingCommitments, type EndingCommitment } from '@/lib/planning/outlook';
import type { Plan } from '@/lib/planning/plan';

/** Groups the ending commitments by the first month without them. Each group has its largest first. */
export function groupEndingsByFreedMonth(plan: Plan): Partial<Record<Month, EndingCommitment[]>> {
  const groups: Partial<Record<Month, EndingCommitment[]>> = {};
  for (const ending of listEndingCommitments(plan)) {
    (groups[addMonths(ending.lastMonth, 1)] ??= []).push(ending);
  }
  return groups;
}

/** Returns how far the total exceeds income, or 0. A month at 100% can exceed it by less than 1%. */
export function getExcessCents({ committedCents, incomeCents }: MonthSummary): number {
  return incomeCents === null ? 0 : Math.max(0, committedCents - incomeCents);
}
