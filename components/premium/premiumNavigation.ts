import { router } from 'expo-router';

import { canAddCommitment } from '@/lib/planning/plan';
import type { TemplateId } from '@/lib/planning/templates';
import { useAppSelector } from '@/lib/store/hooks';
import { createAppSelector, selectIsPremium, selectPlan } from '@/lib/store/selectors';

export const PAYWALL_REASONS = [
  'commitments',
  'readOnly',
  'months',
  'profiles',
  'sync',
  'export',
  'share',
  'ads',
] as const;
export type PaywallReason = (typeof PAYWALL_REASONS)[number];

const PREMIUM_SCREEN_PATHS = {
  profiles: '/profiles',
  sync: '/sign-in',
  export: '/export',
  share: '/share-summary',
} as const;

const selectCanAddCommitment = createAppSelector([selectPlan], canAddCommitment);

/** After a purchase the Paywall is replaced by the route at `nextPath`, or goes back without one. */
export function openPaywall(reason?: PaywallReason, nextPath?: string): void {
  router.navigate({ pathname: '/paywall', params: { reason, nextPath } });
}

/** For a `SheetScreen`: on iOS a screen pushed while one is open would slide in behind it. */
export function replaceWithPaywall(reason: PaywallReason): void {
  router.replace({ pathname: '/paywall', params: { reason } });
}

/** Returns an action that opens the screen of `feature`, through the Paywall for a free user. */
export function useOpenPremiumScreen(feature: keyof typeof PREMIUM_SCREEN_PATHS): () => void {
  const isPremium = useAppSelector(selectIsPremium);
  const path = PREMIUM_SCREEN_PATHS[feature];
  return () => {
    if (isPremium) router.navigate(path);
    else openPaywall(feature, path);
  };
}

/** Returns the action of every "add" control: the editor, or the Paywall at the free limit. */
export function useAddCommitment(): (templateId?: TemplateId) => void {
  const canAdd = useAppSelector(selectCanAddCommitment);
  return (templateId) => {
    if (canAdd)
      router.navigate({ pathname: '/commitment/[id]', params: { id: 'new', templateId } });
    else openPaywall('commitments', '/commitment/new');
  };
}
