import type { ChartPoint } from '@/components/chart/chart-point';
import { getPollenLevelName } from '@/features/pollen/pollen-level';
import type { Palette } from '@/theme/palette';

import { listPeriodDates, type Period } from '../diary-dates';
import { indexEntriesByDate, type DiaryEntry, type Score } from '../diary-entry';
import { formatPollen, type TextContext } from '../diary-text';
import { getPollenBarColor } from './bar-color';
import { findMeasuredPollen } from './diary-statistics';

export interface ScoreSeries {
  period: Period;
  entries: readonly DiaryEntry[];
  /** Undefined selects each day's strongest pollen. */
  allergenId: string | undefined;
}

export interface ScorePoint extends ChartPoint {
  lineValue: Score | undefined;
  dateLabel: string;
  scoreLabel: string;
  pollenLabel: string;
}

/** Returns one point per date, keyed by it. A date without an entry is a gap. */
export function listScorePoints(
  { period, entries, allergenId }: ScoreSeries,
  palette: Palette,
  context: TextContext,
): ScorePoint[] {
  const { t, formatDate } = context;
  const entriesByDate = indexEntriesByDate(entries);
  return listPeriodDates(period).map((date) => {
    const entry = entriesByDate.get(date);
    const pollen = entry && findMeasuredPollen(entry, allergenId);
    const dateLabel = formatDate(date, 'withWeekday');
    const scoreLabel = entry ? t(`score.${entry.score}`) : t('noEntry');
    const pollenLabel = pollen ? formatPollen(pollen, context) : t('patterns.noPollen');
    return {
      key: date,
      axisLabel: formatDate(date, 'short'),
      description: [dateLabel, scoreLabel, pollenLabel].join(', '),
      lineValue: entry?.score,
      bar: pollen && {
        value: pollen.level,
        tone: {
          fill: getPollenBarColor(getPollenLevelName(pollen.level), palette),
          outline: 'none',
        },
      },
      dateLabel,
      scoreLabel,
      pollenLabel,
    };
  });
}
