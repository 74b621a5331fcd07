import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { InnerScreen } from '../components/InnerScreen';
import { useCloseScreen } from '../components/useCloseScreen';
import { useUserData } from '../contexts/useUserData';
import { ScanFailure } from '../features/history/ScanFailure';
import { useViewScan } from '../features/history/useViewScan';
import { MonthCalendar } from '../features/progress/MonthCalendar';
import { MostHelpfulLists } from '../features/progress/MostHelpfulLists';
import { ProgressStats } from '../features/progress/ProgressStats';
import { hasDoneStep } from '../features/steps/steps';
import { layout } from '../theme/spacing';

export function LookBackScreen(): ReactNode {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const hasActiveDay = useUserData((data) => data.activeMonths.length > 0);
  const doneSteps = useViewScan(hasDoneStep);

  if (!hasActiveDay) {
    return (
      <InnerScreen title="Look back">
        <EmptyState
          icon="sunrise"
          title="It starts with one card"
          message="The days you pause, the steps you take and the cards that help will gather here."
        >
          <Button label="Back to your card" onPress={closeScreen} />
        </EmptyState>
      </InnerScreen>
    );
  }

  return (
    <InnerScreen title="Look back">
      <View style={layout.stack}>
        <ProgressStats
          doneStepCount={doneSteps.status === 'complete' ? doneSteps.views.length : null}
        />
        {doneSteps.status === 'failed' && <ScanFailure onRetry={doneSteps.retry} />}
        <MonthCalendar />
      </View>
      <MostHelpfulLists onOpenCard={(cardId) => navigation.navigate('CardDetail', { cardId })} />
    </InnerScreen>
  );
}
