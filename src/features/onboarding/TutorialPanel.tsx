import type { ComponentType, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Stars } from '../../components/artwork/Stars';
import { Entrance } from '../../components/Entrance';
import { ThemedText } from '../../components/ThemedText';
import { useAppearance } from '../../contexts/AppearanceContext';
import { getThemeGlow } from '../../theme/colors';
import { GAP, layout } from '../../theme/spacing';
import { PauseArtwork, RateArtwork, StepArtwork, type ArtworkProps } from './TutorialArtwork';

export interface Tutorial {
  titlePrefix: string;
  titleKeyword: string;
  body: string;
  color: string;
  Artwork: ComponentType<ArtworkProps>;
}

export const TUTORIALS: readonly Tutorial[] = [
  {
    titlePrefix: 'First,',
    titleKeyword: 'pause',
    body: 'One card at a time. A short timer keeps it in front of you long enough to land.',
    color: getThemeGlow('self-compassion'),
    Artwork: PauseArtwork,
  },
  {
    titlePrefix: 'Then',
    titleKeyword: 'rate it',
    body: 'From −3 to +3. You’ll see more of what helps, and less of what doesn’t.',
    color: getThemeGlow('focus'),
    Artwork: RateArtwork,
  },
  {
    titlePrefix: 'Choose',
    titleKeyword: 'a step',
    body: 'Note one small thing to do next, or swipe up for another card.',
    color: getThemeGlow('confidence'),
    Artwork: StepArtwork,
  },
];

export function TutorialPanel({ tutorial }: { tutorial: Tutorial }): ReactNode {
  const { titlePrefix, titleKeyword, body, color, Artwork } = tutorial;
  const { palette } = useAppearance();
  const { width, height } = useWindowDimensions();
  const size = Math.round(Math.min(width * 0.8, height * 0.38));

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      <View aria-hidden style={layout.centered}>
        <Stars color={palette.star} count={44} seed={5} />
        <Entrance key={titleKeyword} distance={0} style={{ width: size, height: size }}>
          <Artwork color={color} size={size} />
        </Entrance>
      </View>
      <Entrance key={titleKeyword} style={[layout.column, layout.stack]}>
        <ThemedText role="heading" variant="display" isCentered isCompact>
          {`${titlePrefix} `}
          <ThemedText variant="display" tone="accent" isCompact>
            {titleKeyword}
          </ThemedText>
        </ThemedText>
        <ThemedText tone="secondaryText" isCentered>
          {body}
        </ThemedText>
      </Entrance>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, zIndex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: GAP.section, paddingBottom: '10%' },
});
