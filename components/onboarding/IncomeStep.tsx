import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import type { IncomeField } from '@/components/income/useIncomeField';
import { Mascot } from '@/components/mascot/Mascot';
import { CurrencySheet } from '@/components/settings/CurrencySheet';
import { AmountInput } from '@/components/ui/AmountInput';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useIsShortScreen } from '@/components/ui/useIsShortScreen';
import { colors, tones } from '@/constants/colors';
import { GUTTER, spacing } from '@/constants/layout';
import { createFormatter } from '@/lib/i18n/formatter';
import { useFormatter } from '@/lib/store/hooks';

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
  const { language } = useFormatter();
  const isShortScreen = useIsShortScreen();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.step}>
      <View style={styles.header}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          {!isKeyboardVisible && <Mascot mood="happy" size={isShortScreen ? 96 : 180} />}
          <AppText role="heading" variant={isShortScreen ? 'title' : 'screenTitle'} isCentered>
            {t('onboarding.incomeTitle')}
          </AppText>
          {!isKeyboardVisible && (
            <AppText color={colors.textSecondary} isCentered>
              {t('onboarding.incomeMessage')}
            </AppText>
          )}
        </View>
        <ListGroup>
          <View style={styles.amount}>
            <AmountInput
              label={t('income.title')}
              hint={t('onboarding.incomeHint')}
              currencySymbol={createFormatter(language, currency, false).currencySymbol}
              onSubmitEditing={onSubmit}
              {...incomeField.inputProps}
            />
          </View>
          <ListRow
            label={t('settings.currency')}
            value={currency}
            tile={{ icon: 'cash', tone: tones.green }}
            onPress={() => setIsChoosingCurrency(true)}
          />
        </ListGroup>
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
  introduction: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.lg },
  amount: { paddingVertical: spacing.lg },
});
