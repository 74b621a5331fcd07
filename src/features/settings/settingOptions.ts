import type { Segment } from '../../components/SegmentedControl';
import { REFLECT_SECONDS, type Settings } from '../../storage/records';

type Options<Name extends keyof Settings> = readonly Segment<Settings[Name]>[];

export const TIMER_OPTIONS: Options<'reflectSeconds'> = REFLECT_SECONDS.map((value) =>
  value === 0
    ? { value, label: 'Timer off', text: 'Off' }
    : { value, label: `${value} seconds`, text: `${value}s` },
);

export const THEME_MODE_OPTIONS: Options<'themeMode'> = [
  { value: 'manual', label: 'Manual' },
  { value: 'auto', label: 'Automatic' },
];

export const COLOR_SCHEME_OPTIONS: Options<'colorScheme'> = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export const FONT_SIZE_OPTIONS: Options<'fontSize'> = [
  { value: 'S', label: 'Small text', text: 'S' },
  { value: 'M', label: 'Medium text', text: 'M' },
  { value: 'L', label: 'Large text', text: 'L' },
];

export const CARD_FONT_OPTIONS: Options<'cardFont'> = [
  { value: 'serif', label: 'Serif' },
  { value: 'sans', label: 'Sans' },
];

export function findOptionLabel<Value>(
  options: readonly Segment<Value>[],
  value: Value,
): string | undefined {
  return options.find((option) => option.value === value)?.label;
}
