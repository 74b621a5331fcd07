import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { ThemeGrid } from '../themes/ThemeGrid';
import type { HistoryFilter } from './historyFilter';

interface ThemeFilterSheetProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
  onClose: () => void;
}

export function ThemeFilterSheet({ filter, onChange, onClose }: ThemeFilterSheetProps): ReactNode {
  return (
    <Sheet
      title="Show one theme"
      onClose={onClose}
      footer={<Button label="Cancel" variant="secondary" onPress={onClose} />}
    >
      <ThemeGrid
        role="radio"
        checkedIds={filter.kind === 'theme' ? [filter.themeId] : []}
        onPress={(themeId) => {
          onChange({ kind: 'theme', themeId });
          onClose();
        }}
      />
    </Sheet>
  );
}
