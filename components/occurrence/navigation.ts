import { router } from 'expo-router';

import type { Month } from '@/lib/planning/month';

export function openOccurrence(commitmentId: string, month: Month): void {
  router.navigate({
    pathname: '/occurrence/[commitmentId]/[month]',
    params: { commitmentId, month },
  });
}

export function openTimeline(month: Month): void {
  router.navigate({ pathname: '/timeline', params: { month } });
}
