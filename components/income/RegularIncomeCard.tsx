import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountInput } from '@/components/ui/AmountInput';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { colors } from '@/constants/colors';
import { LIST_PADDING, MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { getRegularIncomePeriod, setRegularIncome } from '@/lib/planning/income';
import { validateAmountText } from '@/lib/planning/money';
import { createMonthSummary, getMonthSummary } from '@/lib/planning/monthSummary';
import { useFormatter, usePlan } from '@/lib/store/hooks';

import { IncomePreview } from './IncomePreview';
import type { IncomeField } from './useIncomeField';
import { useIncomeText } from './useIncomeText';

interface Props {
  field: IncomeField;
  onSubmit: () => void;
}

/** Edits the income that is in force this month, and names the months that share it. */
export function RegularIncomeCard({ field, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { describePeriod } = useIncomeText();
  const plan = usePlan();
  const { profile, currentMonth } = plan;
  const { value, onChangeText } = field.inputProps;
  const [wasEmptyOnOpen] = useState(value === '');

  const typedCents = validateAmountText(value, language, 0).amountCents ?? 0;
  const previewSummary = createMonthSummary(
    setRegularIncome(profile, currentMonth, typedCents),
    currentMonth,
    getMonthSummary(plan, currentMonth).committedCents,
  );

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.header}>
          <AppText variant="secondary" color={colors.textSecondary} isBold>
            {t('income.takeHomePay')}
          </AppText>
          {value !== '' && (
            <Button
              label={t('income.clear')}
              variant="link"
              onPress={() => onChangeText('')}
              style={styles.clear}
            />
          )}
        </View>
        <AmountInput
          label={t('income.title')}
          hint={describePeriod(getRegularIncomePeriod(profile, currentMonth))}
          autoFocus={wasEmptyOnOpen}
          onSubmitEditing={onSubmit}
          {...field.inputProps}
        />
      </View>
      <IncomePreview summary={previewSummary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: LIST_PADDING, paddingTop: spacing.xs },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  clear: { marginRight: -spacing.sm },
});
