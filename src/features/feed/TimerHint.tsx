import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { ThemedText } from '../../components/ThemedText';
import { QUICK_TIMING, SPRING } from '../../theme/motion';
import { formatCount } from '../../utils/format';

export const TIMER_HINT = 'Take a moment';
const EMPHASIS_SCALE = 1.14;

interface TimerHintProps {
  remainingSeconds: number;
  /** Each increase pulses the hint. */
  blockedSwipeCount: number;
}

export function TimerHint({ remainingSeconds, blockedSwipeCount }: TimerHintProps): ReactNode {
  const scale = useSharedValue(1);
  useEffect(() => {
    if (blockedSwipeCount === 0) return;
    scale.set(withSequence(withTiming(EMPHASIS_SCALE, QUICK_TIMING), withSpring(1, SPRING)));
  }, [scale, blockedSwipeCount]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <>
      <Animated.View style={scaleStyle}>
        <ThemedText
          variant="prompt"
          tone={blockedSwipeCount > 0 ? 'accent' : 'text'}
          isCentered
          isCompact
        >
          {TIMER_HINT}
        </ThemedText>
      </Animated.View>
      <ThemedText variant="caption" tone="secondaryText" isCentered isCompact>
        {`You can rate and move on in ${formatCount(remainingSeconds, 'second')}`}
      </ThemedText>
    </>
  );
}
