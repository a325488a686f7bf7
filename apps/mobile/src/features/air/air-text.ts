import type { TFunction } from 'i18next';

import { formatters, useFormatter, type DateStyle, type Formatter } from '@/i18n/formatter';
import { i18n, type Language } from '@/i18n/i18n';
import { shiftDate } from '@/time/calendar-date';
import { getZagrebDate } from '@/time/zagreb-time';

import { CONCENTRATION_UNIT } from './pollutants';

/** The messages and formats of the air screens in one language. */
export interface AirText extends Formatter {
  t: TFunction<['air', 'common']>;
  formatConcentration: (value: number) => string;
  /** Returns "Yesterday", "Today" or "Tomorrow", and any other `date` in `style`. */
  formatRelativeDate: (date: string, now: number, style: DateStyle) => string;
}

export function createAirText(language: Language): AirText {
  const formatter = formatters[language];
  const t = i18n.getFixedT<['air', 'common']>(language, ['air', 'common']);
  return {
    ...formatter,
    t,
    formatConcentration: (value) => `${formatter.formatNumber(value)}\u00a0${CONCENTRATION_UNIT}`,
    formatRelativeDate: (date, now, style) => {
      const today = getZagrebDate(now);
      if (date === today) return t('common:day.today');
      if (date === shiftDate(today, -1)) return t('common:day.yesterday');
      if (date === shiftDate(today, 1)) return t('common:day.tomorrow');
      return formatter.formatDate(date, style);
    },
  };
}

export function useAirText(): AirText {
  return createAirText(useFormatter().language);
}
