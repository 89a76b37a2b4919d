import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useIsShortScreen } from '@/components/ui/useIsShortScreen';
import { FREE_COMMITMENT_LIMIT, FREE_MONTH_COUNT } from '@/lib/planning/freeTier';
import type { SubscriptionPlan } from '@/lib/services/billing';
import { useAppDispatch, useAppSelector, useFormatter } from '@/lib/store/hooks';
import { buySubscription, restorePurchases } from '@/lib/store/premium/purchaseThunks';
import { selectProfiles } from '@/lib/store/selectors';
import { toastDismissed } from '@/lib/store/toastSlice';
import type { AppThunk } from '@/lib/store/types';

import { BenefitList } from './BenefitList';
import { PaywallLayout } from './PaywallLayout';
import { PlanPicker } from './PlanPicker';
import type { PaywallReason } from './premiumNavigation';
import { RenewalTerms } from './RenewalTerms';
import { formatPrice } from './subscriptionPricing';
import { useSubscriptionPlans } from './useSubscriptionPlans';

const FREE_LIMITS = { limit: FREE_COMMITMENT_LIMIT, monthCount: FREE_MONTH_COUNT };

type StoreRequest = 'buy' | 'restore';

export function PaywallOffer({ reason }: { reason?: PaywallReason }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { language } = useFormatter();
  const isShortScreen = useIsShortScreen();
  const profileCount = useAppSelector((state) => selectProfiles(state).length);
  const { plans, reloadPlans } = useSubscriptionPlans();
  const [chosenPlan, setChosenPlan] = useState<SubscriptionPlan>();
  const [pendingRequest, setPendingRequest] = useState<StoreRequest | null>(null);
  const selectedPlan = chosenPlan ?? plans?.at(0);

  async function runRequest(
    request: StoreRequest,
    thunk: AppThunk<Promise<unknown>>,
  ): Promise<void> {
    // The toast of an earlier failure would contradict a success.
    dispatch(toastDismissed());
    setPendingRequest(request);
    await dispatch(thunk);
    setPendingRequest(null);
  }

  function describeReason(): string {
    if (!reason) return t('premium.tagline');
    if (reason === 'profiles' && profileCount > 1) return t('premium.lockedProfiles');
    return t(`premium.reasons.${reason}`, FREE_LIMITS);
  }

  function renderPrimaryButton(): ReactElement {
    if (plans === null)
      return (
        <Button label={t('premium.plans.loading')} isLoading isDisabled onPress={reloadPlans} />
      );
    if (!selectedPlan)
      return <Button label={t('common.retry')} icon="refresh" onPress={reloadPlans} />;

    const { productId, period, priceCents, currency } = selectedPlan;
    const isBuying = pendingRequest === 'buy';
    const price = formatPrice(priceCents, currency, language);
    return (
      <Button
        label={
          isBuying ? t('premium.subscribe.waiting') : t(`premium.subscribe.${period}`, { price })
        }
        isLoading={isBuying}
        isDisabled={pendingRequest === 'restore'}
        onPress={() => void runRequest('buy', buySubscription(productId))}
      />
    );
  }

  return (
    <PaywallLayout
      title={t('premium.title')}
      message={describeReason()}
      mascotSize={isShortScreen ? 104 : 148}
      accessory={
        <Button
          label={t('premium.restore.action')}
          variant="link"
          isLoading={pendingRequest === 'restore'}
          isDisabled={pendingRequest === 'buy'}
          onPress={() => void runRequest('restore', restorePurchases())}
        />
      }
      footer={
        <>
          <RenewalTerms />
          {renderPrimaryButton()}
        </>
      }
    >
      {/* Where both do not fit, the plans come first so that no price is below the fold. */}
      {!isShortScreen && <BenefitList reason={reason} />}
      <PlanPicker
        plans={plans}
        selectedPlan={selectedPlan}
        onSelect={setChosenPlan}
        isDisabled={pendingRequest !== null}
      />
      {isShortScreen && <BenefitList reason={reason} />}
    </PaywallLayout>
  );
}
