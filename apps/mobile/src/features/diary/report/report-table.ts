import { getPollenLevelName } from '@/features/pollen/pollen-level';
import { sortPollenLevels } from '@/features/pollen/pollen-order';
import { joinPhrases } from '@/i18n/phrases';
import { lightPalette } from '@/theme/palette';

import type { DayConditions } from '../conditions/day-conditions';
import { listCityNames, type DiaryEntry } from '../diary-entry';
import { formatSymptoms, getAllergenName, qualifyAirLabel, type TextContext } from '../diary-text';
import { markup, type Markup } from './markup';
import type { ReportInput } from './report-input';

const MISSING_VALUE = '—';

/** Lists the plants in the air, one line per level, followed allergens first. */
function renderPollen(
  { pollen }: DayConditions,
  followedAllergenIds: readonly string[],
  context: TextContext,
): Markup[] | string {
  const { t } = context;
  if (pollen.length === 0) return t('conditions.noPollen');
  const presentPollen = sortPollenLevels(pollen, followedAllergenIds).filter(
    ({ level }) => level > 0,
  );
  if (presentPollen.length === 0) {
    const isForecast = pollen.some(({ measured }) => !measured);
    return joinPhrases([t('common:pollenLevel.none'), isForecast && t('conditions.forecast')]);
  }

  const levels = [...new Set(presentPollen.map(({ level }) => level))].sort(
    (left, right) => right - left,
  );
  return levels.map((level) => {
    const levelName = getPollenLevelName(level);
    const names = presentPollen
      .filter((copy) => copy.level === level)
      .map(({ allergenId, measured }) => {
        const name = getAllergenName(allergenId, context).toLowerCase();
        return measured ? name : `${name} (${t('conditions.forecast')})`;
      });
    return markup`<p><b style="color: ${lightPalette.pollen[levelName].onTint}">${t(`common:pollenLevel.${levelName}`)}:</b> ${names.join(', ')}</p>`;
  });
}

function formatAirIndex({ air, cityId }: DayConditions, context: TextContext): string {
  if (!air) return MISSING_VALUE;
  const label = `${air.eaqi} ${context.t(`common:band.${air.band}`)}`;
  return qualifyAirLabel(label, air, cityId, context);
}

/** Each entry is a `tbody`, so that a page break does not separate it from its note. */
function renderEntry(
  entry: DiaryEntry,
  input: ReportInput & { includesCity: boolean },
  context: TextContext,
): Markup {
  const { t, formatDate } = context;
  const { fill, onFill } = lightPalette.diary[entry.score];
  const hasNote = input.includesNotes && entry.note !== '';
  return markup`<tbody>
    <tr>
      <td>${formatDate(entry.date, 'withYear')}${input.includesCity && markup`<p class="city">${entry.conditions.cityName ?? MISSING_VALUE}</p>`}</td>
      <td><b class="score" style="background: ${fill}; color: ${onFill}">${entry.score}</b></td>
      <td>${formatSymptoms(entry, context) || MISSING_VALUE}</td>
      <td>${entry.medication ? t('report.yes') : MISSING_VALUE}</td>
      <td>${renderPollen(entry.conditions, input.followedAllergenIds, context)}</td>
      <td>${formatAirIndex(entry.conditions, context)}</td>
    </tr>
    ${hasNote && markup`<tr><td colspan="2"></td><td colspan="4"><p class="note">${entry.note}</p></td></tr>`}
  </tbody>`;
}

export function renderEntryTable(input: ReportInput, context: TextContext): Markup {
  const { t } = context;
  const includesCity = listCityNames(input.entries).length > 1;
  return markup`<h2>${t('report.days')}</h2>
    <table>
      <thead>
        <tr>
          <th style="width: 12%">${t('report.column.date')}</th>
          <th style="width: 7%">${t('patterns.score')}</th>
          <th style="width: 24%">${t('form.symptoms')}</th>
          <th style="width: 11%">${t('medication')}</th>
          <th>${t('report.column.pollen')}</th>
          <th style="width: 16%">${t('report.column.air')}</th>
        </tr>
      </thead>
      ${input.entries.map((entry) => renderEntry(entry, { ...input, includesCity }, context))}
    </table>`;
}
