import { formatTime } from '../../src/utils/format';
import { createTimestamp, DAY_MS, HOUR_MS } from '../../src/utils/localDate';
import type { DevEnvironment } from '../environment';
import { useObservable } from '../observable';
import { ButtonRow, Choice, ControlButton, Note, Section } from './primitives';

const SHIFTS_MS = {
  '−1 day': -DAY_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+7 days': 7 * DAY_MS,
};

const DEVICE_TIME_ZONE = 'device';
const TIME_ZONES = [DEVICE_TIME_ZONE, 'Pacific/Honolulu', 'Asia/Tokyo'];

export function ClockControls({ services, devState }: DevEnvironment): React.JSX.Element {
  const { clockOffsetMs, region } = useObservable(devState);
  const { clock } = services;
  const { localDate, localMinutes } = createTimestamp(clock.getTime(), clock.getRegion().timeZone);

  function setTimeZone(timeZone: string): void {
    void devState.update({ region: timeZone === DEVICE_TIME_ZONE ? {} : { timeZone } });
  }

  return (
    <Section title="Clock">
      <Note>
        {localDate} {formatTime(localMinutes, true)}
      </Note>
      <ButtonRow>
        {Object.entries(SHIFTS_MS).map(([label, shiftMs]) => (
          <ControlButton
            key={label}
            label={label}
            onPress={() => void devState.update({ clockOffsetMs: clockOffsetMs + shiftMs })}
          />
        ))}
        <ControlButton label="Now" onPress={() => void devState.update({ clockOffsetMs: 0 })} />
      </ButtonRow>
      <Choice
        label="Time zone"
        options={TIME_ZONES}
        value={region.timeZone ?? DEVICE_TIME_ZONE}
        onChange={setTimeZone}
      />
    </Section>
  );
}
