import { isWorseBand } from './band';
import { resolveDraft, type CommitmentDraft } from './commitmentEdits';
import { addMonths, getLaterMonth, listMonths, type Month } from './month';
import { createMonthSummary, getMonthSummary, type MonthSummary } from './monthSummary';
import { clampToVisibleMonth, findCommitment, indexOccurrences, type Plan } from './plan';
import { isCounted, projectOccurrence } from './projection';
import type { Commitment } from './records';

const PREVIEW_MONTH_COUNT = 3;
/** Long enough to hold three occurrences of a yearly commitment. */
const LOOKAHEAD_MONTHS = 35;

export interface MonthImpact {
  before: MonthSummary;
  after: MonthSummary;
}

export interface ImpactPreview {
  /** The first visible months, from the current one on, whose total the draft changes. */
  months: MonthImpact[];
  /** The first month that the draft moves to a worse band. It can come after `months`. */
  firstWorseMonth: MonthImpact | null;
}

export function getImpactPreview(plan: Plan, draft: CommitmentDraft): ImpactPreview {
  const stored = findCommitment(plan, draft.commitment.id);
  const { commitment, occurrences } = resolveDraft(plan, draft);
  const draftPlan = {
    ...plan,
    occurrenceIndex: indexOccurrences(occurrences, plan.occurrenceIndex),
  };

  const impacts = listComparedMonths(plan, commitment).flatMap((month) => {
    const storedCents = stored ? getCountedCents(plan, stored, month) : 0;
    const deltaCents = getCountedCents(draftPlan, commitment, month) - storedCents;
    if (deltaCents === 0) return [];

    const before = getMonthSummary(plan, month);
    return {
      before,
      after: createMonthSummary(plan.profile, month, before.committedCents + deltaCents),
    };
  });
  return {
    months: impacts.slice(0, PREVIEW_MONTH_COUNT),
    firstWorseMonth: impacts.find(hasWorseBand) ?? null,
  };
}

function listComparedMonths(plan: Plan, commitment: Commitment): Month[] {
  const termsStartMonths = [
    commitment.startMonth,
    ...commitment.amountChanges.map(({ month }) => month),
  ];
  const latestTermsMonth = termsStartMonths.reduce(getLaterMonth, plan.currentMonth);
  return listMonths(
    plan.currentMonth,
    clampToVisibleMonth(plan, addMonths(latestTermsMonth, LOOKAHEAD_MONTHS)),
  );
}

function getCountedCents(plan: Plan, commitment: Commitment, month: Month): number {
  const occurrence = projectOccurrence(plan, commitment, month);
  return occurrence && isCounted(occurrence) ? occurrence.amountCents : 0;
}

function hasWorseBand({ before, after }: MonthImpact): boolean {
  return before.band !== null && after.band !== null && isWorseBand(after.band, before.band);
}
