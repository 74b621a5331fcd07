import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Surface } from '../../components/Surface';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppearance } from '../../contexts/AppearanceContext';
import { GAP, layout, RADIUS, TOUCH_TARGET } from '../../theme/spacing';
import { selectAllWords, selectWord, type Word, type WordRange } from './wordRange';

interface TextComposerProps {
  words: readonly Word[];
  range: WordRange;
  onChange: (range: WordRange) => void;
}

/** `Text` reports no selection on a phone, so the user taps the first word and the last. */
export function TextComposer({ words, range, onChange }: TextComposerProps): ReactNode {
  const { palette } = useAppearance();
  const isWholeText = range.firstIndex === 0 && range.lastIndex === words.length - 1;
  const instruction = range.isAwaitingEnd
    ? 'Now tap the last word you want.'
    : 'To share a part, tap its first word, then its last.';
  useAnnouncement(instruction);

  return (
    <View style={layout.stack}>
      <ThemedText variant="callout" tone="secondaryText" isCentered>
        {instruction}
      </ThemedText>
      <Surface style={styles.words}>
        {words.map((word, index) => {
          const isSelected = index >= range.firstIndex && index <= range.lastIndex;
          return (
            <Touchable
              key={word.offset}
              label={word.text}
              aria-selected={isSelected}
              onPress={() => onChange(selectWord(range, index))}
              style={styles.target}
            >
              <View
                style={[styles.word, { backgroundColor: isSelected ? palette.accent : undefined }]}
              >
                <ThemedText
                  variant="prompt"
                  tone={isSelected ? 'onAccent' : 'secondaryText'}
                  isCentered
                  isCompact
                >
                  {word.text}
                </ThemedText>
              </View>
            </Touchable>
          );
        })}
      </Surface>
      {!isWholeText && (
        <Button
          label="Select all"
          variant="link"
          isSmall
          onPress={() => onChange(selectAllWords(words))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    borderRadius: RADIUS.hero,
  },
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center', padding: 2 },
  word: { paddingHorizontal: GAP.small, paddingVertical: GAP.tiny, borderRadius: 10 },
});
