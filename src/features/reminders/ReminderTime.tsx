import type { ReactNode } from 'react';

import { ThemedText } from '../../components/ThemedText';

/** `text` is a formatted time. Its AM or PM is drawn smaller. */
export function ReminderTime({ text }: { text: string }): ReactNode {
  const [digits, dayPeriod] = text.split(' ');
  return (
    <ThemedText variant="display" isCompact>
      {digits}
      {dayPeriod && <ThemedText tone="secondaryText" isCompact>{` ${dayPeriod}`}</ThemedText>}
    </ThemedText>
  );
}
