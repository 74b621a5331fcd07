import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useStore } from '../../contexts/StoreContext';
import type { CardView, StepStatus } from '../../storage/records';
import { GAP, layout, TOUCH_TARGET } from '../../theme/spacing';
import { setStepStatus } from './steps';

const STATUS_TEXTS: Record<StepStatus, string | null> = {
  open: null,
  done: 'Done',
  dismissed: 'Let go',
};

/** The step of `view`, which a tap marks as done or open. */
export function StepCheckbox({ view, date }: { view: CardView; date?: string }): ReactNode {
  const { palette } = useAppearance();
  const store = useStore();
  const isDone = view.stepStatus === 'done';
  const caption = [date, STATUS_TEXTS[view.stepStatus]].filter(Boolean).join(' · ');

  return (
    <Touchable
      label={`Step: ${view.nextStep}`}
      accessibilityHint={caption}
      role="checkbox"
      aria-checked={isDone}
      onPress={() => store.update((data) => setStepStatus(data, view, isDone ? 'open' : 'done'))}
      style={styles.step}
    >
      <Icon
        name={isDone ? 'check-circle' : 'circle'}
        color={isDone ? palette.accent : palette.secondaryText}
      />
      <View style={layout.fill}>
        <ThemedText variant="callout">{view.nextStep}</ThemedText>
        {caption !== '' && (
          <ThemedText variant="caption" tone="secondaryText">
            {caption}
          </ThemedText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  step: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.medium,
    paddingVertical: GAP.medium,
  },
});
