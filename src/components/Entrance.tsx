import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { ENTRANCE, FADE } from '../theme/motion';

/** Fades in on mount and rises by `distance`. Under reduced motion it only fades. */
export function Entrance({
  distance = ENTRANCE.distance,
  style,
  ...viewProps
}: ViewProps & { distance?: number }): ReactNode {
  const offset = useReducedMotion() ? 0 : distance;
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, FADE));
  }, [progress]);

  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: offset * (1 - progress.get()) }],
  }));
  return <Animated.View style={[style, entranceStyle]} {...viewProps} />;
}
