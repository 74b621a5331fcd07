import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CircleOptions } from '../../components/CircleOptions';
import { ThemedText } from '../../components/ThemedText';
import { RATINGS, type Rating } from '../../storage/records';
import { GAP } from '../../theme/spacing';
import { formatRating, formatRatingGlyphs } from './rating';

interface RatingBarProps {
  rating: Rating | null;
  disabled?: boolean;
  onRate: (rating: Rating) => void;
}

export function RatingBar({ rating, disabled, onRate }: RatingBarProps): ReactNode {
  const options = RATINGS.map((value) => ({
    label: `Rate ${formatRating(value)}`,
    text: formatRatingGlyphs(value),
    isSelected: value === rating,
    onPress: () => onRate(value),
  }));
  return (
    <View>
      <CircleOptions role="button" options={options} disabled={disabled} />
      <View style={styles.legend}>
        <ThemedText variant="caption" tone="secondaryText" isCompact>
          Not for me
        </ThemedText>
        <ThemedText variant="caption" tone="secondaryText" isCompact>
          Really helped
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', justifyContent: 'space-between', marginTop: GAP.tiny + 2 },
});
