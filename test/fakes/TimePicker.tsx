import { TextInput } from 'react-native';

import type { TimePickerProps } from '../../src/services/types';
import { formatTime } from '../../src/utils/format';

export const TIME_PICKER_LABEL = 'Time picker';

/** A text field that shows and accepts a 24-hour time, such as "09:15". */
export function TimePicker({ time, onChange }: TimePickerProps): React.JSX.Element {
  function handleChangeText(text: string): void {
    const match = /^([01]?\d|2[0-3]):([0-5]\d)$/.exec(text);
    if (!match) throw new Error(`Time "${text}" is not in the format HH:mm.`);
    onChange({ hour: Number(match[1]), minute: Number(match[2]) });
  }

  return (
    <TextInput
      accessibilityLabel={TIME_PICKER_LABEL}
      value={formatTime(time.hour * 60 + time.minute, true)}
      onChangeText={handleChangeText}
    />
  );
}
