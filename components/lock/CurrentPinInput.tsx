import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/lib/store/hooks';
import { authenticateWithPin } from '@/lib/store/lock/authenticationThunks';
import type { LockRecord } from '@/lib/store/lock/lockRecord';
import { getRemainingAttemptCount } from '@/lib/store/lock/lockRules';

import { PinInput, type PinInputRef } from './PinInput';
import { useBlockCountdown } from './useBlockCountdown';

interface Props {
  record: LockRecord;
  inputRef: PinInputRef;
  instruction: string;
  onAuthenticated?: () => void;
}

/** Checks the current PIN, and shows the remaining attempts or the countdown of a block. */
export function CurrentPinInput({
  record,
  inputRef,
  instruction,
  onAuthenticated,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const remainingSeconds = useBlockCountdown(record);
  const isBlocked = remainingSeconds > 0;

  function getError(): string | undefined {
    if (isBlocked) return t('lock.pin.blocked', { seconds: remainingSeconds });
    if (!hasSubmitted || record.failedAttemptCount === 0) return undefined;
    return t('lock.pin.wrong', { count: getRemainingAttemptCount(record) });
  }

  async function submitPin(pin: string): Promise<boolean> {
    const isAccepted = await dispatch(authenticateWithPin(pin));
    setHasSubmitted(true);
    if (isAccepted) onAuthenticated?.();
    return isAccepted;
  }

  return (
    <PinInput
      inputRef={inputRef}
      label={t('lock.pin.label')}
      length={record.pinLength}
      instruction={instruction}
      error={getError()}
      announcement={isBlocked ? t('lock.pin.blockedAnnouncement') : undefined}
      isDisabled={isBlocked}
      onSubmit={submitPin}
    />
  );
}
