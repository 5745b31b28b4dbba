// The default metadata checks lengths only, and accepts a mobile number that lacks a digit.
import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/max';
import { z } from 'zod';
import { normalizeDigitInput } from '../text/numberInput';
import { withMessage } from '../validation/fieldErrors';

function parseJapanPhoneNumber(text: string): PhoneNumber | null {
  const phoneNumber = parsePhoneNumberFromString(normalizeDigitInput(text), {
    defaultCountry: 'JP',
    extract: false,
  });
  return phoneNumber?.country === 'JP' && phoneNumber.isValid() && !phoneNumber.ext
    ? phoneNumber
    : null;
}

/** A Japanese landline or mobile number as typed. The output is its domestic digits. */
export const contactPhoneSchema = z.string().transform((text, context) => {
  const phoneNumber = parseJapanPhoneNumber(text);
  if (!phoneNumber || !/^[1-9]\d{8,9}$/.test(phoneNumber.nationalNumber)) {
    context.addIssue({
      code: 'custom',
      ...withMessage({
        ja: '電話番号を市外局番から10～11桁で入力してください',
        en: 'Enter a Japanese phone number of 10 or 11 digits',
      }),
    });
    return z.NEVER;
  }
  return `0${phoneNumber.nationalNumber}`;
});

/** A Japanese mobile number as typed. The output is in E.164 format. */
export const mobilePhoneSchema = z.string().transform((text, context): string => {
  const phoneNumber = parseJapanPhoneNumber(text);
  if (phoneNumber?.getType() !== 'MOBILE') {
    context.addIssue({
      code: 'custom',
      // A union reports the issues of its one option that did not abort.
      continue: true,
      ...withMessage({
        ja: '日本の携帯電話番号を11桁で入力してください',
        en: 'Enter a Japanese mobile number of 11 digits',
      }),
    });
    return z.NEVER;
  }
  return phoneNumber.number;
});

/** Formats a stored number for display, as in `090-1234-5678`. */
export function formatPhoneNumber(phone: string): string {
  return parseJapanPhoneNumber(phone)?.formatNational() ?? phone;
}
