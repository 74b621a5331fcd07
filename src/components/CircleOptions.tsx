import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../contexts/AppearanceContext';
import { layout, RADIUS, TOUCH_TARGET } from '../theme/spacing';
import { getChoiceStyle } from './Surface';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export interface CircleOption {
  label: string;
  text: string;
  isSelected: boolean;
  onPress: () => void;
}

interface CircleOptionsProps {
  options: readonly CircleOption[];
  role: 'button' | 'checkbox';
  disabled?: boolean;
}

/** Seven round options that share the width. Their targets stay 44 high. */
export function CircleOptions({ options, role, disabled }: CircleOptionsProps): ReactNode {
  const { palette } = useAppearance();
  return (
    <View style={styles.row}>
      {options.map(({ label, text, isSelected, onPress }) => (
        <Touchable
          key={label}
          label={label}
          role={role}
          {...(role === 'checkbox'
            ? { 'aria-checked': isSelected }
            : { 'aria-selected': isSelected })}
          disabled={disabled}
          onPress={onPress}
          style={[layout.centered, styles.target]}
        >
          <View style={[layout.centered, styles.circle, getChoiceStyle(palette, isSelected)]}>
            <ThemedText variant="control" tone={isSelected ? 'onAccent' : 'text'} isCompact>
              {text}
            </ThemedText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -2 },
  // The width limit is here, because Yoga applies `aspectRatio` before `maxWidth`.
  target: { flex: 1, maxWidth: 52, minHeight: TOUCH_TARGET, paddingHorizontal: 2 },
  circle: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.pill },
});
