import { operatorBankSettingsSchema, toOperatorBank } from '@gareichi/server/proceeds/operatorBank';
import {
  encodeZenginFile,
  formatZenginFile,
  type Transfer,
} from '@gareichi/server/proceeds/zenginFile';
import { readSettings } from '@gareichi/server/settings';
import { expect, test } from 'vitest';
import banksByCode from 'zengin-code';
import { BANK_ACCOUNT } from '../../support/proceeds';
import { parseZenginFile } from '../../support/zenginParser';

const SETTINGS = {
  BANK_CLIENT_CODE: '1234567890',
  BANK_CLIENT_NAME: 'カ）ガレイチ',
  BANK_CODE: '0009',
  BANK_BRANCH_CODE: '654',
  BANK_ACCOUNT_TYPE: 'current',
  BANK_ACCOUNT_NO: '54321',
};
const operatorBank = toOperatorBank(readSettings(operatorBankSettingsSchema, SETTINGS));
const transfer: Transfer = { ...BANK_ACCOUNT, sequence: 42, net: 10_584 };

function createFile(transfers: Transfer[]): Uint8Array {
  return encodeZenginFile(formatZenginFile(operatorBank, '2027-06-09', transfers));
}

test('the header record names the operator’s account', () => {
  expect(parseZenginFile(createFile([transfer])).header).toEqual({
    recordKind: '1',
    fileType: '21',
    encoding: '0',
    clientCode: '1234567890',
    clientName: 'ｶ)ｶﾞﾚｲﾁ',
    transferDate: '0609',
    bankCode: '0009',
    bankName: 'ﾐﾂｲｽﾐﾄﾓ',
    branchCode: '654',
    branchName: 'ｼﾌﾞﾔ',
    accountType: '2',
    accountNo: '0054321',
    filler: '',
  });
});

test('a data record names the payee and the net amount', () => {
  expect(parseZenginFile(createFile([transfer])).transfers).toEqual([
    {
      recordKind: '2',
      bankCode: '0001',
      bankName: 'ﾐｽﾞﾎ',
      branchCode: '210',
      branchName: 'ｼﾌﾞﾔ',
      clearingHouse: '0000',
      accountType: '1',
      accountNo: '1234567',
      holder: 'ﾔﾏﾀﾞ ﾀﾛｳ',
      amount: '0000010584',
      newCode: '0',
      customerCode1: '0000000042',
      customerCode2: '0000000000',
      transferMethod: '7',
      ediFlag: '',
      filler: '',
    },
  ]);
});

test('the trailer and end records close the file with its count and total', () => {
  const file = parseZenginFile(createFile([transfer, { ...transfer, net: 9_999_999_783 }]));

  expect(file.trailer).toEqual({
    recordKind: '8',
    count: '000002',
    total: '010000010367',
    filler: '',
  });
  expect(file.end).toEqual({ recordKind: '9', filler: '' });
});

test('every branch in the directory yields a 120-byte record of permitted bytes', () => {
  const transfers = Object.values(banksByCode).flatMap(bank =>
    Object.keys(bank.branches).map(branchCode => ({
      ...transfer,
      bankCode: bank.code,
      branchCode,
    })),
  );

  const records = Buffer.from(createFile(transfers)).toString('latin1').split('\r\n').slice(0, -1);

  expect(records).toHaveLength(transfers.length + 3);
  expect(records.filter(record => !/^[0-9A-Z ().\xb1-\xdf-]{120}$/.test(record))).toEqual([]);
});

test('an amount that overflows its field fails instead of being truncated', () => {
  expect(() => createFile([{ ...transfer, net: 10_000_000_000 }])).toThrow('width 10');
});

test('a client name in kanji is reported as an invalid setting', () => {
  const environment = { ...SETTINGS, BANK_CLIENT_NAME: '株式会社ガレイチ' };

  expect(() => readSettings(operatorBankSettingsSchema, environment)).toThrow('BANK_CLIENT_NAME');
});
