import { searchBanks, searchBranches } from '@gareichi/server/proceeds/bankDirectory';
import { expect, test } from 'vitest';

test.each([
  ['みずほ', 'みずほ銀行'],
  ['ﾐｽﾞﾎ', 'みずほ銀行'],
  ['０００１', 'みずほ銀行'],
  ['Mizuho Bank', 'みずほ銀行'],
  ['三菱UFJ銀行', '三菱UFJ銀行'],
  ['ゆうちょぎんこう', 'ゆうちょ銀行'],
  ['paypay', 'PayPay銀行'],
  ['城南信用金庫', '城南信金'],
  ['中央労働金庫', '中央労金'],
  ['JAあきがわ', '秋川農協'],
])('the first bank for %s is %s', (query, expectedName) => {
  expect(searchBanks(query)[0]?.name).toBe(expectedName);
});

test.each(['渋谷', '渋谷支店', 'しぶや', 'ｼﾌﾞﾔ', '210', 'shibuya'])(
  'the first branch for %s is 渋谷支店',
  query => {
    expect(searchBranches('0001', query)[0]).toMatchObject({ code: '210', name: '渋谷支店' });
  },
);

test('an empty query lists the major banks', () => {
  expect(searchBanks('').map(bank => bank.name)).toEqual(
    expect.arrayContaining(['ゆうちょ銀行', '三井住友銀行', '楽天銀行']),
  );
});

test('an unlisted bank has no branches', () => {
  expect(searchBranches('0999', '')).toEqual([]);
});
