import { useEffect, useRef, useState } from 'react';

import { playHaptic } from '@/components/ui/haptics';
import { logFailure } from '@/lib/logging';
import type { MonthRange } from '@/lib/reports/monthRange';
import type { ReportFormat } from '@/lib/reports/reportRows';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { selectIsLocked } from '@/lib/store/lock/selectors';
import { exportReport, type ExportProgress } from '@/lib/store/reports/reportThunks';

type ExportState = ExportProgress | { status: 'idle' | 'starting' | 'failed' };

interface ExportControls {
  state: ExportState;
  startExport: (range: MonthRange, format: ReportFormat) => Promise<void>;
  /** Cancels a running export, or clears a failure. */
  resetExport: () => void;
}

const IDLE_STATE: ExportState = { status: 'idle' };

/** Runs one export at a time, and cancels it when the screen closes or the app locks. */
export function useExport(): ExportControls {
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(selectIsLocked);
  const [state, setState] = useState<ExportState>(IDLE_STATE);
  const controllerRef = useRef<AbortController>(null);

  // Without `isLocked`, the system share sheet could open above the lock screen.
  useEffect(() => () => controllerRef.current?.abort(), [isLocked]);

  function finishExport(finalState: ExportState): void {
    controllerRef.current = null;
    setState(finalState);
  }

  async function startExport(range: MonthRange, format: ReportFormat): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    // The form returns at once, even while a print that cannot be interrupted is still running.
    signal.addEventListener('abort', () => finishExport(IDLE_STATE));

    setState({ status: 'starting' });
    try {
      await dispatch(exportReport({ range, format, signal, onProgress: setState }));
      if (!signal.aborted) finishExport(IDLE_STATE);
    } catch (error) {
      logFailure('Export', error);
      if (signal.aborted) return;
      playHaptic('error');
      finishExport({ status: 'failed' });
    }
  }

  function resetExport(): void {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }

  return { state, startExport, resetExport };
}
