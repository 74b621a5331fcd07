import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../contexts/AppearanceContext';
import { RADIUS } from '../theme/spacing';

export function ProgressBar({ fraction, color }: { fraction: number; color: string }): ReactNode {
  const { palette } = useAppearance();
  return (
    <View style={[styles.bar, { backgroundColor: palette.track }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.pill } });
