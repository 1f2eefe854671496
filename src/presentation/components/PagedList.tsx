import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  RefreshControl,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { SPACING } from '../constants';
import { useTheme } from '../providers/ThemeProvider';
import { Banner } from './Banner';
import { QueryPlaceholder, type QueryState } from './QueryPlaceholder';
import { toRowPosition, type RowPosition } from './rowPosition';
import { SectionHeader } from './SectionHeader';

interface PagedQueryState extends QueryState {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?(): Promise<unknown>;
}

interface PagedListProps<Item> {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: PagedQueryState;
  items: readonly Item[];
  renderItem(item: Item, position: RowPosition): ReactElement;
  /** Consecutive items with the same title form one card under that title. */
  getSectionTitle?(item: Item): string;
  emptyState: ReactElement;
  /** Scrolls with the rows, and remounts when the list becomes empty: keep inputs out of it. */
  header?: ReactElement | null;
}

export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  getSectionTitle,
  emptyState,
  header,
}: PagedListProps<Item>) {
  const { colors } = useTheme();
  const [isPulled, setIsPulled] = useState(false);

  async function refreshItems() {
    setIsPulled(true);
    await query.refetch();
    setIsPulled(false);
  }

  function loadNextPage() {
    // Fetching a page during a refetch would cancel the refetch and keep stale rows.
    if (query.hasNextPage && query.fetchStatus === 'idle') {
      void query.fetchNextPage?.();
    }
  }

  function renderRow({ item, index }: { item: Item; index: number }) {
    const title = getSectionTitle?.(item);
    const isInSection = (other: Item | undefined) =>
      other !== undefined && getSectionTitle?.(other) === title;
    const isFirst = !isInSection(items[index - 1]);
    const isLast = !isInSection(items[index + 1]);
    return (
      <>
        {isFirst && title ? <SectionHeader title={title} /> : null}
        {renderItem(item, toRowPosition(isFirst, isLast))}
      </>
    );
  }

  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'interactive',
    refreshControl: (
      <RefreshControl
        // An offline refetch stays paused until reconnection, and must not hold the spinner.
        refreshing={isPulled && query.fetchStatus !== 'paused'}
        onRefresh={refreshItems}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  } as const;

  // FlashList does not stretch its empty component, which would leave the state uncentred.
  if (items.length === 0) {
    return (
      <ScrollView
        {...scrollProps}
        contentContainerStyle={[styles.content, styles.emptyContent]}
      >
        {header}
        {query.data === undefined ? (
          <QueryPlaceholder
            query={query}
            hasSectionHeader={getSectionTitle !== undefined}
          />
        ) : (
          emptyState
        )}
      </ScrollView>
    );
  }

  return (
    <FlashList
      {...scrollProps}
      data={items}
      renderItem={renderRow}
      keyExtractor={item => item.id}
      onEndReached={loadNextPage}
      // The default keeps the old first row in view, which hides a row added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={<NextPageStatus query={query} />}
      contentContainerStyle={styles.content}
    />
  );
}

function NextPageStatus({ query }: { query: PagedQueryState }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.footer}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Banner
        tone="error"
        icon="error-outline"
        title={t('common.loadError.nextPage')}
        action={{
          label: t('common.retry'),
          onPress: () => query.fetchNextPage?.(),
        }}
        style={styles.footer}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  emptyContent: { flexGrow: 1 },
  footer: { marginTop: SPACING.lg },
});
