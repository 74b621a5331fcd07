import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppearance } from '../contexts/AppearanceContext';
import { GAP, layout } from '../theme/spacing';
import { ThemedText } from './ThemedText';

export function Spinner({ label }: { label: string }): ReactNode {
  const { palette } = useAppearance();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={[layout.centered, styles.spinner]}
    >
      <ActivityIndicator color={palette.accent} aria-hidden />
      <ThemedText variant="caption" tone="secondaryText">
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({ spinner: { gap: GAP.medium, padding: GAP.section } });
