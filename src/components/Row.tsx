import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../contexts/AppearanceContext';
import type { IconName } from '../theme/icons';
import { layout } from '../theme/spacing';
import { Icon } from './Icon';
import { SwitchTrack } from './SwitchTrack';
import { ThemedText, type TextTone } from './ThemedText';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  description?: string;
  icon: IconName;
  iconColor?: string;
  tone?: TextTone;
}

export function RowContent({
  title,
  description,
  icon,
  iconColor,
  tone = 'text',
}: RowContentProps): ReactNode {
  const { palette } = useAppearance();
  return (
    <View style={styles.content}>
      <Icon name={icon} color={iconColor ?? palette[tone]} />
      <View style={layout.fill}>
        <ThemedText tone={tone}>{title}</ThemedText>
        {description && (
          <ThemedText variant="caption" tone="secondaryText">
            {description}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

interface LinkRowProps extends RowContentProps {
  value?: string;
  onPress: () => void;
}

export function LinkRow({ value, onPress, ...content }: LinkRowProps): ReactNode {
  const { palette } = useAppearance();
  return (
    <Touchable
      label={content.title}
      aria-valuetext={value}
      accessibilityHint={content.description}
      onPress={onPress}
      style={layout.row}
    >
      <RowContent {...content} />
      {value && (
        <ThemedText variant="caption" tone="secondaryText" isCompact>
          {value}
        </ThemedText>
      )}
      <Icon name="chevron-right" size={18} color={palette.secondaryText} />
    </Touchable>
  );
}

interface ChoiceRowProps extends RowContentProps {
  role: 'switch' | 'radio';
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, isChecked, onPress, ...content }: ChoiceRowProps): ReactNode {
  const { palette } = useAppearance();
  return (
    <Touchable
      label={content.title}
      accessibilityHint={content.description}
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={layout.row}
    >
      <RowContent {...content} />
      {role === 'switch' && <SwitchTrack isOn={isChecked} />}
      {role === 'radio' && isChecked && <Icon name="check" color={palette.accent} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 10,
  },
});
