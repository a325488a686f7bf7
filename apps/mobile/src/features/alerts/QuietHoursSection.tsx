import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/ListCard';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { updatePreferences, usePreferences } from '@/store/preferences';
import { spacing } from '@/theme/tokens';

import { QuietTimeButton } from './QuietTimeButton';

/** Equal start and end times are how "no quiet hours" is stored and sent. */
export function QuietHoursSection(): ReactElement {
  const { t } = useTranslation('alerts');
  const areTimesEqual = usePreferences(({ quietFrom, quietTo }) => quietFrom === quietTo);
  // Separate state keeps the times on screen when they are equal between two edits.
  const [isOn, setIsOn] = useState(!areTimesEqual);

  function toggleQuietHours(on: boolean): void {
    const { quietFrom, quietTo } = usePreferences.getInitialState();
    updatePreferences({ quietFrom, quietTo: on ? quietTo : quietFrom });
    setIsOn(on);
  }

  return (
    <Section title={t('quietHours.title')}>
      <ListCard>
        <SwitchRow
          title={t('quietHours.toggle')}
          subtitle={t(isOn ? 'quietHours.on' : 'quietHours.off')}
          value={isOn}
          onValueChange={toggleQuietHours}
        />
        {isOn && (
          <View style={styles.details}>
            <View style={styles.times}>
              <QuietTimeButton preferenceKey="quietFrom" icon="moon-outline" />
              <QuietTimeButton preferenceKey="quietTo" icon="sunny-outline" />
            </View>
            <AppText variant="small" secondary>
              {t(areTimesEqual ? 'quietHours.equalTimes' : 'quietHours.deferral')}
            </AppText>
          </View>
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingVertical: spacing.lg },
  times: { flexDirection: 'row', gap: spacing.sm },
});
