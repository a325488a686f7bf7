import type { PollenLevel } from '@/api/generated';
import { isPollenStale } from '@/features/pollen/pollen-freshness';
import { getPollenLevelName } from '@/features/pollen/pollen-level';
import { listLevelsForDate } from '@/features/pollen/pollen-order';
import { formatters } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { getZagrebDate } from '@/time/zagreb-time';

import type { WidgetData } from './widget-data';

export const POLLEN_SLOT_COUNT = 3;

export interface PollenWidgetRow {
  name: string;
  level: number;
  levelLabel: string;
  /** True for an allergen that the user does not follow. */
  isDimmed: boolean;
}

export interface PollenWidgetContent {
  title: string;
  /** Explains `rows`, or replaces them when there are none. */
  note?: string;
  rows: PollenWidgetRow[];
  warnings: string[];
  footer: string;
}

interface Selection {
  titleKey: 'followed' | 'mixed' | 'strongest' | 'empty';
  noteKey?: 'noneMeasured' | 'noneFollowed' | 'forecast' | 'noData';
  levels: PollenLevel[];
}

/** `todayLevels` has followed allergens first, each part in descending order of level. */
function selectLevels(todayLevels: PollenLevel[], followedIds: readonly string[]): Selection {
  if (todayLevels.length === 0) return { titleKey: 'empty', noteKey: 'noData', levels: [] };

  const measuredLevels = todayLevels.filter(({ measured }) => measured);
  if (measuredLevels.length === 0) {
    const forecasts = [...todayLevels].sort((left, right) => right.level - left.level);
    return {
      titleKey: 'strongest',
      noteKey: 'forecast',
      levels: forecasts.slice(0, POLLEN_SLOT_COUNT),
    };
  }

  const followedLevels = measuredLevels.filter(({ allergenId }) =>
    followedIds.includes(allergenId),
  );
  if (followedLevels.length >= 2) return { titleKey: 'followed', levels: followedLevels };

  const levels = measuredLevels.slice(0, POLLEN_SLOT_COUNT);
  if (followedLevels.length === 1) return { titleKey: 'mixed', levels };
  const noteKey = followedIds.length === 0 ? 'noneFollowed' : 'noneMeasured';
  return { titleKey: 'strongest', noteKey, levels };
}

/** Decides what the pollen widget shows at `now`, on both platforms. */
export function getPollenWidgetContent(data: WidgetData, now: number): PollenWidgetContent {
  const { city, followedAllergenIds, language, allergens = [], pollenLevels = [] } = data;
  const t = i18n.getFixedT(language, ['widgets', 'common']);
  const today = getZagrebDate(now);
  const dateText = formatters[language].formatDate(today, 'short');
  if (!city) {
    const title = t('pollen.title.empty');
    return { title, note: t('chooseCity'), rows: [], warnings: [], footer: dateText };
  }

  const namesById = new Map(allergens.map(({ id, name }) => [id, name]));
  const namedLevels = pollenLevels.filter(({ allergenId }) => namesById.has(allergenId));
  const { titleKey, noteKey, levels } = selectLevels(
    listLevelsForDate(namedLevels, today, followedAllergenIds),
    followedAllergenIds,
  );
  return {
    title: t(`pollen.title.${titleKey}`),
    note: noteKey && t(`pollen.${noteKey}`),
    rows: levels.map(({ allergenId, level }) => ({
      name: namesById.get(allergenId) ?? allergenId,
      level,
      levelLabel: t(`common:pollenLevel.${getPollenLevelName(level)}`),
      isDimmed: !followedAllergenIds.includes(allergenId),
    })),
    warnings: isPollenStale(pollenLevels, now) ? [t('common:outOfDate')] : [],
    footer: `${city.pollenStationName} · ${dateText}`,
  };
}
