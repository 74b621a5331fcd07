import type { StackNavigationOptions } from '@react-navigation/stack';
import { Easing } from 'react-native';

import { ENTRANCE } from '../theme/motion';

const TIMING = {
  animation: 'timing',
  config: { duration: ENTRANCE.durationMs, easing: Easing.out(Easing.cubic) },
} as const;

/** Screens draw their own headers, and fade in while they rise. */
export function createScreenOptions(isMotionReduced: boolean): StackNavigationOptions {
  const distance = isMotionReduced ? 0 : ENTRANCE.distance;
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    cardOverlayEnabled: false,
    animation: 'fade',
    gestureDirection: 'horizontal',
    transitionSpec: { open: TIMING, close: TIMING },
    cardStyleInterpolator: ({ current: { progress } }) => ({
      cardStyle: {
        opacity: progress,
        transform: [
          { translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] }) },
        ],
      },
    }),
  };
}
