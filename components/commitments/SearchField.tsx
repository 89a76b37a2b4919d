import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { fieldStyles } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { AppTextInput } from '@/components/ui/TextField';
import { GUTTER, MIN_TOUCH_SIZE, radius, spacing } from '@/constants/layout';

interface Props {
  value: string;
  onChange: (query: string) => void;
}

export function SearchField({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, styles.box, isFocused && fieldStyles.focused]}>
      <Icon name="search" />
      <AppTextInput
        aria-label={t('commitments.search')}
        placeholder={t('commitments.search')}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <AppPressable
          aria-label={t('commitments.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" />
        </AppPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    paddingRight: 0,
    borderRadius: radius.button,
  },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
