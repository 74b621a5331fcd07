import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getSurfaceStyle } from '../../components/Surface';
import { Touchable } from '../../components/Touchable';
import { useAppearance } from '../../contexts/AppearanceContext';
import type { Card } from '../../data/cardLibrary';
import type { Rating } from '../../storage/records';
import { RADIUS } from '../../theme/spacing';
import { CardSummary, describeCardSummary } from './CardSummary';

interface CardSummaryButtonProps {
  card: Card;
  rating: Rating | null;
  onOpenCard: (cardId: string) => void;
}

export function CardSummaryButton({ card, rating, onOpenCard }: CardSummaryButtonProps): ReactNode {
  const { palette } = useAppearance();
  return (
    <Touchable
      label={describeCardSummary({ card, rating })}
      onPress={() => onOpenCard(card.id)}
      style={[getSurfaceStyle(palette), styles.card]}
    >
      <CardSummary card={card} rating={rating} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.card } });
