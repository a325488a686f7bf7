import {
  getBarRectangle,
  getColumnCenter,
  getValueY,
  listLineSegments,
  type ChartGeometry,
} from '@/components/chart/chart-geometry';
import type { ChartPoint } from '@/components/chart/chart-point';
import { MAX_POLLEN_LEVEL } from '@/features/pollen/pollen-level';
import { joinPhrases } from '@/i18n/phrases';
import { lightPalette } from '@/theme/palette';

import { MAX_SCORE, SCORES } from '../diary-entry';
import { getAllergenName, type TextContext } from '../diary-text';
import { listLegendGroups } from '../patterns/chart-legend';
import { findMainAllergenId } from '../patterns/diary-statistics';
import { listScorePoints } from '../patterns/score-points';
import { markup, type Markup } from './markup';
import type { ReportInput } from './report-input';

const PLOT_WIDTH = 660;
const PLOT_HEIGHT = 140;
const AXIS_MARGIN = 16;
const DATE_LABEL_COUNT = 6;

function renderAxes(geometry: ChartGeometry, points: ChartPoint[], context: TextContext): Markup {
  const labelInterval = Math.ceil(points.length / DATE_LABEL_COUNT);
  const gridLines = SCORES.map((score) => {
    const y = getValueY(geometry, score);
    return markup`<path d="M0 ${y}H${PLOT_WIDTH}" stroke="${lightPalette.divider}"/>
      <text x="${-AXIS_MARGIN}" y="${y + 3}">${score}</text>`;
  });
  const dateLabels = points.map(({ key: date }, index) => {
    const hasLabel = index % labelInterval === 0 && index + labelInterval <= points.length;
    const { x } = getBarRectangle(geometry, index, 0);
    return (
      hasLabel &&
      markup`<text x="${x}" y="${PLOT_HEIGHT + 8}">${context.formatDate(date, 'withYear')}</text>`
    );
  });
  return markup`<g fill="${lightPalette.textSecondary}">${gridLines}${dateLabels}</g>`;
}

function renderBars(geometry: ChartGeometry, points: ChartPoint[]): Markup[] {
  return points.flatMap(({ bar }, index) => {
    if (!bar) return [];
    const { x, y, width, height } = getBarRectangle(geometry, index, bar.value);
    return markup`<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${bar.tone.fill}"/>`;
  });
}

function renderLine(geometry: ChartGeometry, points: ChartPoint[]): Markup[] {
  const color = lightPalette.diary[5].fill;
  const dotRadius = Math.min(3, Math.max(1, getColumnCenter(geometry, 0)));
  return listLineSegments(geometry, points).map((vertices) => {
    const path = vertices.map(({ x, y }) => `${x},${y}`).join(' ');
    return markup`<polyline points="${path}" fill="none" stroke="${color}" stroke-width="${dotRadius / 2}" stroke-linejoin="round"/>
      ${vertices.map(({ x, y }) => markup`<circle cx="${x}" cy="${y}" r="${dotRadius}" fill="${color}"/>`)}`;
  });
}

/** The score over the strongest followed allergen, or else over each day's strongest pollen. */
export function renderChart(
  { period, entries, followedAllergenIds }: ReportInput,
  context: TextContext,
): Markup {
  const { t } = context;
  const allergenId = findMainAllergenId(entries, followedAllergenIds);
  const points = listScorePoints({ period, entries, allergenId }, lightPalette, context);
  const geometry = {
    width: PLOT_WIDTH,
    height: PLOT_HEIGHT,
    pointCount: points.length,
    axisMaxValue: MAX_SCORE,
    barMaxValue: MAX_POLLEN_LEVEL,
  };
  const pollenName = allergenId
    ? getAllergenName(allergenId, context)
    : t('patterns.strongestPollen');
  const legend = listLegendGroups(lightPalette, context).map(({ title, shape, items }) => {
    const swatches = items.map(
      ({ label, color }) => markup`<i class="${shape}" style="background: ${color}"></i>${label}`,
    );
    return markup`<span>${title}${swatches}</span>`;
  });
  return markup`<h2>${joinPhrases([t('patterns.chart'), pollenName])}</h2>
    <svg viewBox="${-AXIS_MARGIN} 0 ${PLOT_WIDTH + AXIS_MARGIN} ${PLOT_HEIGHT + AXIS_MARGIN}">
      ${renderAxes(geometry, points, context)}${renderBars(geometry, points)}${renderLine(geometry, points)}
    </svg>
    <p class="caption legend">${legend}</p>`;
}
