import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '../contexts/AppearanceContext';
import { useBackButton } from '../contexts/useBackButton';
import { EXIT_DURATION_MS } from '../theme/motion';
import { GAP, GUTTER, layout, MAX_COLUMN_WIDTH, RADIUS } from '../theme/spacing';
import { Entrance } from './Entrance';
import { getSurfaceStyle } from './Surface';
import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

interface SheetProps {
  title: string;
  /** Centered and narrower, in place of resting on the bottom edge or the keyboard. */
  isDialog?: boolean;
  /** Runs for the back button, a tap outside and the screen reader's escape gesture. */
  onClose: () => void;
  /** Stays visible while `children` scroll, above the keyboard too. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Render it as the `overlay` of a `Screen` or an `OverlayHost`. */
export function Sheet({ title, isDialog, onClose, footer, children }: SheetProps): ReactNode {
  const { palette } = useAppearance();
  const insets = useSafeAreaInsets();
  useBackButton(onClose, true);
  useAnnouncement(title);

  return (
    <Animated.View
      exiting={FadeOut.duration(EXIT_DURATION_MS)}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Entrance distance={0} style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}>
        <Pressable aria-hidden accessible={false} onPress={onClose} style={layout.fill} />
      </Entrance>
      {/* The keyboard covers the bottom inset, so the offset takes it out of the padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.passThrough}
      >
        <View
          style={[
            styles.passThrough,
            styles.frame,
            { marginTop: insets.top, marginBottom: insets.bottom },
            isDialog && layout.centered,
          ]}
        >
          <Entrance
            role="dialog"
            aria-label={title}
            distance={2 * GAP.large}
            style={[
              getSurfaceStyle(palette),
              styles.panel,
              { backgroundColor: palette.sheet },
              isDialog && styles.dialog,
            ]}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              <ThemedText role="heading" variant="subheading" isCompact>
                {title}
              </ThemedText>
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Entrance>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  passThrough: { flex: 1, pointerEvents: 'box-none' },
  frame: { alignItems: 'center', justifyContent: 'flex-end', padding: GAP.medium },
  panel: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    flexShrink: 1,
    paddingVertical: GUTTER,
    gap: GAP.medium,
    borderRadius: RADIUS.hero,
  },
  dialog: { maxWidth: 350 },
  content: { paddingHorizontal: GUTTER, gap: GAP.medium },
  footer: { paddingHorizontal: GUTTER, gap: GAP.small },
});
