import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../components/Button';
import { InnerScreen } from '../components/InnerScreen';
import { ChoiceRow } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { SegmentedControl } from '../components/SegmentedControl';
import { ThemedText } from '../components/ThemedText';
import { useDialog } from '../contexts/DialogContext';
import { useStore } from '../contexts/StoreContext';
import { THEME_MODE_OPTIONS } from '../features/settings/settingOptions';
import { useSettings } from '../features/settings/useSettings';
import { resetLearning } from '../features/themes/themePrefs';
import { ThemeSwitches } from '../features/themes/ThemeSwitches';
import { ThemeWeights } from '../features/themes/ThemeWeights';
import { layout } from '../theme/spacing';

export function ThemesScreen(): ReactNode {
  const store = useStore();
  const showDialog = useDialog();
  const [{ themeMode, newCardsFirst }, changeSettings] = useSettings();
  const isAutomatic = themeMode === 'auto';

  function confirmReset(): void {
    showDialog({
      title: 'Reset learning?',
      message: 'Every theme goes back to 1.0. Your ratings, favorites and history stay.',
      confirmation: {
        label: 'Reset',
        isDestructive: true,
        onConfirm: () => store.update(resetLearning),
      },
    });
  }

  return (
    <InnerScreen title="Themes">
      <View style={layout.stack}>
        <SegmentedControl
          segments={THEME_MODE_OPTIONS}
          value={themeMode}
          onChange={(value) => changeSettings({ themeMode: value })}
        />
        <ThemedText variant="caption" tone="secondaryText" isCentered>
          {isAutomatic
            ? 'Themes with longer bars come up more often.'
            : 'Cards come only from the themes you switch on.'}
        </ThemedText>
        {isAutomatic ? <ThemeWeights /> : <ThemeSwitches />}
        <RowGroup>
          <ChoiceRow
            role="switch"
            icon="sunrise"
            title="New cards first"
            description="Save repeats for later"
            isChecked={newCardsFirst}
            onPress={() => changeSettings({ newCardsFirst: !newCardsFirst })}
          />
        </RowGroup>
        <Button label="Reset learning" variant="destructiveLink" onPress={confirmReset} />
      </View>
    </InnerScreen>
  );
}
