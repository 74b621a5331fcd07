import assert from 'node:assert/strict';

import { applyEntitlement } from '../../src/features/premium/entitlement';
import { reconcileReminders } from '../../src/features/reminders/reconcileReminders';
import { eraseStorage } from '../../src/storage/eraseStorage';
import { DAY_MS } from '../../src/utils/localDate';
import { restoreBackupText, writeBackupText } from '../support/backup';
import {
  assertIncludesRecords,
  assertMergeIsSafe,
  assertNoAcknowledgedWriteLost,
  assertScheduleMatchesModel,
} from './invariants';
import { createDefaultFields } from './model';
import type { Simulation } from './simulation';

const TIME_ZONES = ['UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Europe/Berlin'];

/** Runs `operation` to its end or, at random, for a few timers only, before a kill. */
function runUntilRandomKill<Result>(simulation: Simulation, operation: Promise<Result>) {
  const timerLimit = simulation.getRandom() < 0.3 ? simulation.pickInteger(10) : Infinity;
  return simulation.runTimers(operation, timerLimit);
}

async function reopenStore(simulation: Simulation): Promise<void> {
  const storedFields = await simulation.openStore();
  assertNoAcknowledgedWriteLost(simulation.model, storedFields);
  simulation.resumeFrom(storedFields);
}

export async function killAndRelaunch(simulation: Simulation): Promise<void> {
  simulation.killProcess();
  simulation.randomizeFaults();
  await reopenStore(simulation);
}

async function advanceTimers(simulation: Simulation, durationMs: number): Promise<void> {
  await simulation.runTimers(new Promise((resolve) => setTimeout(resolve, durationMs)));
}

export const SYSTEM_ACTIONS = {
  killAndRelaunch,

  randomizeFaults: (simulation: Simulation) => simulation.randomizeFaults(),

  advanceTimers: (simulation: Simulation) =>
    advanceTimers(simulation, simulation.pickInteger(1500)),

  async flushWrites(simulation: Simulation) {
    const outcome = await simulation.runTimers(simulation.store.flush());
    if (outcome.status === 'fulfilled' && outcome.value) simulation.model.acknowledgeWrites();
  },

  shiftClock(simulation: Simulation) {
    const dayCount = simulation.pickItem([0.3, 1, 1, 1, 2, 31, 1100, -1, -2, -3, -31, -1100]);
    simulation.services.clock.shiftTime(dayCount * DAY_MS);
  },

  changeTimeZone(simulation: Simulation) {
    simulation.services.clock.setRegion({ timeZone: simulation.pickItem(TIME_ZONES) });
  },

  toggleEntitlement(simulation: Simulation) {
    const { model, store } = simulation;
    const answer = { premium: !model.fields.get('premium'), productId: null, expiresAt: null };
    store.update((data) => applyEntitlement(data, answer, simulation.getTimestamp().isoTime));
    model.setField('premium', answer.premium);
    model.enforceReminderLimit();
  },

  async reconcileReminders(simulation: Simulation) {
    const { store, services } = simulation;
    services.notifier.setPermission(simulation.getRandom() < 0.8 ? 'granted' : 'denied');
    const outcome = await simulation.runTimers(reconcileReminders(store, services));
    if (outcome.status === 'fulfilled') assertScheduleMatchesModel(simulation);
  },

  async saveBackup(simulation: Simulation) {
    const outcome = await simulation.runTimers(writeBackupText(simulation.store));
    if (outcome.status !== 'fulfilled') return;
    simulation.backup = { text: outcome.value, fields: new Map(simulation.model.fields) };
  },

  async restoreBackup(simulation: Simulation) {
    const { backup, model, store } = simulation;
    if (!backup) return;
    const outcome = await runUntilRandomKill(simulation, restoreBackupText(store, backup.text));

    const merged = simulation.readFields();
    assertMergeIsSafe(merged, model.fields, backup.fields);
    model.setFields(merged);
    if (outcome.status === 'pending') await killAndRelaunch(simulation);
    if (outcome.status !== 'fulfilled') return;
    assertIncludesRecords(merged, backup.fields);
    model.acknowledgeWrites();
  },

  async eraseData(simulation: Simulation) {
    const { model, store } = simulation;
    const { storage, notifier } = simulation.services;
    const erasure = store
      .close()
      .then(() => notifier.cancelAll())
      .then(() => eraseStorage(storage));
    const outcome = await runUntilRandomKill(simulation, erasure);

    model.setFields(createDefaultFields());
    if (outcome.status === 'pending') return killAndRelaunch(simulation);
    if (outcome.status === 'fulfilled') {
      model.acknowledgeWrites();
      await advanceTimers(simulation, 60_000);
      assert.deepEqual(storage.getSnapshot(), {}, 'A key exists after an erase.');
      assert.deepEqual(notifier.getScheduled(), [], 'A notification exists after an erase.');
    }
    await reopenStore(simulation);
  },
};
