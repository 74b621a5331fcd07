import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { useAppearance } from '../../contexts/AppearanceContext';
import { layout, RADIUS, TOUCH_TARGET } from '../../theme/spacing';
import type { Situation } from './situations';

interface SituationControlProps {
  situation: Situation | null;
  onOpen: () => void;
  onClear: () => void;
}

export function SituationControl({ situation, onOpen, onClear }: SituationControlProps): ReactNode {
  const { palette } = useAppearance();
  if (!situation) {
    return (
      <Button
        label="Right now"
        variant="secondary"
        trailingIcon="chevron-down"
        isSmall
        onPress={onOpen}
      />
    );
  }
  return (
    <View style={[styles.pill, { backgroundColor: palette.accent }]}>
      <Touchable
        label="Right now"
        aria-valuetext={situation.name}
        onPress={onOpen}
        style={styles.name}
      >
        <ThemedText variant="control" tone="onAccent" isCompact numberOfLines={1}>
          {situation.name}
        </ThemedText>
      </Touchable>
      <Touchable
        label={`Clear ${situation.name}`}
        onPress={onClear}
        style={[layout.centered, styles.clear]}
      >
        <Icon name="x" size={18} color={palette.onAccent} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '58%', flexDirection: 'row', borderRadius: RADIUS.pill },
  name: { flexShrink: 1, minWidth: TOUCH_TARGET, justifyContent: 'center', paddingLeft: 14 },
  clear: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
