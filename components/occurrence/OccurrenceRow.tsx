import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AmountRow } from '@/components/ui/AmountRow';
import { AppText } from '@/components/ui/AppText';
import { Checkbox } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/colors';
import { typeIcons } from '@/constants/icons';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { formatOccurrenceAmount } from '@/lib/i18n/formatter';
import { isLastInstallment } from '@/lib/planning/installments';
import type { ProjectedOccurrence } from '@/lib/planning/projection';
import { useAppSelector, useFormatter } from '@/lib/store/hooks';
import { selectToday } from '@/lib/store/selectors';

import { openOccurrence } from './navigation';
import { describeOccurrence } from './occurrenceText';

interface Props {
  occurrence: ProjectedOccurrence;
  /** `togglePaid` from `usePaidToggle`. */
  onTogglePaid: (occurrence: ProjectedOccurrence) => void;
}

export const OccurrenceRow = memo(function OccurrenceRow({
  occurrence,
  onTogglePaid,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  const { commitment, month, dueDate, status, isOverdue, isReadOnly } = occurrence;

  return (
    <View style={styles.row}>
      <AmountRow
        tile={typeIcons[commitment.type]}
        title={commitment.name}
        amountText={formatOccurrenceAmount(occurrence, formatter)}
        isDimmed={status !== 'pending'}
        isStruckThrough={status === 'skipped'}
        onPress={() => openOccurrence(commitment.id, month)}
        style={styles.content}
      >
        <AppText
          variant="secondary"
          color={isOverdue ? colors.danger : colors.textTertiary}
          isBold={isOverdue}
        >
          {describeOccurrence(occurrence, today, formatter, t)}
          {isLastInstallment(occurrence) && (
            <AppText variant="secondary" color={colors.link} isBold>
              {` · ${t('occurrence.lastInstallment')}`}
            </AppText>
          )}
        </AppText>
      </AmountRow>
      {isReadOnly || status === 'skipped' ? (
        <View
          accessible
          role="img"
          aria-label={t(isReadOnly ? 'occurrence.readOnly' : 'occurrence.skipped')}
          style={styles.stateIcon}
        >
          <Icon name={isReadOnly ? 'lock-closed' : 'play-skip-forward'} size={18} />
        </View>
      ) : (
        <Checkbox
          label={t('occurrence.paidCheckbox', {
            name: commitment.name,
            date: formatter.formatShortDate(dueDate),
          })}
          isChecked={status === 'paid'}
          onToggle={() => onTogglePaid(occurrence)}
        />
      )}
    </View>
  );
}, arePropsEqual);

/** Every change projects new occurrence objects, most of them with the same fields. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    previous.onTogglePaid === next.onTogglePaid &&
    shallowEqual(previous.occurrence, next.occurrence)
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2, marginRight: -spacing.sm },
  content: { flex: 1 },
  stateIcon: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
