import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { createContext, useEffect, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DEFAULT_RECORDS, type Settings } from '../storage/records';
import type { UserDataStore } from '../storage/userDataStore';
import { createPalette, type Palette } from '../theme/colors';
import { useRequiredContext } from './useRequiredContext';

interface Appearance extends Pick<Settings, 'fontSize' | 'cardFont'> {
  palette: Palette;
}

interface AppearanceProviderProps {
  /** Null until the stored settings are read; the defaults apply meanwhile. */
  store: UserDataStore | null;
  children: ReactNode;
}

const AppearanceContext = createContext<Appearance | null>(null);

const subscribeToNothing = () => () => undefined;

export function AppearanceProvider({ store, children }: AppearanceProviderProps): ReactNode {
  const { colorScheme, accent, fontSize, cardFont } = useSyncExternalStore(
    store?.subscribe ?? subscribeToNothing,
    () => (store?.getData() ?? DEFAULT_RECORDS).settings,
  );
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = colorScheme === 'system' ? systemScheme : colorScheme;
  const appearance = useMemo(
    () => ({ palette: createPalette(scheme, accent), fontSize, cardFont }),
    [scheme, accent, fontSize, cardFont],
  );

  const [windowColor] = appearance.palette.backdrop;
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(windowColor);
  }, [windowColor]);

  return (
    <AppearanceContext value={appearance}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </AppearanceContext>
  );
}

export function useAppearance(): Appearance {
  return useRequiredContext(AppearanceContext, 'AppearanceContext');
}
