import { Card, Table } from '@mantine/core';
import { type Key, memo, type ReactNode } from 'react';

export interface Column<Row> {
  header: string;
  render: (row: Row) => ReactNode;
  align?: 'right';
  /** Lets long text wrap. Other cells stay on one line. */
  wraps?: boolean;
}

interface DataTableProps<Row> {
  /** The table's accessible name. */
  label: string;
  /** Memoize these for a long table, so that adding a page renders only its rows. */
  columns: Column<Row>[];
  rows: Row[];
  getRowKey: (row: Row) => Key;
}

const WRAPPING_CELL_STYLE = { minWidth: 240, overflowWrap: 'anywhere' } as const;
const SINGLE_LINE_CELL_STYLE = { whiteSpace: 'nowrap' } as const;

function DataRow<Row>({ row, columns }: { row: Row; columns: Column<Row>[] }): ReactNode {
  return (
    <Table.Tr>
      {columns.map(column => (
        <Table.Td
          key={column.header}
          ta={column.align}
          style={column.wraps ? WRAPPING_CELL_STYLE : SINGLE_LINE_CELL_STYLE}
        >
          {column.render(row)}
        </Table.Td>
      ))}
    </Table.Tr>
  );
}

// The cast restores the type parameter, which `memo` drops.
const MemoizedDataRow = memo(DataRow) as typeof DataRow;

export function DataTable<Row>({
  label,
  columns,
  rows,
  getRowKey,
}: DataTableProps<Row>): ReactNode {
  return (
    <Card padding={0} role="group" aria-label={label} tabIndex={0} style={{ overflowX: 'auto' }}>
      <Table aria-label={label} tabularNums>
        <Table.Thead>
          <Table.Tr>
            {columns.map(column => (
              <Table.Th key={column.header} ta={column.align}>
                {column.header}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map(row => (
            <MemoizedDataRow key={getRowKey(row)} row={row} columns={columns} />
          ))}
        </Table.Tbody>
      </Table>
    </Card>
  );
}
