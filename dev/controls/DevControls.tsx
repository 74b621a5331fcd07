import { useCallback } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { DevEnvironment } from '../environment';
import { useObservable } from '../observable';
import { ClockControls } from './ClockControls';
import { COLORS } from './colors';
import { DataControls } from './DataControls';
import { FailureControls } from './FailureControls';
import { Panel } from './Panel';
import { StoreControls } from './StoreControls';

const TITLE = 'Development controls';
const HANDLE_HEIGHT = 56;

export function DevControls({
  environment,
}: {
  environment: DevEnvironment;
}): React.JSX.Element | null {
  const { host, services, areControlsOpen } = environment;
  const isOpen = useObservable(areControlsOpen);
  const closeControls = useCallback(() => areControlsOpen.setValue(false), [areControlsOpen]);

  if (isOpen) {
    return (
      <Panel title={TITLE} lifecycle={services.lifecycle} onClose={closeControls}>
        <DataControls {...environment} />
        <ClockControls {...environment} />
        <StoreControls {...environment} />
        <host.NotificationControls closeControls={closeControls} />
        <FailureControls {...environment} />
      </Panel>
    );
  }
  if (host.isHandleHidden) return null;
  return (
    <Pressable
      role="button"
      aria-label={TITLE}
      onPress={() => areControlsOpen.setValue(true)}
      style={styles.handle}
    >
      <View style={styles.handleBar} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // Narrower than the app's gutter, so that it covers no control.
  handle: {
    position: 'absolute',
    top: '50%',
    left: 0,
    width: 16,
    height: HANDLE_HEIGHT,
    marginTop: -HANDLE_HEIGHT / 2,
  },
  handleBar: {
    flex: 1,
    width: 6,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: COLORS.handle,
  },
});
