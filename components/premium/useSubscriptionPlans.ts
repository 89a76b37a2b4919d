import { useEffect, useState } from 'react';

import type { SubscriptionPlan } from '@/lib/services/billing';
import { useAppDispatch } from '@/lib/store/hooks';
import { fetchSubscriptionPlans } from '@/lib/store/premium/purchaseThunks';

interface SubscriptionPlans {
  /** Null while loading. Empty when the store is unavailable. */
  plans: SubscriptionPlan[] | null;
  reloadPlans: () => void;
}

export function useSubscriptionPlans(): SubscriptionPlans {
  const dispatch = useAppDispatch();
  const [plans, setPlans] = useState<SubscriptionPlan[] | null>(null);
  const isLoading = plans === null;

  useEffect(() => {
    if (isLoading) void dispatch(fetchSubscriptionPlans()).then(setPlans);
  }, [dispatch, isLoading]);

  return { plans, reloadPlans: () => setPlans(null) };
}
