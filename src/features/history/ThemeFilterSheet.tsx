import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useAppearance } from '../../contexts/AppearanceContext';
import { THEME_IDS } from '../../data/themes';
import { layout } from '../../theme/spacing';
import { getThemeRowProps } from '../themes/themeRow';
import type { HistoryFilter } from './historyFilter';

interface ThemeFilterSheetProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
  onClose: () => void;
}

export function ThemeFilterSheet({ filter, onChange, onClose }: ThemeFilterSheetProps): ReactNode {
  const { palette } = useAppearance();
  return (
    <Sheet
      title="Show one theme"
      onClose={onClose}
      footer={<Button label="Cancel" variant="secondary" onPress={onClose} style={layout.fill} />}
    >
      <View role="radiogroup">
        {THEME_IDS.map((themeId) => (
          <ChoiceRow
            key={themeId}
            role="radio"
            isChecked={filter.kind === 'theme' && filter.themeId === themeId}
            onPress={() => {
              onChange({ kind: 'theme', themeId });
              onClose();
            }}
            {...getThemeRowProps(themeId, palette)}
          />
        ))}
      </View>
    </Sheet>
  );
}
