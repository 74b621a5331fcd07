import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getChoiceStyle } from '../../components/Surface';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useStore } from '../../contexts/StoreContext';
import { useUserData } from '../../contexts/useUserData';
import { layout, RADIUS, TOUCH_TARGET } from '../../theme/spacing';
import { getCardState, toggleFavorite } from './cardStates';

// The icon font has no filled heart.
const HEART_PATH = 'M12 21 3.6 12.4a5.4 5.4 0 0 1 7.6-7.6l.8.8.8-.8a5.4 5.4 0 0 1 7.6 7.6Z';

export function FavoriteButton({
  cardId,
  showsText,
}: {
  cardId: string;
  showsText?: boolean;
}): ReactNode {
  const { palette } = useAppearance();
  const store = useStore();
  const isFavorite = useUserData((data) => getCardState(data, cardId).favorite);
  const favoriteTone = showsText ? 'onAccent' : 'accent';
  const tone = isFavorite ? favoriteTone : 'text';
  const size = showsText ? 17 : 22;

  return (
    <Touchable
      label="Favorite"
      aria-selected={isFavorite}
      onPress={() => store.update((data) => toggleFavorite(data, cardId))}
      style={[
        layout.row,
        styles.button,
        showsText && [styles.pill, getChoiceStyle(palette, isFavorite)],
      ]}
    >
      <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={HEART_PATH}
          fill={isFavorite ? palette[tone] : 'none'}
          stroke={palette[tone]}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      {showsText && (
        <ThemedText variant="control" tone={tone} isCompact>
          Favorite
        </ThemedText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center', gap: 6 },
  pill: { paddingHorizontal: 14, borderRadius: RADIUS.pill },
});
