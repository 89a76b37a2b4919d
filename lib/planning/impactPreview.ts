import { isWorseBand } from './band';
import { resolveDraft, type CommitmentDraft } from './commitmentEdits';
import { addMonths, getLaterMonth, listMonths, type Month } from './month';
import { createMonthSummary, getMonthSummary, type MonthSummary } from './monthSummary';
import { clampToVisibleMonth, findCommitment, indexOccurrences, type Plan } from './plan';
import { isCounted, projectOccurrence } from './projection';
import type { Commitment, MonthAmount } from './records';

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

  const deltas = listComparedMonths(plan, commitment)
    .map((month) => {
      const storedCents = stored ? getCountedCents(plan, stored, month) : 0;
      return { month, amountCents: getCountedCents(draftPlan, commitment, month) - storedCents };
    })
    .filter(({ amountCents }) => amountCents !== 0);
  // Totalling a month reads every commitment, so the search stops at the first match.
  const worseDelta = deltas.find(
    (delta) => delta.amountCents > 0 && hasWorseBand(getMonthImpact(plan, delta)),
  );
  return {
    months: deltas.slice(0, PREVIEW_MONTH_COUNT).map((delta) => getMonthImpact(plan, delta)),
    firstWorseMonth: worseDelta ? getMonthImpact(plan, worseDelta) : null,
  };
}

/**
 * Returns the month that the headline describes: the first in a worse band, else the tightest of
 * those whose total rises, else the first. Returns null when no total changes.
 */
export function findMainImpact({ months, firstWorseMonth }: ImpactPreview): MonthImpact | null {
  const tightestIncrease = months
    .filter(({ before, after }) => after.committedCents > before.committedCents)
    .sort((first, second) => (second.after.percent ?? 0) - (first.after.percent ?? 0))
    .at(0);
  return firstWorseMonth ?? tightestIncrease ?? months.at(0) ?? null;
}

function getMonthImpact(plan: Plan, delta: MonthAmount): MonthImpact {
  const before = getMonthSummary(plan, delta.month);
  const committedCents = before.committedCents + delta.amountCents;
  return { before, after: createMonthSummary(plan.profile, delta.month, committedCents) };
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
