import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../contexts/AppearanceContext';
import { layout, RADIUS, TOUCH_TARGET } from '../theme/spacing';
import { getSurfaceStyle } from './Surface';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** The visible text, where it is shorter than `label`. */
  text?: string;
}

interface SegmentedControlProps<Value> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { palette } = useAppearance();
  return (
    <View role="radiogroup" style={[getSurfaceStyle(palette), styles.group]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            label={segment.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[
              layout.centered,
              styles.segment,
              isSelected && { backgroundColor: palette.accent },
            ]}
          >
            <ThemedText
              variant="control"
              tone={isSelected ? 'onAccent' : 'text'}
              isCentered
              isCompact
            >
              {segment.text ?? segment.label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', padding: 3, borderRadius: RADIUS.input },
  segment: { flex: 1, minHeight: TOUCH_TARGET, borderRadius: RADIUS.input - 3 },
});
