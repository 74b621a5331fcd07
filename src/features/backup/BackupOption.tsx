import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Surface } from '../../components/Surface';
import { ThemedText } from '../../components/ThemedText';
import { useAppearance } from '../../contexts/AppearanceContext';
import type { IconName } from '../../theme/icons';
import { GAP, GUTTER, layout, RADIUS } from '../../theme/spacing';

interface BackupOptionProps {
  icon: IconName;
  title: string;
  description: string;
  /** The option's button. */
  children: ReactNode;
}

export function BackupOption({ icon, title, description, children }: BackupOptionProps): ReactNode {
  const { palette } = useAppearance();
  return (
    <Surface style={styles.option}>
      <View style={[layout.row, layout.stack]}>
        <Icon name={icon} size={22} color={palette.accent} />
        <ThemedText role="heading" variant="prompt" style={layout.fill}>
          {title}
        </ThemedText>
      </View>
      <ThemedText variant="callout" tone="secondaryText" style={styles.description}>
        {description}
      </ThemedText>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  option: { padding: GUTTER, gap: GAP.small, borderRadius: RADIUS.hero },
  description: { marginBottom: GAP.small },
});
