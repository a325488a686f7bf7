import { capitalizeText } from '@/i18n/formatter';
import { joinPhrases } from '@/i18n/phrases';

import { MAX_SCORE } from '../diary-entry';
import { getAllergenName, type TextContext } from '../diary-text';
import {
  MIN_GROUP_DAY_COUNT,
  type DiaryStatistics,
  type ScoreComparison,
} from './diary-statistics';

interface Figure {
  label: string;
  value: string;
}

export interface BarFigure extends Figure {
  /** The bar's length, from 0 to 1. */
  fraction: number;
  /** Selects the bar's colour. */
  kind: 'symptom' | 'medication' | 'high' | 'low';
}

/** The statistics as the Patterns screen and the report both print them. */
export interface StatisticsText {
  totals: Figure[];
  counts: BarFigure[];
  comparisons: { name: string; bars: BarFigure[]; footnote: string | undefined }[];
  /** Names the allergens, and the air, that have too few days for a comparison. */
  tooFewDaysMessage: string | undefined;
}

function getComparisonName({ allergenId }: ScoreComparison, context: TextContext): string {
  return allergenId === null ? context.t('patterns.air') : getAllergenName(allergenId, context);
}

function listComparisonBars(
  { allergenId, groups }: ScoreComparison,
  { t, formatNumber }: TextContext,
): BarFigure[] {
  if (!groups) return [];
  const scale = allergenId === null ? 'airGroup' : 'pollenGroup';
  return (['high', 'low'] as const).map((kind) => ({
    kind,
    label: joinPhrases([
      t(`patterns.${scale}.${kind}`),
      t('dayCount', { count: groups[kind].dayCount }),
    ]),
    value: formatNumber(groups[kind].meanScore),
    fraction: groups[kind].meanScore / MAX_SCORE,
  }));
}

export function formatStatistics(
  statistics: DiaryStatistics,
  context: TextContext,
): StatisticsText {
  const { t, formatNumber } = context;
  const createCountBar = (kind: BarFigure['kind'], label: string, count: number): BarFigure => ({
    kind,
    label,
    value: t('dayCount', { count }),
    fraction: count / statistics.dayCount,
  });
  const comparisons = statistics.comparisons.map((comparison) => ({
    name: getComparisonName(comparison, context),
    bars: listComparisonBars(comparison, context),
    footnote:
      comparison.allergenId === null && statistics.partialAirDayCount > 0
        ? t('patterns.partialAirDays', { count: statistics.partialAirDayCount })
        : undefined,
  }));
  const omittedNames = comparisons.filter(({ bars }) => bars.length === 0).map(({ name }) => name);

  return {
    totals: [
      { label: t('patterns.loggedDays'), value: String(statistics.dayCount) },
      { label: t('patterns.meanScore'), value: formatNumber(statistics.meanScore) },
      { label: t('patterns.symptomFreeDays'), value: String(statistics.symptomFreeDayCount) },
    ],
    counts: [
      ...statistics.symptomCounts.map(({ symptom, dayCount }) =>
        createCountBar('symptom', t(`symptom.${symptom}`), dayCount),
      ),
      createCountBar('medication', t('medication'), statistics.medicationDayCount),
    ],
    comparisons: comparisons.filter(({ bars }) => bars.length > 0),
    tooFewDaysMessage:
      omittedNames.length > 0
        ? t('patterns.tooFewDaysMessage', {
            names: capitalizeText(omittedNames.join(', ').toLowerCase()),
            minDayCount: MIN_GROUP_DAY_COUNT,
          })
        : undefined,
  };
}
