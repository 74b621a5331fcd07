import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useAppearance } from '../contexts/AppearanceContext';
import { getTextStyle, MAX_FONT_SCALE, type TextVariant } from '../theme/typography';

export type TextTone = 'text' | 'secondaryText' | 'accent' | 'onAccent' | 'destructive';

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  isCentered?: boolean;
  /** For text in a control or bar of fixed size, which follows the system font scale less far. */
  isCompact?: boolean;
}

export function ThemedText({
  variant = 'body',
  tone = 'text',
  isCentered,
  isCompact,
  style,
  ...textProps
}: ThemedTextProps): ReactNode {
  const { palette, fontSize } = useAppearance();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_FONT_SCALE.control : MAX_FONT_SCALE.content}
      style={[
        getTextStyle(variant, fontSize),
        { color: palette[tone] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
