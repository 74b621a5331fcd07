import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from '../../components/Sheet';
import { SheetActions } from '../../components/SheetActions';
import { TextField } from '../../components/TextField';
import { ThemedText } from '../../components/ThemedText';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useCalendar } from '../../contexts/CalendarContext';
import { useDialog } from '../../contexts/DialogContext';
import { useStore } from '../../contexts/StoreContext';
import type { StepDraft } from '../../storage/records';
import { getStepLength, MAX_STEP_LENGTH } from '../../storage/schemas';
import { layout } from '../../theme/spacing';
import { formatCount } from '../../utils/format';
import { discardStepDraft, editStepDraft, getSavedStep, saveStepDraft } from './steps';

/** Each edit is also stored as the draft, so that typed text survives a killed process. */
export function StepSheet({ draft }: { draft: StepDraft }): ReactNode {
  const store = useStore();
  const showDialog = useDialog();
  const { getTimestamp } = useCalendar();
  const [savedStep] = useState(() => getSavedStep(store.getData(), draft.view));

  const length = getStepLength(draft.text);
  const excessLength = length - MAX_STEP_LENGTH;
  const isRemoval = length === 0 && savedStep !== '';
  useAnnouncement(excessLength > 0 ? 'Your step is too long' : null);

  function cancelEditing(): void {
    const discard = (): void => store.update(discardStepDraft);
    if (length === 0 || draft.text.trim() === savedStep) return discard();
    showDialog({
      title: 'Discard what you typed?',
      message: 'It hasn’t been saved yet.',
      closeLabel: 'Keep editing',
      confirmation: { label: 'Discard', isDestructive: true, onConfirm: discard },
    });
  }

  return (
    <Sheet
      title="One small next step"
      onClose={cancelEditing}
      footer={
        <>
          <View style={layout.row}>
            <ThemedText variant="caption" isCompact tone="destructive" style={layout.fill}>
              {excessLength > 0 && `${formatCount(excessLength, 'character')} too long`}
            </ThemedText>
            <ThemedText
              variant="caption"
              isCompact
              tone={excessLength > 0 ? 'destructive' : 'secondaryText'}
            >
              {`${length} / ${MAX_STEP_LENGTH}`}
            </ThemedText>
          </View>
          <SheetActions
            onClose={cancelEditing}
            confirmation={{
              label: isRemoval ? 'Remove step' : 'Save',
              isDestructive: isRemoval,
              isDisabled: excessLength > 0 || (length === 0 && !isRemoval),
              onConfirm: () => store.update((data) => saveStepDraft(data, getTimestamp())),
            }}
          />
        </>
      }
    >
      <TextField
        label="Your next step"
        placeholder="What will you do, and when?"
        value={draft.text}
        onChangeText={(text) => store.update((data) => editStepDraft(data, text))}
        isInvalid={excessLength > 0}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
