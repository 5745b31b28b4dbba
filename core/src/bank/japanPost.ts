import { z } from 'zod';
import { withMessage } from '../validation/fieldErrors';
import { type BankAccountInput, createDigitsSchema, padAccountNo } from './bankAccountInput';

export const JAPAN_POST_BANK_CODE = '9900';

/** A 記号 starts with 1 for a savings account and with 0 for a giro (振替) account. */
function isSavingsSymbol(passbookSymbol: string): boolean {
  return passbookSymbol.startsWith('1');
}

/** The 記号 and 番号 printed on a Japan Post Bank passbook or card. */
export const japanPostPassbookSchema = z
  .object({
    passbookSymbol: createDigitsSchema(/^[01]\d{4}$/, {
      ja: '1か0で始まる5桁の記号を入力してください',
      en: 'Enter the 5-digit code that starts with 1 or 0',
    }),
    passbookNumber: createDigitsSchema(/^(?!0+$)\d{1,8}$/, {
      ja: '番号を8桁以内の数字で入力してください',
      en: 'Enter a number of up to 8 digits',
    }),
  })
  .refine(
    ({ passbookSymbol, passbookNumber }) =>
      !isSavingsSymbol(passbookSymbol) || /^0*[1-9]\d*1$/.test(passbookNumber),
    {
      path: ['passbookNumber'],
      ...withMessage({
        ja: '番号は末尾の1まで入力してください',
        en: 'Enter the whole number, including its final 1',
      }),
    },
  )
  .refine(
    ({ passbookSymbol, passbookNumber }) =>
      !passbookSymbol.startsWith('0') || passbookNumber.length <= 7,
    {
      path: ['passbookNumber'],
      ...withMessage({
        ja: '記号が0で始まる口座の番号は7桁以内です',
        en: 'When the code starts with 0, the number has up to 7 digits',
      }),
    },
  );

/** Converts a passbook's 記号 and 番号 to the account that other banks transfer to. */
export function convertJapanPostPassbook({
  passbookSymbol,
  passbookNumber,
}: z.output<typeof japanPostPassbookSchema>): Omit<BankAccountInput, 'holderKana'> {
  const isSavings = isSavingsSymbol(passbookSymbol);
  return {
    bankCode: JAPAN_POST_BANK_CODE,
    branchCode: passbookSymbol.slice(1, 3) + (isSavings ? '8' : '9'),
    accountType: isSavings ? 'ordinary' : 'current',
    accountNo: padAccountNo(isSavings ? passbookNumber.slice(0, -1) : passbookNumber),
  };
}
