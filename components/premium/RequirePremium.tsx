import { Redirect, usePathname } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppSelector } from '@/lib/store/hooks';
import { selectIsPremium } from '@/lib/store/selectors';

import type { PaywallReason } from './premiumNavigation';

/** Guards a premium route against deep links and against a lapse while it is open. */
export function RequirePremium({
  reason,
  children,
}: {
  reason: PaywallReason;
  children: ReactNode;
}): ReactNode {
  const isPremium = useAppSelector(selectIsPremium);
  const nextPath = usePathname();
  return isPremium ? (
    children
  ) : (
    <Redirect href={{ pathname: '/paywall', params: { reason, nextPath } }} />
  );
}
