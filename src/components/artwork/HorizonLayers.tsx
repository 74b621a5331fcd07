import { memo, useId, type ReactNode } from 'react';
import Svg, { Defs, Ellipse, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import type { Palette } from '../../theme/colors';

/** In units of a drawing 390 wide. The layers stretch to `width` and scale in height by `scale`. */
export const HORIZON = { width: 390, arcHeight: 38, glowHeight: 170, groundHeight: 420 } as const;

interface LayerProps {
  width: number;
  scale: number;
}

const HEIGHT = HORIZON.glowHeight + HORIZON.groundHeight;
const EDGE_Y = HORIZON.glowHeight + HORIZON.arcHeight;
const ARC_PATH = `M0 ${EDGE_Y} Q195 ${EDGE_Y - 2 * HORIZON.arcHeight} 390 ${EDGE_Y}`;

function Canvas({ width, scale, children }: LayerProps & { children: ReactNode }): ReactNode {
  return (
    <Svg
      aria-hidden
      width={width}
      height={HEIGHT * scale}
      viewBox={`0 0 ${HORIZON.width} ${HEIGHT}`}
      preserveAspectRatio="none"
      style={{ position: 'absolute', top: 0 }}
    >
      {children}
    </Svg>
  );
}

export const HorizonGlow = memo(function HorizonGlow({
  color,
  ...size
}: LayerProps & { color: string }): ReactNode {
  const id = useId();
  return (
    <Canvas {...size}>
      <Defs>
        <RadialGradient id={id} cx="50%" cy="50%" r="50%">
          <Stop offset={0} stopColor={color} stopOpacity={0.4} />
          <Stop offset={0.55} stopColor={color} stopOpacity={0.14} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={195} cy={EDGE_Y} rx={400} ry={EDGE_Y} fill={`url(#${id})`} />
      <Path d={ARC_PATH} fill="none" stroke={color} strokeOpacity={0.7} strokeWidth={2.4} />
    </Canvas>
  );
});

/** Drawn over the glow, whose lower half it hides. */
export const HorizonGround = memo(function HorizonGround({
  palette,
  ...size
}: LayerProps & { palette: Palette }): ReactNode {
  const id = useId();
  return (
    <Canvas {...size}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={palette.ground[0]} />
          <Stop offset={0.55} stopColor={palette.ground[1]} />
        </LinearGradient>
      </Defs>
      <Path d={`${ARC_PATH} V${HEIGHT} H0 Z`} fill={`url(#${id})`} />
    </Canvas>
  );
});
