import { useTranslation } from 'react-i18next';

import { getLocalDate } from '@/lib/planning/date';
import { OFFLINE_GRACE_MS } from '@/lib/planning/entitlement';
import { useAppSelector, useFormatter } from '@/lib/store/hooks';

/** Returns one line on the state of the subscription, such as "Active until January 9, 2028". */
export function useEntitlementText(): string {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const status = useAppSelector((state) => state.entitlement.status);
  const expiresAt = useAppSelector((state) => state.entitlement.cached.expiresAt);
  const formatInstant = (instantMs: number): string =>
    formatFullDate(getLocalDate(new Date(instantMs)));

  if (status === 'free' || status === 'lapsed') return t(`premium.status.${status}`);
  if (expiresAt === null) return t('premium.status.active');
  if (status === 'active')
    return t('premium.status.activeUntil', { date: formatInstant(expiresAt) });
  return t('premium.status.grace', { date: formatInstant(expiresAt + OFFLINE_GRACE_MS) });
}
