import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppearance } from '../contexts/AppearanceContext';
import { useServices } from '../contexts/ServicesContext';
import { useStore } from '../contexts/StoreContext';
import { useUserData } from '../contexts/useUserData';
import { AppearanceScreen } from '../screens/AppearanceScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { CardDetailScreen } from '../screens/CardDetailScreen';
import { FeedScreen } from '../screens/FeedScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { LegalScreen } from '../screens/LegalScreen';
import { LookBackScreen } from '../screens/LookBackScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PremiumScreen } from '../screens/PremiumScreen';
import { ReminderEditorScreen } from '../screens/ReminderEditorScreen';
import { RemindersScreen } from '../screens/RemindersScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShareScreen } from '../screens/ShareScreen';
import { ThemesScreen } from '../screens/ThemesScreen';
import type { RouteParams } from './routes';
import { createScreenOptions } from './screenOptions';

const Stack = createStackNavigator<RouteParams>();

export function RootNavigator(): ReactNode {
  const { notifier } = useServices();
  const { palette } = useAppearance();
  const store = useStore();
  const isOnboarded = useUserData((data) => data.settings.onboarded);
  const isMotionReduced = useReducedMotion();
  const navigation = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !isOnboarded) return;
    // The Feed's route keeps its key, and with it the card and timer on screen.
    function showCardAboveFeed(cardId: string): void {
      const feedKey = navigation.getRootState()?.routes[0]?.key;
      navigation.reset({
        index: 1,
        routes: [
          { name: 'Feed', key: feedKey },
          { name: 'CardDetail', params: { cardId } },
        ],
      });
    }
    const draft = store.getData().stepDraft;
    if (draft?.source === 'detail') showCardAboveFeed(draft.view.cardId);
    return notifier.subscribeToTaps(showCardAboveFeed);
  }, [isReady, isOnboarded, navigation, notifier, store]);

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: palette.backdrop[0] },
    }),
    [palette],
  );

  return (
    <NavigationContainer ref={navigation} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={createScreenOptions(isMotionReduced)}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Feed" component={FeedScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="CardDetail" component={CardDetailScreen} />
            <Stack.Screen name="LookBack" component={LookBackScreen} />
            <Stack.Screen name="Share" component={ShareScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Themes" component={ThemesScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
            <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
            <Stack.Screen name="Appearance" component={AppearanceScreen} />
            <Stack.Screen name="Premium" component={PremiumScreen} />
            <Stack.Screen name="Legal" component={LegalScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
