import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { openPaywall } from '@/components/premium/premiumNavigation';
import { playHaptic } from '@/components/ui/haptics';
import { closeScreen } from '@/components/ui/navigation';
import type { CommitmentDraft } from '@/lib/planning/commitmentEdits';
import type { Ending } from '@/lib/planning/ending';
import { findCommitment, type Plan } from '@/lib/planning/plan';
import type { Commitment } from '@/lib/planning/records';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import {
  deleteCommitment,
  saveCommitment,
  setEndMonth,
  type SaveResult,
} from '@/lib/store/records/commitmentThunks';
import { selectProfilePlan } from '@/lib/store/selectors';
import { showErrorToast, showSuccessToast } from '@/lib/store/toastSlice';

interface EditorSession {
  plan: Plan;
  /** The latest known version of the record, also after a sync has deleted it. */
  original: Commitment;
  isStored: boolean;
  /** A write has succeeded and the screen is closing. */
  isClosing: boolean;
  saveDraft: (draft: CommitmentDraft) => void;
  /** With unsaved edits the editor stays open, so that they are not lost. */
  endOriginal: (ending: Ending, hasUnsavedEdits: boolean) => void;
  deleteOriginal: () => void;
}

/** Connects the editor to the store: the record under edit, and the three writes that close it. */
export function useEditorSession(commitment: Commitment, isNew: boolean): EditorSession {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const livePlan = useAppSelector((state) => selectProfilePlan(state, commitment.profileId));
  // Holds the plan from before the write, so that the screen does not change as it slides away.
  const [closingPlan, setClosingPlan] = useState<Plan | null>(null);
  const plan = closingPlan ?? livePlan;
  const isClosing = closingPlan !== null;

  const stored = findCommitment(plan, commitment.id);
  const [original, setOriginal] = useState(commitment);
  if (stored && stored !== original && !isNew) setOriginal(stored);

  // In an effect, so that the guard against discarding edits is off by then.
  useEffect(() => {
    if (isClosing) closeScreen();
  }, [isClosing]);

  function announceSuccess(message: string): void {
    playHaptic('success');
    dispatch(showSuccessToast(message));
  }

  function explainRefusal(result: Exclude<SaveResult, 'saved'>): void {
    if (result === 'writeFailed') return;
    if (result === 'freeLimit') openPaywall('commitments');
    else
      dispatch(
        showErrorToast(t(result === 'readOnly' ? 'errors.readOnly' : 'editor.scheduleLocked')),
      );
  }

  function saveDraft(draft: CommitmentDraft): void {
    if (isClosing) return;
    Keyboard.dismiss();
    const createdAt = isNew ? Date.now() : original.createdAt;
    const result = dispatch(
      saveCommitment({ ...draft, commitment: { ...draft.commitment, createdAt } }),
    );
    if (result !== 'saved') return explainRefusal(result);

    announceSuccess(t('editor.saved', { name: draft.commitment.name }));
    setClosingPlan(plan);
  }

  function endOriginal(ending: Ending, hasUnsavedEdits: boolean): void {
    const result = dispatch(setEndMonth(original, ending));
    if (result !== 'saved') return explainRefusal(result);

    announceSuccess(t('editor.ending.ended', { name: original.name }));
    if (!hasUnsavedEdits) setClosingPlan(plan);
  }

  function deleteOriginal(): void {
    if (!dispatch(deleteCommitment(original))) return;
    announceSuccess(t('editor.deletion.deleted', { name: original.name }));
    setClosingPlan(plan);
  }

  return {
    plan,
    original,
    isStored: stored !== undefined,
    isClosing,
    saveDraft,
    endOriginal,
    deleteOriginal,
  };
}
