import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { getThemeName } from '../../data/themes';
import { GAP, GUTTER, layout } from '../../theme/spacing';
import type { HistoryFilter } from './historyFilter';

const FILTERS = [
  { kind: 'all', label: 'All' },
  { kind: 'favorites', label: 'Favorites' },
  { kind: 'helpful', label: '+2 and up' },
  { kind: 'steps', label: 'Steps' },
] as const;

interface FilterBarProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
  onChooseTheme: () => void;
}

export function FilterBar({ filter, onChange, onChooseTheme }: FilterBarProps): ReactNode {
  const themeName = filter.kind === 'theme' ? getThemeName(filter.themeId) : undefined;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={[layout.row, styles.content]}
    >
      {FILTERS.map(({ kind, label }) => (
        <Button
          key={kind}
          label={label}
          aria-selected={filter.kind === kind}
          variant={filter.kind === kind ? 'primary' : 'secondary'}
          isSmall
          onPress={() => onChange({ kind })}
        />
      ))}
      <Button
        label="Theme"
        text={themeName}
        aria-valuetext={themeName}
        aria-selected={filter.kind === 'theme'}
        variant={filter.kind === 'theme' ? 'primary' : 'secondary'}
        trailingIcon="chevron-down"
        isSmall
        onPress={onChooseTheme}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -GUTTER },
  content: { gap: 6, paddingHorizontal: GUTTER, paddingBottom: GAP.small },
});
