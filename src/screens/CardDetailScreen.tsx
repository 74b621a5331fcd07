import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { InnerScreen } from '../components/InnerScreen';
import { Section } from '../components/Section';
import { Spinner } from '../components/Spinner';
import { useStore } from '../contexts/StoreContext';
import { useUserData } from '../contexts/useUserData';
import { findCard } from '../data/cardLibrary';
import { CardPanel } from '../features/cards/CardPanel';
import { getCardState } from '../features/cards/cardStates';
import { RETIRED_CARD_TEXT } from '../features/cards/CardSummary';
import { FavoriteButton } from '../features/cards/FavoriteButton';
import { applyRating } from '../features/cards/rating';
import { RatingBar } from '../features/cards/RatingBar';
import { ScanFailure } from '../features/history/ScanFailure';
import { useViewScan } from '../features/history/useViewScan';
import { ViewDates } from '../features/history/ViewDates';
import { CardSteps } from '../features/steps/CardSteps';
import type { CardView } from '../storage/records';

function CardDetail({ cardId }: { cardId: string }): ReactNode {
  const navigation = useNavigation();
  const store = useStore();
  const card = findCard(cardId);
  const rating = useUserData((data) => getCardState(data, cardId).lastRating);
  const seenCount = useUserData((data) => getCardState(data, cardId).seenCount);
  const { views, status, retry } = useViewScan(
    useCallback((view: CardView) => view.cardId === cardId, [cardId]),
  );
  // A rating also goes on the card's newest View, so it waits until that View is known.
  const canRate = views.length > 0 || seenCount === 0 || status === 'complete';

  return (
    <InnerScreen title="Card">
      {card ? (
        <>
          <CardPanel card={card}>
            <FavoriteButton cardId={cardId} showsText />
            <Button
              label="Share"
              variant="secondary"
              icon="share"
              isSmall
              onPress={() => navigation.navigate('Share', { cardId })}
            />
          </CardPanel>
          <Section title="Your rating">
            <RatingBar
              rating={rating}
              disabled={!canRate}
              onRate={(value) => store.update((data) => applyRating(data, card, value, views[0]))}
            />
          </Section>
        </>
      ) : (
        <Banner
          icon="archive"
          tone="accent"
          title={RETIRED_CARD_TEXT}
          message="It was retired in an update. Your ratings and steps stay in History."
        />
      )}
      <CardSteps card={card} views={views} />
      <ViewDates views={views} />
      {status === 'scanning' && <Spinner label="Looking through your history" />}
      {status === 'failed' && <ScanFailure onRetry={retry} />}
    </InnerScreen>
  );
}

export function CardDetailScreen({ route }: StaticScreenProps<{ cardId: string }>): ReactNode {
  // A reminder can change the parameter of an open screen; the key drops the old card's Views.
  return <CardDetail key={route.params.cardId} cardId={route.params.cardId} />;
}
