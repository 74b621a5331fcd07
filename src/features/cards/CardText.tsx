import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ThemedText } from '../../components/ThemedText';
import { useAppearance } from '../../contexts/AppearanceContext';
import { GAP, GUTTER, MAX_COLUMN_WIDTH } from '../../theme/spacing';
import { getCardTextStyle, getMaxFontScale, SIZE_FACTORS } from '../../theme/typography';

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
  const style = getCardTextStyle(text, cardFont, scale * SIZE_FACTORS[fontSize]);
  const lineWidth = Math.min(width, MAX_COLUMN_WIDTH) - 2 * (GUTTER + (isInset ? GAP.section : 0));
  return (
    <ThemedText
      testID="card-text"
      isCentered={isCentered}
      maxFontSizeMultiplier={getMaxFontScale(text, style.fontSize, lineWidth)}
      style={style}
    >
      {text}
    </ThemedText>
  );
}
