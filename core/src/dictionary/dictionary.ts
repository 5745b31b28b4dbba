import { z } from 'zod';
import { CATEGORY_IDS } from '../listings/listingOptions';

export const bikeMakerSchema = z.object({
  /** The Latin name that a listing stores as `bikeMaker`, such as "Honda". */
  name: z.string(),
  /** The name shown in Japanese, such as "ホンダ". */
  japaneseName: z.string(),
  aliases: z.array(z.string()),
});
export type BikeMaker = z.infer<typeof bikeMakerSchema>;

/**
 * A frame or type code (型式) and its model years. Both years are null where they are not known;
 * `yearTo` alone is null where the code has no known last year.
 */
export const modelCodeSchema = z.object({
  code: z.string(),
  yearFrom: z.int().nullable(),
  yearTo: z.int().nullable(),
});
export type ModelCode = z.infer<typeof modelCodeSchema>;

export const bikeModelSchema = z.object({
  /** The `name` of its maker. */
  maker: z.string(),
  /** The canonical name that a listing stores as `bikeModel`, such as "CB400 SUPER FOUR". */
  name: z.string(),
  /** The kana name, or `name` again where riders write none. */
  japaneseName: z.string(),
  /** Abbreviations and nicknames. An alias that several models share names their series. */
  aliases: z.array(z.string()),
  codes: z.array(modelCodeSchema),
});
export type BikeModel = z.infer<typeof bikeModelSchema>;

/** A `part` decides a listing's category. A `brand` or `general` word only does if no part does. */
export const TERM_KINDS = ['part', 'brand', 'general'] as const;
export type TermKind = (typeof TERM_KINDS)[number];

export const termSchema = z.object({
  kind: z.enum(TERM_KINDS),
  canonical: z.string(),
  synonyms: z.array(z.string()),
  categoryId: z.enum(CATEGORY_IDS).nullable(),
  /** A word whose searches also find this term: マフラー for サイレンサー. */
  broaderTerm: z.string().nullish(),
});
export type Term = z.infer<typeof termSchema>;

/** The body of `GET /dictionary`, which the app caches for offline use. */
export const dictionarySchema = z.object({
  /** Increases with every change to an entry. */
  version: z.int(),
  makers: z.array(bikeMakerSchema),
  models: z.array(bikeModelSchema),
  terms: z.array(termSchema),
});
export type Dictionary = z.infer<typeof dictionarySchema>;
