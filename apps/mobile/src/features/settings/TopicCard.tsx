import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { PressableView } from '@/components/PressableView';
import { openHttpsLink } from '@/navigation/external-url';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

interface TopicCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  text: string;
  /** Shown as a link with its host name. */
  url?: string;
}

export function TopicCard({ icon, title, text, url, children }: TopicCardProps): ReactElement {
  const palette = usePalette();
  return (
    <Card>
      <View style={styles.header}>
        <IconTile name={icon} />
        <AppText variant="subheader" role="heading" style={styles.label}>
          {title}
        </AppText>
      </View>
      {text.split('\n\n').map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
      {children}
      {url ? (
        <PressableView role="link" onPress={() => openHttpsLink(url)} style={styles.link}>
          <AppText weight="semibold" color={palette.primary} style={styles.label}>
            {new URL(url).hostname}
          </AppText>
          <Icon name="open-outline" size={16} />
        </PressableView>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flexShrink: 1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
});
