import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { COLORS } from './colors';

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>): React.JSX.Element {
  return (
    <View style={styles.stack}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function Note({ children }: PropsWithChildren): React.JSX.Element {
  return <Text style={styles.note}>{children}</Text>;
}

export function ButtonRow({ children }: PropsWithChildren): React.JSX.Element {
  return <View style={styles.row}>{children}</View>;
}

interface ControlButtonProps {
  label: string;
  onPress: () => void;
  /** Makes the button a radio button. */
  isSelected?: boolean;
}

export function ControlButton({
  label,
  onPress,
  isSelected,
}: ControlButtonProps): React.JSX.Element {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selectedButton,
        pressed && styles.pressedButton,
      ]}
    >
      <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
    </Pressable>
  );
}

interface ChoiceProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  onChange: (option: Option) => void;
}

export function Choice<Option extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Option>): React.JSX.Element {
  return (
    <View role="radiogroup" aria-label={label} style={styles.stack}>
      <Note>{label}</Note>
      <ButtonRow>
        {options.map((option) => (
          <ControlButton
            key={option}
            label={option}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  title: { color: COLORS.text, fontSize: 15, fontWeight: '700' },
  note: { color: COLORS.secondaryText, fontSize: 14 },
  button: {
    justifyContent: 'center',
    minHeight: 44,
    paddingHorizontal: 12,
    borderRadius: 8,
    backgroundColor: COLORS.control,
  },
  selectedButton: { backgroundColor: COLORS.selected },
  pressedButton: { opacity: 0.6 },
  label: { color: COLORS.text, fontSize: 14 },
  selectedLabel: { color: COLORS.surface },
});
