import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PollutantCode } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { HeroCard } from '@/components/HeroCard';
import { Section } from '@/components/Section';
import { joinPhrases } from '@/i18n/phrases';
import { usePalette } from '@/theme/theme';
import { cornerRadius } from '@/theme/tokens';

import { pollutantScalesQuery } from '../air-queries';
import { useAirText } from '../air-text';
import { getBandTone } from '../bands';
import { BandScale } from '../BandScale';
import { isParticulate, POLLUTANT_MESSAGE_KEYS } from '../pollutants';
import { QueryFallback } from '../QueryFallback';
import type { CurrentReading } from '../reading/current-reading';
import { ValueWithUnit } from '../ValueWithUnit';
import { formatBandRange } from './band-range';

interface PollutantDetailsProps extends CurrentReading {
  code: PollutantCode;
}

function PollutantSummary({ code, reading, isStale }: PollutantDetailsProps): ReactElement {
  const { t, formatNumber, formatConcentration } = useAirText();
  const pollutant = reading.pollutants[code];
  const lastHour = reading.lastHour[code];
  const tone = getBandTone(usePalette(), pollutant?.band, isStale);
  return (
    <HeroCard tone={tone} accessible style={styles.summary}>
      <AppText weight="semibold" color={tone.onTint}>
        {joinPhrases([
          t(isParticulate(code) ? 'pollutants.runningMean' : 'pollutants.hourlyValue'),
          pollutant ? t(`common:band.${pollutant.band}`) : t('pollutants.noReading'),
          isStale && t('common:outOfDate'),
        ])}
      </AppText>
      {pollutant && (
        <ValueWithUnit
          variant="hero"
          valueText={formatNumber(pollutant.value)}
          unit={pollutant.unit}
          color={tone.onTint}
        />
      )}
      <AppText variant="small">
        {pollutant
          ? t('pollutants.station', { name: pollutant.stationName })
          : t('pollutants.noReadingMessage')}
      </AppText>
      {isParticulate(code) && lastHour && (
        <AppText variant="small">
          {t('pollutants.lastHour', { concentration: formatConcentration(lastHour.value) })}
        </AppText>
      )}
    </HeroCard>
  );
}

/** The content of a pollutant's sheet: its value and station, what it is, and its scale. */
export function PollutantDetails({ code, reading, isStale }: PollutantDetailsProps): ReactElement {
  const text = useAirText();
  const scales = useQuery(pollutantScalesQuery);
  const scale = scales.data?.find((candidate) => candidate.code === code);
  return (
    <>
      <PollutantSummary code={code} reading={reading} isStale={isStale} />
      <AppText>{text.t(`${POLLUTANT_MESSAGE_KEYS[code]}.description`)}</AppText>
      <Section title={text.t('pollutants.scaleTitle')}>
        {scale ? (
          <BandScale
            describeBand={(band) => formatBandRange(scale, band, text)}
            highlightedBand={reading.pollutants[code]?.band}
          />
        ) : (
          <QueryFallback query={scales} skeletonHeight={228} />
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 0, borderRadius: cornerRadius.card },
});
