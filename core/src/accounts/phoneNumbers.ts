import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js';
import { z } from 'zod';
import type { LocalizedText } from '../i18n/language';
import { normalizeDigitInput } from '../text/numberInput';
import { withMessage } from '../validation/fieldErrors';

// Both omit the leading zero. They check prefix and length only, so that a newly assigned range
// works without an app update. Numbers from 050 to 090 have 11 digits, and landlines have 10.
const MOBILE_NUMBER_PATTERN = /^[6-9]0\d{8}$/;
const CONTACT_NUMBER_PATTERN = /^(?:[5-9]0|(?![5-9]0)[1-9])\d{8}$/;

function parseJapanPhoneNumber(text: string): PhoneNumber | null {
  const phoneNumber = parsePhoneNumberFromString(normalizeDigitInput(text), {
    defaultCountry: 'JP',
    extract: false,
  });
  return phoneNumber?.country === 'JP' && !phoneNumber.ext ? phoneNumber : null;
}

function createPhoneSchema(
  pattern: RegExp,
  message: LocalizedText,
): z.ZodType<PhoneNumber, string> {
  return z.string().transform((text, context) => {
    const phoneNumber = parseJapanPhoneNumber(text);
    if (phoneNumber && pattern.test(phoneNumber.nationalNumber)) {
      return phoneNumber;
    }
    // With `continue`, a union reports this issue instead of a generic one.
    context.addIssue({ code: 'custom', continue: true, ...withMessage(message) });
    return z.NEVER;
  });
}

/** A Japanese landline or mobile number as typed. The output is its domestic digits. */
export const contactPhoneSchema = createPhoneSchema(CONTACT_NUMBER_PATTERN, {
  ja: '固定電話は10桁、携帯電話は11桁で入力してください',
  en: 'Enter 10 digits for a Japanese landline, or 11 for a mobile',
}).transform(phoneNumber => `0${phoneNumber.nationalNumber}`);

/** A Japanese mobile number as typed. The output is in E.164 format. */
export const mobilePhoneSchema = createPhoneSchema(MOBILE_NUMBER_PATTERN, {
  ja: '日本の携帯電話番号を11桁で入力してください',
  en: 'Enter a Japanese mobile number of 11 digits',
}).transform((phoneNumber): string => phoneNumber.number);

/** Formats a stored number for display, as in `090-1234-5678`. */
export function formatPhoneNumber(phone: string): string {
  return parseJapanPhoneNumber(phone)?.formatNational() ?? phone;
}
