import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createWidget } from 'expo-widgets';

import { renderIosWidget } from './native-ios-renderer';
import {
  MIN_FETCH_INTERVAL_MINUTES,
  WIDGET_NAMES,
  type WidgetPublisher,
  type WidgetRefresher,
  type WidgetTimelines,
} from './widget-publisher';

const REFRESH_TASK_NAME = 'refresh-widgets';

export function createNativeWidgetPublisher(refreshWidgets: WidgetRefresher): WidgetPublisher {
  const widgets = WIDGET_NAMES.map((name) => ({
    name,
    widget: createWidget(name, renderIosWidget),
  }));

  async function publishTimelines(timelines: WidgetTimelines): Promise<void> {
    for (const { name, widget } of widgets) {
      widget.updateTimeline(
        timelines[name].map(({ startsAt, layout }) => ({
          date: new Date(startsAt),
          // Props are written to UserDefaults, which raises an exception for a null value.
          props: { layoutJson: JSON.stringify(layout) },
        })),
      );
    }
    // Does nothing once the task is registered.
    await registerTaskAsync(REFRESH_TASK_NAME, { minimumInterval: MIN_FETCH_INTERVAL_MINUTES });
  }

  defineTask(REFRESH_TASK_NAME, async () => {
    await refreshWidgets(publishTimelines);
    return BackgroundTaskResult.Success;
  });
  return { publish: publishTimelines };
}
