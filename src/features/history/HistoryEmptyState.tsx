import type { ComponentProps, ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import type { HistoryFilter } from './historyFilter';

type Content = ComponentProps<typeof EmptyState>;

const FILTER_CONTENT: Record<HistoryFilter['kind'], Content> = {
  all: { icon: 'clock', title: 'A quiet start', message: 'Cards you reflect on will appear here.' },
  favorites: {
    icon: 'heart',
    title: 'No favorites yet',
    message: 'Tap the heart on a card you want to keep close.',
  },
  helpful: {
    icon: 'sun',
    title: 'Nothing at +2 yet',
    message: 'Cards you rate +2 or +3 will appear here.',
  },
  theme: {
    icon: 'grid',
    title: 'None in this theme yet',
    message: 'Pick another theme, or come back after a few more cards.',
  },
  steps: {
    icon: 'edit-3',
    title: 'No steps yet',
    message: 'Tap “Next step” on a card to note one small thing to do.',
  },
};

const SEARCH_CONTENT: Content = {
  icon: 'search',
  title: 'Nothing found',
  message: 'Try fewer words, or another filter.',
};

export function HistoryEmptyState({
  filter,
  query,
}: {
  filter: HistoryFilter;
  query: string;
}): ReactNode {
  return <EmptyState {...(query.trim() ? SEARCH_CONTENT : FILTER_CONTENT[filter.kind])} />;
}
