import { findCard } from '../../src/data/cardLibrary';
import { toggleFavorite } from '../../src/features/cards/cardStates';
import { createViewOrigin, deleteView } from '../../src/features/cards/views';
import { completeView, rateView } from '../../src/features/feed/reflection';
import { deleteReminder, saveReminder } from '../../src/features/reminders/reminders';
import { editStepDraft, openStepDraft, saveStepDraft } from '../../src/features/steps/steps';
import { RATINGS } from '../../src/storage/records';
import { findView } from '../../src/storage/viewPages';
import { getMonth } from '../../src/utils/localDate';
import { createReminderAt, listLibraryCards } from '../support/builders';
import type { Simulation } from './simulation';

const CARD_IDS = ['free', 'premium'].flatMap((tier) =>
  listLibraryCards('calm', tier)
    .slice(0, 3)
    .map((card) => card.id),
);

/** Picks a View and reads its month. Returns undefined when there is none or the read fails. */
async function loadRandomView(simulation: Simulation) {
  const view = simulation.pickItem(simulation.model.listViews());
  if (!view) return undefined;
  const outcome = await simulation.runTimers(simulation.store.loadMonth(getMonth(view.localDate)));
  return outcome.status === 'fulfilled' ? view : undefined;
}

/** Each action makes the same change to the store and to the model. */
export const USER_ACTIONS = {
  completeViews(simulation: Simulation) {
    for (let count = simulation.pickItem([1, 1, 2, 7]); count > 0; count -= 1) {
      const timestamp = simulation.getTimestamp();
      const id = simulation.services.random.createId();
      const origin = createViewOrigin(id, simulation.pickItem(CARD_IDS), timestamp);
      simulation.store.update((data) => completeView(data, origin, 8000, timestamp));
      simulation.model.completeView(origin);
    }
  },

  async rateView(simulation: Simulation) {
    const view = await loadRandomView(simulation);
    if (!view) return;
    const rating = simulation.pickItem(RATINGS);
    const today = simulation.getTimestamp().localDate;
    simulation.store.update((data) => rateView(data, view, findCard(view.cardId), rating, today));
    simulation.model.rateView(view, rating, today);
  },

  async saveStep(simulation: Simulation) {
    const view = await loadRandomView(simulation);
    if (!view) return;
    const text = `Step ${simulation.pickInteger(1000)}`;
    const timestamp = simulation.getTimestamp();
    simulation.store.update((data) => {
      const opened = openStepDraft(data, findView(data.viewPages, view), 'feed');
      return saveStepDraft(editStepDraft(opened, text), timestamp);
    });
    simulation.model.saveStep(view, text, timestamp.localDate);
  },

  async deleteView(simulation: Simulation) {
    const view = await loadRandomView(simulation);
    if (!view) return;
    simulation.store.update((data) => deleteView(data, view));
    simulation.model.setField(`view/${view.id}`, undefined);
  },

  toggleFavorite(simulation: Simulation) {
    const cardId = simulation.pickItem(CARD_IDS);
    simulation.store.update((data) => toggleFavorite(data, cardId));
    simulation.model.toggleFavorite(cardId);
  },

  saveReminders(simulation: Simulation) {
    for (let count = simulation.pickItem([1, 2, 8]); count > 0; count -= 1) {
      const reminder = createReminderAt(simulation.pickItem([7, 12, 21]), {
        id: `reminder-${simulation.pickInteger(8)}`,
        weekdays: simulation.pickItem([[1], [0, 6], [1, 3, 5]]),
        mode: simulation.pickItem(['favorite', 'surprise']),
        enabled: simulation.getRandom() < 0.8,
      });
      simulation.store.update((data) => saveReminder(data, reminder));
      simulation.model.saveReminder(reminder);
    }
  },

  deleteReminder(simulation: Simulation) {
    const [reminder, ...otherReminders] = simulation.model.fields.get('reminders');
    if (!reminder) return;
    simulation.store.update((data) => deleteReminder(data, reminder.id));
    simulation.model.setField('reminders', otherReminders);
  },
};
