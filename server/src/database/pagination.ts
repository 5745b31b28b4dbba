import type { Page, PageQuery } from '@gareichi/core/api/pagination';
import { RequestError } from '@gareichi/core/errors/requestError';
import { and, desc, lt, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';

interface UnfilteredSelect<Row> {
  where(condition: SQL | undefined): {
    orderBy(order: SQL): { limit(rowCount: number): PromiseLike<Row[]> };
  };
}

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

export function decodeCursor<SortKey>(cursor: string, schema: z.ZodType<SortKey>): SortKey {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new RequestError('invalid_cursor');
  }
}

/** Runs `select` for one page, newest first. Its rows carry `sequenceColumn` as `sequence`. */
export async function fetchPage<Row extends { sequence: number }>(
  select: UnfilteredSelect<Row>,
  options: { where: SQL | undefined; sequenceColumn: PgColumn; page: PageQuery },
): Promise<Page<Row>> {
  const { where, sequenceColumn, page } = options;
  const afterCursor = page.cursor
    ? lt(sequenceColumn, decodeCursor(page.cursor, z.int()))
    : undefined;
  const rows = await select
    .where(and(where, afterCursor))
    .orderBy(desc(sequenceColumn))
    .limit(page.limit + 1);

  const items = rows.slice(0, page.limit);
  const hasNextPage = rows.length > page.limit;
  return { items, nextCursor: hasNextPage ? encodeCursor(items.at(-1)?.sequence) : null };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}
