import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ActiveSubscription } from '@/components/premium/ActiveSubscription';
import { PaywallOffer } from '@/components/premium/PaywallOffer';
import { parsePaywallParams } from '@/components/premium/paywallParams';
import { closeScreen } from '@/components/ui/navigation';
import { useAppSelector } from '@/lib/store/hooks';
import { selectIsPremium } from '@/lib/store/selectors';

export default function PaywallScreen(): ReactElement {
  const { reason, nextPath } = parsePaywallParams(useLocalSearchParams());
  const isPremium = useAppSelector(selectIsPremium);
  const [wasPremiumOnOpen] = useState(isPremium);

  function returnToTask(): void {
    // Unlike `replace`, this does not stack a second copy of a route that is open below.
    if (nextPath) router.dismissTo(nextPath);
    else closeScreen();
  }

  if (!isPremium) return <PaywallOffer reason={reason} />;
  return <ActiveSubscription isNew={!wasPremiumOnOpen} onContinue={returnToTask} />;
}
