import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, View } from 'react-native';

import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { TextField } from '../components/TextField';
import { FilterBar } from '../features/history/FilterBar';
import type { HistoryFilter } from '../features/history/historyFilter';
import { HistoryList } from '../features/history/HistoryList';
import { ThemeFilterSheet } from '../features/history/ThemeFilterSheet';
import { layout } from '../theme/spacing';

const SEARCH_LABEL = 'Search cards and steps';

export function HistoryScreen(): ReactNode {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<HistoryFilter>({ kind: 'all' });
  const [query, setQuery] = useState('');
  const [isChoosingTheme, setIsChoosingTheme] = useState(false);
  const openCard = useCallback(
    (cardId: string) => navigation.navigate('CardDetail', { cardId }),
    [navigation],
  );

  function chooseTheme(): void {
    Keyboard.dismiss();
    setIsChoosingTheme(true);
  }

  return (
    <Screen
      hasCornerPlanet
      overlay={
        isChoosingTheme && (
          <ThemeFilterSheet
            filter={filter}
            onChange={setFilter}
            onClose={() => setIsChoosingTheme(false)}
          />
        )
      }
    >
      <ScreenHeader title="History" />
      <View style={[layout.column, layout.stack]}>
        <TextField
          label={SEARCH_LABEL}
          placeholder={SEARCH_LABEL}
          icon="search"
          value={query}
          onChangeText={setQuery}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          trailingControl={
            query !== '' && (
              <IconButton label="Clear search" icon="x" size={18} onPress={() => setQuery('')} />
            )
          }
        />
        <FilterBar filter={filter} onChange={setFilter} onChooseTheme={chooseTheme} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <HistoryList filter={filter} query={query} onOpenCard={openCard} />
      </KeyboardAvoidingView>
    </Screen>
  );
}
