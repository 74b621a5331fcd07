import type { KeyValueStorage } from '../services/types';
import type { Parser } from './schemas';
import { isObject } from './validators';

export const FORMAT_VERSION = 1;

export class NewerFormatError extends Error {
  constructor(key: string, version: number) {
    super(`Key "${key}" has format version ${version}; the maximum is ${FORMAT_VERSION}.`);
  }
}

export interface StoredValue<Value> {
  key: string;
  value: Value;
  /** The stored text, when any part of it failed validation. */
  invalidText: string | null;
}

export function serializeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

function parseEnvelope(text: string): Record<string, unknown> {
  try {
    const envelope: unknown = JSON.parse(text);
    return isObject(envelope) ? envelope : {};
  } catch {
    return {};
  }
}

/** Rejects when the read fails, so that a failure is never taken for an absent key. */
export async function readValue<Value>(
  storage: KeyValueStorage,
  key: string,
  parse: Parser<Value>,
  absentValue: Value,
): Promise<StoredValue<Value>> {
  const text = await storage.getItem(key);
  if (text === null) return { key, value: absentValue, invalidText: null };

  const { version, data } = parseEnvelope(text);
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new NewerFormatError(key, version);
  }
  const { value, isIntact } = parse(data);
  return { key, value, invalidText: isIntact && version === FORMAT_VERSION ? null : text };
}
