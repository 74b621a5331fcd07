import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Surface } from '../../components/Surface';
import { ThemedText } from '../../components/ThemedText';
import { useUserData } from '../../contexts/useUserData';
import { GAP, layout } from '../../theme/spacing';
import { formatNumber } from '../../utils/format';
import { countActiveDays } from './activeDays';
import { useStreakStatus } from './useStreakStatus';

/** `doneStepCount` is null while it is unknown. */
export function ProgressStats({ doneStepCount }: { doneStepCount: number | null }): ReactNode {
  const { dayCount } = useStreakStatus();
  const longestStreak = useUserData((data) => data.progress.longestStreak);
  const totalDays = useUserData((data) => countActiveDays(data.activeMonths));
  const stats = [
    { value: dayCount, caption: 'day streak' },
    { value: longestStreak, caption: 'longest streak' },
    { value: totalDays, caption: totalDays === 1 ? 'day in all' : 'days in all' },
    { value: doneStepCount, caption: doneStepCount === 1 ? 'step done' : 'steps done' },
  ];

  return (
    <View style={styles.grid}>
      {stats.map(({ value, caption }, index) => {
        const valueText = value === null ? '…' : formatNumber(value);
        return (
          <Surface
            key={index}
            accessible
            aria-label={`${valueText} ${caption}`}
            style={[layout.centered, styles.stat]}
          >
            <ThemedText variant="heading" isCompact>
              {valueText}
            </ThemedText>
            <ThemedText variant="caption" tone="secondaryText" isCentered>
              {caption}
            </ThemedText>
          </Surface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.small },
  stat: { flexGrow: 1, flexBasis: '45%', paddingVertical: 10, paddingHorizontal: GAP.small },
});
