import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { City } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { useStationDescription } from '@/features/cities/use-station-description';
import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

const RING_RADII = [60, 46];

export function NearestCityCard({ city }: { city: City }): ReactElement {
  const { t } = useTranslation('onboarding');
  const palette = usePalette();
  const stationLines = [
    { icon: 'cloud-outline', text: useStationDescription(city) },
    { icon: 'flower-outline', text: t('nearest.pollenStation', { city: city.pollenStationName }) },
  ] as const;

  return (
    <HeroCard tone={{ fill: palette.primary, tint: palette.tonal }}>
      <View style={styles.heading}>
        <View aria-hidden style={styles.marker}>
          <Svg width={120} height={120}>
            {RING_RADII.map((radius) => (
              <Circle
                key={radius}
                cx={60}
                cy={60}
                r={radius}
                fill={palette.primary}
                opacity={0.1}
              />
            ))}
            <Circle cx={60} cy={60} r={32} fill={palette.primary} />
            <Path
              d="M60 78C52 69 47 63 47 56A13 13 0 0 1 73 56C73 63 68 69 60 78Z"
              fill={palette.onPrimary}
            />
            <Circle cx={60} cy={56} r={5} fill={palette.primary} />
          </Svg>
        </View>
        <AppText variant="small" weight="semibold" color={palette.primary} centered>
          {t('nearest.label')}
        </AppText>
        <AppText variant="title" role="heading" centered>
          {city.name}
        </AppText>
      </View>
      <View style={[styles.stations, { backgroundColor: palette.card }]}>
        {stationLines.map(({ icon, text }) => (
          <View key={icon} style={styles.stationLine}>
            <Icon name={icon} />
            <AppText style={styles.stationText}>{text}</AppText>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingVertical: spacing.sm },
  marker: { marginBottom: spacing.lg },
  stations: { gap: spacing.md, padding: spacing.lg, borderRadius: cornerRadius.card },
  stationLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stationText: { flex: 1 },
});
