import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../components/Button';
import { InnerScreen } from '../components/InnerScreen';
import { BackupOption } from '../features/backup/BackupOption';
import { ProgressDialog } from '../features/backup/ProgressDialog';
import { useBackup } from '../features/backup/useBackup';
import { layout } from '../theme/spacing';

export function BackupScreen(): ReactNode {
  const { progress, saveBackup, pickBackup } = useBackup();
  usePreventRemove(progress !== null, () => undefined);

  return (
    <InnerScreen title="Backup" overlay={progress && <ProgressDialog {...progress} />}>
      <View style={layout.stack}>
        <BackupOption
          icon="download"
          title="Keep a copy"
          description="Saves one file to a folder you pick. It holds your history, ratings and next steps, and anyone who opens it can read them, so keep it somewhere private. Stillstep itself sends nothing."
        >
          <Button label="Save a backup" onPress={saveBackup} />
        </BackupOption>
        <BackupOption
          icon="rotate-ccw"
          title="Bring it back"
          description="Adds a backup to what’s on this phone. You’ll see what it holds first, and nothing here is removed. Premium comes from your store account, not from the file."
        >
          <Button label="Restore" variant="secondary" onPress={pickBackup} />
        </BackupOption>
      </View>
    </InnerScreen>
  );
}
