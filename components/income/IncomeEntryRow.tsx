import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openPaywall } from '@/components/premium/premiumNavigation';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { colors, tones } from '@/constants/colors';
import type { TonedIcon } from '@/constants/icons';
import { spacing } from '@/constants/layout';
import type { IncomeEntry } from '@/lib/planning/income';

import { INCOME_ICONS } from './incomeIcons';
import { useIncomeText } from './useIncomeText';

const LOCKED_ICON: TonedIcon = { icon: 'lock-closed', tone: tones.violet };

interface Props {
  entry: IncomeEntry;
  /** After a lapse, an entry beyond the free months hides its amount but can still be removed. */
  isLocked: boolean;
  onEdit: () => void;
  onRemove: () => void;
}

export function IncomeEntryRow({ entry, isLocked, onEdit, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatEntryTitle, formatIncome } = useIncomeText();
  const title = formatEntryTitle(entry);
  return (
    <View style={styles.row}>
      <AppPressable
        onPress={isLocked ? () => openPaywall('months') : onEdit}
        style={[styles.row, styles.summary]}
      >
        <IconTile {...(isLocked ? LOCKED_ICON : INCOME_ICONS[entry.kind])} size={32} />
        <View style={styles.texts}>
          <AppText variant="secondary" color={colors.textTertiary}>
            {title}
          </AppText>
          <AppText isBold>
            {isLocked ? t('income.lockedAmount') : formatIncome(entry.amountCents)}
          </AppText>
        </View>
      </AppPressable>
      {entry.kind !== 'base' && (
        <IconButton
          icon="trash-outline"
          label={t('income.remove.label', { entry: title })}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1, paddingVertical: spacing.md },
  texts: { flex: 1 },
});
