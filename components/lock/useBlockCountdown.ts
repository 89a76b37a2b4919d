import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/lib/store/hooks';
import { refreshBlock } from '@/lib/store/lock/authenticationThunks';
import type { LockRecord } from '@/lib/store/lock/lockRecord';
import { BLOCK_DURATION_MS, getRemainingBlockMs } from '@/lib/store/lock/lockRules';

const TICK_INTERVAL_MS = 250;

/** Returns the seconds until entry is allowed again, or 0 when it is not blocked. */
export function useBlockCountdown(record: LockRecord): number {
  const dispatch = useAppDispatch();
  const [lastTickAt, setLastTickAt] = useState(Date.now);
  const isBlocked = record.blockedUntil !== null;

  useEffect(() => {
    if (!isBlocked) return undefined;
    void dispatch(refreshBlock());
    const timer = setInterval(() => {
      setLastTickAt(Date.now());
      void dispatch(refreshBlock());
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isBlocked]);

  // Until the first tick, `lastTickAt` precedes the start of the block.
  const remainingMs = Math.min(getRemainingBlockMs(record, lastTickAt), BLOCK_DURATION_MS);
  return Math.ceil(remainingMs / 1000);
}
