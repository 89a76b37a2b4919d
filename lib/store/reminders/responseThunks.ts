import { i18n } from '@/lib/i18n';
import { getOccurrenceRecord } from '@/lib/planning/occurrenceEdits';
import { isPending, projectOccurrence, type ProjectedOccurrence } from '@/lib/planning/projection';
import type { ReminderResponse } from '@/lib/services/reminderScheduler';

import { markPaid } from '../records/occurrenceThunks';
import { switchProfile } from '../records/profileThunks';
import { selectActiveProfile, selectProfilePlan } from '../selectors';
import { showInfoToast } from '../toastSlice';
import type { AppThunk, RootState } from '../types';
import { responseHandled } from './remindersSlice';

/** What is left for the screen to do. With `none`, a toast has said why. */
type ResponseOutcome = 'paid' | 'openOccurrence' | 'none';

/** Acts on a tap on a reminder or on its "Mark as paid". Receiving a response twice pays once. */
export function handleReminderResponse(response: ReminderResponse): AppThunk<ResponseOutcome> {
  return (dispatch, getState) => {
    dispatch(responseHandled());
    const occurrence = findOccurrence(getState(), response);
    if (!occurrence) {
      dispatch(showInfoToast(i18n.t('reminders.response.missing')));
      return 'none';
    }

    if (response.action === 'markPaid' && occurrence.status === 'paid') {
      const { name } = occurrence.commitment;
      dispatch(showInfoToast(i18n.t('reminders.response.alreadyPaid', { name })));
      return 'none';
    }
    if (response.action === 'markPaid' && canPayDirectly(getState(), occurrence, response))
      return dispatch(markPaid(occurrence)) ? 'paid' : 'none';

    return dispatch(activateProfileOf(occurrence)) ? 'openOccurrence' : 'none';
  };
}

function findOccurrence(
  state: RootState,
  { commitmentId, month }: ReminderResponse,
): ProjectedOccurrence | null {
  const commitment = state.records.commitments.find(({ id }) => id === commitmentId);
  if (!commitment) return null;

  const plan = selectProfilePlan(state, commitment.profileId);
  const isProfileDeleted = plan.profile.id !== commitment.profileId;
  return isProfileDeleted ? null : projectOccurrence(plan, commitment, month);
}

function canPayDirectly(
  state: RootState,
  occurrence: ProjectedOccurrence,
  { triggerAt }: ReminderResponse,
): boolean {
  const { commitment, month } = occurrence;
  const plan = selectProfilePlan(state, commitment.profileId);
  // Android can deliver a response again after the user has undone its payment.
  const isEditedSinceReminder =
    getOccurrenceRecord(plan, commitment.id, month).updatedAt >= triggerAt;
  return isPending(occurrence) && commitment.type !== 'variable' && !isEditedSinceReminder;
}

function activateProfileOf({ commitment }: ProjectedOccurrence): AppThunk<boolean> {
  return (dispatch, getState) => {
    const { name, profileId } = commitment;
    if (selectActiveProfile(getState()).id === profileId) return true;

    const { profile, isPremium } = selectProfilePlan(getState(), profileId);
    if (isPremium) return dispatch(switchProfile(profileId));

    dispatch(
      showInfoToast(i18n.t('reminders.response.lockedProfile', { name, profile: profile.name })),
    );
    return false;
  };
}
