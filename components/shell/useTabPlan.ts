import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';

import type { Plan } from '@/lib/planning/plan';
import { useAppSelector } from '@/lib/store/hooks';
import { selectPlan } from '@/lib/store/selectors';

/** Like `usePlan`, but a hidden tab keeps its last plan, and so projects nothing until it is selected. */
export function useTabPlan(): Plan {
  const routeKey = useRoute().key;
  // Not `useIsFocused`: a tab behind a sheet has lost focus and is still on screen.
  const isTabSelected = useNavigationState(({ routes, index }) => routes[index].key === routeKey);
  return useAppSelector(selectPlan, (previous, next) => previous === next || !isTabSelected);
}
