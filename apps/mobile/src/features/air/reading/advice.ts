import type { AirText } from '../air-text';
import { getEaqi } from '../bands';
import { POLLUTANT_SYMBOLS } from '../pollutants';
import type { CurrentReading } from './current-reading';
import { findSpike } from './spike';

/** Below `firstCautionBand`, the advice for an audience is reassuring. */
const AUDIENCES = [
  { kind: 'everyone', firstCautionBand: 'poor' },
  { kind: 'sensitive', firstCautionBand: 'moderate' },
] as const;

export interface AdviceItem {
  kind: 'stale' | 'partial' | 'spike' | 'everyone' | 'sensitive';
  title: string;
  message: string;
}

function listWarnings({ reading, isStale }: CurrentReading, text: AirText): AdviceItem[] {
  const { t } = text;
  const warnings: AdviceItem[] = [];
  if (isStale) {
    warnings.push({ kind: 'stale', title: t('common:outOfDate'), message: t('advice.stale') });
  }
  if (reading.partial) {
    warnings.push({
      kind: 'partial',
      title: t('common:particlesNotMeasured'),
      message: t('advice.partial'),
    });
  }
  const spike = findSpike(reading);
  if (spike) {
    warnings.push({
      kind: 'spike',
      title: t(isStale ? 'spike.stale' : 'spike.fresh'),
      message: t('spike.message', {
        pollutant: POLLUTANT_SYMBOLS[spike.code],
        concentration: text.formatConcentration(spike.value),
        band: t(`common:band.${spike.band}`).toLowerCase(),
      }),
    });
  }
  return warnings;
}

/** Returns warnings about the reading, then advice. A partial or stale reading never reassures. */
export function listAdvice(current: CurrentReading, text: AirText): AdviceItem[] {
  const { reading, isStale } = current;
  const { band } = findSpike(reading) ?? reading;
  const canReassure = !isStale && !reading.partial;
  const audienceAdvice = AUDIENCES.filter(
    ({ firstCautionBand }) => canReassure || getEaqi(band) >= getEaqi(firstCautionBand),
  ).map(({ kind }) => ({
    kind,
    title: text.t(`advice.${kind}.title`),
    message: text.t(`advice.${kind}.${band}`),
  }));
  return [...listWarnings(current, text), ...audienceAdvice];
}
