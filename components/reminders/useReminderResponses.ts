import { useEffect } from 'react';

import { openOccurrence } from '@/components/occurrence/navigation';
import { useServices } from '@/components/shell/AppProviders';
import { playHaptic } from '@/components/ui/haptics';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { selectIsLocked } from '@/lib/store/lock/selectors';
import { responseReceived } from '@/lib/store/reminders/remindersSlice';
import { handleReminderResponse } from '@/lib/store/reminders/responseThunks';

/** Acts on a tapped reminder once the app is unlocked. */
export function useReminderResponses(): void {
  const dispatch = useAppDispatch();
  const { reminderScheduler } = useServices();
  const response = useAppSelector((state) => state.reminders.pendingResponse);
  const isLocked = useAppSelector(selectIsLocked);

  useEffect(
    () =>
      reminderScheduler.subscribeToResponses((received) => dispatch(responseReceived(received))),
    [dispatch, reminderScheduler],
  );

  useEffect(() => {
    if (!response || isLocked) return;

    const { commitmentId, month, action } = response;
    const outcome = dispatch(handleReminderResponse(response));
    if (outcome === 'paid') playHaptic('success');
    if (outcome === 'openOccurrence')
      openOccurrence(commitmentId, month, action === 'markPaid' ? 'pay' : undefined);
  }, [dispatch, isLocked, response]);
}
