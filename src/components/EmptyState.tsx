import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../contexts/AppearanceContext';
import type { IconName } from '../theme/icons';
import { GAP, layout } from '../theme/spacing';
import { Planet } from './artwork/Planet';
import { Stars } from './artwork/Stars';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const { palette } = useAppearance();
  return (
    <View style={[layout.centered, styles.container]}>
      <View style={[layout.centered, styles.artwork]}>
        <Stars color={palette.star} count={18} seed={3} />
        <Planet color={palette.accentGlow} size={150} />
        <View style={[layout.decoration, layout.centered]}>
          <Icon name={icon} size={28} />
        </View>
      </View>
      <ThemedText role="heading" variant="subheading" isCentered>
        {title}
      </ThemedText>
      <ThemedText tone="secondaryText" isCentered style={styles.message}>
        {message}
      </ThemedText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: GAP.small, paddingBottom: GAP.section },
  artwork: { alignSelf: 'stretch' },
  message: { maxWidth: 320 },
  actions: { minWidth: 220, marginTop: GAP.medium, gap: GAP.tiny },
});
