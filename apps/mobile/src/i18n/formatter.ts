import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { hr } from 'date-fns/locale/hr';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { shiftDate } from '@/time/calendar-date';
import {
  formatZagrebTime,
  getZagrebDate,
  isDeviceOnZagrebTime,
  type Instant,
} from '@/time/zagreb-time';

import { getLanguage, i18n, type Language } from './i18n';
import type { en } from './locales/en';

export type DateStyle = keyof typeof en.datePattern;

export interface Formatter {
  language: Language;
  /** Uses a decimal comma in Croatian. `fractionDigits` defaults to 1. */
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** Formats `date` (YYYY-MM-DD), starting with a capital letter. */
  formatDate: (date: string, style: DateStyle) => string;
  /** Returns the name of `month` (1 to 12) as written inside a sentence. */
  formatMonth: (month: number, width: 'short' | 'long') => string;
  /**
   * Returns "today at 08:00", "yesterday at 22:00" or "7 Jan at 08:00", in Zagreb time. It names
   * that time zone when the phone is in another one.
   */
  formatTimestamp: (instant: Instant, now: number) => string;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function createFormatter(language: Language): Formatter {
  const t = i18n.getFixedT(language);
  const locale = language === 'hr' ? hr : enGB;

  const formatDate: Formatter['formatDate'] = (date, style) =>
    capitalizeText(format(parseISO(date), t(`datePattern.${style}`), { locale }));

  return {
    language,
    formatDate,
    formatNumber: (value, fractionDigits = 1) =>
      value.toFixed(fractionDigits).replace('.', t('decimalSeparator')),
    formatMonth: (month, width) =>
      format(new Date(2000, month - 1), width === 'short' ? 'LLL' : 'LLLL', { locale }),
    formatTimestamp: (instant, now) => {
      const date = getZagrebDate(instant);
      const today = getZagrebDate(now);
      const clockTime = formatZagrebTime(instant);
      const time = isDeviceOnZagrebTime(instant)
        ? clockTime
        : t('timestamp.withTimeZone', { time: clockTime });
      if (date === today) return t('timestamp.today', { time });
      if (date === shiftDate(today, -1)) return t('timestamp.yesterday', { time });
      const isThisYear = date.slice(0, 4) === today.slice(0, 4);
      return t('timestamp.earlier', {
        date: formatDate(date, isThisYear ? 'short' : 'withYear'),
        time,
      });
    },
  };
}

export const formatters: Record<Language, Formatter> = {
  en: createFormatter('en'),
  hr: createFormatter('hr'),
};

export function useFormatter(): Formatter {
  // Subscribes the component to language changes.
  useTranslation();
  return formatters[getLanguage()];
}
