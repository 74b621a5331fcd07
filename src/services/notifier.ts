/** `undetermined` means that a request can still show the system prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt where it can. A declined prompt gives `denied`. */
  requestPermission(): Promise<NotificationPermission>;
  /** `weekday` 0 is Sunday. Returns no ids without permission. */
  scheduleWeekly(
    hour: number,
    minute: number,
    weekday: number,
    body: string,
    cardId: string,
  ): Promise<string[]>;
  getScheduledIds(): Promise<string[]>;
  cancel(ids: readonly string[]): Promise<void>;
  /** Removes every scheduled and every delivered notification. */
  cancelAll(): Promise<void>;
  /** Reports each tap once. The tap that launched the app is reported during this call. */
  subscribeToTaps(listener: (cardId: string) => void): () => void;
  openSettings(): Promise<void>;
}
