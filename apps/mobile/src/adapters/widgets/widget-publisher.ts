import type { WidgetLayout } from './widget-layout';

/** The names that plugins/with-widgets.ts declares. */
export const WIDGET_NAMES = ['AirWidget', 'PollenWidget'] as const;

export type WidgetName = (typeof WIDGET_NAMES)[number];

export const MIN_FETCH_INTERVAL_MINUTES = 30;

interface WidgetEntry {
  /** Epoch milliseconds from which `layout` applies. */
  startsAt: number;
  layout: WidgetLayout;
}

/** The current entry, then the entries that apply if no newer data arrives. */
export type WidgetTimeline = [WidgetEntry, ...WidgetEntry[]];

export type WidgetTimelines = Record<WidgetName, WidgetTimeline>;

export interface WidgetPublisher {
  publish: (timelines: WidgetTimelines) => Promise<void>;
  /**
   * Opens the launcher's prompt to add a widget; resolves to false if the launcher has none.
   * Undefined on a platform without this feature.
   */
  requestPin?: (name: WidgetName) => Promise<boolean>;
}

/** The work of a background task. It calls `publish` whenever it has something to draw. */
export type WidgetRefresher = (publish: WidgetPublisher['publish']) => Promise<void>;
