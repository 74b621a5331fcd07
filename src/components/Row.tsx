import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../contexts/AppearanceContext';
import type { IconName } from '../theme/icons';
import { layout } from '../theme/spacing';
import { MAX_FONT_SCALE } from '../theme/typography';
import { Icon } from './Icon';
import { SwitchTrack } from './SwitchTrack';
import { ThemedText, type TextTone } from './ThemedText';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  description?: string;
  /** Beside the title, or below it when both do not fit. */
  value?: string;
  icon: IconName;
  iconColor?: string;
  tone?: TextTone;
}

export function RowContent({
  title,
  description,
  value,
  icon,
  iconColor,
  tone = 'text',
}: RowContentProps): ReactNode {
  const { palette } = useAppearance();
  return (
    <View style={styles.content}>
      <Icon name={icon} color={iconColor ?? palette[tone]} />
      <View style={layout.fill}>
        <View style={styles.titleLine}>
          <ThemedText tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE.row}>
            {title}
          </ThemedText>
          {value && (
            <ThemedText
              variant="caption"
              tone="secondaryText"
              maxFontSizeMultiplier={MAX_FONT_SCALE.row}
            >
              {value}
            </ThemedText>
          )}
        </View>
        {description && (
          <ThemedText
            variant="caption"
            tone="secondaryText"
            maxFontSizeMultiplier={MAX_FONT_SCALE.row}
          >
            {description}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

interface LinkRowProps extends RowContentProps {
  onPress: () => void;
}

export function LinkRow({ onPress, ...content }: LinkRowProps): ReactNode {
  const { palette } = useAppearance();
  return (
    <Touchable
      label={content.title}
      aria-valuetext={content.value}
      accessibilityHint={content.description}
      onPress={onPress}
      style={layout.row}
    >
      <RowContent {...content} />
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
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 10,
  },
});
