import { z } from 'zod';
import { dictionarySchema } from '../dictionary/dictionary';
import { dictionaryEntrySchema, ENTRY_KINDS } from '../dictionary/dictionaryEntry';
import { termInputSchema } from '../dictionary/termInput';
import { modelYearInputSchema, YEAR_ORDER_TEXT } from '../listings/listingInput';
import { CATEGORY_IDS, CONDITIONS } from '../listings/listingOptions';
import { MAX_FITMENT_LENGTH } from '../listings/listingRules';
import { staffDecisionSchema } from '../staff/staffActionTypes';
import { withMessage } from '../validation/fieldErrors';
import {
  createTextSchema,
  idParamsSchema,
  timestampSchema,
  yenInputSchema,
} from '../validation/fieldSchemas';
import { listingSummarySchema } from './listingRoutes';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, emptyResponseSchema } from './routeContract';

export const MAX_KEYWORDS_LENGTH = 100;

export const SEARCH_SORTS = ['newest', 'price_asc', 'price_desc'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];
export const SEARCH_SORT_LABELS = {
  newest: { ja: '新しい順', en: 'Newest' },
  price_asc: { ja: '価格の安い順', en: 'Price: low to high' },
  price_desc: { ja: '価格の高い順', en: 'Price: high to low' },
};

/** A search as it is stored and returned. An absent field does not filter. */
const searchQuerySchema = z
  .object({
    q: z.string(),
    category: z.enum(CATEGORY_IDS),
    bikeMaker: z.string(),
    bikeModel: z.string(),
    yearFrom: z.number(),
    yearTo: z.number(),
    condition: z.enum(CONDITIONS),
    priceMin: z.number(),
    priceMax: z.number(),
    shippingIncluded: z.boolean(),
    /** Leaves out reserved and sold listings. */
    onSaleOnly: z.boolean(),
    /** `newest` if absent. */
    sort: z.enum(SEARCH_SORTS),
  })
  .partial();
export type SearchQuery = z.output<typeof searchQuerySchema>;

function createTextFilterSchema(maxLength: number) {
  return createTextSchema(maxLength).transform(text => text || undefined);
}

const yearFilterSchema = modelYearInputSchema.unwrap().transform(year => year ?? undefined);
const priceFilterSchema = z
  .union([z.number(), z.string()])
  .transform(value => (value === '' ? undefined : value))
  .pipe(yenInputSchema.optional());
const flagSchema = z.union([z.boolean(), z.stringbool()]);

function isOrdered(lower: number | undefined, upper: number | undefined): boolean {
  return lower === undefined || upper === undefined || lower <= upper;
}

/** A search as a filter form or a URL gives it. Years and prices may be typed or empty text. */
export const searchQueryInputSchema = searchQuerySchema
  .extend({
    q: createTextFilterSchema(MAX_KEYWORDS_LENGTH),
    bikeMaker: createTextFilterSchema(MAX_FITMENT_LENGTH),
    bikeModel: createTextFilterSchema(MAX_FITMENT_LENGTH),
    yearFrom: yearFilterSchema,
    yearTo: yearFilterSchema,
    priceMin: priceFilterSchema,
    priceMax: priceFilterSchema,
    shippingIncluded: flagSchema,
    onSaleOnly: flagSchema,
  })
  .partial()
  .refine(({ yearFrom, yearTo }) => isOrdered(yearFrom, yearTo), {
    path: ['yearTo'],
    ...withMessage(YEAR_ORDER_TEXT),
  })
  .refine(({ priceMin, priceMax }) => isOrdered(priceMin, priceMax), {
    path: ['priceMax'],
    ...withMessage({
      ja: '下限以上の金額を入力してください',
      en: 'The highest price cannot be below the lowest',
    }),
  });

const savedSearchSchema = z.object({
  id: z.string(),
  query: searchQuerySchema,
  notify: z.boolean(),
  createdAt: timestampSchema,
});
export type SavedSearch = z.output<typeof savedSearchSchema>;

const staffTermSchema = dictionaryEntrySchema.extend({ id: z.string() });
export type StaffTerm = z.output<typeof staffTermSchema>;

export const searchRoutes = {
  searchListings: defineRoute({
    method: 'GET',
    path: '/listings',
    summary: 'Search the listings. Without keywords or filters, this is the home feed',
    access: 'guest_or_member',
    query: searchQueryInputSchema.safeExtend(pageQuerySchema.shape),
    response: createPageSchema(listingSummarySchema),
  }),
  getDictionary: defineRoute({
    method: 'GET',
    path: '/dictionary',
    summary: 'Download the bike makers, models and terms',
    access: 'public',
    response: dictionarySchema,
  }),
  getDictionaryVersion: defineRoute({
    method: 'GET',
    path: '/dictionary/version',
    summary: 'Check whether a downloaded dictionary is current',
    access: 'public',
    response: dictionarySchema.pick({ version: true }),
  }),

  listSavedSearches: defineRoute({
    method: 'GET',
    path: '/saved-searches',
    summary: 'List your saved searches, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(savedSearchSchema),
  }),
  createSavedSearch: defineRoute({
    method: 'POST',
    path: '/saved-searches',
    summary: 'Save a search. Saving the same query again returns the existing one',
    access: 'member',
    body: z.object({ query: searchQueryInputSchema, notify: z.boolean().default(true) }),
    status: 201,
    response: savedSearchSchema,
  }),
  getSavedSearch: defineRoute({
    method: 'GET',
    path: '/saved-searches/{id}',
    summary: 'Read one of your saved searches',
    access: 'member',
    params: idParamsSchema,
    response: savedSearchSchema,
  }),
  updateSavedSearch: defineRoute({
    method: 'PATCH',
    path: '/saved-searches/{id}',
    summary: "Turn a saved search's notifications on or off",
    access: 'member',
    params: idParamsSchema,
    body: z.object({ notify: z.boolean() }),
    response: savedSearchSchema,
  }),
  deleteSavedSearch: defineRoute({
    method: 'DELETE',
    path: '/saved-searches/{id}',
    summary: 'Delete one of your saved searches',
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),

  listTerms: defineRoute({
    method: 'GET',
    path: '/staff/terms',
    summary: 'List dictionary entries, newest first. `q` matches any part of any spelling',
    access: 'staff',
    query: pageQuerySchema.extend({
      q: createTextSchema(MAX_KEYWORDS_LENGTH).default(''),
      kind: z.enum(ENTRY_KINDS).optional(),
    }),
    response: createPageSchema(staffTermSchema),
  }),
  createTerm: defineRoute({
    method: 'POST',
    path: '/staff/terms',
    summary: 'Add a dictionary entry',
    access: 'staff',
    body: termInputSchema,
    status: 201,
    response: staffTermSchema,
  }),
  updateTerm: defineRoute({
    method: 'PUT',
    path: '/staff/terms/{id}',
    summary: 'Replace a dictionary entry',
    access: 'staff',
    params: idParamsSchema,
    body: termInputSchema,
    response: staffTermSchema,
  }),
  deleteTerm: defineRoute({
    method: 'DELETE',
    path: '/staff/terms/{id}',
    summary: 'Delete a dictionary entry',
    access: 'staff',
    params: idParamsSchema,
    body: staffDecisionSchema,
    response: emptyResponseSchema,
  }),
};
