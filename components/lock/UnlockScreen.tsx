import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Mascot } from '@/components/mascot/Mascot';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useIsShortScreen } from '@/components/ui/useIsShortScreen';
import { GUTTER, spacing } from '@/constants/layout';
import { useAppDispatch } from '@/lib/store/hooks';
import { authenticateWithBiometrics } from '@/lib/store/lock/authenticationThunks';
import type { LockRecord } from '@/lib/store/lock/lockRecord';

import { CurrentPinInput } from './CurrentPinInput';
import { ForgotPinScreen } from './ForgotPinScreen';
import type { PinInputRef } from './PinInput';
import { useBiometricType } from './useBiometricType';

/** Reserved while the number pad is closed too, so that the form does not move when it opens. */
const NUMBER_PAD_HEIGHT = 270;

interface Props {
  record: LockRecord;
  inputRef: PinInputRef;
}

export function UnlockScreen({ record, inputRef }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const biometricType = useBiometricType();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const isBlocked = record.blockedUntil !== null;
  const hasBiometrics = record.mode === 'biometric' && biometricType !== null;

  function unlockWithBiometrics(): void {
    const prompt = {
      title: t('lock.unlock.promptTitle'),
      cancelLabel: t('lock.biometrics.usePin'),
    };
    void dispatch(authenticateWithBiometrics(prompt));
  }

  // On mount, not on every `active` status: closing the Face ID prompt emits one, which would loop.
  const promptOnMount = useEffectEvent(unlockWithBiometrics);
  useEffect(() => promptOnMount(), []);

  if (isHelpVisible)
    return (
      <ForgotPinScreen hasBiometrics={hasBiometrics} onClose={() => setIsHelpVisible(false)} />
    );

  const minHeight = frame.height - insets.top - insets.bottom - NUMBER_PAD_HEIGHT;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[styles.content, { minHeight }]}
      >
        <Mascot mood={isBlocked ? 'worried' : 'sleeping'} size={isShortScreen ? 120 : 184} />
        <AppText role="heading" variant="screenTitle" isCentered style={styles.title}>
          {t(isBlocked ? 'lock.unlock.blockedTitle' : 'lock.unlock.title')}
        </AppText>
        <CurrentPinInput
          record={record}
          inputRef={inputRef}
          instruction={t('lock.unlock.instruction')}
        />
        <View style={styles.links}>
          {hasBiometrics && !isBlocked && (
            <Button
              variant="link"
              icon={biometricType === 'faceId' ? 'scan' : 'finger-print'}
              label={t(`lock.biometrics.use.${biometricType}`)}
              onPress={unlockWithBiometrics}
            />
          )}
          <Button
            variant="link"
            label={t('lock.forgot.title')}
            onPress={() => setIsHelpVisible(true)}
          />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: GUTTER },
  title: { marginTop: spacing.xs },
  links: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginTop: spacing.md,
  },
});
