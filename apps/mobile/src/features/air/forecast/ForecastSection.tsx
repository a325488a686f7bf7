import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AirForecastDay } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

import { createAirForecastQuery } from '../air-queries';
import { useAirText } from '../air-text';
import { AirBadge } from '../AirBadge';
import { listUpcomingDays } from './forecast-days';
import { QueryFallback } from '../QueryFallback';

const MAX_CARDS_PER_ROW = 3;

interface ForecastCardProps {
  day: AirForecastDay;
  now: number;
  layout: 'fullWidth' | 'halfWidth' | 'singleRow';
}

function ForecastCard({ day, now, layout }: ForecastCardProps): ReactElement {
  const { t, formatRelativeDate } = useAirText();
  const dayLabel = formatRelativeDate(day.date, now, 'weekday');
  const bandLabel = t(`common:band.${day.eaqiBand}`);
  const isCentered = layout !== 'fullWidth';
  const dayText = (
    <AppText variant="small" secondary>
      {dayLabel}
    </AppText>
  );
  return (
    <Card
      accessible
      role="group"
      aria-label={`${t('forecast.title')}, ${dayLabel}: ${bandLabel}`}
      style={[styles.card, styles[layout]]}
    >
      {isCentered && dayText}
      <AirBadge index={{ eaqi: day.maxEaqi, band: day.eaqiBand }} size={36} />
      <View style={styles.text}>
        {!isCentered && dayText}
        <AppText weight="semibold" centered={isCentered}>
          {bandLabel}
        </AppText>
      </View>
    </Card>
  );
}

interface ForecastSectionProps {
  cityId: string;
  now: number;
}

function ForecastContent({ cityId, now }: ForecastSectionProps): ReactElement {
  const { t } = useAirText();
  const isCompact = useIsCompact();
  const forecast = useQuery(createAirForecastQuery(cityId));
  if (!forecast.data) {
    return (
      <Card>
        <QueryFallback query={forecast} skeletonHeight={76} />
      </Card>
    );
  }

  const days = listUpcomingDays(forecast.data, now);
  if (days.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon="partly-sunny-outline"
          title={t('forecast.empty.title')}
          subtitle={t('forecast.empty.message')}
        />
      </ListCard>
    );
  }

  const regularLayout = days.length > MAX_CARDS_PER_ROW ? 'halfWidth' : 'singleRow';
  return (
    <>
      <View style={styles.cards}>
        {days.map((day) => (
          <ForecastCard
            key={day.date}
            day={day}
            now={now}
            layout={isCompact ? 'fullWidth' : regularLayout}
          />
        ))}
      </View>
      <AppText variant="caption" secondary>
        {t('forecast.note')}
      </AppText>
    </>
  );
}

export function ForecastSection(props: ForecastSectionProps): ReactElement {
  const { t } = useAirText();
  return (
    <Section title={t('forecast.title')}>
      <ForecastContent {...props} />
    </Section>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  singleRow: { flex: 1 },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: {
    width: '100%',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flexShrink: 1 },
});
