// Filters are tokens too, so that one index answers any combination of them with keywords.
import type { SearchQuery } from '@gareichi/core/api/searchRoutes';
import type { BikeModel } from '@gareichi/core/dictionary/dictionary';
import {
  type DictionaryIndex,
  listMakerNames,
  listModels,
} from '@gareichi/core/dictionary/dictionaryIndex';
import { findMentions } from '@gareichi/core/dictionary/findMentions';
import { UNIVERSAL_FITMENT } from '@gareichi/core/listings/listingOptions';
import { MAX_MODEL_YEAR, MIN_MODEL_YEAR, MIN_PRICE } from '@gareichi/core/listings/listingRules';
import { foldCharacters, foldText } from '@gareichi/core/text/foldText';
import type { ListingRow } from '../../listings/tables';
import { createNameToken, matchAny, matchToken, type TokenQuery } from './tokenQuery';

const PRICE_BAND_RATIO = 2;
const YEARS_PER_BAND = 5;
/** Years outside this range share the first or the last band. */
const BANDED_YEARS = { first: 1975, last: 2030 };
const UNIVERSAL_TOKEN = 'FIT:universal';

export type FilteredFields = Pick<
  ListingRow,
  | 'categoryId'
  | 'condition'
  | 'shippingPayer'
  | 'price'
  | 'bikeMaker'
  | 'bikeModel'
  | 'yearFrom'
  | 'yearTo'
>;

export interface ClosedYears {
  yearFrom: number;
  yearTo: number;
}

/** Closes an open end with the lowest or highest valid year. Returns null if both are open. */
export function closeYears(years: {
  yearFrom?: number | null;
  yearTo?: number | null;
}): ClosedYears | null {
  return years.yearFrom || years.yearTo
    ? { yearFrom: years.yearFrom ?? MIN_MODEL_YEAR, yearTo: years.yearTo ?? MAX_MODEL_YEAR }
    : null;
}

/** A universal part that states no years fits every year. */
export function getListingYears(listing: FilteredFields): ClosedYears | null {
  const isUniversal = listing.bikeMaker === UNIVERSAL_FITMENT;
  return closeYears(listing) ?? (isUniversal ? closeYears({ yearFrom: MIN_MODEL_YEAR }) : null);
}

function listBandTokens(prefix: string, firstBand: number, lastBand: number): string[] {
  const bandCount = Math.max(0, lastBand - firstBand + 1);
  return Array.from({ length: bandCount }, (_, offset) => `${prefix}:${firstBand + offset}`);
}

function getPriceBand(price: number): number {
  return Math.floor(Math.log(price / MIN_PRICE) / Math.log(PRICE_BAND_RATIO));
}

function getYearBand(year: number): number {
  const bandedYear = Math.min(Math.max(year, BANDED_YEARS.first), BANDED_YEARS.last);
  return Math.floor((bandedYear - BANDED_YEARS.first) / YEARS_PER_BAND);
}

function listPriceTokens(priceMin: number, priceMax: number): string[] {
  return listBandTokens('P', getPriceBand(priceMin), getPriceBand(priceMax));
}

function listYearTokens({ yearFrom, yearTo }: ClosedYears): string[] {
  return listBandTokens('Y', getYearBand(yearFrom), getYearBand(yearTo));
}

/** Matches the bands that the range touches. The exact prices are compared in SQL. */
export function matchPriceBands(priceMin: number, priceMax: number): TokenQuery {
  return matchAny(listPriceTokens(priceMin, priceMax).map(token => matchToken(token, 0.15)));
}

/** Returns tokens for `text` as it is typed and for each maker that it names: ホンダ is Honda. */
function listMakerTokens(index: DictionaryIndex, text: string): string[] {
  const names = findMentions(index, foldCharacters(text)).flatMap(mention =>
    listMakerNames(mention.spellings),
  );
  return [text, ...names].map(name => createNameToken('MAKER', foldText(name)));
}

/** Returns the candidate models of each name in `text`. A canonical name has one candidate. */
function listModelGroups(index: DictionaryIndex, text: string): BikeModel[][] {
  const foldedText = foldText(text);
  return findMentions(index, foldCharacters(text)).map(({ spellings }) => {
    const models = listModels(spellings, 'model');
    const namesakes = models.filter(model => foldText(model.name) === foldedText);
    return namesakes.length > 0 ? namesakes : models;
  });
}

function listModelTokens(text: string, models: BikeModel[]): string[] {
  return [text, ...models.map(model => model.name)].map(name =>
    createNameToken('MODEL', foldText(name)),
  );
}

function listFitmentTokens(index: DictionaryIndex, listing: FilteredFields): string[] {
  const { bikeMaker, bikeModel } = listing;
  if (bikeMaker === UNIVERSAL_FITMENT) {
    return [UNIVERSAL_TOKEN];
  }
  const models = listModelGroups(index, bikeModel ?? '')
    .filter(group => group.length === 1)
    .flat();
  const makers = bikeMaker ? [bikeMaker] : models.map(model => model.maker);
  return [
    ...makers.flatMap(maker => listMakerTokens(index, maker)),
    ...(bikeModel ? listModelTokens(bikeModel, models) : []),
  ];
}

export function listFilterTokens(index: DictionaryIndex, listing: FilteredFields): string[] {
  const years = getListingYears(listing);
  return [
    `CATEGORY:${listing.categoryId}`,
    `CONDITION:${listing.condition}`,
    `PAYER:${listing.shippingPayer}`,
    ...listPriceTokens(listing.price, listing.price),
    ...(years ? listYearTokens(years) : []),
    ...listFitmentTokens(index, listing),
  ];
}

/** A universal part fits whichever bike is asked for. */
function matchFitment(tokens: string[], frequency: number): TokenQuery {
  const queries = [...new Set(tokens)].map(token => matchToken(token, frequency));
  return matchAny([...queries, matchToken(UNIVERSAL_TOKEN, 0.05)]);
}

/** Returns a condition for each filter of `query` other than its price range. */
export function matchFilters(index: DictionaryIndex, query: SearchQuery): TokenQuery[] {
  const { category, condition, shippingIncluded, bikeMaker, bikeModel } = query;
  const years = closeYears(query);
  const queries: TokenQuery[] = [];
  if (category) {
    queries.push(matchToken(`CATEGORY:${category}`, 0.1));
  }
  if (condition) {
    queries.push(matchToken(`CONDITION:${condition}`, 0.2));
  }
  if (shippingIncluded) {
    queries.push(matchToken('PAYER:seller', 0.7));
  }
  if (bikeMaker) {
    queries.push(matchFitment(listMakerTokens(index, bikeMaker), 0.2));
  }
  if (bikeModel) {
    const models = listModelGroups(index, bikeModel).flat();
    queries.push(matchFitment(listModelTokens(bikeModel, models), 0.003));
  }
  if (years) {
    queries.push(matchAny(listYearTokens(years).map(token => matchToken(token, 0.2))));
  }
  return queries;
}
