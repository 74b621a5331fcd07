import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { Suspense, use } from 'react';

import { App } from '../App';
import { DevControls } from './controls/DevControls';
import { createDevEnvironment } from './environment';

// App hides the splash screen when its first screen is ready.
void SplashScreen.preventAutoHideAsync();

const environmentPromise = createDevEnvironment();

function DevApp(): React.JSX.Element {
  const environment = use(environmentPromise);
  return (
    <>
      <App services={environment.services} />
      {environment.host.overlay}
      <DevControls environment={environment} />
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
