import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { layout } from '../../theme/spacing';

interface StarsProps {
  color: string;
  count: number;
  /** Different seeds give different patterns. */
  seed?: number;
  scale?: number;
}

/** A repeatable pseudorandom number in [0, 1). */
function hashToFraction(value: number): number {
  return Math.abs(Math.sin(value * 12.9898) * 43758.5453) % 1;
}

/** Fills its parent, which must hold no text. */
export const Stars = memo(function Stars({
  color,
  count,
  seed = 0,
  scale = 1,
}: StarsProps): ReactNode {
  return (
    <View aria-hidden style={layout.decoration}>
      <Svg width="100%" height="100%">
        {Array.from({ length: count }, (_, index) => {
          const base = seed * 1000 + index * 3 + 1;
          const brightness = hashToFraction(base + 2);
          return (
            <Circle
              key={index}
              cx={`${2 + 96 * hashToFraction(base)}%`}
              cy={`${4 + 92 * hashToFraction(base + 1)}%`}
              r={(0.45 + 0.75 * brightness) * scale}
              fill={color}
              opacity={0.25 + 0.55 * brightness}
            />
          );
        })}
      </Svg>
    </View>
  );
});
