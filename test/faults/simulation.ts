import assert from 'node:assert/strict';
import { setImmediate as drainMicrotasks } from 'node:timers/promises';

import { enforceReminderLimit } from '../../src/features/reminders/reminders';
import { getPageKey } from '../../src/storage/keys';
import type { UserDataStore } from '../../src/storage/userDataStore';
import { createTimestamp } from '../../src/utils/localDate';
import { createFakeServices, killProcess, type FakeServices } from '../fakes/createFakeServices';
import { createSeededGenerator } from '../fakes/random';
import { openStore } from '../support/store';
import { Model, type Fields } from './model';

export type Outcome<Result> =
  | { status: 'fulfilled'; value: Result }
  | { status: 'rejected'; reason: Error }
  | { status: 'pending' };

/** Errors that the fakes inject, directly or through a restore. Any other one fails the test. */
const INJECTED_FAILURE_PATTERN = /^(Storage failure|Notifier failure|Restore stopped)/;

/** One phone on fake timers, with the model of what it should hold. */
export class Simulation {
  readonly model = new Model();
  readonly getRandom: () => number;
  services: FakeServices;
  store!: UserDataStore;
  backup: { text: string; fields: Fields } | null = null;

  constructor(seed: number) {
    this.getRandom = createSeededGenerator(seed);
    this.services = createFakeServices({ seed, time: '2027-01-30T20:00Z', permission: 'granted' });
  }

  pickInteger(limit: number): number {
    return Math.floor(this.getRandom() * limit);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.pickInteger(items.length)];
  }

  getTimestamp() {
    const { clock } = this.services;
    return createTimestamp(clock.getTime(), clock.getRegion().timeZone);
  }

  /** Fires timers until `promise` settles or `timerLimit` of them have fired. */
  async runTimers<Result>(promise: Promise<Result>, timerLimit = Infinity) {
    let outcome = { status: 'pending' } as Outcome<Result>;
    promise.then(
      (value) => (outcome = { status: 'fulfilled', value }),
      (reason) => (outcome = { status: 'rejected', reason }),
    );
    await drainMicrotasks();
    for (let count = 0; outcome.status === 'pending' && count < timerLimit; count += 1) {
      assert.ok(jest.getTimerCount() > 0, 'Deadlock: a promise is pending and no timer is set.');
      jest.advanceTimersToNextTimer();
      await drainMicrotasks();
    }
    if (outcome.status === 'rejected') {
      assert.match(outcome.reason.message, INJECTED_FAILURE_PATTERN);
    }
    return outcome;
  }

  randomizeFaults(): void {
    const { storage, notifier } = this.services;
    const readFailureRate = this.pickItem([0, 0, 0, 0.1, 1]);
    const writeFailureRate = this.pickItem([0, 0, 0.3, 1]);
    const delayLimitMs = this.pickItem([0, 20, 800]);
    storage.setReadFailure(() => this.getRandom() < readFailureRate);
    storage.setWriteFailure(() => this.getRandom() < writeFailureRate);
    storage.setReadDelay(() => this.pickInteger(delayLimitMs));
    storage.setWriteDelay(() => this.pickInteger(delayLimitMs));
    notifier.setFailure(this.getRandom() < 0.1);
  }

  /** Projects the store onto the model's fields, without making it read its unread pages. */
  readFields(): Fields {
    const { progress, reminders, entitlement, cardStates, viewPages } = this.store.getData();
    const { longestStreak, ...progressFields } = progress;
    const fields: Fields = new Map<string, unknown>([
      ['progress', progressFields],
      ['reminders', reminders.map((reminder) => ({ ...reminder, scheduledIds: [] }))],
      ['premium', entitlement.premium],
    ]);
    for (const { cardId, favorite } of cardStates) {
      if (favorite) fields.set(`favorite/${cardId}`, true);
    }
    const entries = this.services.storage.getSnapshot();
    for (const [pageId, page] of Object.entries(viewPages)) {
      const views = page ?? JSON.parse(entries[getPageKey(pageId)]).data;
      for (const { id, cardId, localDate, rating, nextStep } of views) {
        assert.ok(!fields.has(`view/${id}`), `View ${id} is stored twice.`);
        fields.set(`view/${id}`, { id, cardId, localDate, rating, nextStep });
      }
    }
    return fields;
  }

  killProcess(): void {
    this.services = killProcess(this.services);
    jest.clearAllTimers();
  }

  /** Opens the store, again after a failure, and returns what storage held. */
  async openStore(): Promise<Fields> {
    const { storage } = this.services;
    const entries = storage.getSnapshot();
    let outcome = await this.runTimers(openStore(this.services));
    if (outcome.status !== 'fulfilled') {
      storage.setReadFailure(false);
      outcome = await this.runTimers(openStore(this.services));
    }
    assert.ok(outcome.status === 'fulfilled', 'The store did not open on working storage.');
    assert.deepEqual(storage.getSnapshot(), entries, 'Opening the store changed storage.');
    this.store = outcome.value.store;
    return this.readFields();
  }

  /** Continues from `storedFields`, as the app does after it opens the store. */
  resumeFrom(storedFields: Fields): void {
    this.model.setFields(storedFields);
    this.model.acknowledgeWrites();
    this.store.update(enforceReminderLimit);
    this.model.enforceReminderLimit();
  }
}
