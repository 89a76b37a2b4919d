import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { useAndroidBackButton } from '@/components/ui/useAndroidBackButton';
import { useIsShortScreen } from '@/components/ui/useIsShortScreen';
import { tones } from '@/constants/colors';
import { GUTTER, spacing } from '@/constants/layout';

import { BIOMETRICS_TILE } from './lockTiles';

interface Props {
  hasBiometrics: boolean;
  onClose: () => void;
}

/** Offers no reset: deleting the data needs the PIN too. */
export function ForgotPinScreen({ hasBiometrics, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  useAndroidBackButton(onClose);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <MascotMessage
          mood="neutral"
          mascotSize={isShortScreen ? 112 : 168}
          title={t('lock.forgot.title')}
          message={t('lock.forgot.message')}
        />
        <ListGroup>
          {hasBiometrics && (
            <ListRow
              tile={BIOMETRICS_TILE}
              label={t('lock.forgot.biometricsTitle')}
              description={t('lock.forgot.biometricsMessage')}
            />
          )}
          <ListRow
            tile={{ icon: 'refresh', tone: tones.coral }}
            label={t('lock.forgot.reinstallTitle')}
            description={t('lock.forgot.reinstallMessage')}
          />
          <ListRow
            tile={{ icon: 'cloud-download', tone: tones.blue }}
            label={t('lock.forgot.restoreTitle')}
            description={t('lock.forgot.restoreMessage')}
          />
        </ListGroup>
      </ScrollView>
      <Footer>
        <Button label={t('lock.forgot.back')} onPress={onClose} />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingHorizontal: GUTTER },
});
