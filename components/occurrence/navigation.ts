import { router } from 'expo-router';

import type { Month } from '@/lib/planning/month';

/** With the `pay` action, a pending variable occurrence asks for its paid amount. */
export function openOccurrence(commitmentId: string, month: Month, action?: 'pay'): void {
  router.navigate({
    pathname: '/occurrence/[commitmentId]/[month]',
    params: { commitmentId, month, action },
  });
}

export function openTimeline(month: Month): void {
  router.navigate({ pathname: '/timeline', params: { month } });
}
