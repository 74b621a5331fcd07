import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Entrance } from '../../components/Entrance';
import { ChoiceRow, RowContent } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { ScrollBody } from '../../components/ScrollBody';
import { useAppearance } from '../../contexts/AppearanceContext';
import { DISCLAIMER } from '../../data/legalTexts';
import type { TimeOfDay } from '../../services/types';
import { layout } from '../../theme/spacing';
import { DEFAULT_REMINDER_TIME } from '../reminders/reminders';
import { TimeField } from '../reminders/TimeField';

export function FinalStep({
  onFinish,
}: {
  onFinish: (reminderTime: TimeOfDay | null) => void;
}): ReactNode {
  const { palette } = useAppearance();
  const [hasReminder, setHasReminder] = useState(false);
  const [time, setTime] = useState(DEFAULT_REMINDER_TIME);

  return (
    <ScrollBody
      footer={
        <Button label="Start reflecting" onPress={() => onFinish(hasReminder ? time : null)} />
      }
    >
      <Entrance>
        <EmptyState icon="sunrise" title="Before you begin" message={DISCLAIMER} />
        <RowGroup>
          <View accessible style={layout.row}>
            <RowContent
              icon="lock"
              iconColor={palette.accent}
              title="Yours alone"
              description="There’s no account. What you rate and write stays on this phone."
            />
          </View>
          <ChoiceRow
            role="switch"
            icon="bell"
            iconColor={palette.accent}
            title="Daily reminder"
            description="One card a day, at a time you choose"
            isChecked={hasReminder}
            onPress={() => setHasReminder(!hasReminder)}
          />
          {hasReminder && (
            <View style={layout.centered}>
              <TimeField time={time} onChange={setTime} />
            </View>
          )}
        </RowGroup>
      </Entrance>
    </ScrollBody>
  );
}
