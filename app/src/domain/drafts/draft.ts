import { photoSchema } from '@gareichi/core/api/mediaRoutes';
import { PREFECTURES } from '@gareichi/core/geography/prefectures';
import { getOptionIds } from '@gareichi/core/i18n/options';
import { priceInputSchema } from '@gareichi/core/listings/listingInput';
import {
  CATEGORY_IDS,
  CONDITIONS,
  DAYS_TO_SHIP_OPTIONS,
  SHIPPING_METHODS,
  SHIPPING_PAYERS,
  UNIVERSAL_FITMENT,
} from '@gareichi/core/listings/listingOptions';
import { z } from 'zod';

export const DRAFT_VERSION = 1;

/** Text is kept exactly as typed. `listingFieldsSchema` validates and converts it. */
const draftFieldsSchema = z.object({
  name: z.string(),
  categoryId: z.enum(CATEGORY_IDS).nullable(),
  bikeMaker: z.string(),
  bikeModel: z.string(),
  yearFrom: z.string(),
  yearTo: z.string(),
  partNumber: z.string(),
  condition: z.enum(CONDITIONS).nullable(),
  price: z.string(),
  description: z.string(),
  shippingPayer: z.enum(SHIPPING_PAYERS),
  shippingMethod: z.enum(SHIPPING_METHODS).nullable(),
  shipFrom: z.enum(PREFECTURES).nullable(),
  daysToShip: z.enum(DAYS_TO_SHIP_OPTIONS),
});
export type DraftFields = z.infer<typeof draftFieldsSchema>;
export type DraftFieldName = keyof DraftFields;

export const DEFAULT_SHIPPING = {
  shippingPayer: 'seller',
  shippingMethod: null,
  shipFrom: null,
  daysToShip: '2-3',
} as const satisfies Partial<DraftFields>;

const draftPhotoSchema = z.object({
  /** Changes when the photo is rotated or replaced, so results for the old pixels are ignored. */
  id: z.string(),
  /** The draft's own file, or the URL of a photo that a published listing already has. */
  source: z.union([z.object({ fileName: z.string() }), z.object({ url: z.string() })]),
  /** The rotation to apply in converting `source`, or `null` once `source` is ready to upload. */
  pendingRotation: z.literal([0, 90, 180, 270]).nullable(),
  upload: photoSchema.nullable(),
});
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

export const DRAFT_STEPS = ['photos', 'details', 'preview'] as const;
export type DraftStep = (typeof DRAFT_STEPS)[number];

const publishFailureSchema = z.discriminatedUnion('cause', [
  z.object({ cause: z.literal('refused'), code: z.string(), message: z.string() }),
  z.object({ cause: z.enum(['photo', 'unexpected']) }),
]);
export type PublishFailure = z.infer<typeof publishFailureSchema>;

export const draftSchema = z.object({
  version: z.literal(DRAFT_VERSION),
  id: z.string(),
  ownerId: z.string(),
  /** The listing that publishing replaces, or `null` when publishing creates one. */
  listingId: z.string().nullable(),
  /** Whether buyers can see that listing, which they cannot while it is a draft on the server. */
  isListingLive: z.boolean(),
  idempotencyKey: z.string(),
  step: z.enum(DRAFT_STEPS),
  fields: draftFieldsSchema,
  photos: z.array(draftPhotoSchema),
  /** The number of edits that the seller has made. */
  revision: z.int(),
  /** The seller pressed Publish and has changed nothing since. */
  isQueued: z.boolean(),
  publishFailure: publishFailureSchema.nullable(),
  /** If `true` at start, the system ended the app while the camera or library was open. */
  isPickerOpen: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type Draft = z.infer<typeof draftSchema>;

/** Whether the seller has put anything into `draft`. Only such drafts are stored and listed. */
export function hasSellerInput({
  revision,
  isQueued,
  publishFailure,
  photos,
  fields,
}: Draft): boolean {
  const { shippingPayer, shippingMethod, shipFrom, daysToShip, ...itemFields } = fields;
  const hasContent = photos.length > 0 || Object.values(itemFields).some(Boolean);
  return hasContent && (revision > 0 || isQueued || publishFailure !== null);
}

export function getPhotoFileName({ source }: DraftPhoto): string | null {
  return 'fileName' in source ? source.fileName : null;
}

/** The typed price in yen, or `undefined` while it is not a valid price. */
export function getDraftPrice({ price }: DraftFields): number | undefined {
  return priceInputSchema.safeParse(price).data;
}

export function hasSpecificBike({ bikeMaker, bikeModel }: DraftFields): boolean {
  return bikeMaker !== UNIVERSAL_FITMENT && (bikeMaker !== '' || bikeModel !== '');
}

export function hasDefaultShipping(fields: DraftFields): boolean {
  return getOptionIds(DEFAULT_SHIPPING).every(name => fields[name] === DEFAULT_SHIPPING[name]);
}
