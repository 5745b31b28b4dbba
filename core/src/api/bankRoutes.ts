import { z } from 'zod';
import { ACCOUNT_TYPES } from '../bank/accountTypes';
import { bankAccountInputSchema } from '../bank/bankAccountInput';
import { createTextSchema } from '../validation/fieldSchemas';
import { defineRoute } from './routeContract';

const directoryQuerySchema = z.object({ q: createTextSchema(100).default('') });
const directoryEntrySchema = z.object({ code: z.string(), name: z.string() });
export type DirectoryEntry = z.output<typeof directoryEntrySchema>;

/** A bank account as its owner sees it. A name is `null` if the directory lacks its code. */
export const maskedBankAccountSchema = z.object({
  bankCode: z.string(),
  bankName: z.string().nullable(),
  branchCode: z.string(),
  branchName: z.string().nullable(),
  accountType: z.enum(ACCOUNT_TYPES),
  maskedAccountNo: z.string(),
  holderKana: z.string(),
});
export type MaskedBankAccount = z.output<typeof maskedBankAccountSchema>;

export const bankRoutes = {
  searchBanks: defineRoute({
    method: 'GET',
    path: '/banks',
    summary: 'Find banks by name, kana or code. Without a query, list the major banks',
    access: 'member',
    query: directoryQuerySchema,
    response: z.object({ items: z.array(directoryEntrySchema) }),
  }),
  searchBranches: defineRoute({
    method: 'GET',
    path: '/banks/{bankCode}/branches',
    summary: 'Find branches of one bank by name, kana or code',
    access: 'member',
    params: bankAccountInputSchema.pick({ bankCode: true }),
    query: directoryQuerySchema,
    response: z.object({ items: z.array(directoryEntrySchema) }),
  }),
  saveBankAccount: defineRoute({
    method: 'PUT',
    path: '/bank-account',
    summary: 'Save the account for payouts. Changing a saved one needs a recent sign-in',
    access: 'member',
    body: bankAccountInputSchema,
    response: maskedBankAccountSchema,
  }),
};
