/**
 * The rules of the app, restated without its code. The state is a flat map from a field name to a
 * plain value. No field spans two storage keys, so each is written atomically.
 */
export type Fields = Map<string, any>;

const DEFAULT_FIELDS = {
  progress: { xp: 0, dailyXp: 0, dailyXpDate: null, currentStreak: 0, lastActiveDate: null },
  reminders: [],
  premium: false,
};

export function createDefaultFields(): Fields {
  return new Map(Object.entries(DEFAULT_FIELDS));
}

function countDays(start: string | null, end: string): number {
  return start === null ? Infinity : (Date.parse(end) - Date.parse(start)) / 86_400_000;
}

function isSameDay(previousDate: string | null, today: string): boolean {
  return [-2, -1, 0].includes(countDays(previousDate, today));
}

export class Model {
  fields = createDefaultFields();

  /** The values that each field has had since the last acknowledged flush, besides its current one. */
  private readonly earlierValues = new Map<string, unknown[]>();

  setField(name: string, value: unknown): void {
    this.earlierValues.set(name, this.listStorableValues(name));
    if (value === undefined) this.fields.delete(name);
    else this.fields.set(name, value);
  }

  setFields(fields: Fields): void {
    for (const name of new Set([...this.fields.keys(), ...fields.keys()])) {
      this.setField(name, fields.get(name));
    }
  }

  /** The values that storage may hold for `name` if the process is killed now. */
  listStorableValues(name: string): unknown[] {
    return [...(this.earlierValues.get(name) ?? []), this.fields.get(name)];
  }

  acknowledgeWrites(): void {
    this.earlierValues.clear();
  }

  listViews() {
    return [...this.fields].filter(([name]) => name.startsWith('view/')).map(([, view]) => view);
  }

  getReminderLimit(): number {
    return this.fields.get('premium') ? 5 : 1;
  }

  completeView({ id, cardId, localDate }): void {
    this.setField(`view/${id}`, { id, cardId, localDate, rating: null, nextStep: null });
    const progress = this.fields.get('progress');
    const dayCount = countDays(progress.lastActiveDate, localDate);
    if (!isSameDay(progress.lastActiveDate, localDate)) {
      let currentStreak = progress.currentStreak;
      if (dayCount === 1) currentStreak += 1;
      if (dayCount > 1) currentStreak = 1;
      this.setField('progress', { ...progress, currentStreak, lastActiveDate: localDate });
    }
    this.awardXp(5, localDate);
  }

  rateView(view, rating: number, today: string): void {
    this.setField(`view/${view.id}`, { ...view, rating });
    if (view.rating === null) this.awardXp(3, today);
  }

  saveStep(view, nextStep: string, today: string): void {
    this.setField(`view/${view.id}`, { ...view, nextStep });
    if (view.nextStep === null) this.awardXp(5, today);
  }

  toggleFavorite(cardId: string): void {
    const name = `favorite/${cardId}`;
    this.setField(name, this.fields.has(name) ? undefined : true);
  }

  saveReminder(reminder): void {
    const reminders = this.fields.get('reminders');
    const isNew = !reminders.some(({ id }) => id === reminder.id);
    const nextReminders = isNew
      ? [...reminders, reminder]
      : reminders.map((other) => (other.id === reminder.id ? reminder : other));
    const enabledCount = nextReminders.filter(({ enabled }) => enabled).length;
    if ((isNew ? nextReminders.length : enabledCount) > this.getReminderLimit()) return;
    this.setField('reminders', nextReminders);
  }

  enforceReminderLimit(): void {
    const reminders = this.fields.get('reminders');
    const kept = reminders
      .filter(({ enabled }) => enabled)
      .sort((first, second) => first.hour - second.hour)
      .slice(0, this.getReminderLimit());
    this.setField(
      'reminders',
      reminders.map((reminder) => ({ ...reminder, enabled: kept.includes(reminder) })),
    );
  }

  private awardXp(amount: number, today: string): void {
    let progress = this.fields.get('progress');
    if (!isSameDay(progress.dailyXpDate, today)) {
      progress = { ...progress, dailyXp: 0, dailyXpDate: today };
    }
    const dailyXp = Math.min(40, progress.dailyXp + amount);
    const xp = progress.xp + dailyXp - progress.dailyXp;
    this.setField('progress', { ...progress, xp, dailyXp });
  }
}
