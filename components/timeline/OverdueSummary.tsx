import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountRow } from '@/components/ui/AmountRow';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, tones } from '@/constants/colors';
import { LIST_PADDING, spacing } from '@/constants/layout';
import { sumAmountCents } from '@/lib/planning/money';
import type { ProjectedOccurrence } from '@/lib/planning/projection';
import { useFormatter } from '@/lib/store/hooks';

import { CardSegment } from './CardSegment';

interface Props {
  occurrences: ProjectedOccurrence[];
  isExpanded: boolean;
  onToggle: (isExpanded: boolean) => void;
}

/** The first row of the card of overdue occurrences. It expands and collapses the others. */
export function OverdueSummary({ occurrences, isExpanded, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <CardSegment isFirst isLast={!isExpanded}>
      <AppPressable
        aria-expanded={isExpanded}
        onPress={() => onToggle(!isExpanded)}
        style={styles.row}
      >
        <AmountRow
          tile={{ icon: 'alert-circle', tone: tones.red }}
          title={t('timeline.overdue', { count: occurrences.length })}
          amountText={formatMoney(sumAmountCents(occurrences))}
          style={styles.content}
        >
          <AppText variant="secondary" color={colors.danger} isBold>
            {t('timeline.fromEarlierMonths')}
          </AppText>
        </AmountRow>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </AppPressable>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: LIST_PADDING, paddingRight: spacing.xs },
  content: { flex: 1 },
});
