import type { WidgetPublisher, WidgetRefresher } from './widget-publisher';

/**
 * Also registers `refreshWidgets` as the platform's background task, so it must be called while
 * the entry module loads: the system starts that task without mounting a component.
 */
export function createNativeWidgetPublisher(refreshWidgets: WidgetRefresher): WidgetPublisher;
