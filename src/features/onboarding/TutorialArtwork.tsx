import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Ellipse } from 'react-native-svg';

import { Orbit } from '../../components/artwork/Orbit';
import { Planet } from '../../components/artwork/Planet';
import { Icon } from '../../components/Icon';
import { ThemedText } from '../../components/ThemedText';
import { useAppearance } from '../../contexts/AppearanceContext';
import { RATINGS } from '../../storage/records';
import { layout, RADIUS } from '../../theme/spacing';
import { formatRatingGlyphs } from '../cards/rating';

export interface ArtworkProps {
  color: string;
  size: number;
}

export function PauseArtwork({ color, size }: ArtworkProps): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(0.62, { duration: 2400 }));
  }, [progress]);
  return (
    <>
      <Planet color={color} size={size} />
      <Orbit size={size} progress={progress} />
    </>
  );
}

const HIGHLIGHTED_RATING = 2;

/** Places a circle of `diameter` on the orbit, `angle` radians clockwise from the top. */
function getMoonFrame(size: number, angle: number, diameter: number): ViewStyle {
  return {
    width: diameter,
    height: diameter,
    left: size * (0.5 + 0.39 * Math.sin(angle)) - diameter / 2,
    top: size * (0.5 - 0.39 * Math.cos(angle)) - diameter / 2,
  };
}

export function RateArtwork({ color, size }: ArtworkProps): ReactNode {
  const { palette } = useAppearance();
  return (
    <>
      <Planet color={color} size={size} />
      <Svg width={size} height={size} style={layout.decoration}>
        <Circle
          cx={size / 2}
          cy={size / 2}
          r={size * 0.39}
          fill="none"
          stroke={palette.track}
          strokeWidth={1.5}
        />
      </Svg>
      {RATINGS.map((rating) => {
        const isHighlighted = rating === HIGHLIGHTED_RATING;
        return (
          <View
            key={rating}
            style={[
              layout.centered,
              styles.moon,
              getMoonFrame(size, rating * 0.56, size * (isHighlighted ? 0.19 : 0.15)),
              {
                backgroundColor: isHighlighted ? palette.accent : palette.sheet,
                borderColor: palette.track,
              },
            ]}
          >
            <ThemedText
              variant="captionStrong"
              tone={isHighlighted ? 'onAccent' : 'text'}
              allowFontScaling={false}
            >
              {formatRatingGlyphs(rating)}
            </ThemedText>
          </View>
        );
      })}
    </>
  );
}

/** Stepping stones that recede toward the planet, nearest first, in percent of the drawing. */
const STONES = [
  { cx: 27, cy: 89, rx: 17, ry: 5.5 },
  { cx: 51, cy: 79, rx: 12.5, ry: 3.8 },
  { cx: 43, cy: 69.5, rx: 9, ry: 2.6 },
  { cx: 56, cy: 63, rx: 6, ry: 1.7 },
];

export function StepArtwork({ color, size }: ArtworkProps): ReactNode {
  const { palette } = useAppearance();
  const badgeSize = size * 0.15;
  return (
    <>
      <View style={[styles.floating, { top: -size * 0.07, left: size * 0.18 }]}>
        <Planet color={color} size={size * 0.82} />
      </View>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={layout.decoration}>
        {STONES.map((stone, index) => (
          <Ellipse
            key={index}
            {...stone}
            fill={palette.accent}
            opacity={index === 0 ? 1 : 0.55 - 0.12 * index}
          />
        ))}
      </Svg>
      <View
        style={[
          layout.centered,
          styles.moon,
          {
            width: badgeSize,
            height: badgeSize,
            left: size * 0.27 - badgeSize / 2,
            top: size * 0.72,
          },
          { backgroundColor: palette.sheet, borderColor: palette.accent },
        ]}
      >
        <Icon name="check" size={badgeSize / 2} color={palette.accent} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute' },
  moon: { position: 'absolute', borderRadius: RADIUS.pill, borderWidth: 1 },
});
