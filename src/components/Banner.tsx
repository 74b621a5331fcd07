import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../contexts/AppearanceContext';
import type { IconName } from '../theme/icons';
import { GAP, layout } from '../theme/spacing';
import { MAX_FONT_SCALE } from '../theme/typography';
import { Button } from './Button';
import { Icon } from './Icon';
import { Surface } from './Surface';
import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  icon: IconName;
  tone: 'accent' | 'warning';
  title: string;
  message?: string;
  actions?: readonly { label: string; onPress: () => void }[];
}

export function Banner({ icon, tone, title, message, actions = [] }: BannerProps): ReactNode {
  const { palette } = useAppearance();
  useAnnouncement(title);
  return (
    <Surface
      style={[
        styles.banner,
        { borderColor: palette[tone] },
        actions.length > 0 && styles.withActions,
      ]}
    >
      <Icon name={icon} size={22} color={palette[tone]} />
      <View style={[layout.fill, styles.content]}>
        <ThemedText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE.row}>
          {title}
        </ThemedText>
        {message && (
          <ThemedText
            variant="callout"
            tone="secondaryText"
            maxFontSizeMultiplier={MAX_FONT_SCALE.row}
          >
            {message}
          </ThemedText>
        )}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="link" isSmall style={styles.action} {...action} />
            ))}
          </View>
        )}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: GAP.medium },
  withActions: { paddingBottom: GAP.tiny },
  content: { gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP.section },
  action: { paddingHorizontal: 0, borderWidth: 0 },
});
