import type { ReactNode, Ref } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Backdrop } from '../../components/artwork/Backdrop';
import { HORIZON, HorizonGlow, HorizonGround } from '../../components/artwork/HorizonLayers';
import { Stars } from '../../components/artwork/Stars';
import { Icon } from '../../components/Icon';
import { useAppearance } from '../../contexts/AppearanceContext';
import type { Card } from '../../data/cardLibrary';
import { getThemeName } from '../../data/themes';
import { SHARE_IMAGE_PIXELS } from '../../services/types';
import { getThemeColor, getThemeGlow } from '../../theme/colors';
import { THEME_ICONS } from '../../theme/icons';
import type { ShareBackground } from '../../theme/shareBackgrounds';
import { layout } from '../../theme/spacing';
import { getCardTextStyle, getScaledTextStyle } from '../../theme/typography';

/** Sizes in a drawing `HORIZON.width` wide. */
const DESIGN = { skyHeight: 52, groundHeight: 76, padding: 34, gap: 16, icon: 14 } as const;

interface ShareImageProps {
  card: Card;
  background: ShareBackground;
  width: number;
  ref?: Ref<View>;
}

/** Scales with `width` alone, so the preview and the captured image match at any text size. */
export function ShareImage({ card, background, width, ref }: ShareImageProps): ReactNode {
  const { cardFont } = useAppearance();
  const { palette, hasStars } = background;
  const scale = width / HORIZON.width;
  const height = (width * SHARE_IMAGE_PIXELS.height) / SHARE_IMAGE_PIXELS.width;
  const themeColor = getThemeColor(card.themeId, palette.scheme);
  const horizonTop = height - (DESIGN.groundHeight + HORIZON.glowHeight) * scale;

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.image, { width, height, backgroundColor: palette.backdrop[0] }]}
    >
      <Backdrop palette={palette} />
      <View style={[layout.decoration, { top: horizonTop }]}>
        <HorizonGlow color={getThemeGlow(card.themeId)} width={width} scale={scale} />
        <HorizonGround palette={palette} width={width} scale={scale} />
      </View>
      <View style={{ height: DESIGN.skyHeight * scale }}>
        {hasStars && <Stars color={palette.star} count={22} seed={2} scale={scale} />}
      </View>
      <View
        style={[
          layout.fill,
          layout.centered,
          { gap: DESIGN.gap * scale, paddingHorizontal: DESIGN.padding * scale },
        ]}
      >
        <View style={[layout.row, { gap: (DESIGN.icon * scale) / 2 }]}>
          <Icon name={THEME_ICONS[card.themeId]} size={DESIGN.icon * scale} color={themeColor} />
          <Text
            allowFontScaling={false}
            style={[getScaledTextStyle('label', scale), { color: themeColor }]}
          >
            {getThemeName(card.themeId)}
          </Text>
        </View>
        <Text
          allowFontScaling={false}
          style={[
            getCardTextStyle(card.text, cardFont, 0.94 * scale),
            styles.centeredText,
            { color: palette.text },
          ]}
        >
          {card.text}
        </Text>
      </View>
      <View
        style={[
          layout.centered,
          { height: DESIGN.groundHeight * scale, marginTop: DESIGN.gap * scale },
        ]}
      >
        <Text
          allowFontScaling={false}
          style={[getScaledTextStyle('prompt', 0.8 * scale), { color: palette.secondaryText }]}
        >
          Stillstep
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { overflow: 'hidden' },
  centeredText: { textAlign: 'center' },
});
