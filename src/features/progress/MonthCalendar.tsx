import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Surface } from '../../components/Surface';
import { ThemedText } from '../../components/ThemedText';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useCalendar } from '../../contexts/CalendarContext';
import { useUserData } from '../../contexts/useUserData';
import { GAP, layout, RADIUS } from '../../theme/spacing';
import { formatCount, formatMonth } from '../../utils/format';
import { addMonths, getDayOfMonth, getMonth } from '../../utils/localDate';
import { listWeekdays } from '../../utils/weekdays';
import { listActiveDays } from './activeDays';
import { listMonthWeeks } from './monthGrid';

interface DayCellProps {
  day: number | null;
  isActive: boolean;
  isToday: boolean;
}

function DayCell({ day, isActive, isToday }: DayCellProps): ReactNode {
  const { palette } = useAppearance();
  return (
    <View style={[layout.fill, layout.centered]}>
      <View
        style={[
          layout.centered,
          styles.day,
          isToday && { borderColor: palette.accent },
          isActive && { backgroundColor: palette.accent },
        ]}
      >
        <ThemedText
          variant={isActive ? 'captionStrong' : 'caption'}
          tone={isActive ? 'onAccent' : 'text'}
          isCompact
        >
          {day}
        </ThemedText>
      </View>
    </View>
  );
}

/** Marks active days. A missed day looks like any other day. */
export function MonthCalendar(): ReactNode {
  const { today, languageTag, firstWeekday } = useCalendar();
  const activeMonths = useUserData((data) => data.activeMonths);
  const currentMonth = getMonth(today);
  const [month, setMonth] = useState(currentMonth);
  const activeDays = listActiveDays(activeMonths, month);
  const summary = [formatCount(activeDays.length, 'active day'), activeDays.join(', ')];

  function moveByMonths(monthCount: number): void {
    const nextMonth = addMonths(month, monthCount);
    setMonth(nextMonth);
    AccessibilityInfo.announceForAccessibility(formatMonth(nextMonth, languageTag));
  }

  return (
    <Surface style={styles.calendar}>
      <View style={layout.row}>
        <IconButton
          label="Previous month"
          icon="chevron-left"
          disabled={!activeMonths.some((entry) => entry.month < month)}
          onPress={() => moveByMonths(-1)}
        />
        <ThemedText role="heading" variant="bodyStrong" isCentered isCompact style={layout.fill}>
          {formatMonth(month, languageTag)}
        </ThemedText>
        <IconButton
          label="Next month"
          icon="chevron-right"
          disabled={month >= currentMonth}
          onPress={() => moveByMonths(1)}
        />
      </View>
      <View
        accessible
        role="img"
        aria-label={summary.filter(Boolean).join(': ')}
        style={styles.grid}
      >
        <View style={styles.week}>
          {listWeekdays(firstWeekday).map(({ name }) => (
            <ThemedText
              key={name}
              variant="caption"
              tone="secondaryText"
              isCentered
              isCompact
              style={layout.fill}
            >
              {name[0]}
            </ThemedText>
          ))}
        </View>
        {listMonthWeeks(month, firstWeekday).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((day, columnIndex) => (
              <DayCell
                key={columnIndex}
                day={day}
                isActive={day !== null && activeDays.includes(day)}
                isToday={month === currentMonth && day === getDayOfMonth(today)}
              />
            ))}
          </View>
        ))}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  calendar: { padding: GAP.small, paddingBottom: GAP.medium },
  grid: { gap: GAP.tiny },
  week: { flexDirection: 'row' },
  day: {
    width: 33,
    height: 33,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
