import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ThemedText } from '../../components/ThemedText';
import { useAppearance } from '../../contexts/AppearanceContext';
import { CARDS } from '../../data/cardLibrary';
import { GAP, layout, RADIUS } from '../../theme/spacing';
import { CardPanel } from '../cards/CardPanel';

const MAX_PREVIEW_LENGTH = 80;

export function AppearancePreview(): ReactNode {
  const { palette } = useAppearance();
  const card = CARDS.find(
    ({ themeId, tier, text }) =>
      themeId === 'overthinking' && tier === 'free' && text.length <= MAX_PREVIEW_LENGTH,
  );
  if (!card) return null;

  return (
    <View accessible role="img" aria-label={`Preview card: ${card.text}`}>
      <CardPanel card={card} isCentered>
        <View style={[layout.row, styles.badge, { backgroundColor: palette.accent }]}>
          <Icon name="eye" size={14} color={palette.onAccent} />
          <ThemedText variant="captionStrong" tone="onAccent" isCompact>
            Preview
          </ThemedText>
        </View>
      </CardPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { gap: 6, paddingHorizontal: GAP.medium, paddingVertical: 6, borderRadius: RADIUS.pill },
});
