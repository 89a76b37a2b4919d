import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { AmountInput } from '@/components/ui/AmountInput';
import { AppText } from '@/components/ui/AppText';
import { cardStyles } from '@/components/ui/Card';
import { fieldStyles } from '@/components/ui/Field';
import { ModalContext } from '@/components/ui/ModalProvider';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { PRICE_MODES } from '@/lib/planning/commitmentForm';
import { changePriceMode } from '@/lib/planning/commitmentFormEdits';
import { useFormatter } from '@/lib/store/hooks';

import { useEditorForm } from './EditorContext';
import { InstallmentReadBack } from './InstallmentReadBack';
import { useErrorTarget } from './useErrorTarget';

export function AmountCard(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const form = useEditorForm();
  const { values, isNew, isReadOnly, updateValues } = form;
  const { viewRef, inputRef } = useErrorTarget('amount');
  const { isSuspended } = use(ModalContext);
  const error = form.getError('amount');
  const isInstallment = values.type === 'installment';

  return (
    <View
      ref={viewRef}
      style={[cardStyles.card, styles.card, Boolean(error) && fieldStyles.invalid]}
    >
      {isInstallment && !isReadOnly ? (
        <View style={styles.priceMode}>
          <SegmentedControl
            label={t('editor.fields.priceMode')}
            options={PRICE_MODES.map((mode) => ({
              value: mode,
              label: t(`editor.priceMode.${mode}`),
            }))}
            value={values.priceMode}
            onChange={(priceMode) => updateValues(changePriceMode(form, priceMode, formatter))}
          />
        </View>
      ) : (
        <AppText variant="secondary" color={colors.textSecondary} isBold isCentered>
          {t(`editor.amountCaption.${values.type}`)}
        </AppText>
      )}
      {/* The input is only as wide as its text, so a tap beside it focuses it too. */}
      <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
        <AmountInput
          ref={inputRef}
          label={t('common.amount')}
          value={values.amount}
          onChangeText={(amount) => updateValues({ amount })}
          error={error}
          // Under the lock, the keyboard would open over the lock screen.
          autoFocus={isNew && !isSuspended}
          // The selection can come after the first typed digit, which the second would replace.
          selectTextOnFocus={!isNew}
          readOnly={isReadOnly}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => KeyboardController.setFocusTo('next')}
        />
      </Pressable>
      {isInstallment && <InstallmentReadBack />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  priceMode: { alignSelf: 'center', maxWidth: '100%' },
});
