import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OtpInputRef } from 'react-native-otp-entry';

import { Sheet } from '@/components/ui/Sheet';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { authenticateWithBiometrics } from '@/lib/store/lock/authenticationThunks';
import { selectLockRecord } from '@/lib/store/lock/selectors';

import { CurrentPinInput } from './CurrentPinInput';
import { LOCK_TILE } from './lockTiles';

type Action = () => unknown;

interface Authentication {
  /**
   * Runs `action` after biometrics or the PIN, or at once while the lock is off.
   * `label` tells the user what they are confirming.
   */
  requestAuthentication: (label: string, action: Action) => Promise<void>;
  /** The caller renders it. */
  pinSheet: ReactElement;
}

export function useAuthentication(): Authentication {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const record = useAppSelector(selectLockRecord);
  const inputRef = useRef<OtpInputRef>(null);
  const [request, setRequest] = useState<{ label: string; action: Action }>();
  const [sheetStatus, setSheetStatus] = useState<'closed' | 'open' | 'accepted'>('closed');

  async function requestAuthentication(label: string, action: Action): Promise<void> {
    const prompt = { title: label, cancelLabel: t('lock.biometrics.usePin') };
    if (!record || (await dispatch(authenticateWithBiometrics(prompt)))) {
      action();
      return;
    }
    setRequest({ label, action });
    setSheetStatus('open');
  }

  function runAcceptedAction(): void {
    if (sheetStatus !== 'accepted') return;
    setSheetStatus('closed');
    request?.action();
  }

  const pinSheet = (
    <Sheet
      isVisible={sheetStatus === 'open'}
      title={t('lock.authentication.title')}
      subtitle={request?.label}
      tile={LOCK_TILE}
      onClose={() => setSheetStatus('closed')}
      onHidden={runAcceptedAction}
    >
      {record && (
        <CurrentPinInput
          record={record}
          inputRef={inputRef}
          instruction={t('lock.authentication.instruction')}
          onAuthenticated={() => setSheetStatus('accepted')}
        />
      )}
    </Sheet>
  );
  return { requestAuthentication, pinSheet };
}
