import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { tones } from '@/constants/colors';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { promptBiometrics } from '@/lib/store/lock/authenticationThunks';
import type { LockRecord } from '@/lib/store/lock/lockRecord';
import { removeLock, setLockMode } from '@/lib/store/lock/lockThunks';
import { updateSettings } from '@/lib/store/records/commitChanges';
import { selectSettings } from '@/lib/store/selectors';
import { showInfoToast } from '@/lib/store/toastSlice';

import { LockHero } from './LockHero';
import { BIOMETRICS_TILE, NOTIFICATIONS_TILE, PIN_TILE } from './lockTiles';
import { useAuthentication } from './useAuthentication';
import { useBiometricType } from './useBiometricType';

interface Props {
  mode: LockRecord['mode'];
  onChangePin: () => void;
}

/** The options of a lock that is on. */
export function LockSettings({ mode, onChangePin }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showsAmountsOutsideLock } = useAppSelector(selectSettings);
  const { requestAuthentication, pinSheet } = useAuthentication();
  const biometricType = useBiometricType();
  const biometricsLabel = t(`lock.biometrics.use.${biometricType ?? 'generic'}`);

  // The trial prompt is also where iOS asks for the Face ID permission.
  async function enableBiometrics(): Promise<void> {
    const prompt = { title: biometricsLabel, cancelLabel: t('common.cancel') };
    if (await dispatch(promptBiometrics(prompt))) await dispatch(setLockMode('biometric'));
    else dispatch(showInfoToast(t('lock.biometrics.notConfirmed')));
  }

  function toggleBiometrics(isOn: boolean): void {
    const disableBiometrics = (): unknown => dispatch(setLockMode('pin'));
    void requestAuthentication(biometricsLabel, isOn ? enableBiometrics : disableBiometrics);
  }

  function toggleAmounts(isOn: boolean): void {
    const saveSetting = (): unknown => dispatch(updateSettings({ showsAmountsOutsideLock: isOn }));
    if (isOn) void requestAuthentication(t('lock.settings.showAmounts'), saveSetting);
    else saveSetting();
  }

  async function disableLock(): Promise<void> {
    if (await dispatch(removeLock())) dispatch(showInfoToast(t('lock.settings.removed')));
  }

  return (
    <>
      <LockHero
        title={t('lock.settings.enabledTitle')}
        message={t('lock.settings.enabledMessage')}
      />
      <ListGroup title={t('lock.settings.unlockSection')}>
        {biometricType === null && mode === 'pin' ? (
          <ListRow
            tile={{ ...BIOMETRICS_TILE, tone: tones.slate }}
            label={biometricsLabel}
            description={t('lock.biometrics.unavailable')}
          />
        ) : (
          <SwitchRow
            tile={BIOMETRICS_TILE}
            label={biometricsLabel}
            description={t('lock.biometrics.available')}
            isOn={mode === 'biometric'}
            onChange={toggleBiometrics}
          />
        )}
        <ListRow
          tile={PIN_TILE}
          label={t('lock.settings.changePin')}
          onPress={() => void requestAuthentication(t('lock.settings.changePin'), onChangePin)}
        />
      </ListGroup>
      <ListGroup
        title={t('lock.settings.outsideSection')}
        footnote={t('lock.settings.outsideFootnote')}
      >
        <SwitchRow
          tile={NOTIFICATIONS_TILE}
          label={t('lock.settings.showAmounts')}
          description={t('lock.settings.showAmountsDescription')}
          isOn={showsAmountsOutsideLock}
          onChange={toggleAmounts}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          tile={{ icon: 'lock-open', tone: tones.red }}
          label={t('lock.settings.remove')}
          isDestructive
          onPress={() => void requestAuthentication(t('lock.settings.remove'), disableLock)}
        />
      </ListGroup>
      {pinSheet}
    </>
  );
}
