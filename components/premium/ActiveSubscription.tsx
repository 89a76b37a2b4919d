import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { playHaptic } from '@/components/ui/haptics';
import { useIsShortScreen } from '@/components/ui/useIsShortScreen';
import { colors } from '@/constants/colors';

import { BenefitList } from './BenefitList';
import { PaywallLayout } from './PaywallLayout';
import { useEntitlementText } from './useEntitlementText';

interface Props {
  /** Whether premium began while the Paywall was open. */
  isNew: boolean;
  onContinue: () => void;
}

export function ActiveSubscription({ isNew, onContinue }: Props): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const entitlementText = useEntitlementText();
  const title = t(isNew ? 'premium.active.welcomeTitle' : 'premium.active.title');

  useEffect(() => {
    if (!isNew) return;
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(title);
  }, [isNew, title]);

  return (
    <PaywallLayout
      title={title}
      message={entitlementText}
      mascotSize={isShortScreen ? 120 : 220}
      footer={<Button label={t('premium.active.continue')} onPress={onContinue} />}
    >
      <Card>
        <BenefitList isUnlocked />
      </Card>
      <AppText variant="secondary" color={colors.textTertiary} isCentered>
        {t('premium.active.manage')}
      </AppText>
    </PaywallLayout>
  );
}
