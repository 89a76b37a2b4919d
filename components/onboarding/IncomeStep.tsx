import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { IncomeFields } from '@/components/income/IncomeFields';
import type { IncomeField } from '@/components/income/useIncomeField';
import { Mascot } from '@/components/mascot/Mascot';
import { CurrencySheet } from '@/components/settings/CurrencySheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { IconButton } from '@/components/ui/IconButton';
import { useAndroidBackButton } from '@/components/ui/useAndroidBackButton';
import { useIsShortScreen } from '@/components/ui/useIsShortScreen';
import { colors } from '@/constants/colors';
import { GUTTER, spacing } from '@/constants/layout';

interface Props {
  incomeField: IncomeField;
  currency: string;
  onChangeCurrency: (currency: string) => void;
  onBack: () => void;
  onSubmit: () => void;
}

export function IncomeStep({
  incomeField,
  currency,
  onChangeCurrency,
  onBack,
  onSubmit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);

  useAndroidBackButton(onBack);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.step}>
      <View style={styles.header}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          {!isKeyboardVisible && <Mascot mood="happy" size={isShortScreen ? 128 : 220} />}
          <AppText role="heading" variant={isShortScreen ? 'title' : 'screenTitle'} isCentered>
            {t('onboarding.incomeTitle')}
          </AppText>
          {!isKeyboardVisible && (
            <AppText color={colors.textSecondary} isCentered>
              {t('onboarding.incomeMessage')}
            </AppText>
          )}
        </View>
        <IncomeFields
          hint={t('income.optional')}
          inputProps={incomeField.inputProps}
          currency={currency}
          onPressCurrency={() => setIsChoosingCurrency(true)}
          onSubmit={onSubmit}
        />
        <AppText variant="secondary" color={colors.textSecondary} isCentered>
          {t('onboarding.privacyNote')}
        </AppText>
      </ScrollView>
      <Footer>
        <Button label={t('onboarding.start')} onPress={onSubmit} />
      </Footer>
      <CurrencySheet
        isVisible={isChoosingCurrency}
        onClose={() => setIsChoosingCurrency(false)}
        value={currency}
        onChange={onChangeCurrency}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  header: { paddingHorizontal: GUTTER, paddingTop: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
  introduction: { alignItems: 'center', gap: spacing.xs },
});
