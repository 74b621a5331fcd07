import { useRef, useState, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { InnerScreen } from '../../components/InnerScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ThemedText } from '../../components/ThemedText';
import { useAppearance } from '../../contexts/AppearanceContext';
import type { Card } from '../../data/cardLibrary';
import { SHARE_IMAGE_PIXELS } from '../../services/types';
import { SHARE_BACKGROUNDS } from '../../theme/shareBackgrounds';
import { layout } from '../../theme/spacing';
import { ImageComposer } from './ImageComposer';
import { ShareImage } from './ShareImage';
import { TextComposer } from './TextComposer';
import { useShare } from './useShare';
import { getSelectedText, selectAllWords, splitWords } from './wordRange';

const MODES = [
  { value: 'image', label: 'Image' },
  { value: 'text', label: 'Text' },
] as const;

/** Receives only the card, so it has no rating, streak or step to leak. */
export function ShareComposer({ card }: { card: Card }): ReactNode {
  const { palette } = useAppearance();
  const words = splitWords(card.text);
  const [mode, setMode] = useState<'image' | 'text'>('image');
  const [background, setBackground] = useState(SHARE_BACKGROUNDS[0]);
  const [range, setRange] = useState(selectAllWords(words));
  const { isBusy, shareImage, shareText } = useShare(() => setMode('text'));
  const fullSizeImage = useRef<View>(null);
  const isImage = mode === 'image';

  return (
    <View style={layout.fill}>
      {/* Laid out at the output size and covered by the screen: Android would upscale the preview. */}
      <View aria-hidden style={layout.clippedDecoration}>
        <ShareImage
          ref={fullSizeImage}
          card={card}
          background={background}
          width={SHARE_IMAGE_PIXELS.width / PixelRatio.get()}
        />
      </View>
      <InnerScreen
        title="Share"
        footer={
          <Button
            label={isImage ? 'Share image' : 'Share text'}
            icon={isBusy ? undefined : 'share'}
            isBusy={isBusy}
            onPress={() =>
              isImage ? shareImage(fullSizeImage) : shareText(getSelectedText(card.text, range))
            }
          />
        }
      >
        <View style={layout.stack}>
          <SegmentedControl segments={MODES} value={mode} onChange={setMode} />
          {isImage ? (
            <ImageComposer card={card} background={background} onChange={setBackground} />
          ) : (
            <TextComposer words={words} range={range} onChange={setRange} />
          )}
          <View style={[layout.row, layout.centered]}>
            <Icon name="lock" size={13} color={palette.secondaryText} />
            <ThemedText variant="caption" tone="secondaryText" style={layout.shrink}>
              {isImage
                ? 'Only what you see here is shared'
                : 'Only the highlighted words are shared'}
            </ThemedText>
          </View>
        </View>
      </InnerScreen>
    </View>
  );
}
