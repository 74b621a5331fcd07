import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { getSurfaceStyle } from '../../components/Surface';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useUserData } from '../../contexts/useUserData';
import { layout, RADIUS, TOUCH_TARGET } from '../../theme/spacing';
import { formatCount, formatNumber } from '../../utils/format';
import { useStreakStatus } from './useStreakStatus';
import { XpAward } from './XpAward';

const WELCOME_TEXT = 'Welcome back';
const NO_BREAK_SPACE = '\u00A0';

/** Below this width, divided by the font scale, the pill drops its icon and uses smaller text. */
const NARROW_WIDTH = 360;

export function ProgressPill({ onPress }: { onPress: () => void }): ReactNode {
  const { palette } = useAppearance();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_WIDTH;
  const { dayCount, isReturning } = useStreakStatus();
  const xp = useUserData((data) => data.progress.xp);

  const daysText = formatCount(dayCount, 'day');
  const xpText = `${formatNumber(xp)} XP`;
  const hasCount = dayCount > 0 || !isReturning;
  const label = [isReturning && WELCOME_TEXT, hasCount && `Streak ${daysText}`, xpText];

  return (
    <View style={layout.shrink}>
      <Touchable
        label={label.filter(Boolean).join(', ')}
        accessibilityHint="Opens Look back"
        onPress={onPress}
        style={[layout.row, styles.pill, getSurfaceStyle(palette)]}
      >
        {!isNarrow && <Icon name="moon" size={16} />}
        <View style={layout.shrink}>
          {isReturning && (
            <ThemedText variant="captionStrong" isCompact>
              {WELCOME_TEXT}
            </ThemedText>
          )}
          <ThemedText variant={isReturning || isNarrow ? 'caption' : 'control'} isCompact>
            {dayCount > 0 ? `${daysText} · ${xpText.replace(' ', NO_BREAK_SPACE)}` : xpText}
          </ThemedText>
        </View>
      </Touchable>
      <XpAward xp={xp} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: TOUCH_TARGET, paddingHorizontal: 13, borderRadius: RADIUS.hero },
});
