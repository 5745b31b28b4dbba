import type { ListingSummary } from '@gareichi/core/api/listingRoutes';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Skeleton } from '../feedback/Skeleton';
import { PagedList, type PagedListProps } from '../layout/PagedList';
import { Column } from '../layout/Stack';
import { buildGridRows, COLUMN_COUNT, type GridRow } from './gridRows';
import { ListingCard } from './ListingCard';

const SKELETON_ROW_COUNT = 3;

interface ListingGridProps<Item> extends Pick<
  PagedListProps<Item>,
  'query' | 'header' | 'empty' | 'onRefresh'
> {
  /** Replaces opening the listing's detail screen. */
  onPressListing?: (listing: Item) => void;
  /** Inserts a full-width row, which sets its own margins, after every `interval` listings. */
  insertedRow?: { interval: number; render: (insertIndex: number) => ReactElement | null };
}

export function ListingGrid<Item extends ListingSummary>({
  query,
  onPressListing,
  insertedRow,
  ...listProps
}: ListingGridProps<Item>): ReactElement {
  const insertInterval = insertedRow?.interval;
  const rows = useMemo(
    () => buildGridRows(query.items, insertInterval),
    [query.items, insertInterval],
  );

  function renderRow(row: GridRow<Item>): ReactElement | null {
    if (row.type === 'inserted') {
      return insertedRow?.render(row.insertIndex) ?? null;
    }
    const cards = row.items.map(listing => (
      <ListingCard listing={listing} onPress={onPressListing && (() => onPressListing(listing))} />
    ));
    return <GridCells cells={cards} />;
  }

  return (
    <PagedList
      {...listProps}
      query={{ ...query, items: rows }}
      renderItem={renderRow}
      getItemKey={row => row.key}
      getItemType={row => row.type}
      skeleton={<GridSkeleton />}
    />
  );
}

/** Cells are keyed by column, so that a recycled row keeps its views. */
function GridCells({ cells }: { cells: ReactNode[] }): ReactElement {
  return (
    <View style={styles.row}>
      {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {cells[columnIndex]}
        </View>
      ))}
    </View>
  );
}

function GridSkeleton(): ReactNode {
  const card = (
    <Column gap="sm">
      <Skeleton height="square" />
      <Skeleton width={76} height={24} radius="round" />
      <Skeleton width="90%" height={14} />
    </Column>
  );
  return Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
    <GridCells key={rowIndex} cells={[card, card]} />
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  cell: { flex: 1 },
});
