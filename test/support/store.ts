import { serializeUserData } from '../../dev/sampleData';
import type { CardView, UserData } from '../../src/storage/records';
import { scanViews } from '../../src/storage/scanViews';
import {
  openUserDataStore,
  type StoreEvent,
  type UserDataStore,
} from '../../src/storage/userDataStore';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

export async function openStore(services: FakeServices = createFakeServices()) {
  const events: StoreEvent[] = [];
  const store = await openUserDataStore(services, (event) => events.push(event));
  return { store, events, services, storage: services.storage };
}

export function openStoreWith(data: UserData) {
  return openStore(createFakeServices({ entries: serializeUserData(data), permission: 'granted' }));
}

/** Newest first. */
export async function readAllViews(store: UserDataStore): Promise<CardView[]> {
  const views: CardView[] = [];
  await scanViews(store, (monthViews) => {
    views.push(...monthViews);
    return 'continue';
  });
  return views;
}
