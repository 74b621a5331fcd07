import { Easing, ReduceMotion } from 'react-native-reanimated';

export const ENTRANCE = { durationMs: 300, distance: 14 } as const;
export const EXIT_DURATION_MS = 150;
export const PRESSED_SCALE = 0.96;

// Under reduced motion Reanimated skips an animation unless it opts out. Only fades opt out.
export const FADE = {
  duration: ENTRANCE.durationMs,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
} as const;
export const SLOW_FADE = { ...FADE, duration: 700 } as const;
export const QUICK_TIMING = { duration: 120 } as const;
export const SPRING = { mass: 1, stiffness: 170, damping: 20 } as const;
