import { bankAccountFormSchema, listDirectoryChoices } from '@gareichi/core/bank/bankAccountForm';
import { BANK_CODE_PATTERN, bankAccountInputSchema } from '@gareichi/core/bank/bankAccountInput';
import { isZenginText, toZenginText } from '@gareichi/core/bank/zenginText';
import { createParseOptions, toFieldErrors } from '@gareichi/core/validation/fieldErrors';
import { describe, expect, test } from 'vitest';
import type { z } from 'zod';

const ACCOUNT = {
  bankCode: '0001',
  branchCode: '210',
  accountType: 'ordinary',
  accountNo: '1234567',
  holderKana: 'ヤマダ タロウ',
};
const PASSBOOK = {
  layout: 'japan_post',
  passbookSymbol: '10530',
  passbookNumber: '12345671',
  holderKana: 'ヤマダ タロウ',
};

function getFieldErrors(schema: z.ZodType, input: unknown): Record<string, string> {
  const { error } = schema.safeParse(input, createParseOptions('en'));
  return error ? toFieldErrors(error) : {};
}

describe('holder name', () => {
  test.each([
    ['やまだ　たろう', 'ﾔﾏﾀﾞ ﾀﾛｳ'],
    ['ヤマダ  タロウ ', 'ﾔﾏﾀﾞ ﾀﾛｳ'],
    ['ﾊｯﾄﾘ ｼﾞｭﾝﾍﾟｲ', 'ﾊﾂﾄﾘ ｼﾞﾕﾝﾍﾟｲ'],
    ['やまた゛ かをる', 'ﾔﾏﾀﾞ ｶｵﾙ'],
    ['ヴァン・ホーテン', 'ｳﾞｱﾝ.ﾎ-ﾃﾝ'],
    ['カ）モトパーツ２４', 'ｶ)ﾓﾄﾊﾟ-ﾂ24'],
    ['Ｊｏｈｎ smith', 'JOHN SMITH'],
  ])('converts %s to %s', (holderKana, expected) => {
    expect(bankAccountInputSchema.parse({ ...ACCOUNT, holderKana }).holderKana).toBe(expected);
  });

  test('converts every hiragana and katakana letter to permitted characters', () => {
    const letters = [0x3041, 0x30a1].flatMap(firstCodePoint =>
      Array.from({ length: 86 }, (_, offset) => String.fromCodePoint(firstCodePoint + offset)),
    );
    expect(letters.filter(letter => !isZenginText(toZenginText(letter)))).toEqual([]);
  });

  test.each([
    ['山田 太郎', 'Kanji cannot be used'],
    ['𠮷ダ', 'Kanji cannot be used'],
    ['ヤマダ,タロウ', 'Use only kana'],
    ['ヤマダ🏍️', 'Use only kana'],
    ['ガ'.repeat(16), 'first 30 characters'],
    ['　', 'Required'],
  ])('refuses %s', (holderKana, expected) => {
    expect(getFieldErrors(bankAccountInputSchema, { ...ACCOUNT, holderKana }).holderKana).toContain(
      expected,
    );
  });
});

describe('account number', () => {
  test.each([
    ['1234', '0001234'],
    ['１２３－４５６７', '1234567'],
  ])('converts %s to %s', (accountNo, expected) => {
    expect(bankAccountInputSchema.parse({ ...ACCOUNT, accountNo }).accountNo).toBe(expected);
  });

  test.each(['', '12345678', '0000000', '12a4'])('refuses "%s"', accountNo => {
    expect(getFieldErrors(bankAccountInputSchema, { ...ACCOUNT, accountNo })).toEqual({
      accountNo: 'Enter an account number of up to 7 digits',
    });
  });
});

describe('Japan Post Bank', () => {
  test.each([
    ['10530', '12345671', { branchCode: '058', accountType: 'ordinary', accountNo: '1234567' }],
    ['１１９４０', '23451', { branchCode: '198', accountType: 'ordinary', accountNo: '0002345' }],
    ['00160', '123456', { branchCode: '019', accountType: 'current', accountNo: '0123456' }],
  ])('converts %s %s', (passbookSymbol, passbookNumber, expected) => {
    expect(bankAccountFormSchema.parse({ ...PASSBOOK, passbookSymbol, passbookNumber })).toEqual({
      ...expected,
      bankCode: '9900',
      holderKana: 'ﾔﾏﾀﾞ ﾀﾛｳ',
    });
  });

  test('refuses a savings number without its final 1', () => {
    expect(
      getFieldErrors(bankAccountFormSchema, { ...PASSBOOK, passbookNumber: '1234567' }),
    ).toEqual({
      passbookNumber: 'Enter the whole number, including its final 1',
    });
  });

  test('refuses a branch code typed as the 記号', () => {
    expect(getFieldErrors(bankAccountFormSchema, { ...PASSBOOK, passbookSymbol: '198' })).toEqual({
      passbookSymbol: 'Enter the 5-digit code that starts with 1 or 0',
    });
  });
});

describe('listDirectoryChoices', () => {
  test('offers a typed code that the directory lacks', () => {
    expect(listDirectoryChoices([], '０９９９', BANK_CODE_PATTERN)).toEqual([
      { code: '0999', name: null },
    ]);
  });

  test('does not repeat a listed code', () => {
    const entries = [{ code: '0001', name: 'みずほ銀行' }];
    expect(listDirectoryChoices(entries, '0001', BANK_CODE_PATTERN)).toEqual(entries);
  });
});
