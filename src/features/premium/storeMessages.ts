import { Refused } from '../../services/billing';

export const STORE_MESSAGES = {
  purchased: { isProblem: false, title: 'Premium is yours. Thank you.' },
  pending: {
    isProblem: false,
    title: 'Your purchase is waiting for approval',
    message: 'Premium will start as soon as the store confirms it.',
  },
  canceled: { isProblem: false, title: 'Purchase canceled', message: 'You weren’t charged.' },
  refused: {
    isProblem: true,
    title: 'The store declined the request',
    message: 'Nothing has changed. Check your store account and try again.',
  },
  offline: { isProblem: true, title: "Can't reach the store. Try again later." },
  restored: { isProblem: false, title: 'Premium is restored. Welcome back.' },
  nothingToRestore: {
    isProblem: false,
    title: 'Nothing to restore',
    message: 'This store account has no active Stillstep subscription.',
  },
} as const;

export type StoreOutcome = keyof typeof STORE_MESSAGES;

export function getErrorOutcome(error: unknown): StoreOutcome {
  return error instanceof Refused ? 'refused' : 'offline';
}
