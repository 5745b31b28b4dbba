import type { SearchQuery } from '@gareichi/core/api/searchRoutes';
import type { ModelCode } from '@gareichi/core/dictionary/dictionary';
import { ENTRY_KINDS } from '@gareichi/core/dictionary/dictionaryEntry';
import { CATEGORY_IDS } from '@gareichi/core/listings/listingOptions';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { defineIdColumn, defineSequenceColumn, defineTimestampColumn } from '../database/columns';
import { listings } from '../listings/tables';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
const tsquery = customType<{ data: string }>({ dataType: () => 'tsquery' });

export const terms = pgTable('terms', {
  id: defineIdColumn(),
  sequence: defineSequenceColumn(),
  kind: text({ enum: ENTRY_KINDS }).notNull(),
  canonical: text().notNull(),
  synonyms: text().array().notNull(),
  categoryId: text({ enum: CATEGORY_IDS }),
  broaderTerm: text(),
  japaneseName: text(),
  bikeMaker: text(),
  modelCodes: jsonb().$type<ModelCode[]>().notNull(),
  /** Identifies the shipped entry that the row came from. Null for an entry that staff added. */
  shippedKey: text().unique(),
  /** Staff have changed or deleted the row, so an upgrade must leave it as it is. */
  isEdited: boolean().notNull().default(false),
  /** A deleted row stays, so that the next start does not insert its shipped entry again. */
  isDeleted: boolean().notNull().default(false),
});
export type TermRow = typeof terms.$inferSelect;

/** One row for each change to `terms`. The highest version is the current one. */
export const dictionaryVersions = pgTable('dictionary_versions', {
  version: integer().primaryKey().generatedAlwaysAsIdentity(),
  /** Unlike `version`, never repeats in another database or after a restore. */
  cacheKey: uuid().notNull().defaultRandom(),
  /** The `TOKEN_FORMAT` of the server that made the change. */
  tokenFormat: integer().notNull(),
});

/** What search reads of a listing. Status and suspension are always read from their own tables. */
export const searchDocuments = pgTable(
  'search_documents',
  {
    listingId: uuid()
      .primaryKey()
      .references(() => listings.id, { onDelete: 'cascade' }),
    /** `listings.sequence`, which breaks ties in every sort. */
    sequence: bigint({ mode: 'number' }).notNull(),
    publishedAtMs: bigint({ mode: 'number' }).notNull(),
    price: integer().notNull(),
    categoryId: text({ enum: CATEGORY_IDS }).notNull(),
    /** Both years or neither. An open end is stored as the lowest or highest valid year. */
    yearFrom: smallint(),
    yearTo: smallint(),
    /** Of the text form of `tokens`, so that reindexing can skip a document without reading it. */
    checksum: text().notNull(),
    tokens: tsvector().notNull(),
  },
  table => [
    index('search_documents_newest_index').on(table.publishedAtMs, table.sequence),
    index('search_documents_price_index').on(table.price, table.sequence),
    index('search_documents_category_price_index').on(
      table.categoryId,
      table.price,
      table.sequence,
    ),
    // Every search reads the whole pending list, so it is kept to 256 kB.
    index('search_documents_tokens_index')
      .using('gin', table.tokens)
      .with({ gin_pending_list_limit: 256 }),
  ],
);

export const savedSearches = pgTable(
  'saved_searches',
  {
    id: defineIdColumn(),
    sequence: defineSequenceColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    query: jsonb().$type<SearchQuery>().notNull(),
    notify: boolean().notNull(),
    createdAt: defineTimestampColumn().notNull(),
    // The rest is `query` as `compileSearch` compiled it with dictionary `dictionaryVersion`.
    dictionaryVersion: integer().notNull(),
    tokenQuery: tsquery().notNull(),
    anchorTokens: text().array().notNull(),
    priceMin: integer().notNull(),
    priceMax: integer().notNull(),
    yearFrom: smallint(),
    yearTo: smallint(),
  },
  table => [
    index('saved_searches_user_index').on(table.userId, table.sequence),
    index('saved_searches_version_index').on(table.dictionaryVersion),
    index('saved_searches_anchor_index')
      .using('gin', table.anchorTokens)
      .with({ fastupdate: false }),
  ],
);

/** The matches that have been notified, so that an edit or a repeated job notifies nobody twice. */
export const savedSearchMatches = pgTable(
  'saved_search_matches',
  { listingId: uuid().notNull(), savedSearchId: uuid().notNull() },
  table => [primaryKey({ columns: [table.listingId, table.savedSearchId] })],
);
