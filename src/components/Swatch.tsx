import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../contexts/AppearanceContext';
import { layout } from '../theme/spacing';

const RING_GAP = 2;
const RING_WIDTH = 2;

interface SwatchProps {
  size: number;
  radius: number;
  isSelected: boolean;
  /** Fills the swatch. */
  children: ReactNode;
}

/** A color sample with a ring around it while selected. */
export function Swatch({ size, radius, isSelected, children }: SwatchProps): ReactNode {
  const { palette } = useAppearance();
  return (
    <View
      style={[
        styles.ring,
        { width: size, height: size, borderRadius: radius },
        isSelected && { borderColor: palette.accent },
      ]}
    >
      <View
        style={[
          layout.centered,
          styles.sample,
          { borderRadius: radius - RING_GAP - RING_WIDTH, borderColor: palette.track },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: RING_GAP, borderWidth: RING_WIDTH, borderColor: 'transparent' },
  sample: { flex: 1, overflow: 'hidden', borderWidth: StyleSheet.hairlineWidth },
});
