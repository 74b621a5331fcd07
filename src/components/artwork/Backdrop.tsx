import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

import { BACKDROP_LOCATIONS, type Palette } from '../../theme/colors';
import { layout } from '../../theme/spacing';

export function Backdrop({ palette }: { palette: Palette }): ReactNode {
  return (
    <LinearGradient
      colors={palette.backdrop}
      locations={BACKDROP_LOCATIONS}
      style={layout.decoration}
    />
  );
}
