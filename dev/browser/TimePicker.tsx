import type { ChangeEvent, CSSProperties } from 'react';

import type { TimePickerProps } from '../../src/services/types';
import { formatTime } from '../../src/utils/format';

const inputStyle: CSSProperties = {
  alignSelf: 'center',
  padding: '10px 18px',
  border: 'none',
  borderRadius: 14,
  background: 'transparent',
  font: '28px system-ui, sans-serif',
};

export function TimePicker({ time, colorScheme, onChange }: TimePickerProps): React.JSX.Element {
  function handleChange(event: ChangeEvent<HTMLInputElement>): void {
    // The value is null while a field of the input is blank.
    const date = event.target.valueAsDate;
    if (date) onChange({ hour: date.getUTCHours(), minute: date.getUTCMinutes() });
  }

  return (
    <input
      type="time"
      aria-label="Time picker"
      value={formatTime(time.hour * 60 + time.minute, true)}
      onChange={handleChange}
      style={{ ...inputStyle, colorScheme }}
    />
  );
}
