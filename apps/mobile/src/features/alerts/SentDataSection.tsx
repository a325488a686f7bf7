import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { Section } from '@/components/Section';
import { spacing } from '@/theme/tokens';

const TOPICS = [
  { name: 'sent', icon: 'cloud-upload-outline' },
  { name: 'neverSent', icon: 'lock-closed-outline' },
  { name: 'deleted', icon: 'trash-outline' },
] as const;

export function SentDataSection(): ReactElement {
  const { t } = useTranslation('alerts');
  return (
    <Section title={t('sentData.title')}>
      <ListCard>
        {TOPICS.map(({ name, icon }) => (
          <View key={name} style={styles.topic}>
            <View style={styles.header}>
              <Icon name={icon} size={18} />
              <AppText variant="label" style={styles.title}>
                {t(`sentData.${name}.title`)}
              </AppText>
            </View>
            <AppText variant="small" secondary>
              {t(`sentData.${name}.message`)}
            </AppText>
          </View>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  topic: { gap: spacing.xs, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
