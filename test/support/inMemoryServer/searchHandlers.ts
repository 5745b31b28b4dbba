import { type SearchQuery, searchRoutes } from '@gareichi/core/api/searchRoutes';
import { assembleDictionary } from '@gareichi/core/dictionary/dictionaryEntry';
import { foldText } from '@gareichi/core/text/foldText';
import { listShippedEntries } from '@gareichi/server/search/data/shippedEntries';
import { listPublicListings, toListingPage } from './listingHandlers';
import { implementMemoryRoute } from './memoryRoute';
import type { MemoryListing } from './state';

const ENTRIES = listShippedEntries();
const DICTIONARY = assembleDictionary(1, ENTRIES);
const SYNONYM_GROUPS = ENTRIES.map(entry => [entry.canonical, ...entry.synonyms].map(foldText));
const PRICE_DIRECTIONS = { newest: 0, price_asc: 1, price_desc: -1 };

/** Matches substrings, whereas the real search also respects word boundaries. */
function matchesKeyword(listing: MemoryListing, keyword: string): boolean {
  const text = foldText([listing.name, listing.description, listing.bikeModel].join(' '));
  const synonyms = SYNONYM_GROUPS.filter(group => group.includes(keyword)).flat();
  return [keyword, ...synonyms].some(spelling => text.includes(spelling));
}

function matchesQuery(listing: MemoryListing, query: SearchQuery): boolean {
  const { q = '', category, condition, priceMin = 0, priceMax = Infinity } = query;
  return (
    q.split(/\s+/).every(keyword => matchesKeyword(listing, foldText(keyword))) &&
    (category === undefined || listing.categoryId === category) &&
    (condition === undefined || listing.condition === condition) &&
    listing.price >= priceMin &&
    listing.price <= priceMax &&
    (!query.shippingIncluded || listing.shippingPayer === 'seller') &&
    (!query.onSaleOnly || listing.status === 'on_sale')
  );
}

export const searchHandlers = [
  implementMemoryRoute(searchRoutes.searchListings, ({ query }, state) => {
    const direction = PRICE_DIRECTIONS[query.sort ?? 'newest'];
    const listings = listPublicListings(state)
      .filter(listing => matchesQuery(listing, query))
      .sort((first, second) => (first.price - second.price) * direction);
    return toListingPage(state, listings, query);
  }),
  implementMemoryRoute(searchRoutes.getDictionary, () => DICTIONARY),
  implementMemoryRoute(searchRoutes.getDictionaryVersion, () => DICTIONARY),
];
