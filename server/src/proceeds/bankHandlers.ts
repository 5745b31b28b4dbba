import { bankRoutes } from '@gareichi/core/api/bankRoutes';
import { implementRoute } from '../http/implementRoute';
import { saveBankAccount, toMaskedBankAccount } from './bankAccounts';
import { searchBanks, searchBranches } from './bankDirectory';

export const bankHandlers = [
  implementRoute(bankRoutes.searchBanks, ({ query }) => ({ items: searchBanks(query.q) })),

  implementRoute(bankRoutes.searchBranches, ({ params, query }) => ({
    items: searchBranches(params.bankCode, query.q),
  })),

  implementRoute(bankRoutes.saveBankAccount, async ({ caller, body }, context) => {
    await saveBankAccount(context, caller, body);
    return toMaskedBankAccount(body);
  }),
];
