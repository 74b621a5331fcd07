import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ThemedText } from '../../components/ThemedText';
import { useAppearance } from '../../contexts/AppearanceContext';
import type { Card } from '../../data/cardLibrary';
import { getThemeName } from '../../data/themes';
import { getThemeColor } from '../../theme/colors';
import { THEME_ICONS } from '../../theme/icons';
import { layout } from '../../theme/spacing';

export function CardLabel({ card, showsType }: { card: Card; showsType?: boolean }): ReactNode {
  const color = getThemeColor(card.themeId, useAppearance().palette.scheme);
  return (
    <View style={styles.label}>
      <Icon name={THEME_ICONS[card.themeId]} size={14} color={color} />
      <ThemedText variant="label" isCompact style={[layout.shrink, { color }]}>
        {getThemeName(card.themeId)}
        {showsType && (
          <ThemedText variant="label" tone="secondaryText" isCompact>
            {` · ${card.type}`}
          </ThemedText>
        )}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 7 },
});
