import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '../contexts/AppearanceContext';
import { ToastContext, type ShowToast, type ToastAction } from '../contexts/ToastContext';
import { GAP, GUTTER, layout, MAX_COLUMN_WIDTH, RADIUS } from '../theme/spacing';
import { MAX_FONT_SCALE } from '../theme/typography';
import { Button } from './Button';
import { Entrance } from './Entrance';
import { ThemedText } from './ThemedText';

const DURATION_MS = { message: 5000, withAction: 8000 } as const;

/** Clears the Feed's floating bar and a screen's footer button. */
const BOTTOM_OFFSET = 84;

interface Toast {
  message: string;
  action?: ToastAction;
}

function ToastView({ toast, onClose }: { toast: Toast; onClose: () => void }): ReactNode {
  const { palette } = useAppearance();
  const insets = useSafeAreaInsets();
  const { message, action } = toast;
  return (
    <Entrance
      role="alert"
      style={[
        layout.row,
        styles.toast,
        {
          backgroundColor: palette.sheet,
          borderColor: palette.accent,
          boxShadow: palette.shadow,
        },
        { marginBottom: insets.bottom + BOTTOM_OFFSET, pointerEvents: action ? 'auto' : 'none' },
      ]}
    >
      <ThemedText
        variant="callout"
        maxFontSizeMultiplier={MAX_FONT_SCALE.row}
        style={styles.message}
      >
        {message}
      </ThemedText>
      {action && (
        <Button
          label={action.label}
          variant="link"
          isSmall
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      )}
    </Entrance>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((message, action) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, action });
  }, []);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.action ? DURATION_MS.withAction : DURATION_MS.message;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {/* Always mounted, because it learns the keyboard's height only from events. */}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.frame]}>
        {toast && <ToastView key={toast.message} toast={toast} onClose={() => setToast(null)} />}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: MAX_COLUMN_WIDTH - 2 * GUTTER,
    paddingHorizontal: GAP.small,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
  },
  message: { flexShrink: 1, paddingVertical: 14, paddingHorizontal: 10 },
});
