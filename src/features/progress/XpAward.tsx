import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { ThemedText } from '../../components/ThemedText';
import { FADE } from '../../theme/motion';

const FLOAT_TIMING = { ...FADE, duration: 1500, easing: Easing.linear };
const FLOAT_DISTANCE = 16;

function FloatingAmount({ amount }: { amount: number }): ReactNode {
  const distance = useReducedMotion() ? 0 : FLOAT_DISTANCE;
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, FLOAT_TIMING));
  }, [progress]);

  const floatStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.15, 0.65, 1], [0, 1, 1, 0]),
    transform: [{ translateY: distance * (1 - progress.get()) }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.amount, floatStyle]}>
      <ThemedText variant="captionStrong" tone="accent" isCompact>
        {`+${amount} XP`}
      </ThemedText>
    </Animated.View>
  );
}

/** Floats each increase of `xp` up toward the bottom edge of its parent. */
export function XpAward({ xp }: { xp: number }): ReactNode {
  const [change, setChange] = useState({ xp, amount: 0 });
  if (change.xp !== xp) setChange({ xp, amount: xp - change.xp });
  return change.amount > 0 && <FloatingAmount key={xp} amount={change.amount} />;
}

const styles = StyleSheet.create({
  amount: { position: 'absolute', top: '100%', left: 16, pointerEvents: 'none' },
});
