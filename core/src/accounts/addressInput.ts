import { z } from 'zod';
import { PREFECTURES } from '../geography/prefectures';
import { normalizeDigitInput } from '../text/numberInput';
import { withMessage } from '../validation/fieldErrors';
import { createOptionalTextSchema, createRequiredTextSchema } from '../validation/fieldSchemas';
import { contactPhoneSchema } from './phoneNumbers';

export const MAX_ADDRESS_COUNT = 20;
const MAX_RECIPIENT_NAME_LENGTH = 50;
const MAX_ADDRESS_LINE_LENGTH = 100;

export const postalCodeSchema = z
  .string()
  .overwrite(normalizeDigitInput)
  .refine(
    postalCode => /^\d{7}$/.test(postalCode),
    withMessage({ ja: '郵便番号を7桁の数字で入力してください', en: 'Enter a 7-digit postal code' }),
  );

export const addressInputSchema = z.object({
  name: createRequiredTextSchema(MAX_RECIPIENT_NAME_LENGTH),
  postalCode: postalCodeSchema,
  prefecture: z.enum(PREFECTURES),
  line1: createRequiredTextSchema(MAX_ADDRESS_LINE_LENGTH),
  line2: createOptionalTextSchema(MAX_ADDRESS_LINE_LENGTH),
  phone: contactPhoneSchema,
});
export type AddressInput = z.output<typeof addressInputSchema>;

/** Formats seven digits as in `〒104-0061`. */
export function formatPostalCode(postalCode: string): string {
  return `〒${postalCode.slice(0, 3)}-${postalCode.slice(3)}`;
}

/** Formats an address on one line, in Japanese order. */
export function formatPostalAddress({
  postalCode,
  prefecture,
  line1,
  line2,
}: Omit<AddressInput, 'name' | 'phone'>): string {
  return `${formatPostalCode(postalCode)} ${prefecture}${line1} ${line2 ?? ''}`.trim();
}
