import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../components/Screen';
import type { FeedLinks } from '../features/feed/ActionBar';
import { CardStage } from '../features/feed/CardStage';
import { EmptyFeed } from '../features/feed/EmptyFeed';
import { FeedNote } from '../features/feed/FeedNote';
import { SituationControl } from '../features/feed/SituationControl';
import type { Situation } from '../features/feed/situations';
import { SituationSheet } from '../features/feed/SituationSheet';
import { useDisplayedCard } from '../features/feed/useDisplayedCard';
import { useFeedNote } from '../features/feed/useFeedNote';
import { useVisit } from '../features/feed/useVisit';
import { ProgressPill } from '../features/progress/ProgressPill';
import { layout } from '../theme/spacing';
import type { Timestamp } from '../utils/localDate';

export function FeedScreen(): ReactNode {
  const navigation = useNavigation();
  const visit = useVisit();
  const [choice, setChoice] = useState<{ visit: Timestamp; situation: Situation } | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const situation = choice?.visit === visit ? choice.situation : null;
  const { display, view, showNextCard } = useDisplayedCard(situation, visit);
  const note = useFeedNote(visit);

  const links: FeedLinks = {
    onOpenShare: (cardId) => navigation.navigate('Share', { cardId }),
    onOpenHistory: () => navigation.navigate('History'),
    onOpenSettings: () => navigation.navigate('Settings'),
  };

  // A reminder can open a screen above the sheet, which must then leave the back button to it.
  const isFocused = useIsFocused();
  const situationSheet = isChoosing && isFocused && (
    <SituationSheet
      selected={situation}
      onSelect={(selected) => {
        setChoice({ visit, situation: selected });
        setIsChoosing(false);
      }}
      onClose={() => setIsChoosing(false)}
    />
  );

  return (
    <Screen overlay={situationSheet}>
      <View style={[layout.column, layout.row, styles.header]}>
        <ProgressPill onPress={() => navigation.navigate('LookBack')} />
        <SituationControl
          situation={situation}
          onOpen={() => setIsChoosing(true)}
          onClear={() => setChoice(null)}
        />
      </View>
      {display ? (
        <CardStage
          display={display}
          view={view}
          note={note.content && <FeedNote content={note.content} onDismiss={note.dismiss} />}
          links={links}
          onNextCard={showNextCard}
        />
      ) : (
        <EmptyFeed
          situation={situation}
          links={links}
          onOpenThemes={() => navigation.navigate('Themes')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { justifyContent: 'space-between', zIndex: 2 } });
