import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { cardStyles } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { colors, getBandTone } from '@/constants/colors';
import { LIST_PADDING, MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { createFormatter, formatPercent } from '@/lib/i18n/formatter';
import { getMonthSummary } from '@/lib/planning/monthSummary';
import type { Plan } from '@/lib/planning/plan';
import { useAppSelector } from '@/lib/store/hooks';
import { selectActiveProfile, selectLanguage } from '@/lib/store/selectors';

import { ProfileAvatar } from './ProfileAvatar';

interface Props {
  plan: Plan;
  onSelect: () => void;
  onEdit?: () => void;
}

/** A radio option that shows a profile's current month, in its own currency. */
export function ProfileCard({ plan, onSelect, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { profile } = plan;
  const isActive = useAppSelector(selectActiveProfile).id === profile.id;
  return (
    <View>
      <AppPressable
        role="radio"
        aria-checked={isActive}
        haptic="selection"
        onPress={onSelect}
        style={[cardStyles.card, styles.card, isActive && styles.active]}
      >
        <View style={[styles.row, onEdit && styles.besideEditButton]}>
          <ProfileAvatar profile={profile} />
          <View style={styles.texts}>
            <AppText variant="heading">{profile.name}</AppText>
            <AppText
              variant="secondary"
              color={isActive ? colors.link : colors.textTertiary}
              isBold={isActive}
            >
              {t(isActive ? 'profiles.active' : 'profiles.inactive')}
            </AppText>
          </View>
        </View>
        <MonthFigures plan={plan} />
      </AppPressable>
      {/* A sibling of the option: screen readers cannot reach a control inside another. */}
      {onEdit && (
        <View style={styles.editButton}>
          <IconButton
            icon="create-outline"
            label={t('profiles.edit', { name: profile.name })}
            onPress={onEdit}
          />
        </View>
      )}
    </View>
  );
}

function MonthFigures({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const areAmountsHidden = useAppSelector((state) => state.settings.areAmountsHidden);
  const { formatMoney, formatMonthName } = createFormatter(
    language,
    plan.profile.currency,
    areAmountsHidden,
  );
  const { month, committedCents, incomeCents, percent, band } = getMonthSummary(
    plan,
    plan.currentMonth,
  );
  const values = { committed: formatMoney(committedCents), month: formatMonthName(month) };
  const tone = getBandTone(band);
  return (
    <View style={styles.figures}>
      <View style={styles.row}>
        <AppText variant="secondary" color={colors.textSecondary} style={styles.texts}>
          {incomeCents === null
            ? t('profiles.committed', values)
            : t('profiles.committedOfIncome', { ...values, income: formatMoney(incomeCents) })}
        </AppText>
        {percent !== null && <Badge label={formatPercent(percent)} tone={tone} />}
      </View>
      {percent !== null && <ProgressBar percent={percent} color={tone.fill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: LIST_PADDING, borderWidth: 2 },
  active: { borderColor: colors.selected },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  besideEditButton: { alignItems: 'flex-start', marginRight: MIN_TOUCH_SIZE + spacing.sm },
  editButton: { position: 'absolute', top: spacing.lg, right: spacing.lg },
  texts: { flex: 1 },
  figures: { gap: spacing.sm },
});
