import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { capitalizeText } from '@/lib/i18n/dateFormatter';
import {
  createMonth,
  getYear,
  listMonths,
  MAX_MONTH,
  MIN_MONTH,
  MONTHS_PER_YEAR,
  type Month,
} from '@/lib/planning/month';
import { useAppSelector, useFormatter } from '@/lib/store/hooks';
import { selectToday } from '@/lib/store/selectors';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { OptionGrid } from './OptionGrid';

const YEARS_PER_PAGE = 20;
const YEARS_BEFORE_SHOWN_YEAR = 4;

export interface MonthPickerProps {
  label: string;
  value: Month | null;
  onChange: (month: Month) => void;
  firstMonth?: Month;
  lastMonth?: Month;
}

/** A year's months in a grid. Pressing the year switches to a grid of years, for distant jumps. */
export function MonthPicker({
  label,
  value,
  onChange,
  firstMonth = MIN_MONTH,
  lastMonth = MAX_MONTH,
}: MonthPickerProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  const clampYear = (anyYear: number): number =>
    Math.min(Math.max(anyYear, getYear(firstMonth)), getYear(lastMonth));
  const [year, setYear] = useState(clampYear(getYear(value ?? today)));
  const [isChoosingYear, setIsChoosingYear] = useState(false);
  const yearStep = isChoosingYear ? YEARS_PER_PAGE : 1;

  const monthOptions = listMonths(createMonth(year, 1), createMonth(year, MONTHS_PER_YEAR)).map(
    (month) => ({
      value: month,
      label: capitalizeText(formatter.formatShortMonthName(month)),
      description: formatter.formatMonth(month),
    }),
  );
  const yearOptions = Array.from({ length: YEARS_PER_PAGE }, (_, offset) => {
    const optionYear = year - YEARS_BEFORE_SHOWN_YEAR + offset;
    return { value: optionYear, label: String(optionYear) };
  });

  function chooseYear(chosenYear: number): void {
    setYear(chosenYear);
    setIsChoosingYear(false);
  }

  return (
    <View style={styles.picker}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={t('common.previousYear')}
          isDisabled={year <= getYear(firstMonth)}
          onPress={() => setYear(clampYear(year - yearStep))}
        />
        <AppPressable
          aria-label={t('common.chooseYear', { year })}
          onPress={() => setIsChoosingYear(!isChoosingYear)}
          style={styles.yearButton}
        >
          <AppText variant="title">{year}</AppText>
          <Icon name={isChoosingYear ? 'chevron-up' : 'chevron-down'} size={18} />
        </AppPressable>
        <IconButton
          icon="chevron-forward"
          label={t('common.nextYear')}
          isDisabled={year >= getYear(lastMonth)}
          onPress={() => setYear(clampYear(year + yearStep))}
        />
      </View>
      {isChoosingYear ? (
        <OptionGrid
          label={label}
          options={yearOptions}
          value={year}
          onChange={chooseYear}
          columnCount={4}
          isOptionDisabled={(optionYear) => clampYear(optionYear) !== optionYear}
        />
      ) : (
        <OptionGrid
          label={label}
          options={monthOptions}
          value={value}
          onChange={onChange}
          columnCount={3}
          isOptionDisabled={(month) => month < firstMonth || month > lastMonth}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  yearButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
