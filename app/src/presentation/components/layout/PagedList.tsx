import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, View } from 'react-native';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { Divider } from '../common/Divider';
import { Notice } from '../feedback/Notice';
import { QueryFallback, type QueryStatus } from '../feedback/QueryView';

// FlashList otherwise keeps the old first item in place, which hides new items after a refresh.
const NO_SCROLL_ANCHORING = { disabled: true };

/** The part of `useApiInfiniteQuery`'s result that a list needs. */
export interface PagedListQuery<Item> extends QueryStatus {
  items: readonly Item[];
  data: unknown;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  isRefetchError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

export interface PagedListProps<Item> {
  query: PagedListQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement | null;
  getItemKey: (item: Item) => string;
  /** Lets the list recycle views only between items of one type. */
  getItemType?: (item: Item) => string;
  /** Scrolls with the items, and stays through the loading, empty and error states. */
  header?: ReactNode;
  empty: ReactElement;
  skeleton?: ReactNode;
  hasDividers?: boolean;
  /** Replaces the query's own refetch on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

export function PagedList<Item>({
  query,
  renderItem,
  getItemKey,
  getItemType,
  header,
  empty,
  skeleton,
  hasDividers = false,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Item>>(null);
  const refreshProps = usePullToRefresh(onRefresh);
  useScrollToTop(listRef);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={query.items}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ItemSeparatorComponent={hasDividers ? Divider : undefined}
      ListHeaderComponent={
        <>
          {header}
          {query.isRefetchError && <RetryNotice error={query.error} onRetry={query.refetch} />}
        </>
      }
      ListEmptyComponent={
        query.data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : empty
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      contentContainerStyle={query.items.length === 0 ? styles.emptyContent : undefined}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={<RefreshControl {...refreshProps} />}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
    />
  );
}

function NextPageStatus({ query }: { query: PagedListQuery<unknown> }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  if (query.isFetchNextPageError && !query.isFetchingNextPage) {
    return <RetryNotice error={query.error} onRetry={query.fetchNextPage} />;
  }
  return (
    <View style={styles.status}>
      {query.isFetchingNextPage && (
        <ActivityIndicator aria-label={t('loading')} color={colors.action} />
      )}
    </View>
  );
}

function RetryNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const styles = useStyles();
  return (
    <View style={styles.status}>
      <Notice
        tone="warning"
        message={getErrorMessage(error)}
        action={{ label: t('actions.retry'), onPress: () => void onRetry() }}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  emptyContent: { flexGrow: 1 },
  status: { padding: spacing.gutter },
}));
