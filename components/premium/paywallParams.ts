import type { Href } from 'expo-router';

import { PAYWALL_REASONS, type PaywallReason } from './premiumNavigation';

// One leading slash and no colon, so that neither `//host` nor `scheme:` matches.
const IN_APP_PATH = /^\/(?!\/)[\w/-]*(\?[\w=&-]*)?$/;

export interface PaywallParams {
  reason?: PaywallReason;
  nextPath?: Href;
}

/** Any link can open the Paywall, so an unknown `reason` or a `nextPath` outside the app is dropped. */
export function parsePaywallParams({ reason, nextPath }: Record<string, unknown>): PaywallParams {
  const isInAppPath = typeof nextPath === 'string' && IN_APP_PATH.test(nextPath);
  return {
    reason: PAYWALL_REASONS.find((knownReason) => knownReason === reason),
    nextPath: isInAppPath ? (nextPath as Href) : undefined,
  };
}
