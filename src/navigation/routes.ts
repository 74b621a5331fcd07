import type { LegalTextId } from '../data/legalTexts';

export type RouteParams = {
  Onboarding: undefined;
  Feed: undefined;
  History: undefined;
  CardDetail: { cardId: string };
  LookBack: undefined;
  Share: { cardId: string };
  Settings: undefined;
  Themes: undefined;
  Reminders: undefined;
  /** Without `reminderId` it creates a reminder. */
  ReminderEditor: { reminderId?: string };
  Appearance: undefined;
  Premium: undefined;
  Legal: { textId: LegalTextId };
  Backup: undefined;
};

// Types `useNavigation` in every screen.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
