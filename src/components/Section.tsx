import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '../theme/spacing';
import { ThemedText } from './ThemedText';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <ThemedText role="heading" variant="label" tone="secondaryText" style={styles.title}>
      {title}
    </ThemedText>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: GAP.small },
  title: { paddingHorizontal: GAP.tiny, paddingBottom: 2 },
});
