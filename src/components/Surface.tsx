import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { useAppearance } from '../contexts/AppearanceContext';
import type { Palette } from '../theme/colors';
import { GAP, RADIUS } from '../theme/spacing';

export function getSurfaceStyle(palette: Palette): ViewStyle {
  return { backgroundColor: palette.surface, borderColor: palette.border, borderWidth: 1 };
}

/** A surface that is filled with the accent while selected. */
export function getChoiceStyle(palette: Palette, isSelected: boolean): ViewStyle {
  return isSelected
    ? { backgroundColor: palette.accent, borderColor: palette.accent, borderWidth: 1 }
    : getSurfaceStyle(palette);
}

export function Surface({ style, ...viewProps }: ViewProps): ReactNode {
  const { palette } = useAppearance();
  return <View style={[getSurfaceStyle(palette), styles.surface, style]} {...viewProps} />;
}

const styles = StyleSheet.create({ surface: { borderRadius: RADIUS.card, padding: GAP.large } });
