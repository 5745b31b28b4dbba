import { z } from 'zod';
import { PREFECTURES } from '../geography/prefectures';
import { formatYen } from '../money/formatYen';
import { withMessage } from '../validation/fieldErrors';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  yenInputSchema,
} from '../validation/fieldSchemas';
import {
  CATEGORY_IDS,
  CONDITIONS,
  DAYS_TO_SHIP_OPTIONS,
  SHIPPING_METHODS,
  SHIPPING_PAYERS,
} from './listingOptions';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_FITMENT_LENGTH,
  MAX_MODEL_YEAR,
  MAX_NAME_LENGTH,
  MAX_PART_NUMBER_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_PRICE,
  MIN_MODEL_YEAR,
  MIN_PRICE,
  PHOTO_LIMIT_TEXT,
  PHOTO_REQUIRED_TEXT,
} from './listingRules';

export const YEAR_ORDER_TEXT = {
  ja: '開始年以降の年を入力してください',
  en: 'The last year cannot be before the first',
};

function parseYearInput(text: string): number | null {
  const digits = text
    .normalize('NFKC')
    .trim()
    .replace(/年式?$/, '');
  if (digits === '') {
    return null;
  }
  return /^\d{4}$/.test(digits) ? Number(digits) : NaN;
}

/** A model year, given as a number or as typed text such as `２００８年`. Empty text is `null`. */
export const modelYearInputSchema = z
  .union([z.number(), z.string()])
  .transform(value => (typeof value === 'string' ? parseYearInput(value) : value))
  .refine(
    year =>
      year === null || (Number.isInteger(year) && year >= MIN_MODEL_YEAR && year <= MAX_MODEL_YEAR),
    withMessage({ ja: '西暦4桁で入力してください', en: 'Enter a four-digit year' }),
  )
  .nullable()
  .default(null);

export const priceInputSchema = yenInputSchema.refine(
  price => price >= MIN_PRICE && price <= MAX_PRICE,
  withMessage({
    ja: `${formatYen(MIN_PRICE)}～${formatYen(MAX_PRICE)}の範囲で入力してください`,
    en: `Enter a price from ${formatYen(MIN_PRICE)} to ${formatYen(MAX_PRICE)}`,
  }),
);

/** The fields that a seller types, shared by the sell form, the console, imports and the API. */
export const listingFieldsSchema = z
  .object({
    name: createRequiredTextSchema(MAX_NAME_LENGTH),
    description: createTextSchema(MAX_DESCRIPTION_LENGTH).default(''),
    categoryId: z.enum(CATEGORY_IDS),
    bikeMaker: createOptionalTextSchema(MAX_FITMENT_LENGTH),
    bikeModel: createOptionalTextSchema(MAX_FITMENT_LENGTH),
    yearFrom: modelYearInputSchema,
    yearTo: modelYearInputSchema,
    partNumber: createOptionalTextSchema(MAX_PART_NUMBER_LENGTH),
    condition: z.enum(CONDITIONS),
    price: priceInputSchema,
    shippingPayer: z.enum(SHIPPING_PAYERS),
    shippingMethod: z.enum(SHIPPING_METHODS).nullable().default(null),
    shipFrom: z.enum(PREFECTURES),
    daysToShip: z.enum(DAYS_TO_SHIP_OPTIONS),
  })
  .refine(({ yearFrom, yearTo }) => !yearFrom || !yearTo || yearFrom <= yearTo, {
    path: ['yearTo'],
    ...withMessage(YEAR_ORDER_TEXT),
  });
export type ListingFields = z.output<typeof listingFieldsSchema>;

export const listingInputSchema = listingFieldsSchema
  .safeExtend({
    status: z.enum(['on_sale', 'draft']).default('on_sale'),
    photoIds: z
      .array(idSchema)
      .refine(photoIds => photoIds.length <= MAX_PHOTO_COUNT, withMessage(PHOTO_LIMIT_TEXT))
      .refine(
        photoIds => new Set(photoIds).size === photoIds.length,
        withMessage({ ja: '同じ写真が重複しています', en: 'The same photo appears twice' }),
      )
      .default([]),
  })
  .refine(({ status, photoIds }) => status === 'draft' || photoIds.length > 0, {
    path: ['photoIds'],
    ...withMessage(PHOTO_REQUIRED_TEXT),
  });
export type ListingInput = z.output<typeof listingInputSchema>;
