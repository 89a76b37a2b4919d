import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { GUTTER, spacing } from '@/constants/layout';
import { COMMITMENT_TYPES, type CommitmentType } from '@/lib/planning/records';

interface Props {
  /** Null selects every type. */
  value: CommitmentType | null;
  onChange: (type: CommitmentType | null) => void;
}

export function TypeFilter({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('commitments.typeFilter')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={t('commitments.allTypes')}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
        {COMMITMENT_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`commitmentType.${type}`)}
            isSelected={value === type}
            onPress={() => onChange(type)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingVertical: spacing.md },
});
