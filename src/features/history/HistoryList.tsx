import {
  memo,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SectionTitle } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { useCalendar } from '../../contexts/CalendarContext';
import { useUserData } from '../../contexts/useUserData';
import type { CardView } from '../../storage/records';
import { GAP, layout } from '../../theme/spacing';
import { formatDay } from '../../utils/format';
import { listFavoriteIds } from '../cards/cardStates';
import { HistoryEmptyState } from './HistoryEmptyState';
import { createHistoryMatcher, type HistoryFilter } from './historyFilter';
import { HistoryRow } from './HistoryRow';
import { ScanFailure } from './ScanFailure';
import { useDeleteView } from './useDeleteView';
import { useViewScan } from './useViewScan';

const BATCH_SIZE = 40;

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

  // A string keeps its identity when a card state changes in another field.
  const favoriteIds = useUserData((data) =>
    filter.kind === 'favorites' ? listFavoriteIds(data.cardStates).join() : '',
  );
  const isMatch = useMemo(
    () => createHistoryMatcher(filter, query, new Set(favoriteIds.split(','))),
    [filter, query, favoriteIds],
  );

  const [paging, setPaging] = useState({ filter, query, limit: BATCH_SIZE });
  const limit = paging.filter === filter && paging.query === query ? paging.limit : BATCH_SIZE;
  const { views, status, retry } = useViewScan(isMatch, limit);

  const list = useRef<FlatList<CardView>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, query]);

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
      ListEmptyComponent={
        status === 'complete' ? <HistoryEmptyState filter={filter} query={query} /> : null
      }
      ListFooterComponent={<View>{renderFooter()}</View>}
      onEndReached={() => {
        if (status === 'hasMore') setPaging({ filter, query, limit: views.length + BATCH_SIZE });
      }}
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
