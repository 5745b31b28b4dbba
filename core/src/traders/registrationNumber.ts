import { z } from 'zod';
import { normalizeDigitInput } from '../text/numberInput';
import { withMessage } from '../validation/fieldErrors';

export const REGISTRATION_KIND_LABELS = {
  dealer_license: { ja: '古物商許可番号', en: 'Second-hand dealer licence' },
  corporate: { ja: '法人番号', en: 'Corporate number' },
  invoice: { ja: 'インボイス登録番号', en: 'Invoice registration number' },
};
export type RegistrationKind = keyof typeof REGISTRATION_KIND_LABELS;

/** Also removes the `第` and `号` that surround the number on a dealer's licence. */
export function normalizeRegistrationNo(text: string): string {
  return normalizeDigitInput(text)
    .replace(/^第|号$/g, '')
    .toUpperCase();
}

/** Tells the kinds apart by the shape of a normalized `registrationNo`. */
export function getRegistrationKind(registrationNo: string): RegistrationKind {
  if (registrationNo.startsWith('T')) {
    return 'invoice';
  }
  return registrationNo.length === 13 ? 'corporate' : 'dealer_license';
}

/** The first digit is 9 minus the weighted sum, modulo 9, of the other twelve. */
function hasValidCheckDigit(corporateNo: string): boolean {
  const [checkDigit, ...digits] = [...corporateNo].map(Number);
  const weightedSum = digits.reduce(
    (sum, digit, index) => sum + digit * (index % 2 === 0 ? 2 : 1),
    0,
  );
  return checkDigit === 9 - (weightedSum % 9);
}

export const registrationNoSchema = z
  .string()
  .overwrite(normalizeRegistrationNo)
  .refine(
    registrationNo => /^(\d{12}|T?\d{13})$/.test(registrationNo),
    withMessage({
      ja: '古物商許可番号（12桁）、法人番号（13桁）、インボイス登録番号（T＋13桁）のいずれかを入力してください',
      en: 'Enter a dealer licence (12 digits), a corporate number (13 digits) or an invoice number (T and 13 digits)',
    }),
  )
  .refine(
    registrationNo =>
      getRegistrationKind(registrationNo) !== 'corporate' || hasValidCheckDigit(registrationNo),
    withMessage({
      ja: '法人番号のチェックデジットが一致しません。入力に誤りがないか確認してください',
      en: "This corporate number's check digit does not match. Look for a typing error",
    }),
  );
