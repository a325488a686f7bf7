import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';

import { useAirText } from '../air-text';
import type { NearbyReading } from './city-air';
import { summarizeReading } from '../reading/reading-summary';
import { ReadingBadge } from '../reading/ReadingBadge';

interface NearbyReadingsProps {
  nearbyReadings: readonly NearbyReading[];
  now: number;
}

export function NearbyReadings({ nearbyReadings, now }: NearbyReadingsProps): ReactElement | null {
  const text = useAirText();
  if (nearbyReadings.length === 0) return null;
  return (
    <Section title={text.t('nearby.title')}>
      <ListCard>
        {nearbyReadings.map(({ city, distanceKm, ...current }) => (
          <ListRow
            key={city.id}
            leading={<ReadingBadge current={current} size={36} />}
            title={text.t('nearby.city', { city: city.name, distance: Math.round(distanceKm) })}
            subtitle={summarizeReading(current, now, text)}
            onPress={() => router.navigate(`/city/${city.id}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
