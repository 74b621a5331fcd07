import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppearance } from '../contexts/AppearanceContext';
import { GAP, layout, RADIUS } from '../theme/spacing';
import { getSurfaceStyle } from './Surface';
import { Touchable, type TouchableProps } from './Touchable';

/** A selectable surface with an accent outline while checked. */
export function OptionCard({
  isChecked,
  style,
  ...touchableProps
}: TouchableProps & { isChecked: boolean }): ReactNode {
  const { palette } = useAppearance();
  return (
    <Touchable
      aria-checked={isChecked}
      style={[
        layout.row,
        styles.card,
        getSurfaceStyle(palette),
        isChecked && { borderColor: palette.accent },
        style,
      ]}
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 58, paddingHorizontal: GAP.large, borderRadius: RADIUS.card },
});
