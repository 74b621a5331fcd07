import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { OptionCard } from '../../components/OptionCard';
import { ThemedText } from '../../components/ThemedText';
import { useAppearance } from '../../contexts/AppearanceContext';
import { THEME_IDS, type ThemeId } from '../../data/themes';
import { GAP, layout } from '../../theme/spacing';
import { MAX_FONT_SCALE, SIZE_FACTORS } from '../../theme/typography';
import { getThemeRowProps } from './themeRow';

/** The width that the longest theme name needs at text size M. Narrower grids get one column. */
const MIN_OPTION_WIDTH = 150;

interface ThemeGridProps {
  role: 'checkbox' | 'radio';
  checkedIds: readonly ThemeId[];
  onPress: (themeId: ThemeId) => void;
}

export function ThemeGrid({ role, checkedIds, onPress }: ThemeGridProps): ReactNode {
  const { palette, fontSize } = useAppearance();
  const { fontScale } = useWindowDimensions();
  const minWidth =
    MIN_OPTION_WIDTH * Math.min(fontScale, MAX_FONT_SCALE.control) * SIZE_FACTORS[fontSize];

  return (
    <View style={layout.wrappingRow}>
      {THEME_IDS.map((themeId) => {
        const { title, icon, iconColor } = getThemeRowProps(themeId, palette);
        const isChecked = checkedIds.includes(themeId);
        return (
          <OptionCard
            key={themeId}
            label={title}
            role={role}
            isChecked={isChecked}
            onPress={() => onPress(themeId)}
            style={[styles.option, { minWidth }]}
          >
            <Icon
              name={isChecked ? 'check-circle' : icon}
              size={18}
              color={isChecked ? palette.accent : iconColor}
            />
            <ThemedText variant="callout" isCompact style={layout.fill}>
              {title}
            </ThemedText>
          </OptionCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: 56,
    paddingLeft: GAP.medium,
    paddingRight: 0,
  },
});
