import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Surface } from '../../components/Surface';
import { ThemedText } from '../../components/ThemedText';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useUserData } from '../../contexts/useUserData';
import { THEME_IDS } from '../../data/themes';
import { THEME_WEIGHT } from '../../storage/records';
import { GAP, layout, TOUCH_TARGET } from '../../theme/spacing';
import { getThemePref } from './themePrefs';
import { getThemeRowProps } from './themeRow';

/** "1.0", "1.6", "1.15". */
function formatWeight(weight: number): string {
  return weight.toFixed(2).replace(/0$/, '');
}

export function ThemeWeights(): ReactNode {
  const { palette } = useAppearance();
  const prefs = useUserData((data) => data.themePrefs);
  return (
    <Surface style={styles.list}>
      {THEME_IDS.map((themeId) => {
        const { title, icon, iconColor } = getThemeRowProps(themeId, palette);
        const weight = getThemePref(prefs, themeId).learnedWeight;
        return (
          <View
            key={themeId}
            accessible
            aria-label={`${title}, weight ${formatWeight(weight)}`}
            style={[layout.row, styles.row]}
          >
            <Icon name={icon} size={18} color={iconColor} />
            <ThemedText variant="callout" isCompact style={layout.fill}>
              {title}
            </ThemedText>
            <View style={styles.bar}>
              <ProgressBar fraction={weight / THEME_WEIGHT.maximum} color={iconColor} />
            </View>
            <ThemedText variant="caption" tone="secondaryText" isCompact style={styles.weight}>
              {formatWeight(weight)}
            </ThemedText>
          </View>
        );
      })}
    </Surface>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: GAP.small },
  row: { minHeight: TOUCH_TARGET },
  bar: { width: '24%' },
  weight: { width: 42, textAlign: 'right' },
});
