import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/shell/AppProviders';
import { Button } from '@/components/ui/Button';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAppSelector } from '@/lib/store/hooks';
import { selectSyncFailure } from '@/lib/store/sync/syncSelectors';

export function SyncOffScreen(): ReactElement {
  const { t } = useTranslation();
  const isAvailable = useServices().sync !== null;
  const wasSignedOut = useAppSelector(selectSyncFailure) === 'signedOut';
  const state = isAvailable ? 'off' : 'unavailable';

  return (
    <StackScreen
      title={t('sync.title')}
      footer={
        isAvailable && (
          <Button label={t('sync.off.turnOn')} onPress={() => router.replace('/sign-in')} />
        )
      }
    >
      <View style={styles.message}>
        <MascotMessage
          mood="sleeping"
          title={t(`sync.${state}.title`)}
          message={t(wasSignedOut ? 'sync.failure.signedOut' : `sync.${state}.message`)}
        />
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: 'center' },
});
