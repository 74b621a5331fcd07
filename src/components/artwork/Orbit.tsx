import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { useAppearance } from '../../contexts/AppearanceContext';
import { layout } from '../../theme/spacing';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface OrbitProps {
  /** The `size` of the planet that it circles. */
  size: number;
  /** 0 to 1, clockwise from the top. */
  progress: SharedValue<number>;
}

export function Orbit({ size, progress }: OrbitProps): ReactNode {
  const { palette } = useAppearance();
  const center = size / 2;
  const radius = size * 0.38;
  const circumference = 2 * Math.PI * radius;

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));
  const moonProps = useAnimatedProps(() => ({
    cx: center + radius * Math.sin(2 * Math.PI * progress.get()),
    cy: center - radius * Math.cos(2 * Math.PI * progress.get()),
  }));

  const ring = { cx: center, cy: center, r: radius, fill: 'none' };
  return (
    <View aria-hidden style={[layout.decoration, layout.centered]}>
      <Svg width={size} height={size}>
        <Circle {...ring} stroke={palette.track} strokeWidth={1.5} />
        <G transform={`rotate(-90 ${center} ${center})`}>
          <AnimatedCircle
            {...ring}
            stroke={palette.accent}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </G>
        <AnimatedCircle
          r={Math.min(5, size / 24)}
          fill={palette.accent}
          animatedProps={moonProps}
        />
      </Svg>
    </View>
  );
}
