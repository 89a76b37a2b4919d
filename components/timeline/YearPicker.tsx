import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { MonthSheet } from '@/components/ui/MonthSheet';
import { colors } from '@/constants/colors';
import { LIST_PADDING, MIN_TOUCH_SIZE, radius, spacing } from '@/constants/layout';
import { getYear, type Month } from '@/lib/planning/month';

interface Props {
  value: Month;
  onChange: (month: Month) => void;
}

/** Shows the year of `value`, and opens a sheet that picks any month of any year. */
export function YearPicker({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const year = getYear(value);
  return (
    <>
      <AppPressable
        aria-label={t('timeline.openYearPicker', { year })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="secondary" color={colors.textSecondary} isBold>
          {year}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </AppPressable>
      <MonthSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        label={t('timeline.goToMonth')}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: LIST_PADDING,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
