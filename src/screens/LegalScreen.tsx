import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InnerScreen } from '../components/InnerScreen';
import { ThemedText } from '../components/ThemedText';
import { LEGAL_TEXTS, type LegalTextId } from '../data/legalTexts';
import { GAP } from '../theme/spacing';

export function LegalScreen({ route }: StaticScreenProps<{ textId: LegalTextId }>): ReactNode {
  const { title, sections } = LEGAL_TEXTS[route.params.textId];
  return (
    <InnerScreen title={title}>
      {sections.map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <ThemedText role="heading" variant="prompt">
            {heading}
          </ThemedText>
          <ThemedText tone="secondaryText">{body}</ThemedText>
        </View>
      ))}
    </InnerScreen>
  );
}

const styles = StyleSheet.create({ section: { gap: GAP.tiny } });
