import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { Orbit } from '../../components/artwork/Orbit';
import { Planet } from '../../components/artwork/Planet';
import { Stars } from '../../components/artwork/Stars';
import { CrossFade } from '../../components/CrossFade';
import { Entrance } from '../../components/Entrance';
import { Icon } from '../../components/Icon';
import { ThemedText } from '../../components/ThemedText';
import { useAppearance } from '../../contexts/AppearanceContext';
import { getThemeGlow } from '../../theme/colors';
import { THEME_ICONS } from '../../theme/icons';
import { GAP, layout } from '../../theme/spacing';
import { formatCount } from '../../utils/format';
import type { Stopwatch } from './stopwatch';
import type { Display } from './useDisplayedCard';
import type { ReflectionTimer } from './useReflectionTimer';

const SIZE = { minimum: 60, small: 100, phone: 148, tablet: 260 } as const;
const TABLET_MIN_HEIGHT = 1000;

interface TimerOrbitProps {
  size: number;
  stopwatch: Stopwatch;
  timer: ReflectionTimer;
}

function TimerOrbit({ size, stopwatch, timer }: TimerOrbitProps): ReactNode {
  const { durationMs, isRunning } = timer;
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  // Under reduced motion the orbit moves in one step a second.
  const stepIndex = isMotionReduced ? timer.remainingSeconds : 0;

  useEffect(() => {
    const elapsedMs = Math.min(stopwatch.getElapsedMs(), durationMs);
    progress.set(elapsedMs / durationMs);
    if (isRunning && !isMotionReduced) {
      progress.set(withTiming(1, { duration: durationMs - elapsedMs, easing: Easing.linear }));
    }
  }, [progress, stopwatch, durationMs, isRunning, isMotionReduced, stepIndex]);

  return <Orbit size={size} progress={progress} />;
}

/** Takes the height that the card's text leaves, so it shrinks before the text scrolls. */
export function TimerPlanet({
  display,
  timer,
}: {
  display: Display;
  timer: ReflectionTimer;
}): ReactNode {
  const { palette } = useAppearance();
  const maximumSize = useWindowDimensions().height < TABLET_MIN_HEIGHT ? SIZE.phone : SIZE.tablet;
  const [size, setSize] = useState<number>(maximumSize);
  const { card, origin, stopwatch } = display;

  return (
    <View
      onLayout={({ nativeEvent }) =>
        setSize(Math.min(maximumSize, Math.floor(nativeEvent.layout.height)))
      }
      style={[layout.centered, styles.sky, { maxHeight: maximumSize + GAP.large }]}
    >
      <View style={[layout.decoration, styles.stars]}>
        <Stars color={palette.star} count={Math.round(size / 6)} seed={1} />
      </View>
      <CrossFade
        color={getThemeGlow(card.themeId)}
        renderLayer={(color) => <Planet color={color} size={size} />}
      />
      {timer.isFinished ? (
        <Entrance key={origin.id} distance={0}>
          <Icon name={THEME_ICONS[card.themeId]} size={Math.round(size / 5.5)} />
        </Entrance>
      ) : (
        <>
          <TimerOrbit key={origin.id} size={size} stopwatch={stopwatch} timer={timer} />
          <ThemedText
            role="timer"
            aria-label={`${formatCount(timer.remainingSeconds, 'second')} left`}
            variant={size < SIZE.small ? 'control' : 'subheading'}
            allowFontScaling={false}
          >
            {timer.remainingSeconds}
          </ThemedText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { flex: 1, minHeight: SIZE.minimum },
  // Clear of the XP award that floats below the header.
  stars: { top: 36 },
});
