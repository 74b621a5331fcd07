import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAppearance } from '../contexts/AppearanceContext';
import type { IconName } from '../theme/icons';
import { BUTTON_HEIGHT, GAP, layout, RADIUS, TOUCH_TARGET } from '../theme/spacing';
import { Icon } from './Icon';
import { getSurfaceStyle } from './Surface';
import { ThemedText, type TextTone } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

const TEXT_TONES = {
  primary: 'onAccent',
  destructive: 'onAccent',
  secondary: 'text',
  plain: 'text',
  link: 'accent',
  destructiveLink: 'destructive',
} satisfies Record<string, TextTone>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  /** The visible text, where it says more than `label`. */
  text?: string;
  variant?: keyof typeof TEXT_TONES;
  icon?: IconName;
  trailingIcon?: IconName;
  isSmall?: boolean;
  isBusy?: boolean;
}

export function Button({
  text,
  variant = 'primary',
  icon,
  trailingIcon,
  isSmall,
  isBusy,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { palette } = useAppearance();
  const tone = TEXT_TONES[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      style={[
        styles.button,
        isSmall && styles.small,
        variant === 'primary' && { backgroundColor: palette.accent },
        variant === 'destructive' && { backgroundColor: palette.destructive },
        variant === 'secondary' && getSurfaceStyle(palette),
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={palette[tone]} aria-hidden />}
      {icon && <Icon name={icon} size={isSmall ? 16 : 18} color={palette[tone]} />}
      <ThemedText
        variant={isSmall ? 'control' : 'bodyStrong'}
        tone={tone}
        isCentered
        isCompact
        style={layout.shrink}
      >
        {text ?? touchableProps.label}
      </ThemedText>
      {trailingIcon && <Icon name={trailingIcon} size={isSmall ? 16 : 18} color={palette[tone]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.small,
    paddingHorizontal: GAP.section,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  small: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: 14, gap: 6 },
});
