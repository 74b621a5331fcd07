import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '../contexts/AppearanceContext';
import { GAP, layout } from '../theme/spacing';
import { Backdrop } from './artwork/Backdrop';
import { Planet } from './artwork/Planet';
import { Stars } from './artwork/Stars';
import { OverlayHost } from './OverlayHost';

interface ScreenProps {
  hasCornerPlanet?: boolean;
  overlay?: ReactNode;
  children: ReactNode;
}

/** The sky behind every screen. `children` start below the status bar and own the bottom inset. */
export function Screen({ hasCornerPlanet, overlay, children }: ScreenProps): ReactNode {
  const { palette } = useAppearance();
  const topPadding = useSafeAreaInsets().top + GAP.small;
  return (
    <OverlayHost overlay={overlay}>
      <View style={layout.fill}>
        <Backdrop palette={palette} />
        <View style={{ height: topPadding }}>
          <Stars color={palette.star} count={Math.round(topPadding / 5)} />
        </View>
        {hasCornerPlanet && (
          <View style={layout.clippedDecoration}>
            <View style={[styles.cornerPlanet, { top: topPadding - 118 }]}>
              <Planet color={palette.accentGlow} size={170} />
            </View>
          </View>
        )}
        {children}
      </View>
    </OverlayHost>
  );
}

const styles = StyleSheet.create({
  cornerPlanet: { position: 'absolute', right: -68 },
});
