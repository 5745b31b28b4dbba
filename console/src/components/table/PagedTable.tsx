import { Card, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import type { PagedQuery } from '../../hooks/useApiQuery';
import { EmptyState, type EmptyStateProps } from '../feedback/EmptyState';
import { QueryView } from '../feedback/QueryView';
import { type Column, DataTable } from './DataTable';
import { LoadMoreButton } from './LoadMoreButton';

interface PagedTableProps<Row> {
  label: string;
  /** The result of `useApiInfiniteQuery`. */
  query: PagedQuery<Row>;
  columns: Column<NoInfer<Row>>[];
  emptyState: EmptyStateProps;
}

export function PagedTable<Row extends { id: string }>({
  label,
  query,
  columns,
  emptyState,
}: PagedTableProps<Row>): ReactNode {
  return (
    <QueryView query={query}>
      {({ pages }) => {
        const rows = pages.flatMap(page => page.items);
        return rows.length === 0 ? (
          <Card>
            <EmptyState {...emptyState} />
          </Card>
        ) : (
          <Stack>
            <DataTable label={label} columns={columns} rows={rows} getRowKey={row => row.id} />
            <LoadMoreButton query={query} />
          </Stack>
        );
      }}
    </QueryView>
  );
}
