import {
  bankAccountInputSchema,
  type BankAccountInput,
} from '@gareichi/core/bank/bankAccountInput';
import { isZenginText, toZenginText } from '@gareichi/core/bank/zenginText';
import { z } from 'zod';

/** The account that payouts are sent from, and its bank's terms for transfer files. */
export interface OperatorBank extends Omit<BankAccountInput, 'holderKana'> {
  /** 振込依頼人コード, which the bank assigns. */
  clientCode: string;
  /** 振込依頼人名, in the Zengin character set. */
  clientName: string;
  /** 振込指定区分. */
  transferMethod: string;
  /** Bank business days between issuing a file and its transfer date. */
  leadDays: number;
}

const { bankCode, branchCode, accountType, accountNo } = bankAccountInputSchema.shape;

export const operatorBankSettingsSchema = z.object({
  BANK_CLIENT_CODE: z.string().regex(/^\d{10}$/),
  BANK_CLIENT_NAME: z
    .string()
    .transform(toZenginText)
    .pipe(z.string().min(1).max(40).refine(isZenginText)),
  BANK_CODE: bankCode,
  BANK_BRANCH_CODE: branchCode,
  BANK_ACCOUNT_TYPE: accountType.default('ordinary'),
  BANK_ACCOUNT_NO: accountNo,
  BANK_TRANSFER_METHOD: z.enum(['7', '0']).default('7'),
  BANK_LEAD_DAYS: z.coerce.number().int().min(0).max(10).default(0),
});

export function toOperatorBank(
  settings: z.output<typeof operatorBankSettingsSchema>,
): OperatorBank {
  return {
    clientCode: settings.BANK_CLIENT_CODE,
    clientName: settings.BANK_CLIENT_NAME,
    bankCode: settings.BANK_CODE,
    branchCode: settings.BANK_BRANCH_CODE,
    accountType: settings.BANK_ACCOUNT_TYPE,
    accountNo: settings.BANK_ACCOUNT_NO,
    transferMethod: settings.BANK_TRANSFER_METHOD,
    leadDays: settings.BANK_LEAD_DAYS,
  };
}
