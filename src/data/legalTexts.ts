export const DISCLAIMER =
  'Stillstep offers general reflection and motivation. It is not medical advice, therapy, diagnosis, treatment or crisis care.';

export interface LegalText {
  title: string;
  sections: readonly { heading: string; body: string }[];
}

export const LEGAL_TEXTS = {
  terms: {
    title: 'Terms',
    sections: [
      { heading: 'What Stillstep is', body: DISCLAIMER },
      {
        heading: 'Using the cards',
        body: 'The cards are for your personal use. You’re welcome to share single cards, but not to copy or resell the library. An update may add, revise or retire cards.',
      },
      {
        heading: 'Premium',
        body: 'Premium is a monthly or annual subscription, sold and billed by your phone’s app store at the price shown before you buy. It renews automatically unless you cancel at least 24 hours before the current period ends.',
      },
      {
        heading: 'Canceling and refunds',
        body: 'Cancel any time in your store account; Premium lasts until the end of the period you paid for. Deleting the app or erasing your data does not cancel it. Refunds follow your store’s rules.',
      },
      {
        heading: 'Your data',
        body: 'What you save is yours and exists only on your phone, so we can’t recover it. Save a backup before you change phones.',
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'What stays on this phone',
        body: 'Your history, ratings, next steps, favorites, streak, reminders and settings. Stillstep has no account, server, analytics or ads, and keeps its data out of your phone’s cloud backup.',
      },
      {
        heading: 'What you choose to send',
        body: 'Sharing sends only the card image or the words you picked. A backup is a readable file, saved where you choose; if that is a cloud folder, its provider will hold a copy.',
      },
      {
        heading: 'Purchases',
        body: 'Your app store handles payment and tells Stillstep whether Premium is active. We receive sales reports from the store that don’t identify you.',
      },
      {
        heading: 'Reminders',
        body: 'Reminders are scheduled on this phone. They show a card’s text, never your own words, and can appear on your lock screen.',
      },
      {
        heading: 'Erasing',
        body: '“Erase all data” in Settings removes everything Stillstep has stored on this phone. Backup files you saved are yours to delete.',
      },
    ],
  },
} satisfies Record<string, LegalText>;

export type LegalTextId = keyof typeof LEGAL_TEXTS;
