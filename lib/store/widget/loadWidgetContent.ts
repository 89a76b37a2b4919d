import { i18n } from '@/lib/i18n';
import { logFailure } from '@/lib/logging';
import type { Services } from '@/lib/services';
import type { WidgetContent } from '@/lib/services/widget';

import { createAppStore } from '../index';
import { loadStoredState } from '../lifecycleThunks';
import { selectLanguage } from '../selectors';
import { buildWidgetContent } from './widgetContent';

/** Recomputes the widget from storage and the clock, for the task that runs while the app is closed. */
export async function loadWidgetContent(services: Services): Promise<WidgetContent> {
  const store = createAppStore(services, { hasListeners: false });
  try {
    await store.dispatch(loadStoredState());
    return buildWidgetContent(store.getState());
  } catch (error) {
    logFailure('Widget data load', error);
    const t = i18n.getFixedT(selectLanguage(store.getState()));
    const title = t('errors.startupTitle');
    return { kind: 'message', mood: 'worried', title, message: t('widget.errorMessage') };
  }
}
