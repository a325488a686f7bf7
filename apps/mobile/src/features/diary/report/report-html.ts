import { joinPhrases } from '@/i18n/phrases';
import { lightPalette } from '@/theme/palette';

import { listCityNames } from '../diary-entry';
import { formatMonthList, formatPeriod, type TextContext } from '../diary-text';
import { getFigureBarColor } from '../patterns/bar-color';
import { calculateStatistics } from '../patterns/diary-statistics';
import { formatStatistics, type BarFigure, type StatisticsText } from '../patterns/statistics-text';
import { markup, type Markup } from './markup';
import { renderChart } from './report-chart';
import type { ReportInput } from './report-input';
import { reportStyles } from './report-styles';
import { renderEntryTable } from './report-table';

function renderHeader(input: ReportInput, context: TextContext): Markup {
  const { t, formatDate } = context;
  const cityNames = listCityNames(input.entries).join(', ');
  const months = formatMonthList(input.unreadableMonths, context);
  return markup`<header>
      <div>
        <h1>${t('report.title')}</h1>
        <p class="period">${joinPhrases([formatPeriod(input.period, context), cityNames])}</p>
      </div>
      <div class="identity">
        <p><b>Lahor</b> · ${t('report.createdOn', { date: formatDate(input.today, 'withYear') })}</p>
        <p>${t('report.name')} <span class="name-line"></span></p>
      </div>
    </header>
    ${months !== '' && markup`<p class="warning">${t('report.incomplete', { months })}</p>`}`;
}

function renderBar(bar: BarFigure): Markup {
  return markup`<p class="figure">${bar.label}<b>${bar.value}</b></p>
    <div class="track">
      <div style="width: ${bar.fraction * 100}%; background: ${getFigureBarColor(bar, lightPalette)}"></div>
    </div>`;
}

function renderFigures(
  { counts, comparisons, tooFewDaysMessage }: StatisticsText,
  { t }: TextContext,
): Markup {
  const comparisonBlocks = comparisons.map(
    ({ name, bars, footnote }) =>
      markup`<div class="comparison">
        <h3>${name}</h3>${bars.map(renderBar)}
        ${footnote && markup`<p class="caption">${footnote}</p>`}
      </div>`,
  );
  return markup`<h2>${t('patterns.counts')}</h2>
    <div class="columns">${counts.map((bar) => markup`<div>${renderBar(bar)}</div>`)}</div>
    <h2>${t('patterns.comparison')}</h2>
    <div class="columns">${comparisonBlocks}</div>
    ${tooFewDaysMessage && markup`<p class="caption"><b>${t('patterns.tooFewDays')}:</b> ${tooFewDaysMessage}</p>`}
    <p class="caption">${t('patterns.disclaimer')}</p>`;
}

/** Returns the doctor's report as a self-contained HTML document for printing. */
export function renderReport(input: ReportInput, context: TextContext): string {
  const { t, language } = context;
  const statistics = formatStatistics(
    calculateStatistics(input.entries, input.followedAllergenIds),
    context,
  );
  const totals = statistics.totals.map(
    ({ label, value }) => markup`<div><b>${value}</b>${label}</div>`,
  );
  return markup`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <title>${t('report.title')}</title>
        <style>${reportStyles}</style>
      </head>
      <body>
        ${renderHeader(input, context)}
        <div class="totals">${totals}</div>
        ${renderChart(input, context)}
        ${renderFigures(statistics, context)}
        <p class="caption">${t('report.method')}</p>
        <p class="caption">${t('report.sources')}</p>
        ${renderEntryTable(input, context)}
      </body>
    </html>`.source;
}
