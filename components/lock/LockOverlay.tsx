import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/mascot/Mascot';
import { MessageScreen } from '@/components/shell/MessageScreen';
import { useAndroidBackButton } from '@/components/ui/useAndroidBackButton';
import { colors, gradients } from '@/constants/colors';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { loadLock } from '@/lib/store/lock/lockThunks';

import type { PinInputRef } from './PinInput';
import { UnlockScreen } from './UnlockScreen';

export function LockOverlay({ inputRef }: { inputRef: PinInputRef }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { record, isAuthenticated, timeoutCount } = useAppSelector((state) => state.lock);
  useAndroidBackButton(BackHandler.exitApp);

  function renderContent(): ReactElement {
    // The app is not active, and its resume decides whether the timeout has passed.
    if (isAuthenticated) {
      return (
        <View style={styles.centered}>
          <Mascot mood="sleeping" size={184} />
        </View>
      );
    }
    // The key makes each timeout clear the typed digits and prompt for biometrics again.
    if (record) return <UnlockScreen key={timeoutCount} record={record} inputRef={inputRef} />;
    return (
      <MessageScreen
        title={t('lock.unreadable.title')}
        message={t('lock.unreadable.message')}
        actionLabel={t('common.retry')}
        onAction={() => void dispatch(loadLock())}
      />
    );
  }

  return (
    <View role="dialog" aria-modal aria-label={t('lock.title')} style={styles.overlay}>
      <LinearGradient
        colors={gradients.lock}
        locations={[0, 0.5]}
        style={StyleSheet.absoluteFill}
      />
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
