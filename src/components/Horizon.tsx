import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '../contexts/AppearanceContext';
import { GAP, layout } from '../theme/spacing';
import { HORIZON, HorizonGlow, HorizonGround } from './artwork/HorizonLayers';
import { CrossFade } from './CrossFade';

const SHORT_WINDOW_HEIGHT = 700;

/** The lit land at the bottom of a screen, which carries its controls. */
export function Horizon({ color, children }: { color: string; children: ReactNode }): ReactNode {
  const { palette } = useAppearance();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const scale = height < SHORT_WINDOW_HEIGHT ? 0.6 : 1;
  const size = { width, scale };

  return (
    <View
      style={{ paddingTop: HORIZON.arcHeight * scale, paddingBottom: insets.bottom + GAP.medium }}
    >
      <View style={[layout.clippedDecoration, { top: -HORIZON.glowHeight * scale }]}>
        <CrossFade color={color} renderLayer={(glow) => <HorizonGlow color={glow} {...size} />} />
        <View style={layout.decoration}>
          <HorizonGround palette={palette} {...size} />
        </View>
      </View>
      <View style={layout.column}>{children}</View>
    </View>
  );
}
