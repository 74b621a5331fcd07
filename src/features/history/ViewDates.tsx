import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { useCalendar } from '../../contexts/CalendarContext';
import { useDialog } from '../../contexts/DialogContext';
import type { CardView } from '../../storage/records';
import { layout } from '../../theme/spacing';
import { formatCount, formatDay, formatTime } from '../../utils/format';
import { useDeleteView } from './useDeleteView';

const BATCH_SIZE = 9;

/** When a card was seen. Tapping a date is the way to delete a View without a swipe. */
export function ViewDates({ views }: { views: readonly CardView[] }): ReactNode {
  const { today, languageTag, uses24HourClock } = useCalendar();
  const showDialog = useDialog();
  const deleteView = useDeleteView();
  const [limit, setLimit] = useState(BATCH_SIZE);
  if (views.length === 0) return null;

  function showView(view: CardView, day: string): void {
    const stepWarning = view.nextStep === null ? '' : ' Its next step goes with it.';
    showDialog({
      title: `${day}, ${formatTime(view.localMinutes, uses24HourClock)}`,
      message: `Remove this from History?${stepWarning} Your streak and XP stay.`,
      confirmation: { label: 'Remove', isDestructive: true, onConfirm: () => deleteView(view) },
    });
  }

  return (
    <Section title={views.length === 1 ? 'Seen once' : `Seen ${formatCount(views.length, 'time')}`}>
      <View style={layout.wrappingRow}>
        {views.slice(0, limit).map((view) => {
          const day = formatDay(view.localDate, today, languageTag);
          return (
            <Button
              key={view.id}
              label={day}
              accessibilityHint="Offers to remove this from History"
              variant="secondary"
              isSmall
              onPress={() => showView(view, day)}
            />
          );
        })}
        {views.length > limit && (
          <Button
            label="Show more"
            variant="link"
            isSmall
            onPress={() => setLimit(limit + 3 * BATCH_SIZE)}
          />
        )}
      </View>
    </Section>
  );
}
