import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Backdrop } from '../../components/artwork/Backdrop';
import { Swatch } from '../../components/Swatch';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { useAppearance } from '../../contexts/AppearanceContext';
import type { Card } from '../../data/cardLibrary';
import { SHARE_BACKGROUNDS, type ShareBackground } from '../../theme/shareBackgrounds';
import { GAP, GUTTER, layout, RADIUS } from '../../theme/spacing';
import { ShareImage } from './ShareImage';

/** The preview's width as a share of the window's height, which leaves room for the swatches. */
const PREVIEW_WIDTH_RATIO = 0.35;

interface ImageComposerProps {
  card: Card;
  background: ShareBackground;
  onChange: (background: ShareBackground) => void;
}

export function ImageComposer({ card, background, onChange }: ImageComposerProps): ReactNode {
  const { palette } = useAppearance();
  const { width, height } = useWindowDimensions();
  const previewWidth = Math.round(Math.min(width - 2 * GUTTER - 2, height * PREVIEW_WIDTH_RATIO));

  return (
    <View style={[layout.stack, layout.centered]}>
      <View
        accessible
        role="img"
        aria-label={`Image preview: ${card.text}`}
        style={[styles.preview, { borderColor: palette.border }]}
      >
        <ShareImage card={card} background={background} width={previewWidth} />
      </View>
      <View role="radiogroup" style={layout.row}>
        {SHARE_BACKGROUNDS.map((option) => (
          <Touchable
            key={option.name}
            label={option.name}
            role="radio"
            aria-checked={option === background}
            onPress={() => onChange(option)}
            style={styles.option}
          >
            <Swatch size={62} radius={RADIUS.card} isSelected={option === background}>
              <Backdrop palette={option.palette} />
            </Swatch>
            <ThemedText variant="caption" tone="secondaryText" isCompact>
              {option.name}
            </ThemedText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  option: { alignItems: 'center', gap: GAP.tiny },
});
