import type { AccountType } from '@gareichi/core/bank/accountTypes';
import type { BankAccountInput } from '@gareichi/core/bank/bankAccountInput';
import { isZenginText, toZenginText } from '@gareichi/core/bank/zenginText';
import type { JapanDate } from '@gareichi/core/calendar/japanTime';
import iconv from 'iconv-lite';
import { findBank, findBranch } from './bankDirectory';
import type { OperatorBank } from './operatorBank';

const ACCOUNT_TYPE_CODES: Record<AccountType, string> = { ordinary: '1', current: '2' };
const OFFICE_NAME_WIDTH = 15;

export interface Transfer extends BankAccountInput {
  /** The payout's sequence number, which the record carries as its first customer code. */
  sequence: number;
  net: number;
}

function formatNumericField(value: string | number, width: number): string {
  const digits = String(value);
  if (!/^\d+$/.test(digits) || digits.length > width) {
    throw new Error(`Value does not fit a numeric Zengin field of width ${width}`);
  }
  return digits.padStart(width, '0');
}

function formatTextField(text: string, width: number): string {
  if (!isZenginText(text) || text.length > width) {
    throw new Error(`Value does not fit a text Zengin field of width ${width}`);
  }
  return text.padEnd(width);
}

/** Banks route by code, so a name may be blank or truncated. Its only permitted symbol is `-`. */
function formatOfficeName(kana = ''): string {
  const name = toZenginText(kana).replace(/[^ｱ-ﾟA-Z0-9-]/g, '');
  const splitsVoicedKana = /[ﾞﾟ]/.test(name.charAt(OFFICE_NAME_WIDTH));
  const length = splitsVoicedKana ? OFFICE_NAME_WIDTH - 1 : OFFICE_NAME_WIDTH;
  return formatTextField(name.slice(0, length), OFFICE_NAME_WIDTH);
}

function formatBankAndBranchFields(bankCode: string, branchCode: string): string {
  return [
    formatNumericField(bankCode, 4),
    formatOfficeName(findBank(bankCode)?.kana),
    formatNumericField(branchCode, 3),
    formatOfficeName(findBranch(bankCode, branchCode)?.kana),
  ].join('');
}

export function formatReferenceNo(payoutSequence: number): string {
  return formatNumericField(payoutSequence, 10);
}

function formatHeaderRecord(operatorBank: OperatorBank, transferDate: JapanDate): string {
  return [
    '1', // Record kind
    '21', // File type: 総合振込
    '0', // Encoding: JIS
    formatNumericField(operatorBank.clientCode, 10),
    formatTextField(operatorBank.clientName, 40),
    transferDate.slice(5).replace('-', ''), // MMDD
    formatBankAndBranchFields(operatorBank.bankCode, operatorBank.branchCode),
    ACCOUNT_TYPE_CODES[operatorBank.accountType],
    formatNumericField(operatorBank.accountNo, 7),
    formatTextField('', 17),
  ].join('');
}

function formatDataRecord(transfer: Transfer, transferMethod: string): string {
  return [
    '2', // Record kind
    formatBankAndBranchFields(transfer.bankCode, transfer.branchCode),
    formatNumericField(0, 4), // Clearing house
    ACCOUNT_TYPE_CODES[transfer.accountType],
    formatNumericField(transfer.accountNo, 7),
    formatTextField(transfer.holderKana, 30),
    formatNumericField(transfer.net, 10),
    '0', // New code: other
    formatReferenceNo(transfer.sequence),
    formatNumericField(0, 10), // Second customer code
    formatNumericField(transferMethod, 1),
    ' ', // EDI flag: off
    formatTextField('', 7),
  ].join('');
}

export function sumTransfers(transfers: Transfer[]): number {
  return transfers.reduce((total, transfer) => total + transfer.net, 0);
}

function formatTrailerRecord(transfers: Transfer[]): string {
  return [
    '8', // Record kind
    formatNumericField(transfers.length, 6),
    formatNumericField(sumTransfers(transfers), 12),
    formatTextField('', 101),
  ].join('');
}

/** Builds a 総合振込 file. It throws rather than truncate an amount, an account or a holder. */
export function formatZenginFile(
  operatorBank: OperatorBank,
  transferDate: JapanDate,
  transfers: Transfer[],
): string {
  const endRecord = `9${formatTextField('', 119)}`;
  const records = [
    formatHeaderRecord(operatorBank, transferDate),
    ...transfers.map(transfer => formatDataRecord(transfer, operatorBank.transferMethod)),
    formatTrailerRecord(transfers),
    endRecord,
  ];
  return records.map(record => `${record}\r\n`).join('');
}

export function encodeZenginFile(content: string): Uint8Array {
  return iconv.encode(content, 'Shift_JIS');
}
