import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { findCard } from '../data/cardLibrary';
import { ShareComposer } from '../features/share/ShareComposer';

export function ShareScreen({ route }: StaticScreenProps<{ cardId: string }>): ReactNode {
  const card = findCard(route.params.cardId);
  if (!card)
    throw new Error(`Cannot share cardId "${route.params.cardId}": it is not in the library.`);
  return <ShareComposer card={card} />;
}
