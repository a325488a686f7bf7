import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoundIconButton } from '@/components/RoundIconButton';
import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

interface ZoomControlsProps {
  bottomInset: number;
  canZoomIn: boolean;
  canZoomOut: boolean;
  onZoomIn: () => void;
  onZoomOut: () => void;
  onReset: () => void;
}

export function ZoomControls({
  bottomInset,
  canZoomIn,
  canZoomOut,
  onZoomIn,
  onZoomOut,
  onReset,
}: ZoomControlsProps): ReactElement {
  const { t } = useTranslation('maps');
  const { card, divider } = usePalette();
  return (
    <View
      style={[
        styles.controls,
        { bottom: bottomInset + spacing.md, backgroundColor: card, borderColor: divider },
      ]}
    >
      <RoundIconButton
        icon="add"
        label={t('zoom.in')}
        backgroundColor={card}
        disabled={!canZoomIn}
        onPress={onZoomIn}
      />
      <RoundIconButton
        icon="remove"
        label={t('zoom.out')}
        backgroundColor={card}
        disabled={!canZoomOut}
        onPress={onZoomOut}
      />
      {canZoomOut && (
        <RoundIconButton
          icon="scan-outline"
          label={t('zoom.reset')}
          backgroundColor={card}
          onPress={onReset}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.md,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: cornerRadius.hero,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.12)',
  },
});
