import { hash } from 'node:crypto';
import type { DictionaryIndex } from '@gareichi/core/dictionary/dictionaryIndex';
import { foldCharacters } from '@gareichi/core/text/foldText';
import type { ListingRow } from '../../listings/tables';
import type { searchDocuments } from '../tables';
import { listDictionaryTokens } from './dictionaryTokens';
import { getListingYears, listFilterTokens } from './filterTokens';
import { extractTyreSizes, listTextTokens } from './textTokens';
import { type PositionedToken, quoteToken } from './tokenQuery';

/** Increment this when folding or any token changes. The next start then reindexes every listing. */
export const TOKEN_FORMAT = 1;

/** The highest position that a tsvector stores. Only text that NFKC expands can exceed it. */
const MAX_POSITION = 16_383;

export type SearchDocument = typeof searchDocuments.$inferSelect;

function formatTsvector(phraseTokens: PositionedToken[], singleTokens: string[]): string {
  return [
    ...phraseTokens.map(({ token, position }) => `${quoteToken(token)}:${position + 1}`),
    ...[...new Set(singleTokens)].map(quoteToken),
  ].join(' ');
}

export function buildDocument(index: DictionaryIndex, listing: ListingRow): SearchDocument {
  const { name, bikeMaker, bikeModel, partNumber, description } = listing;
  const text = [name, bikeMaker, bikeModel, partNumber, description].join('\n');
  const characters = foldCharacters(text).slice(0, MAX_POSITION);
  const { phraseTokens, singleTokens } = listTextTokens(characters);
  const tokens = formatTsvector(phraseTokens, [
    ...singleTokens,
    ...extractTyreSizes(text).tokens,
    ...listDictionaryTokens(index, characters, listing),
    ...listFilterTokens(index, listing),
  ]);
  return {
    listingId: listing.id,
    sequence: listing.sequence,
    publishedAtMs: (listing.publishedAt ?? listing.createdAt).getTime(),
    price: listing.price,
    categoryId: listing.categoryId,
    ...(getListingYears(listing) ?? { yearFrom: null, yearTo: null }),
    checksum: hash('sha1', tokens, 'base64url'),
    tokens,
  };
}
