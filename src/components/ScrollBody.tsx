import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, layout } from '../theme/spacing';

interface ScrollBodyProps {
  /** Stays below the content, clear of the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScrollBody({ footer, children }: ScrollBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
        contentContainerStyle={[
          layout.column,
          styles.content,
          { paddingBottom: GAP.large + (footer ? 0 : insets.bottom) },
        ]}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={[layout.column, styles.footer, { paddingBottom: insets.bottom + GAP.medium }]}>
          {footer}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP.section, paddingTop: GAP.tiny },
  footer: { paddingTop: GAP.small, gap: GAP.tiny },
});
