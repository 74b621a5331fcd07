import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAppearance } from '../contexts/AppearanceContext';
import type { IconName } from '../theme/icons';
import { GAP, layout, RADIUS } from '../theme/spacing';
import { getTextStyle, MAX_FONT_SCALE } from '../theme/typography';
import { Icon } from './Icon';
import { getSurfaceStyle } from './Surface';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: IconName;
  isInvalid?: boolean;
  trailingControl?: ReactNode;
}

export function TextField({
  label,
  icon,
  isInvalid,
  trailingControl,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { palette, fontSize } = useAppearance();
  const [isFocused, setIsFocused] = useState(false);
  // A line height on a single-line input pushes its text off center on iOS.
  const { lineHeight, ...font } = getTextStyle('body', fontSize);

  return (
    <View
      style={[
        layout.row,
        styles.field,
        getSurfaceStyle(palette),
        isFocused && { borderColor: palette.accent },
        isInvalid && { borderColor: palette.destructive },
      ]}
    >
      {icon && <Icon name={icon} size={18} color={palette.secondaryText} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.secondaryText}
        selectionColor={palette.accent}
        keyboardAppearance={palette.scheme}
        maxFontSizeMultiplier={inputProps.multiline ? MAX_FONT_SCALE.row : MAX_FONT_SCALE.control}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          font,
          { color: palette.text },
          inputProps.multiline && [styles.multiline, { lineHeight }],
        ]}
        {...inputProps}
      />
      {trailingControl}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: 14, borderRadius: RADIUS.input },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingLeft: 0,
    paddingRight: 14,
    paddingVertical: GAP.small,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 100, maxHeight: 150, paddingVertical: 10, textAlignVertical: 'top' },
});
