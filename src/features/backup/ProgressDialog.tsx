import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { ThemedText } from '../../components/ThemedText';
import { useAppearance } from '../../contexts/AppearanceContext';
import { layout } from '../../theme/spacing';
import type { BackupProgress } from './useBackup';

/** Cannot be closed: it ends with the work. */
export function ProgressDialog({ title, fraction }: BackupProgress): ReactNode {
  const { palette } = useAppearance();
  const percent = Math.round(fraction * 100);
  return (
    <Sheet title={title} isDialog onClose={() => undefined}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={layout.stack}
      >
        <ProgressBar fraction={fraction} color={palette.accent} />
        <ThemedText variant="caption" tone="secondaryText">
          {`${percent}% · Keep Stillstep open`}
        </ThemedText>
      </View>
    </Sheet>
  );
}
