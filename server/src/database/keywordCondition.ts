import { and, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/**
 * Matches rows in which each word of `keywords` is part of one of `columns`, whatever its width or
 * case. No index serves it, so it is for the console's tables and not for the public search.
 */
export function buildKeywordCondition(columns: PgColumn[], keywords: string): SQL | undefined {
  const searchedText = sql`lower(normalize(concat_ws(' ', ${sql.join(columns, sql`, `)}), NFKC))`;
  const words = keywords
    .normalize('NFKC')
    .split(/\s+/)
    .filter(word => word !== '');
  return and(...words.map(word => sql`strpos(${searchedText}, lower(${word})) > 0`));
}
