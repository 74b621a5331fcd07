import { useEffect, type PropsWithChildren } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import type { Lifecycle } from '../../src/services/types';
import { COLORS } from './colors';
import { ControlButton } from './primitives';

interface PanelProps extends PropsWithChildren {
  title: string;
  lifecycle: Lifecycle;
  onClose: () => void;
}

/** A bottom sheet above the app. */
export function Panel({ title, lifecycle, onClose, children }: PanelProps): React.JSX.Element {
  useEffect(() => lifecycle.subscribeToBackButton(onClose), [lifecycle, onClose]);

  return (
    <SafeAreaProvider style={styles.overlay}>
      <Pressable aria-hidden onPress={onClose} style={styles.scrim} />
      <SafeAreaView role="dialog" aria-label={title} edges={['bottom']} style={styles.sheet}>
        <View style={styles.header}>
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          <ControlButton label="Close" onPress={onClose} />
        </View>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, backgroundColor: COLORS.scrim },
  scrim: { flex: 1 },
  sheet: { maxHeight: '85%', backgroundColor: COLORS.surface },
  header: { flexDirection: 'row', alignItems: 'center', padding: 16 },
  title: { flex: 1, color: COLORS.text, fontSize: 18, fontWeight: '700' },
  content: { gap: 24, padding: 16, paddingTop: 0 },
});
