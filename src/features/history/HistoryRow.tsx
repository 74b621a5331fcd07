import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../components/Icon';
import { getSurfaceStyle } from '../../components/Surface';
import { Touchable } from '../../components/Touchable';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useCalendar } from '../../contexts/CalendarContext';
import { findCard } from '../../data/cardLibrary';
import type { CardView } from '../../storage/records';
import { QUICK_TIMING } from '../../theme/motion';
import { GAP, layout, MAX_COLUMN_WIDTH, RADIUS } from '../../theme/spacing';
import { formatTime } from '../../utils/format';
import { CardSummary, describeCardSummary } from '../cards/CardSummary';
import { StepCheckbox } from '../steps/StepCheckbox';

const ACTIVATION_DISTANCE = 14;
const DELETE_DISTANCE = 110;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface HistoryRowProps {
  view: CardView;
  onOpenCard: (cardId: string) => void;
  onDelete: (view: CardView) => void;
}

export const HistoryRow = memo(function HistoryRow({
  view,
  onOpenCard,
  onDelete,
}: HistoryRowProps): ReactNode {
  const { palette } = useAppearance();
  const { uses24HourClock } = useCalendar();
  const offset = useSharedValue(0);
  const deleteRow = (): void => onDelete(view);

  const swipe = Gesture.Pan()
    .withTestId(`row-swipe-${view.id}`)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      offset.set(Math.min(0, translationX));
    })
    .onEnd(({ translationX }, isSuccessful) => {
      const isDeleted = isSuccessful && translationX < -DELETE_DISTANCE;
      offset.set(withTiming(isDeleted ? -MAX_COLUMN_WIDTH : 0, QUICK_TIMING));
      if (isDeleted) scheduleOnRN(deleteRow);
    });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const deleteHintStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, (2 * -offset.get()) / DELETE_DISTANCE - 1)),
  }));

  const summary = {
    card: findCard(view.cardId),
    rating: view.rating,
    time: formatTime(view.localMinutes, uses24HourClock),
  };

  return (
    <View testID="history-row">
      <Animated.View style={[layout.decoration, styles.deleteHint, deleteHintStyle]}>
        <Icon name="trash-2" size={22} color={palette.destructive} />
      </Animated.View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[getSurfaceStyle(palette), styles.row, rowStyle]}>
          <Touchable
            label={describeCardSummary(summary)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' && deleteRow()
            }
            // A row that is still displaced was swiped, not tapped.
            onPress={() => offset.get() === 0 && onOpenCard(view.cardId)}
          >
            <CardSummary {...summary} />
          </Touchable>
          {view.nextStep !== null && (
            <View style={[styles.step, { borderTopColor: palette.border }]}>
              <StepCheckbox view={view} />
            </View>
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { borderRadius: RADIUS.card },
  deleteHint: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: GAP.section },
  step: { marginHorizontal: GAP.large, borderTopWidth: 1 },
});
