import { i18n } from '@/lib/i18n';
import {
  applyOverride,
  applyPayment,
  applySkip,
  getOccurrenceRecord,
  removePayment,
} from '@/lib/planning/occurrenceEdits';
import type { Plan } from '@/lib/planning/plan';
import type { ProjectedOccurrence } from '@/lib/planning/projection';
import type { Occurrence } from '@/lib/planning/records';

import { selectProfilePlan } from '../selectors';
import { showErrorToast, showUndoToast } from '../toastSlice';
import type { AppThunk } from '../types';
import { commitChanges } from './commitChanges';

/** `amountCents` is what was really paid. A variable commitment's screens ask for it. */
export function markPaid(
  occurrence: ProjectedOccurrence,
  amountCents: number = occurrence.amountCents,
): AppThunk<boolean> {
  return editOccurrence(
    occurrence,
    (record) => applyPayment(record, { ...occurrence, amountCents }, Date.now()),
    i18n.t('occurrence.toast.paid', { name: occurrence.commitment.name }),
  );
}

export function markUnpaid(occurrence: ProjectedOccurrence): AppThunk<boolean> {
  return editOccurrence(
    occurrence,
    (record, plan) => removePayment(record, occurrence, plan),
    i18n.t('occurrence.toast.unpaid', { name: occurrence.commitment.name }),
  );
}

export function skipOccurrence(occurrence: ProjectedOccurrence): AppThunk<boolean> {
  return editOccurrence(
    occurrence,
    (record) => applySkip(record, true),
    i18n.t('occurrence.toast.skipped', { name: occurrence.commitment.name }),
  );
}

export function unskipOccurrence(occurrence: ProjectedOccurrence): AppThunk<boolean> {
  return editOccurrence(occurrence, (record) => applySkip(record, false));
}

/** A null `amountCents` returns the month to the commitment's regular amount. */
export function overrideAmount(
  occurrence: ProjectedOccurrence,
  amountCents: number | null,
): AppThunk<boolean> {
  return editOccurrence(occurrence, (record) => applyOverride(record, amountCents));
}

/** Undoes an edit by writing back the record from before it. */
export function restoreOccurrence(record: Occurrence): AppThunk<boolean> {
  return commitChanges({ records: { occurrences: [record] } });
}

function editOccurrence(
  { commitment, month }: ProjectedOccurrence,
  applyEdit: (record: Occurrence, plan: Plan) => Occurrence,
  undoMessage?: string,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const plan = selectProfilePlan(getState(), commitment.profileId);
    if (plan.readOnlyCommitmentIds.has(commitment.id)) {
      dispatch(showErrorToast(i18n.t('errors.readOnly')));
      return false;
    }

    const record = getOccurrenceRecord(plan, commitment.id, month);
    const isCommitted = dispatch(
      commitChanges({ records: { occurrences: [applyEdit(record, plan)] } }),
    );
    if (isCommitted && undoMessage) dispatch(showUndoToast(undoMessage, record));
    return isCommitted;
  };
}
