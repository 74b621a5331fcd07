import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getChoiceStyle } from '../../components/Surface';
import { ThemedText } from '../../components/ThemedText';
import { useAppearance } from '../../contexts/AppearanceContext';
import type { Card } from '../../data/cardLibrary';
import { getThemeName } from '../../data/themes';
import type { Rating } from '../../storage/records';
import { GAP, layout, RADIUS } from '../../theme/spacing';
import { CardLabel } from './CardLabel';
import { formatRating, formatRatingGlyphs } from './rating';

export const RETIRED_CARD_TEXT = 'This card is no longer available';

interface CardSummaryProps {
  /** Undefined for a retired card. */
  card: Card | undefined;
  rating: Rating | null;
  time?: string;
}

/** The accessible name of a control that shows a `CardSummary`. */
export function describeCardSummary({ card, rating, time }: CardSummaryProps): string {
  return [
    card?.text ?? RETIRED_CARD_TEXT,
    card && getThemeName(card.themeId),
    time,
    rating !== null && `rated ${formatRating(rating)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function CardSummary({ card, rating, time }: CardSummaryProps): ReactNode {
  const { palette } = useAppearance();
  return (
    <View style={styles.summary}>
      <View style={[layout.row, styles.header]}>
        <View style={layout.fill}>
          {card ? (
            <CardLabel card={card} />
          ) : (
            <ThemedText variant="label" tone="secondaryText" isCompact>
              Retired card
            </ThemedText>
          )}
        </View>
        {time && (
          <ThemedText variant="caption" tone="secondaryText" isCompact>
            {time}
          </ThemedText>
        )}
        {rating !== null && (
          <View style={[layout.centered, styles.chip, getChoiceStyle(palette, rating > 0)]}>
            <ThemedText variant="captionStrong" tone={rating > 0 ? 'onAccent' : 'text'} isCompact>
              {formatRatingGlyphs(rating)}
            </ThemedText>
          </View>
        )}
      </View>
      <ThemedText variant="callout" tone={card ? 'text' : 'secondaryText'} numberOfLines={3}>
        {card?.text ?? RETIRED_CARD_TEXT}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6, paddingHorizontal: GAP.large, paddingVertical: 14 },
  header: { minHeight: 24 },
  chip: { minWidth: 36, minHeight: 24, paddingHorizontal: 6, borderRadius: RADIUS.pill },
});
