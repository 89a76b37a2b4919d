import { useDispatch, useSelector } from 'react-redux';

import type { Formatter } from '@/lib/i18n/formatter';
import type { Plan } from '@/lib/planning/plan';

import { selectFormatter, selectPlan } from './selectors';
import type { AppDispatch, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function usePlan(): Plan {
  return useAppSelector(selectPlan);
}

export function useFormatter(): Formatter {
  return useAppSelector(selectFormatter);
}
