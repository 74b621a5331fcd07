import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '../components/Screen';
import { Spinner } from '../components/Spinner';
import { layout } from '../theme/spacing';

export function LoadingScreen({ label }: { label: string }): ReactNode {
  return (
    <Screen>
      <View style={[layout.fill, layout.centered]}>
        <Spinner label={label} />
      </View>
    </Screen>
  );
}
