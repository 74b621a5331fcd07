import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, layout } from '../theme/spacing';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';
import { useCloseScreen } from './useCloseScreen';

export function ScreenHeader({ title }: { title: string }): ReactNode {
  const closeScreen = useCloseScreen();
  return (
    <View style={[layout.column, styles.header]}>
      <IconButton
        label="Back"
        icon="chevron-left"
        size={26}
        onPress={closeScreen}
        style={styles.backButton}
      />
      <ThemedText role="heading" variant="heading" isCompact style={layout.shrink}>
        {title}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingBottom: GAP.medium },
  backButton: { marginLeft: -14 },
});
