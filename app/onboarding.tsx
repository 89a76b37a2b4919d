import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIncomeField } from '@/components/income/useIncomeField';
import { IncomeStep } from '@/components/onboarding/IncomeStep';
import { IntroCarousel } from '@/components/onboarding/IntroCarousel';
import { playHaptic } from '@/components/ui/haptics';
import { colors, gradients } from '@/constants/colors';
import { normalizeIncomeCents } from '@/lib/planning/income';
import { DEFAULT_CURRENCY } from '@/lib/planning/money';
import { useAppDispatch } from '@/lib/store/hooks';
import { createProfile } from '@/lib/store/records/profileThunks';

export default function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const [step, setStep] = useState<'intro' | 'income'>('intro');
  // Held here, so that going back to the cards keeps what was entered.
  const incomeField = useIncomeField(null);
  const [currency, setCurrency] = useState(DEFAULT_CURRENCY);

  function finishFirstRun(): void {
    const incomeCents = incomeField.validateAmount();
    if (incomeCents === null) return;

    const name = t('common.defaultProfileName');
    const monthlyIncomeCents = normalizeIncomeCents(incomeCents);
    // `RootStack` replaces this route with the Dashboard once a profile exists.
    if (dispatch(createProfile({ name, monthlyIncomeCents, currency }))) playHaptic('success');
  }

  return (
    <LinearGradient
      colors={[...gradients.welcome, colors.background]}
      locations={[0, 0.45, 0.65]}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {step === 'intro' ? (
        <IntroCarousel onFinish={() => setStep('income')} />
      ) : (
        <IncomeStep
          incomeField={incomeField}
          currency={currency}
          onChangeCurrency={setCurrency}
          onBack={() => setStep('intro')}
          onSubmit={finishFirstRun}
        />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
