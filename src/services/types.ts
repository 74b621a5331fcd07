import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';

import type { Billing } from './billing';
import type { Notifier } from './notifier';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Region {
  /** An English BCP 47 tag, which sets the order of day and month. */
  languageTag: string;
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface Clock {
  /** Milliseconds since the epoch. Jumps when the user sets the device clock. */
  getTime(): number;
  /** Milliseconds from an arbitrary origin. Never decreases. */
  getMonotonicTime(): number;
  getRegion(): Region;
}

export interface RandomSource {
  /** Uniform in [0, 1). */
  getNumber(): number;
  createId(): string;
}

export interface Lifecycle {
  isForeground(): boolean;
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
  /** The newest listener receives Android's back button and consumes it. */
  subscribeToBackButton(listener: () => void): () => void;
}

export const SHARE_IMAGE_PIXELS = { width: 1080, height: 1350 } as const;

export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Renders `view` to a temporary PNG of `SHARE_IMAGE_PIXELS` and returns its URI. */
  captureImage(view: RefObject<View | null>): Promise<string>;
  shareImage(uri: string): Promise<void>;
  deleteTemporaryFiles(): Promise<void>;
}

export interface WritableFile {
  append(text: string): Promise<void>;
  /** Removes a file that could not be completed. */
  delete(): Promise<void>;
}

export interface ReadableFile {
  byteCount: number;
  readText(): Promise<string>;
}

/** Both methods open a system picker and resolve to null when the user cancels it. */
export interface Files {
  /** Creates an empty JSON file in the picked directory. Never replaces an existing file. */
  createFile(fileName: string): Promise<WritableFile | null>;
  pickFile(): Promise<ReadableFile | null>;
}

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export interface TimePickerProps {
  time: TimeOfDay;
  uses24HourClock: boolean;
  colorScheme: 'light' | 'dark';
  onChange: (time: TimeOfDay) => void;
  /** Draws the app's button for a platform whose picker is a dialog. Inline pickers ignore it. */
  renderButton: (openDialog: () => void) => React.JSX.Element;
}

/** Everything that the app takes from the device. An entry point passes it to `App`. */
export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  random: RandomSource;
  lifecycle: Lifecycle;
  notifier: Notifier;
  billing: Billing;
  sharing: Sharing;
  files: Files;
  TimePicker: ComponentType<TimePickerProps>;
}
