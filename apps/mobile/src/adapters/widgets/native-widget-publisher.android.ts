import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
} from 'react-native-android-widget';

import { renderAndroidWidget } from './native-android-renderer';
import {
  WIDGET_NAMES,
  type WidgetPublisher,
  type WidgetRefresher,
  type WidgetTimelines,
} from './widget-publisher';

/** Android has no timeline: the current entry is drawn, and the periodic update replaces it. */
async function publishTimelines(timelines: WidgetTimelines): Promise<void> {
  for (const widgetName of WIDGET_NAMES) {
    const [{ layout }] = timelines[widgetName];
    await requestWidgetUpdate({
      widgetName,
      renderWidget: (frame) => renderAndroidWidget(layout, frame),
    });
  }
}

export function createNativeWidgetPublisher(refreshWidgets: WidgetRefresher): WidgetPublisher {
  registerWidgetTaskHandler(async ({ widgetAction }) => {
    if (widgetAction !== 'WIDGET_DELETED') await refreshWidgets(publishTimelines);
  });
  return {
    publish: publishTimelines,
    requestPin: (widgetName) => requestPinWidget({ widgetName }),
  };
}
