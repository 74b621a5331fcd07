import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ThemedText } from '../../components/ThemedText';
import { useAppearance } from '../../contexts/AppearanceContext';
import { getCardTextStyle, SIZE_FACTORS } from '../../theme/typography';

const REFERENCE_WINDOW_WIDTH = 390;
const MAX_WINDOW_SCALE = 1.25;

interface CardTextProps {
  text: string;
  isCentered?: boolean;
  /** Smaller, for a card on a padded surface. */
  isInset?: boolean;
}

export function CardText({ text, isCentered, isInset }: CardTextProps): ReactNode {
  const { cardFont, fontSize } = useAppearance();
  const { width } = useWindowDimensions();
  const scale = Math.min(MAX_WINDOW_SCALE, width / REFERENCE_WINDOW_WIDTH) * (isInset ? 0.86 : 1);
  return (
    <ThemedText
      testID="card-text"
      isCentered={isCentered}
      style={getCardTextStyle(text, cardFont, scale * SIZE_FACTORS[fontSize])}
    >
      {text}
    </ThemedText>
  );
}
