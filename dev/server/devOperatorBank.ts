import type { OperatorBank } from '@gareichi/server/proceeds/operatorBank';

/** A fictitious account for the header of bank files. */
export const DEV_OPERATOR_BANK: OperatorBank = {
  clientCode: '0000012345',
  clientName: 'ｶ)ｶﾞﾚｲﾁ',
  bankCode: '0001',
  branchCode: '100',
  accountType: 'ordinary',
  accountNo: '9999999',
  transferMethod: '7',
  leadDays: 0,
};
