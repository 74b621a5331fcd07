import { formatTime } from '../../src/utils/format';
import { listWeekdays } from '../../src/utils/weekdays';
import type { FakeNotifier, ScheduledNotification } from '../../test/fakes/notifier';
import { ButtonRow, Choice, ControlButton, Note, Section } from '../controls/primitives';
import type { DevStateStore } from '../devState';
import type { NotificationControlsProps } from '../host';
import { useObservable } from '../observable';

interface BrowserNotificationControlsProps extends NotificationControlsProps {
  notifier: FakeNotifier;
  devState: DevStateStore;
}

function formatSchedule({ weekday, hour, minute }: ScheduledNotification): string {
  return `${listWeekdays(0)[weekday]?.name} ${formatTime(hour * 60 + minute, true)}`;
}

export function NotificationControls({
  notifier,
  devState,
  closeControls,
}: BrowserNotificationControlsProps): React.JSX.Element {
  // Each change of the notifier updates `devState`.
  useObservable(devState);
  const { permission, promptAnswer, scheduled } = notifier.getState();

  function tapNotification({ cardId }: ScheduledNotification): void {
    closeControls();
    notifier.tapNotification(cardId);
  }

  return (
    <Section title="Notifications">
      <Choice
        label="Permission"
        options={['undetermined', 'granted', 'denied']}
        value={permission}
        onChange={notifier.setPermission}
      />
      <Choice
        label="Answer to the prompt"
        options={['granted', 'denied']}
        value={promptAnswer}
        onChange={notifier.setPromptAnswer}
      />
      <Note>{scheduled.length} scheduled</Note>
      <ButtonRow>
        {scheduled.map((item) => (
          <ControlButton
            key={item.id}
            label={`Tap ${formatSchedule(item)}`}
            onPress={() => tapNotification(item)}
          />
        ))}
      </ButtonRow>
    </Section>
  );
}
