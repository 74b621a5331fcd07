import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, layout } from '../theme/spacing';
import { Button } from './Button';

interface SheetActionsProps {
  closeLabel?: string;
  onClose: () => void;
  confirmation?: {
    label: string;
    isDestructive?: boolean;
    isDisabled?: boolean;
    onConfirm: () => void;
  };
}

/** The footer of a `Sheet`: a closing button, and beside it an optional confirming one. */
export function SheetActions({ closeLabel, onClose, confirmation }: SheetActionsProps): ReactNode {
  if (!confirmation) {
    return <Button label={closeLabel ?? 'OK'} onPress={onClose} style={styles.actions} />;
  }
  return (
    <View style={[layout.row, styles.actions]}>
      <Button
        label={closeLabel ?? 'Cancel'}
        variant="plain"
        onPress={onClose}
        style={styles.button}
      />
      <Button
        label={confirmation.label}
        variant={confirmation.isDestructive ? 'destructive' : 'primary'}
        disabled={confirmation.isDisabled}
        onPress={confirmation.onConfirm}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: GAP.tiny },
  button: { flex: 1, paddingHorizontal: GAP.small },
});
