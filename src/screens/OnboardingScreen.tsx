import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { useServices } from '../contexts/ServicesContext';
import { useStore } from '../contexts/StoreContext';
import { useBackButton } from '../contexts/useBackButton';
import type { ThemeId } from '../data/themes';
import { completeOnboarding } from '../features/onboarding/completeOnboarding';
import { FinalStep } from '../features/onboarding/FinalStep';
import { ThemeStep } from '../features/onboarding/ThemeStep';
import { TutorialFooter } from '../features/onboarding/TutorialFooter';
import { TutorialPanel, TUTORIALS } from '../features/onboarding/TutorialPanel';
import { useNotificationPermission } from '../features/reminders/PermissionContext';
import { createReminder } from '../features/reminders/reminders';
import type { TimeOfDay } from '../services/types';
import { GAP, layout, TOUCH_TARGET } from '../theme/spacing';

const THEME_STEP_INDEX = TUTORIALS.length;
const FINAL_STEP_INDEX = THEME_STEP_INDEX + 1;
const SWIPE_DISTANCE = 40;

export function OnboardingScreen(): ReactNode {
  const store = useStore();
  const { random } = useServices();
  const { requestPermission } = useNotificationPermission();
  const [stepIndex, setStepIndex] = useState(0);
  const [themeIds, setThemeIds] = useState<readonly ThemeId[]>([]);
  const tutorial = TUTORIALS[stepIndex];

  const showNextStep = (): void => setStepIndex(stepIndex + 1);
  const showPreviousStep = (): void => setStepIndex(Math.max(0, stepIndex - 1));
  useBackButton(showPreviousStep, stepIndex > 0);

  const swipe = Gesture.Pan()
    .withTestId('tutorial-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }, isSuccessful) => {
      if (!isSuccessful) return;
      if (translationX < 0) showNextStep();
      else showPreviousStep();
    });

  function finishOnboarding(reminderTime: TimeOfDay | null): void {
    const reminder = reminderTime && createReminder(random.createId(), reminderTime);
    store.update((data) => completeOnboarding(data, themeIds, reminder));
    if (reminder) requestPermission();
  }

  return (
    <Screen hasCornerPlanet={stepIndex === THEME_STEP_INDEX}>
      <View style={[layout.column, styles.header]}>
        <View>
          {stepIndex > 0 && (
            <IconButton label="Back" icon="chevron-left" size={26} onPress={showPreviousStep} />
          )}
        </View>
        {tutorial && (
          <Button
            label="Skip"
            variant="plain"
            isSmall
            onPress={() => setStepIndex(THEME_STEP_INDEX)}
          />
        )}
      </View>
      {tutorial && (
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <View collapsable={false} style={layout.fill}>
            <TutorialPanel tutorial={tutorial} />
            <TutorialFooter
              color={tutorial.color}
              stepIndex={stepIndex}
              stepCount={FINAL_STEP_INDEX + 1}
              onContinue={showNextStep}
            />
          </View>
        </GestureDetector>
      )}
      {stepIndex === THEME_STEP_INDEX && (
        <ThemeStep themeIds={themeIds} onChange={setThemeIds} onContinue={showNextStep} />
      )}
      {stepIndex === FINAL_STEP_INDEX && <FinalStep onFinish={finishOnboarding} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: GAP.small,
  },
});
