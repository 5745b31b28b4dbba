import type { DirectoryEntry } from '@gareichi/core/api/bankRoutes';
import { JAPAN_POST_BANK_CODE } from '@gareichi/core/bank/japanPost';
import { foldText } from '@gareichi/core/text/foldText';
import banksByCode, { type ZenginRecord } from 'zengin-code';

const MAX_RESULT_COUNT = 50;
const MAJOR_BANK_CODES = ['9900', '0005', '0009', '0001', '0010', '0017', '0036', '0033', '0038'];
const FIRST_COOPERATIVE_CODE = '1000';
const OFFICE_SUFFIX_PATTERN =
  /([本支][店所]|代理店|(出張|営業|事務)所|(営業|公務|業務|本)部|センタ[ー－])$/;

/** Rewrites a folded query to the short forms that the directory uses. */
const QUERY_REWRITES: [pattern: RegExp, replacement: string][] = [
  [/(?<=.)(銀行|ギンコウ|bank|支店|シテン|branch)$/, ''],
  [/信用金庫$/, '信金'],
  [/シンヨウキンコ$/, 'シンキン'],
  [/信用組合$/, '信組'],
  [/シンヨウクミアイ$/, 'シンクミ'],
  [/労働金庫$/, '労金'],
  [/農業協同組合$/, '農協'],
  [/^ja(?=[^a-z])/, ''],
];

export interface DirectoryRecord extends DirectoryEntry {
  kana: string;
}

function toBank({ code, name, kana }: ZenginRecord): DirectoryRecord {
  const isBank = code < FIRST_COOPERATIVE_CODE || code === JAPAN_POST_BANK_CODE;
  const needsSuffix = isBank && !/銀行|バンク/.test(name);
  return { code, kana, name: (needsSuffix ? `${name}銀行` : name).normalize('NFKC') };
}

function toBranch({ code, name, kana }: ZenginRecord): DirectoryRecord {
  return { code, kana, name: OFFICE_SUFFIX_PATTERN.test(name) ? name : `${name}支店` };
}

/** Returns the records that match `query`: exact matches, then prefixes, then substrings. */
function searchRecords(records: ZenginRecord[], query: string): ZenginRecord[] {
  const term = QUERY_REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    foldText(query),
  );
  const matchers = [
    (key: string) => key === term,
    (key: string) => key.startsWith(term),
    (key: string) => key.includes(term),
  ];
  return records
    .map(record => {
      const keys = [record.code, foldText(record.name), foldText(record.kana), record.roma];
      return { record, rank: matchers.findIndex(matches => keys.some(matches)) };
    })
    .filter(({ rank }) => rank !== -1)
    .sort(
      (left, right) => left.rank - right.rank || left.record.code.localeCompare(right.record.code),
    )
    .slice(0, MAX_RESULT_COUNT)
    .map(({ record }) => record);
}

export function findBank(bankCode: string): DirectoryRecord | undefined {
  const record = banksByCode[bankCode];
  return record && toBank(record);
}

export function findBranch(bankCode: string, branchCode: string): DirectoryRecord | undefined {
  const record = banksByCode[bankCode]?.branches[branchCode];
  return record && toBranch(record);
}

export function searchBanks(query: string): DirectoryRecord[] {
  if (query === '') {
    return MAJOR_BANK_CODES.flatMap(bankCode => findBank(bankCode) ?? []);
  }
  return searchRecords(Object.values(banksByCode), query).map(toBank);
}

export function searchBranches(bankCode: string, query: string): DirectoryRecord[] {
  return searchRecords(Object.values(banksByCode[bankCode]?.branches ?? {}), query).map(toBranch);
}
