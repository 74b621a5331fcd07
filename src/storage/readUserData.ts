import { readTimestamp } from '../services/readTimestamp';
import type { KeyValueStorage, Services } from '../services/types';
import { getMonth } from '../utils/localDate';
import { getPageKey, getQuarantineKey, getRecordKey, listPageIds } from './keys';
import {
  DEFAULT_RECORDS,
  RECORD_NAMES,
  type CardView,
  type Records,
  type UserData,
  type ViewPages,
} from './records';
import { parseViews, RECORD_PARSERS } from './schemas';
import { readValue, serializeValue, type StoredValue } from './storedValue';
import { listMonthPageIds } from './viewPages';

export type StorageServices = Pick<Services, 'storage' | 'clock' | 'random'>;

/** `wasRepaired` is true when an invalid value was quarantined and replaced by its valid part. */
export interface ReadResult<Value> {
  value: Value;
  wasRepaired: boolean;
}

function readRecord<Name extends keyof Records>(
  storage: KeyValueStorage,
  name: Name,
): Promise<StoredValue<Records[Name]>> {
  return readValue(storage, getRecordKey(name), RECORD_PARSERS[name], DEFAULT_RECORDS[name]);
}

function readPages(
  storage: KeyValueStorage,
  pageIds: readonly string[],
): Promise<StoredValue<CardView[]>[]> {
  return Promise.all(
    pageIds.map((pageId) => readValue(storage, getPageKey(pageId), parseViews, [])),
  );
}

function indexValues(names: readonly string[], stored: readonly StoredValue<unknown>[]): unknown {
  return Object.fromEntries(names.map((name, index) => [name, stored[index]?.value]));
}

async function repairValues(
  { storage, random }: StorageServices,
  storedValues: readonly StoredValue<unknown>[],
): Promise<boolean> {
  let wasRepaired = false;
  for (const { key, value, invalidText } of storedValues) {
    if (invalidText === null) continue;
    await storage.setItem(getQuarantineKey(key, random.createId()), invalidText);
    await storage.setItem(key, serializeValue(value));
    wasRepaired = true;
  }
  return wasRepaired;
}

export async function readViewPages(
  services: StorageServices,
  pageIds: readonly string[],
): Promise<ReadResult<ViewPages>> {
  const storedPages = await readPages(services.storage, pageIds);
  return {
    value: indexValues(pageIds, storedPages) as ViewPages,
    wasRepaired: await repairValues(services, storedPages),
  };
}

/**
 * Reads the records and the View pages that the Feed can change: those of the current month and
 * of the step draft's month. Nothing is written before every one of these reads has succeeded.
 */
export async function readUserData(services: StorageServices): Promise<ReadResult<UserData>> {
  const { storage, clock } = services;
  const [keys, storedRecords] = await Promise.all([
    storage.getAllKeys(),
    Promise.all(RECORD_NAMES.map((name) => readRecord(storage, name))),
  ]);
  const records = indexValues(RECORD_NAMES, storedRecords) as Records;

  const unreadPages = Object.fromEntries(listPageIds(keys).map((pageId) => [pageId, null]));
  const today = readTimestamp(clock).localDate;
  const months = new Set([today, records.stepDraft?.view.localDate ?? today].map(getMonth));
  const pageIds = [...months].flatMap((month) => listMonthPageIds(unreadPages, month));
  const storedPages = await readPages(storage, pageIds);

  const viewPages = { ...unreadPages, ...(indexValues(pageIds, storedPages) as ViewPages) };
  return {
    value: { ...records, viewPages },
    wasRepaired: await repairValues(services, [...storedRecords, ...storedPages]),
  };
}
