import { useLayoutEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { QUICK_TIMING, SPRING } from '../../theme/motion';

const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 70;
const SWIPE_VELOCITY = 600;
const RESISTANCE = 0.18;
const ENTRY_OFFSET = 70;
const FADE_DISTANCE = 260;

interface CardSwipe {
  /** Each `GestureDetector` needs a gesture of its own. */
  createGesture: (testId: string) => PanGesture;
  cardStyle: AnimatedStyle<ViewStyle>;
}

/** The card follows an upward drag, or resists it until `canAdvance`. Both report `onSwipe`. */
export function useCardSwipe(viewId: string, canAdvance: boolean, onSwipe: () => void): CardSwipe {
  const offset = useSharedValue(0);

  useLayoutEffect(() => {
    offset.set(withSequence(withTiming(ENTRY_OFFSET, { duration: 0 }), withSpring(0, SPRING)));
  }, [offset, viewId]);

  function createGesture(testId: string): PanGesture {
    return Gesture.Pan()
      .withTestId(testId)
      .activeOffsetY(-ACTIVATION_DISTANCE)
      .onUpdate(({ translationY }) => {
        offset.set(canAdvance && translationY < 0 ? translationY : translationY * RESISTANCE);
      })
      .onEnd(({ translationY, velocityY }, isSuccessful) => {
        const isSwipe =
          isSuccessful && (translationY < -SWIPE_DISTANCE || velocityY < -SWIPE_VELOCITY);
        const isLeaving = isSwipe && canAdvance;
        offset.set(isLeaving ? withTiming(-FADE_DISTANCE, QUICK_TIMING) : withSpring(0, SPRING));
        if (isSwipe) scheduleOnRN(onSwipe);
      });
  }

  const cardStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateY: offset.get() }],
  }));

  return { createGesture, cardStyle };
}
