import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { Entrance } from '../../components/Entrance';
import { Horizon } from '../../components/Horizon';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useCalendar } from '../../contexts/CalendarContext';
import { useStore } from '../../contexts/StoreContext';
import type { CardView, Rating } from '../../storage/records';
import { getThemeGlow } from '../../theme/colors';
import { GAP, layout, TOUCH_TARGET } from '../../theme/spacing';
import { CardLabel } from '../cards/CardLabel';
import { CardText } from '../cards/CardText';
import { RatingBar } from '../cards/RatingBar';
import { ActionBar, type FeedLinks } from './ActionBar';
import { rateView } from './reflection';
import { TIMER_HINT, TimerHint } from './TimerHint';
import { TimerPlanet } from './TimerPlanet';
import { useCardSwipe } from './useCardSwipe';
import type { Display } from './useDisplayedCard';
import { useReflectionTimer } from './useReflectionTimer';

/** Layout rounding can make the text appear a point taller than its viewport. */
const OVERFLOW_TOLERANCE = 2;

/** Below this height, divided by the font scale, the note follows the text so as not to crop it. */
const PINNED_NOTE_MIN_HEIGHT = 780;

interface CardStageProps {
  display: Display;
  view: CardView | undefined;
  /** Shown below the card. */
  note: ReactNode;
  links: FeedLinks;
  onNextCard: () => void;
}

/** The Feed below its header: the timer, the card and the controls on the horizon. */
export function CardStage({ display, view, note, links, onNextCard }: CardStageProps): ReactNode {
  const { card, origin } = display;
  const store = useStore();
  const { getTimestamp } = useCalendar();
  const timer = useReflectionTimer(display, view?.isCompleted ?? false);
  useAnnouncement(card.text);

  const [blockedSwipes, setBlockedSwipes] = useState({ viewId: origin.id, count: 0 });
  const blockedSwipeCount = blockedSwipes.viewId === origin.id ? blockedSwipes.count : 0;
  const { createGesture, cardStyle } = useCardSwipe(origin.id, timer.isFinished, () => {
    if (timer.isFinished) return onNextCard();
    setBlockedSwipes({ viewId: origin.id, count: blockedSwipeCount + 1 });
    AccessibilityInfo.announceForAccessibility(TIMER_HINT);
  });

  // While the text overflows, a drag on it scrolls, and only a swipe from the horizon advances.
  const [viewportHeight, setViewportHeight] = useState(0);
  const [textHeight, setTextHeight] = useState(0);
  const isOverflowing = textHeight > viewportHeight + OVERFLOW_TOLERANCE;
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    if (isOverflowing) scrollView.current?.flashScrollIndicators();
  }, [isOverflowing, origin]);

  const { height: windowHeight, fontScale } = useWindowDimensions();
  const isNoteInline = windowHeight / fontScale < PINNED_NOTE_MIN_HEIGHT;

  function rateCard(rating: Rating): void {
    store.update((data) => rateView(data, origin, card, rating, getTimestamp().localDate));
  }

  return (
    <>
      <GestureDetector gesture={createGesture('card-swipe').enabled(!isOverflowing)}>
        <View collapsable={false} style={styles.stage}>
          <View style={layout.fill}>
            <TimerPlanet display={display} timer={timer} />
            <Animated.View style={[layout.shrink, cardStyle]}>
              <ScrollView
                key={origin.id}
                ref={scrollView}
                scrollEnabled={isOverflowing}
                persistentScrollbar
                onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
                onContentSizeChange={(_width, height) => setTextHeight(height)}
              >
                <Entrance distance={0} style={[layout.column, styles.card]}>
                  <CardLabel card={card} showsType />
                  <CardText text={card.text} isCentered />
                </Entrance>
                {isNoteInline && note}
              </ScrollView>
            </Animated.View>
          </View>
          {!isNoteInline && note}
          <View style={[layout.centered, styles.nextCard]}>
            {timer.isFinished && (
              <Entrance>
                <Button
                  label="Next card"
                  variant="plain"
                  icon="chevrons-up"
                  isSmall
                  onPress={onNextCard}
                />
              </Entrance>
            )}
          </View>
        </View>
      </GestureDetector>
      <GestureDetector gesture={createGesture('horizon-swipe')}>
        <View collapsable={false}>
          <Horizon color={getThemeGlow(card.themeId)}>
            <Entrance key={String(timer.isFinished)} style={styles.prompt}>
              {timer.isFinished ? (
                <RatingBar rating={view?.rating ?? null} onRate={rateCard} />
              ) : (
                <TimerHint
                  remainingSeconds={timer.remainingSeconds}
                  blockedSwipeCount={blockedSwipeCount}
                />
              )}
            </Entrance>
            <ActionBar display={display} view={view} links={links} />
          </Horizon>
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  // Above the horizon's glow, which reaches up behind the text.
  stage: { flex: 1, zIndex: 1 },
  card: { alignItems: 'center', gap: GAP.large, paddingBottom: GAP.tiny },
  nextCard: { height: TOUCH_TARGET },
  prompt: { minHeight: 78, justifyContent: 'center', gap: 2, marginBottom: GAP.medium },
});
