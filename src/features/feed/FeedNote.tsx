import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Entrance } from '../../components/Entrance';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Surface } from '../../components/Surface';
import { ThemedText } from '../../components/ThemedText';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useStore } from '../../contexts/StoreContext';
import { useToast } from '../../contexts/ToastContext';
import type { CardView, StepStatus } from '../../storage/records';
import { GAP, layout } from '../../theme/spacing';
import { setStepStatus } from '../steps/steps';
import type { FeedNoteContent } from './useFeedNote';

const DAILY_LIMIT_TITLE = 'That’s plenty for today';

function DailyLimitNote({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { palette } = useAppearance();
  useAnnouncement(DAILY_LIMIT_TITLE);
  return (
    <Surface style={[layout.row, styles.limitNote]}>
      <Icon name="sunset" color={palette.accent} />
      <View style={layout.fill}>
        <ThemedText variant="control" isCompact>
          {DAILY_LIMIT_TITLE}
        </ThemedText>
        <ThemedText variant="caption" tone="secondaryText" isCompact>
          The cards will keep.
        </ThemedText>
      </View>
      <IconButton label="Dismiss" icon="x" size={18} onPress={onDismiss} />
    </Surface>
  );
}

function FollowUpNote({ view, onDismiss }: { view: CardView; onDismiss: () => void }): ReactNode {
  const store = useStore();
  const showToast = useToast();
  const setStatus = (status: StepStatus): void =>
    store.update((data) => setStepStatus(data, view, status));

  function closeStep(status: StepStatus, message: string): void {
    setStatus(status);
    showToast(message, { label: 'Undo', onPress: () => setStatus('open') });
  }

  return (
    <Surface style={styles.followUp}>
      <ThemedText variant="callout" isCompact numberOfLines={2} style={styles.step}>
        <ThemedText variant="callout" tone="secondaryText" isCompact>
          {'Your step: '}
        </ThemedText>
        {view.nextStep}
      </ThemedText>
      <View style={styles.actions}>
        <Button
          label="Done"
          variant="link"
          icon="check"
          isSmall
          onPress={() => closeStep('done', 'Step done')}
        />
        <Button label="Later" variant="plain" isSmall onPress={onDismiss} />
        <Button
          label="Let go"
          variant="plain"
          isSmall
          onPress={() => closeStep('dismissed', 'Step let go')}
        />
      </View>
    </Surface>
  );
}

interface FeedNoteProps {
  content: FeedNoteContent;
  onDismiss: () => void;
}

export function FeedNote({ content, onDismiss }: FeedNoteProps): ReactNode {
  return (
    <Entrance key={content.kind} style={[layout.column, styles.note]}>
      {content.kind === 'followUp' ? (
        <FollowUpNote view={content.view} onDismiss={onDismiss} />
      ) : (
        <DailyLimitNote onDismiss={onDismiss} />
      )}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: GAP.small },
  limitNote: { gap: GAP.medium, paddingVertical: GAP.small, paddingRight: GAP.tiny },
  followUp: { padding: 0, paddingTop: GAP.medium },
  step: { paddingHorizontal: GAP.large },
  actions: { flexDirection: 'row' },
});
