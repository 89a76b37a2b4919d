import {
  findEditRefusal,
  resolveDraft,
  type CommitmentDraft,
  type CommitmentEdit,
  type EditRefusal,
} from '@/lib/planning/commitmentEdits';
import { resolveEnding, type Ending } from '@/lib/planning/ending';
import type { Commitment } from '@/lib/planning/records';

import { selectProfilePlan } from '../selectors';
import type { AppThunk } from '../types';
import { commitChanges } from './commitChanges';

/** `writeFailed` has already been shown in a toast. A refusal is the caller's to explain. */
export type SaveResult = 'saved' | 'writeFailed' | EditRefusal;

/** Creates or replaces a commitment. Saving the same draft twice stores one. */
export function saveCommitment(draft: CommitmentDraft): AppThunk<SaveResult> {
  return (dispatch, getState) =>
    dispatch(
      commitEdit(resolveDraft(selectProfilePlan(getState(), draft.commitment.profileId), draft)),
    );
}

/** Ends a running commitment: later months go and its history stays. */
export function setEndMonth(commitment: Commitment, ending: Ending): AppThunk<SaveResult> {
  return (dispatch, getState) =>
    dispatch(
      commitEdit(
        resolveEnding(selectProfilePlan(getState(), commitment.profileId), commitment, ending),
      ),
    );
}

export function deleteCommitment(commitment: Commitment): AppThunk<boolean> {
  return commitChanges({ records: { commitments: [{ ...commitment, deletedAt: Date.now() }] } });
}

function commitEdit({ commitment, occurrences }: CommitmentEdit): AppThunk<SaveResult> {
  return (dispatch, getState) => {
    const plan = selectProfilePlan(getState(), commitment.profileId);
    const refusal = findEditRefusal(plan, commitment);
    if (refusal) return refusal;

    // If a sync deleted its profile while the editor was open, the commitment joins the active one.
    const commitments = [{ ...commitment, profileId: plan.profile.id }];
    return dispatch(commitChanges({ records: { commitments, occurrences } }))
      ? 'saved'
      : 'writeFailed';
  };
}
