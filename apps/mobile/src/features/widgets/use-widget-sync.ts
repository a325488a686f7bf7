import { useEffect } from 'react';

import { useServices } from '@/adapters/services';
import { useNow } from '@/time/use-now';
import { getZagrebDate } from '@/time/zagreb-time';

import { useWidgetData } from './use-widget-data';
import { buildWidgetTimelines } from './widget-timelines';

/** Redraws the widgets when the data, city, allergens, language or date changes in the open app. */
export function useWidgetSync(): void {
  const { widgets } = useServices();
  const data = useWidgetData();
  const today = getZagrebDate(useNow());

  useEffect(() => {
    if (!data) return;
    widgets
      .publish(buildWidgetTimelines(data, Date.now()))
      .catch((error: unknown) => console.warn('Failed to publish the widgets.', error));
  }, [widgets, data, today]);
}
