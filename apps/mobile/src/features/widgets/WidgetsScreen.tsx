import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useServices } from '@/adapters/services';
import type { WidgetSize } from '@/adapters/widgets/widget-layout';
import { WIDGET_NAMES, type WidgetName } from '@/adapters/widgets/widget-publisher';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DigitBadge } from '@/components/DigitBadge';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Section } from '@/components/Section';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { showToast } from '@/store/toast';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

import { HomeScreenPreview } from './HomeScreenPreview';

const SIZES = ['small', 'medium'] as const;
const STEP_KEYS = ['hold', 'open', 'find', 'finish'] as const;

function PinButtons(): ReactElement | null {
  const { t } = useTranslation('widgets');
  const { requestPin } = useServices().widgets;
  const isCompact = useIsCompact();
  if (!requestPin) return null;

  const pinWidget = async (name: WidgetName): Promise<void> => {
    const isAccepted = await requestPin(name).catch(() => false);
    if (!isAccepted) showToast(t('help.pin.unsupported'));
  };
  return (
    <View style={styles.buttons}>
      {WIDGET_NAMES.map((name) => (
        <ActionButton
          key={name}
          variant="tonal"
          icon={isCompact ? undefined : 'add'}
          label={t(`help.pin.${name}`)}
          onPress={() => void pinWidget(name)}
        />
      ))}
    </View>
  );
}

function SetupSteps(): ReactElement {
  const { t } = useTranslation('widgets');
  const palette = usePalette();
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const badgeColors = { fill: palette.tonal, onFill: palette.primary };
  return (
    <Card>
      {STEP_KEYS.map((stepKey, index) => (
        <View key={stepKey} accessible style={styles.step}>
          <DigitBadge text={String(index + 1)} colors={badgeColors} />
          <AppText style={styles.stepText}>{t(`help.steps.${platform}.${stepKey}`)}</AppText>
        </View>
      ))}
    </Card>
  );
}

export function WidgetsScreen(): ReactElement {
  const { t } = useTranslation('widgets');
  const [size, setSize] = useState<WidgetSize>('small');
  return (
    <ScreenLayout title={t('help.title')}>
      <AppText secondary>{t('help.introduction')}</AppText>
      <SegmentedPicker
        label={t('help.size.label')}
        options={SIZES.map((value) => ({ value, label: t(`help.size.${value}`) }))}
        value={size}
        onChange={setSize}
      />
      <HomeScreenPreview size={size} />
      <AppText variant="caption" secondary centered>
        {t('help.previewCaption')}
      </AppText>
      <PinButtons />
      <Section title={t('help.stepsTitle')}>
        <SetupSteps />
      </Section>
      <Section title={t('help.factsTitle')}>
        <ListCard>
          <ListRow
            icon="time-outline"
            title={t('help.updates.title')}
            subtitle={t('help.updates.text')}
          />
          <ListRow
            icon="flower-outline"
            title={t('help.dimmed.title')}
            subtitle={t('help.dimmed.text')}
          />
        </ListCard>
      </Section>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepText: { flex: 1 },
});
