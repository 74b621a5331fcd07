import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { findCard } from '../../src/data/cardLibrary';
import type { Fields, Model } from './model';
import type { Simulation } from './simulation';

export function assertMatchesModel(simulation: Simulation): void {
  const fields = simulation.readFields();
  assert.deepEqual(Object.fromEntries(fields), Object.fromEntries(simulation.model.fields));
  assert.ok(fields.get('progress').dailyXp <= 40, 'dailyXp exceeds 40.');
  const enabledCount = fields.get('reminders').filter(({ enabled }) => enabled).length;
  assert.ok(enabledCount <= simulation.model.getReminderLimit(), 'Too many enabled reminders.');
}

/** Each stored field has its acknowledged value or a later one. */
export function assertNoAcknowledgedWriteLost(model: Model, storedFields: Fields): void {
  for (const name of new Set([...model.fields.keys(), ...storedFields.keys()])) {
    const value = storedFields.get(name);
    const expectedValues = model.listStorableValues(name);
    assert.ok(
      expectedValues.some((expected) => isDeepStrictEqual(value, expected)),
      `Field ${name} is ${JSON.stringify(value)}; expected one of ${JSON.stringify(expectedValues)}.`,
    );
  }
}

export function assertScheduleMatchesModel({ model, services }: Simulation): void {
  const { scheduled, permission } = services.notifier.getState();
  const expectedSlots = model.fields
    .get('reminders')
    .filter(({ enabled }) => enabled && permission === 'granted')
    .flatMap(({ weekdays, hour }) => weekdays.map((weekday) => `${weekday} ${hour}`));
  const slots = scheduled.map(({ weekday, hour }) => `${weekday} ${hour}`);
  assert.deepEqual(slots.sort(), expectedSlots.sort());

  const hasPremiumCard = scheduled.some(({ cardId }) => findCard(cardId).tier === 'premium');
  assert.ok(model.fields.get('premium') || !hasPremiumCard, 'A free user has a premium card.');
}

/** `merged` holds every View, rating, step, favorite and XP point of `source`. */
export function assertIncludesRecords(merged: Fields, source: Fields): void {
  assert.ok(merged.get('progress').xp >= source.get('progress').xp, 'XP decreased.');
  for (const [name, value] of source) {
    assert.ok(merged.has(name), `Field ${name} is missing.`);
    if (!name.startsWith('view/')) continue;
    for (const property of ['rating', 'nextStep']) {
      const isKept = value[property] === null || merged.get(name)[property] !== null;
      assert.ok(isKept, `Field ${name} has no ${property}.`);
    }
  }
}

/** A restore, complete or not, keeps what the phone held and takes only from the backup. */
export function assertMergeIsSafe(merged: Fields, local: Fields, backup: Fields): void {
  assertIncludesRecords(merged, local);
  assert.equal(merged.get('premium'), local.get('premium'));
  const reminders = local.get('reminders');
  assert.deepEqual(merged.get('reminders').slice(0, reminders.length), reminders);
  for (const [name, value] of merged) {
    assert.ok(local.has(name) || backup.has(name), `Field ${name} is from neither side.`);
    if (!name.startsWith('view/')) continue;
    for (const property of ['rating', 'nextStep']) {
      const localValue = local.get(name)?.[property] ?? null;
      const allowedValues = [localValue, localValue ?? backup.get(name)?.[property]];
      assert.ok(allowedValues.includes(value[property]), `Field ${name} changed its ${property}.`);
    }
  }
}
