import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field, FieldMessage } from '@/components/ui/Field';
import { MonthField } from '@/components/ui/MonthField';
import { spacing } from '@/constants/layout';
import {
  clampRange,
  createRange,
  findRangeToLastInstallment,
  MAX_RANGE_MONTH_COUNT,
  type MonthRange,
} from '@/lib/reports/monthRange';
import { usePlan } from '@/lib/store/hooks';

const PRESET_MONTH_COUNTS = [3, 6, 12];

interface Props {
  range: MonthRange;
  onChange: (range: MonthRange) => void;
}

interface Preset {
  label: string;
  range: MonthRange;
}

export function RangeFields({ range, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <PresetChips range={range} onChange={onChange} />
      <View style={styles.months}>
        <MonthField
          label={t('reports.export.firstMonth')}
          value={range.firstMonth}
          onChange={(firstMonth) => onChange(clampRange({ ...range, firstMonth }))}
          style={styles.month}
        />
        <MonthField
          label={t('reports.export.lastMonth')}
          value={range.lastMonth}
          onChange={(lastMonth) => onChange({ ...range, lastMonth })}
          {...createRange(range.firstMonth, MAX_RANGE_MONTH_COUNT)}
          style={styles.month}
        />
      </View>
      <FieldMessage hint={t('reports.export.periodHint', { limit: MAX_RANGE_MONTH_COUNT })} />
    </View>
  );
}

function PresetChips({ range, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const plan = usePlan();
  const installmentRange = useMemo(() => findRangeToLastInstallment(plan), [plan]);
  const [pressedLabel, setPressedLabel] = useState<string>();

  const presets: Preset[] = PRESET_MONTH_COUNTS.map((count) => ({
    label: t('reports.monthCount', { count }),
    range: createRange(plan.currentMonth, count),
  }));
  if (installmentRange)
    presets.push({ label: t('reports.export.toLastInstallment'), range: installmentRange });

  // Two presets match when the last installment is 3, 6 or 12 months away.
  const matchingPresets = presets.filter(
    (preset) =>
      preset.range.firstMonth === range.firstMonth && preset.range.lastMonth === range.lastMonth,
  );
  const selectedPreset =
    matchingPresets.find(({ label }) => label === pressedLabel) ?? matchingPresets.at(0);

  function selectPreset(preset: Preset): void {
    setPressedLabel(preset.label);
    onChange(preset.range);
  }

  return (
    <Field label={t('reports.export.period')}>
      <View role="radiogroup" aria-label={t('reports.export.period')} style={styles.presets}>
        {presets.map((preset) => (
          <View key={preset.label} style={styles.preset}>
            <Chip
              label={preset.label}
              isSelected={preset === selectedPreset}
              onPress={() => selectPreset(preset)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: { flexGrow: 1 },
  months: { flexDirection: 'row', gap: spacing.md },
  month: { flex: 1 },
});
