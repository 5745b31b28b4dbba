import jaconv from 'jaconv';
import { z } from 'zod';
import { emailSchema } from '../accounts/accountFields';
import { SHIPPING_METHODS } from '../listings/listingOptions';
import { withMessage } from '../validation/fieldErrors';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
} from '../validation/fieldSchemas';
import { RATING_VALUES } from './orderOptions';
import {
  MAX_DISPUTE_REASON_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_RATING_COMMENT_LENGTH,
} from './orderRules';
import { PAY_AT_OPTIONS } from './paymentOptions';
import { trackingNoSchema } from './tracking';

const MAX_KANA_NAME_LENGTH = 20;

/** Kana of either script and width. The output is full-width katakana without spaces. */
const kanaNameSchema = createRequiredTextSchema(MAX_KANA_NAME_LENGTH)
  .overwrite(text => jaconv.toKatakana(text.normalize('NFKC')).replace(/[\s・]/g, ''))
  .refine(
    text => /^[ァ-ヶー]+$/.test(text),
    withMessage({ ja: 'カタカナで入力してください', en: 'Enter the name in katakana' }),
  );

export const payerSchema = z
  .object({ email: emailSchema, familyNameKana: kanaNameSchema, givenNameKana: kanaNameSchema })
  .partial();

const cardChoiceSchema = z.object({ paymentMethod: z.literal('card') });
const cashChoiceSchema = z.object({
  paymentMethod: z.literal('konbini'),
  payAt: z.enum(PAY_AT_OPTIONS),
  /** `email` if the account has none, and both names for an ATM. */
  payer: payerSchema.nullish(),
});

export const paymentChoiceSchema = z.discriminatedUnion('paymentMethod', [
  cardChoiceSchema,
  cashChoiceSchema,
]);
export type PaymentChoice = z.output<typeof paymentChoiceSchema>;

const purchaseShape = {
  listingId: idSchema,
  addressId: idSchema,
  /** The price that the buyer saw. */
  expectedPrice: z.int().nullish(),
};

export const orderInputSchema = z.discriminatedUnion('paymentMethod', [
  cardChoiceSchema.extend(purchaseShape),
  cashChoiceSchema.extend(purchaseShape),
]);
export type OrderInput = z.output<typeof orderInputSchema>;

export const shipmentInputSchema = z.object({
  trackingNo: trackingNoSchema,
  carrier: z.enum(SHIPPING_METHODS).optional(),
});

export const ratingInputSchema = z.object({
  value: z.enum(RATING_VALUES),
  comment: createOptionalTextSchema(MAX_RATING_COMMENT_LENGTH),
});
export type RatingInput = z.output<typeof ratingInputSchema>;

export const disputeInputSchema = z.object({
  reason: createRequiredTextSchema(MAX_DISPUTE_REASON_LENGTH),
});

export const messageInputSchema = z.object({ body: createRequiredTextSchema(MAX_MESSAGE_LENGTH) });
