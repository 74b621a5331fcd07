import { memo, useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useAppearance } from '../../contexts/AppearanceContext';

/** `size` includes the halo. The body is half as wide. */
export const Planet = memo(function Planet({
  color,
  size,
}: {
  color: string;
  size: number;
}): ReactNode {
  const { palette } = useAppearance();
  const id = useId();
  const [midTone, shadow] = palette.planet;
  const isDark = palette.scheme === 'dark';
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={`${id}halo`} cx="50%" cy="50%" r="50%">
          <Stop offset={0.4} stopColor={color} stopOpacity={isDark ? 0.3 : 0.45} />
          <Stop offset={0.7} stopColor={color} stopOpacity={isDark ? 0.09 : 0.15} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={`${id}body`} cx="32%" cy="26%" r="82%" fx="32%" fy="26%">
          <Stop offset={0} stopColor={color} />
          <Stop offset={isDark ? 0.42 : 0.62} stopColor={midTone} />
          <Stop offset={1} stopColor={shadow} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={`url(#${id}halo)`} />
      <Circle cx={50} cy={50} r={25} fill={`url(#${id}body)`} />
    </Svg>
  );
});
