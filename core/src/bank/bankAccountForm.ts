import { z } from 'zod';
import type { DirectoryEntry } from '../api/bankRoutes';
import { normalizeDigitInput } from '../text/numberInput';
import { type BankAccountInput, bankAccountInputSchema } from './bankAccountInput';
import {
  convertJapanPostPassbook,
  JAPAN_POST_BANK_CODE,
  japanPostPassbookSchema,
} from './japanPost';

const holderKanaSchema = bankAccountInputSchema.shape.holderKana;

/** The form of the app and the console. It asks Japan Post Bank's customers for 記号 and 番号. */
export const bankAccountFormSchema = z
  .discriminatedUnion('layout', [
    bankAccountInputSchema.extend({ layout: z.literal('standard') }),
    japanPostPassbookSchema.safeExtend({
      layout: z.literal('japan_post'),
      holderKana: holderKanaSchema,
    }),
  ])
  .transform((values): BankAccountInput => {
    if (values.layout === 'japan_post') {
      return { ...convertJapanPostPassbook(values), holderKana: values.holderKana };
    }
    const { layout, ...account } = values;
    return account;
  });
export type BankAccountFormValues = z.input<typeof bankAccountFormSchema>;

export const EMPTY_BANK_ACCOUNT_FORM = {
  layout: 'standard',
  bankCode: '',
  branchCode: '',
  accountType: 'ordinary',
  accountNo: '',
  passbookSymbol: '',
  passbookNumber: '',
  holderKana: '',
} as const;

export function getFormLayout(bankCode: string): BankAccountFormValues['layout'] {
  return bankCode === JAPAN_POST_BANK_CODE ? 'japan_post' : 'standard';
}

/** Returns the typed holder name as the bank will receive it, or `undefined` while it is invalid. */
export function previewHolderKana(typedName: string): string | undefined {
  return holderKanaSchema.safeParse(typedName).data;
}

/** A bank or branch that the user can choose. `name` is `null` if the directory lacks `code`. */
export interface DirectoryChoice {
  code: string;
  name: string | null;
}

/** Returns `entries`, followed by `query` itself if it is a code that they lack. */
export function listDirectoryChoices(
  entries: DirectoryEntry[],
  query: string,
  codePattern: RegExp,
): DirectoryChoice[] {
  const code = normalizeDigitInput(query);
  const isUnlistedCode = codePattern.test(code) && !entries.some(entry => entry.code === code);
  return isUnlistedCode ? [...entries, { code, name: null }] : entries;
}

/** Formats `choice` as `みずほ銀行 (0001)`, or as its code alone. */
export function formatDirectoryChoice({ code, name }: DirectoryChoice): string {
  return name === null ? code : `${name} (${code})`;
}
