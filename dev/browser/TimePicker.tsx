import { useState, type ChangeEvent, type CSSProperties } from 'react';

import type { TimePickerProps } from '../../src/services/types';
import { formatTime } from '../../src/utils/format';

/** Anchors the browser's picker below the app's button. */
const inputStyle: CSSProperties = { position: 'absolute', bottom: 0, height: 0, opacity: 0 };

/** Like Android's picker: the app's button opens a dialog. */
export function TimePicker({
  time,
  colorScheme,
  onChange,
  renderButton,
}: TimePickerProps): React.JSX.Element {
  const [input, setInput] = useState<HTMLInputElement | null>(null);

  function handleChange(event: ChangeEvent<HTMLInputElement>): void {
    // The value is null while a field of the input is blank.
    const date = event.target.valueAsDate;
    if (date) onChange({ hour: date.getUTCHours(), minute: date.getUTCMinutes() });
  }

  return (
    <>
      {renderButton(() => input?.showPicker())}
      <input
        ref={setInput}
        type="time"
        aria-label="Time picker"
        value={formatTime(time.hour * 60 + time.minute, true)}
        onChange={handleChange}
        style={{ ...inputStyle, colorScheme }}
      />
    </>
  );
}
