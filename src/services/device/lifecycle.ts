import { AppState, BackHandler } from 'react-native';

import type { Lifecycle } from '../types';

export const lifecycle: Lifecycle = {
  isForeground: () => AppState.currentState === 'active',

  subscribeToForeground(listener) {
    let wasForeground = AppState.currentState === 'active';
    // iOS leaves the foreground in two steps, `inactive` and `background`. Report only the first.
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state === 'active';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },

  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
