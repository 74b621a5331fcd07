import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { SheetActions } from '../../components/SheetActions';
import { TextField } from '../../components/TextField';
import { ThemedText } from '../../components/ThemedText';
import { useSessionActions } from '../../contexts/SessionContext';

const CONFIRMATION_WORD = 'ERASE';

interface EraseDialogProps {
  onClose: () => void;
  /** Absent when the data cannot be read, so no backup can be made. */
  onOpenBackup?: () => void;
}

export function EraseDialog({ onClose, onOpenBackup }: EraseDialogProps): ReactNode {
  const { eraseAllData } = useSessionActions();
  const [text, setText] = useState('');
  const isConfirmed = text.trim() === CONFIRMATION_WORD;
  const hasWrongCase = !isConfirmed && text.trim().toUpperCase() === CONFIRMATION_WORD;

  return (
    <Sheet
      title="Erase all data?"
      isDialog
      onClose={onClose}
      footer={
        <>
          <ThemedText
            variant="captionStrong"
            isCompact
            tone={hasWrongCase ? 'destructive' : 'text'}
          >
            {hasWrongCase ? 'Type ERASE in capital letters' : 'Type ERASE to confirm'}
          </ThemedText>
          <TextField
            label="Type ERASE to confirm"
            value={text}
            onChangeText={setText}
            isInvalid={hasWrongCase}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="done"
          />
          <SheetActions
            onClose={onClose}
            confirmation={{
              label: 'Erase',
              isDestructive: true,
              isDisabled: !isConfirmed,
              onConfirm: eraseAllData,
            }}
          />
        </>
      }
    >
      <ThemedText variant="callout" tone="secondaryText">
        Your history, ratings, steps, streak, reminders and settings will be removed from this phone
        for good. Erasing does not cancel a subscription.
      </ThemedText>
      {onOpenBackup && (
        <Button
          label="Save a backup first"
          variant="secondary"
          icon="download"
          isSmall
          onPress={onOpenBackup}
        />
      )}
    </Sheet>
  );
}
