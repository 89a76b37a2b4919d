import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { MonthWidget } from '@/components/widget/MonthWidget';
import type { Services } from '@/lib/services';
import type { Widget } from '@/lib/services/widget';
import { loadWidgetContent } from '@/lib/store/widget/loadWidgetContent';

/** The widget's `name` in app.json. */
export const WIDGET_NAME = 'MonthWidget';

export const widget: Widget = {
  update: (content) =>
    requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (widgetInfo) => <MonthWidget content={content} size={widgetInfo} />,
    }),
};

/** Call it from the entry file: Android runs the task without mounting the app. */
export function registerWidgetTask(services: Services): void {
  if (Platform.OS !== 'android') return;

  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    renderWidget(<MonthWidget content={await loadWidgetContent(services)} size={widgetInfo} />);
  });
}
