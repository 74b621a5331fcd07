import type { Records } from './records';

const PAGE_KEY_PREFIX = 'stillstep/views/';

export function getRecordKey(name: keyof Records): string {
  return `stillstep/${name}`;
}

export function getPageKey(pageId: string): string {
  return PAGE_KEY_PREFIX + pageId;
}

export function listPageIds(keys: readonly string[]): string[] {
  return keys
    .filter((key) => key.startsWith(PAGE_KEY_PREFIX))
    .map((key) => key.slice(PAGE_KEY_PREFIX.length));
}

/** Holds the raw value of `key` after it failed validation. */
export function getQuarantineKey(key: string, uniqueId: string): string {
  return `stillstep/quarantine/${uniqueId}/${key}`;
}
