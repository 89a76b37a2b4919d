import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { StackScreen } from '@/components/ui/StackScreen';
import { tones } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { buildSummary } from '@/lib/reports/summary';
import { useAppSelector, usePlan } from '@/lib/store/hooks';
import { selectReportLocale } from '@/lib/store/reports/selectors';
import { selectSettings } from '@/lib/store/selectors';

import { EmptySummary } from './EmptySummary';
import { SummaryActions } from './SummaryActions';
import { SummaryCard } from './SummaryCard';

const MONTH_COUNTS = [3, 4, 6, 12];
const DEFAULT_MONTH_COUNT = 4;

export function SummaryForm(): ReactElement {
  const { t } = useTranslation();
  const plan = usePlan();
  const locale = useAppSelector(selectReportLocale);
  const { areAmountsHidden } = useAppSelector(selectSettings);
  const [monthCount, setMonthCount] = useState(DEFAULT_MONTH_COUNT);
  // The card is never masked, so it opens without amounts for a user who hides them.
  const [isPercentOnly, setIsPercentOnly] = useState(areAmountsHidden);
  const cardRef = useRef<View>(null);
  const summary = buildSummary(plan, { monthCount, isPercentOnly }, locale);
  const hasPercents = summary.rows.some(({ percent }) => percent !== null);

  if (plan.commitments.length === 0) return <EmptySummary />;
  return (
    <StackScreen
      title={t('reports.summary.title')}
      footer={
        <SummaryActions
          summary={summary}
          cardRef={cardRef}
          isDisabled={isPercentOnly && !hasPercents}
        />
      }
    >
      <ListGroup>
        <ListRow
          label={t('reports.summary.months')}
          accessory={
            <View role="radiogroup" aria-label={t('reports.summary.months')} style={styles.chips}>
              {MONTH_COUNTS.map((count) => (
                <Chip
                  key={count}
                  label={String(count)}
                  isSelected={count === monthCount}
                  onPress={() => setMonthCount(count)}
                />
              ))}
            </View>
          }
        />
        {(hasPercents || isPercentOnly) && (
          <SwitchRow
            label={t('reports.summary.percentsOnly')}
            description={t('reports.summary.percentsOnlyHint')}
            isOn={isPercentOnly}
            onChange={setIsPercentOnly}
          />
        )}
      </ListGroup>
      {!hasPercents && (
        <Banner
          icon="wallet"
          tone={tones.green}
          message={t('reports.summary.addIncomeMessage')}
          action={{ label: t('dashboard.addIncome'), onPress: () => router.navigate('/income') }}
        />
      )}
      <SummaryCard ref={cardRef} summary={summary} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.xs },
});
