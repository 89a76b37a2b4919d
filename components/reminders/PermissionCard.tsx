import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/mascot/Mascot';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { GradientCard } from '@/components/ui/Card';
import { bandGradients, colors, gradients } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import type { ReminderPermission } from '@/lib/services/reminderScheduler';
import { useAppDispatch } from '@/lib/store/hooks';
import { enableReminders } from '@/lib/store/reminders/reminderThunks';

export function PermissionCard({ permission }: { permission: ReminderPermission }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOn = permission === 'granted';

  return (
    <GradientCard gradient={isOn ? gradients.welcome : bandGradients.yellow} style={styles.card}>
      <View style={styles.status}>
        <Mascot mood={isOn ? 'happy' : 'sleeping'} size={72} />
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            {t(isOn ? 'reminders.status.onTitle' : 'reminders.status.offTitle')}
          </AppText>
          <AppText variant="secondary" color={colors.textSecondary}>
            {t(`reminders.status.${permission}`)}
          </AppText>
        </View>
      </View>
      {!isOn && (
        <Button
          label={t(`reminders.enable.${permission}`)}
          onPress={() => void dispatch(enableReminders())}
        />
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
