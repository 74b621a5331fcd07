import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useAppearance } from '../contexts/AppearanceContext';
import { QUICK_TIMING } from '../theme/motion';
import { RADIUS } from '../theme/spacing';

const THUMB_TRAVEL = 20;

/** The picture of a switch. The control around it has the role and the state. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const { palette } = useAppearance();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, QUICK_TIMING) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? palette.accent : palette.track }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: palette.switchThumb }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
