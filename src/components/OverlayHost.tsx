import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../theme/spacing';

interface OverlayHostProps {
  /** A sheet or dialog. While it is truthy, screen readers skip `children`. */
  overlay: ReactNode;
  children: ReactNode;
}

/** Used in place of `Modal`, of which iOS presents only one at a time and which covers toasts. */
export function OverlayHost({ overlay, children }: OverlayHostProps): ReactNode {
  return (
    <View style={layout.fill}>
      <View aria-hidden={Boolean(overlay)} collapsable={false} style={layout.fill}>
        {children}
      </View>
      {overlay}
    </View>
  );
}
