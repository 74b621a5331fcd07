import { memo, useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Section, SectionTitle } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { useCalendar } from '../../contexts/CalendarContext';
import type { CardView } from '../../storage/records';
import { GAP, layout } from '../../theme/spacing';
import { formatDay } from '../../utils/format';
import { CardSummaryButton } from '../cards/CardSummaryButton';
import { HistoryEmptyState } from './HistoryEmptyState';
import type { HistoryFilter } from './historyFilter';
import { HistoryRow } from './HistoryRow';
import { ScanFailure } from './ScanFailure';
import { useDeleteView } from './useDeleteView';
import { useHistoryMatches } from './useHistoryMatches';

interface HistoryListProps {
  filter: HistoryFilter;
  query: string;
  onOpenCard: (cardId: string) => void;
}

const MatchList = memo(function MatchList({
  filter,
  query,
  onOpenCard,
}: HistoryListProps): ReactNode {
  const { today, languageTag } = useCalendar();
  const insets = useSafeAreaInsets();
  const deleteView = useDeleteView();

  const { views, unseenFavorites, status, retry, loadMore } = useHistoryMatches(filter, query);
  const isEmpty = status === 'complete' && unseenFavorites.length === 0;

  const list = useRef<FlatList<CardView>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, query]);

  function renderUnseenFavorites(): ReactNode {
    if (unseenFavorites.length === 0) return null;
    return (
      <View style={styles.day}>
        <Section title="Saved for later">
          {unseenFavorites.map((favorite) => (
            <CardSummaryButton key={favorite.card.id} {...favorite} onOpenCard={onOpenCard} />
          ))}
        </Section>
      </View>
    );
  }

  function renderFooter(): ReactNode {
    if (status === 'failed') return <ScanFailure onRetry={retry} />;
    return status !== 'complete' && <Spinner label="Looking through your history" />;
  }

  return (
    <FlatList
      ref={list}
      data={views}
      keyExtractor={(view) => view.id}
      renderItem={({ item: view, index }) => (
        <View style={styles.item}>
          {view.localDate !== views[index - 1]?.localDate && (
            <View style={styles.day}>
              <SectionTitle title={formatDay(view.localDate, today, languageTag)} />
            </View>
          )}
          <HistoryRow view={view} onOpenCard={onOpenCard} onDelete={deleteView} />
        </View>
      )}
      ListHeaderComponent={<View>{renderUnseenFavorites()}</View>}
      ListEmptyComponent={isEmpty ? <HistoryEmptyState filter={filter} query={query} /> : null}
      ListFooterComponent={<View>{renderFooter()}</View>}
      onEndReached={loadMore}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        layout.column,
        styles.content,
        { paddingBottom: insets.bottom + GAP.large },
      ]}
    />
  );
});

/** The rows follow `query` in a later render, so a typed character never waits for them. */
export function HistoryList({ query, ...listProps }: HistoryListProps): ReactNode {
  return <MatchList query={useDeferredValue(query)} {...listProps} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  item: { paddingBottom: GAP.small },
  day: { paddingTop: GAP.medium, paddingBottom: GAP.small },
});
