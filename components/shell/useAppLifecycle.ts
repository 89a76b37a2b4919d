import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getMsUntilLocalMidnight } from '@/lib/planning/date';
import { useAppDispatch } from '@/lib/store/hooks';
import { refreshEnvironment, resumeApp } from '@/lib/store/lifecycleThunks';

/** Rolls the day over at midnight, and on resume because timers stop in the background. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function scheduleMidnightRefresh(): void {
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(() => {
        dispatch(refreshEnvironment());
        scheduleMidnightRefresh();
      }, getMsUntilLocalMidnight(new Date()));
    }

    scheduleMidnightRefresh();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      dispatch(resumeApp());
      scheduleMidnightRefresh();
    });
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [dispatch]);
}
