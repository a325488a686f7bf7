import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  style?: StyleProp<TextStyle>;
}

export function SectionTitle({ title, style }: SectionTitleProps): ReactElement {
  return (
    <AppText variant="overline" secondary role="heading" style={style}>
      {title}
    </AppText>
  );
}

interface SectionProps extends PropsWithChildren {
  title: string;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
});
