import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Horizon } from '../../components/Horizon';
import { useAppearance } from '../../contexts/AppearanceContext';
import { GAP, layout, RADIUS } from '../../theme/spacing';

interface TutorialFooterProps {
  color: string;
  stepIndex: number;
  stepCount: number;
  onContinue: () => void;
}

export function TutorialFooter({
  color,
  stepIndex,
  stepCount,
  onContinue,
}: TutorialFooterProps): ReactNode {
  const { palette } = useAppearance();
  return (
    <Horizon color={color}>
      <View style={[layout.row, styles.footer]}>
        <View
          accessible
          role="img"
          aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
          style={layout.row}
        >
          {Array.from({ length: stepCount }, (_, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                { backgroundColor: palette.track },
                index === stepIndex && [styles.currentDot, { backgroundColor: palette.accent }],
              ]}
            />
          ))}
        </View>
        <Button label="Continue" trailingIcon="arrow-right" onPress={onContinue} />
      </View>
    </Horizon>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'space-between', paddingLeft: GAP.medium, paddingVertical: GAP.medium },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  currentDot: { width: 24 },
});
