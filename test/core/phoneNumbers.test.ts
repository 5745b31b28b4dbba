import {
  contactPhoneSchema,
  formatPhoneNumber,
  mobilePhoneSchema,
} from '@gareichi/core/accounts/phoneNumbers';
import { expect, test } from 'vitest';

test.each([
  '09012345678',
  '090-1234-5678',
  '０９０ー１２３４ー５６７８',
  ' 090　1234　5678 ',
  '+81 90 1234 5678',
  '＋81 (0)90-1234-5678',
  '81-90-1234-5678',
  '\u202d090-1234-5678\u202c',
])('the mobile number %s is normalized', text => {
  expect(mobilePhoneSchema.parse(text)).toBe('+819012345678');
});

test.each([
  '',
  '090-1234-567',
  '090-1234-56789',
  '03-1234-5678',
  '050-1234-5678',
  '+1 202 555 0143',
  '09012345678 or later',
  '09012345678 ext. 2',
])('"%s" is not a Japanese mobile number', text => {
  expect(mobilePhoneSchema.safeParse(text).success).toBe(false);
});

test.each([
  ['03(1234)5678', '0312345678'],
  ['050-1234-5678', '05012345678'],
  ['+81 90 1234 5678', '09012345678'],
])('the contact number %s becomes %s', (text, expected) => {
  expect(contactPhoneSchema.parse(text)).toBe(expected);
});

test.each(['1234-5678', '090-1234-567', '03-1234-56789'])('%s is not a contact number', text => {
  expect(contactPhoneSchema.safeParse(text).success).toBe(false);
});

test('a stored number is displayed in the domestic format', () => {
  expect(formatPhoneNumber('+819012345678')).toBe('090-1234-5678');
});
