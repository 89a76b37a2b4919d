import { logFailure } from '@/lib/logging';

import { startDeferredListener } from '../deferredListener';
import { appResumed } from '../lifecycleSlice';
import type { AppThunk, StartListening } from '../types';
import { buildWidgetContent } from './widgetContent';

export function registerWidgetListeners(startListening: StartListening): void {
  startDeferredListener(startListening, appResumed.match, refreshWidget);
}

function refreshWidget(): AppThunk<Promise<void>> {
  return async (_, getState, { widget }) => {
    try {
      await widget.update(buildWidgetContent(getState()));
    } catch (error) {
      logFailure('Widget update', error);
    }
  };
}
