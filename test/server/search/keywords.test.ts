import { MAX_PAGE_SIZE } from '@gareichi/core/api/pagination';
import { beforeEach, describe, expect, test } from 'vitest';
import { createSeededRandom } from '../../../bench/support/seededRandom';
import { createListingGenerator } from '../../../bench/support/syntheticListings';
import { createMember } from '../../support/members';
import { startSuiteServer } from '../../support/startSuiteServer';
import { publishListings, removeAllListings, searchNames } from './searchSupport';

const server = await startSuiteServer();
const member = await createMember(server);
beforeEach(() => removeAllListings(server));

type Case = [keywords: string, matchingName: string, otherName: string];

const CASES_BY_KIND: Record<string, Case[]> = {
  synonyms: [
    ['exhaust', 'マフラー', 'ミラー'],
    ['exhaust', 'モリワキ製フルエキマフラー', 'モリワキ製バックステップ'],
    ['brake pad', 'ブレーキパッド', 'タンクパッド'],
    ['革ジャン', 'レザージャケット', 'メッシュジャケット'],
  ],
  'width, case and kana': [
    ['まふらー', 'モリワキ製フルエキマフラー', 'ミラー'],
    ['ﾏﾌﾗｰ', 'モリワキ製フルエキマフラー', 'ミラー'],
    ['ｃｂ４００ｓｆ', 'CB400SF シート', 'CB400SS シート'],
    ['がちゃぴん', 'ｶﾞﾁｬﾋﾟﾝ ステッカー', 'カチャピン ステッカー'],
  ],
  'long vowels and small kana': [
    ['キャリパ', 'キャリパー', 'キャリア'],
    ['ウィンカー', 'ウインカー', 'ウインター'],
    ['ウインカー', 'ヨーロピアンウィンカー', 'ゴールドウインカバー'],
    ['ペケジェー', 'XJR1300 シート', 'ZRX1100 シート'],
    ['レイザー', 'レーザー刻印', 'ライザー'],
  ],
  accents: [
    ['ohlins', 'Öhlins リアサス', 'YSS リアサス'],
    ['café', 'CAFE RACER シート', 'RACER シート'],
  ],
  'model names': [
    ['ペケジェイ', 'XJR400R用タンク', 'ZRX400用タンク'],
    ['xjr 400', 'XJR400R用タンク', 'XJR1300用タンク'],
    ['Z1', 'Z1 サイドカバー', 'Z1000 サイドカバー'],
    ['Z1', 'Z1 サイドカバー', 'FZ1 サイドカバー'],
    ['Z900', 'Z900 スクリーン', 'Z900RS スクリーン'],
    ['モンキー', 'Monkey125 シート', 'モンキーレンチ'],
    ['zx10r', 'ZX-10R カウル', 'ZX-12R カウル'],
    ['cbr', 'ニダボ カウル', 'ニンジャ カウル'],
    ['SR400', 'SR400FI シート', 'GSR400 シート'],
    ['SR500', 'SR400/500 シート', 'SR400 シート 500km'],
    ['ニンジャ', 'ZX-25R カウル', 'Z250 カウル'],
  ],
  'model codes': [
    ['スーフォア', 'NC42 シート', 'NC41 シート'],
    ['NC42', 'CB400SF シート', 'CB400SF NC31 シート'],
  ],
  'part numbers': [
    ['06455mfad01', 'ブレーキパッド 06455-MFA-D01', 'ブレーキパッド 06455-MFA-D02'],
    ['06455-MFA-D01', '06455MFAD01', '06455-MFA-003 45106-MEL-D01'],
    ['06455 mfa d01', '06455MFAD01', '06455MFAD011'],
    ['06455-mfa', '06455-MFA-D01', '06455-MFL-D01'],
    ['1JR-W0045-00', '1JRW004500', '1JR-W0046-00'],
  ],
  'tyre sizes': [['120/70-17', 'タイヤ 120/70ZR17', 'タイヤ 120/70ZR18 160/60ZR17']],
  'compound words': [
    ['フォーク', 'フロントフォーク', 'リアサス'],
    ['ハンドル', 'セパハン', 'ハンドガード'],
    ['スリップオン', 'スリップオンマフラー', 'フルエキマフラー'],
    ['フロントタイヤ', 'タイヤ フロント用', 'リアタイヤ'],
    ['XJR400用のタンク', 'タンク XJR400', 'シート XJR400'],
  ],
  'broader terms': [
    ['マフラー', 'サイレンサー', 'ミラー'],
    ['サイレンサー', 'サイレンサー', 'マフラー'],
  ],
  'one and two characters': [
    ['隼', 'GSX1300R カウル', 'GSX1400 カウル'],
    ['左', 'ミラー左側', 'ミラー右側'],
    ['水没', '水没車のエンジン', '水冷エンジン 日没'],
    ['L', 'グローブ Lサイズ', 'グローブ XLサイズ'],
  ],
  'accidental matches': [
    ['東京都', '東京都から発送', '東京と京都から発送'],
    ['シール', 'オイルシール', 'シルバーのシールド'],
    ['シート', 'ガンファイターシート', 'レシート付き'],
    ['リア', 'リアサス', 'イタリア製クリアキャリア'],
    ['フォーク', 'フォーク', 'ヤフオク併売'],
    ['ホーン', 'ダブルホーン', 'ホンダ イヤホン'],
    ['キー', 'スペアキー', '大きい箱付き'],
    ['ライザー', 'ハンドルポスト', 'スタビライザー'],
    ['ノート', '整備ノート', '写真のとおり'],
  ],
  'several words': [['ヨシムラ　マフラー', 'マフラー YOSHIMURA', 'ヨシムラ ステッカー']],
};

describe.each(Object.entries(CASES_BY_KIND))('%s', (_, cases) => {
  test.each(cases)('%s finds %s but not %s', async (keywords, matchingName, otherName) => {
    await publishListings(server, member, [matchingName, otherName]);

    expect(await searchNames(member, { q: keywords })).toEqual([matchingName]);
  });
});

test.each([
  ['description', { description: '立ちゴケの跡があります' }, '立ちゴケ'],
  ['maker', { bikeMaker: 'Honda' }, 'ホンダ'],
  ['model', { bikeModel: 'CB400 SUPER FOUR' }, 'cb400sf'],
  ['part number', { partNumber: '06455-MFA-D01' }, '06455mfad01'],
])('keywords match the %s', async (_, fields, keywords) => {
  await publishListings(server, member, [{ name: 'matching', ...fields }, 'other']);

  expect(await searchNames(member, { q: keywords })).toEqual(['matching']);
});

test('a code does not find the same model listed for other years', async () => {
  await publishListings(server, member, [
    { name: 'CB400SF 2010', yearFrom: 2010, yearTo: 2012 },
    { name: 'CB400SF 1994', yearFrom: 1994, yearTo: 1996 },
  ]);

  expect(await searchNames(member, { q: 'NC42' })).toEqual(['CB400SF 2010']);
});

test('query operators are plain punctuation', async () => {
  await publishListings(server, member, ['マフラー', 'ミラー']);

  expect(await searchNames(member, { q: "!マフラー':* | (\\ % <->" })).toEqual(['マフラー']);
});

test('keywords without a letter or digit find nothing', async () => {
  await publishListings(server, member, ['★マフラー★']);

  expect(await searchNames(member, { q: '★' })).toEqual([]);
});

test.each([
  ['one unbroken word', 'a'.repeat(3000)],
  ['characters that normalization expands', 'ﷺ'.repeat(3000)],
  ['alternating letters and digits', 'a1-'.repeat(1000)],
])('a description of %s is indexed', async (_, description) => {
  await publishListings(server, member, [{ name: '𠮷田のタンク', description }]);

  expect(await searchNames(member, { q: '𠮷田' })).toEqual(['𠮷田のタンク']);
});

test('the longest possible model name can be filtered by', async () => {
  const bikeModel = 'ᄀ'.repeat(960);
  await publishListings(server, member, [{ name: 'matching', bikeModel }]);

  expect(await searchNames(member, { bikeModel })).toEqual(['matching']);
});

const random = createSeededRandom(1);
const generateListing = createListingGenerator(1);
const FRAGMENTS = [
  ...'ー・-/ 　、☆々ヶッゃ゛ｶﾞ𠮷用黒éß①㈱0159abRZ',
  'リア',
  'キー',
  'Z1',
  'CB400',
  'の',
];

test.each([
  ['names', () => generateListing().name],
  ['names without spaces', () => generateListing().name.replaceAll(' ', '')],
  [
    'fragments',
    () => `品${Array.from({ length: 8 }, () => random.pickUniform(FRAGMENTS)).join('')}`,
  ],
])('each of 40 generated %s finds its own listing', async (_, generateName) => {
  const names = Array.from({ length: 40 }, () => generateName().trim());
  await publishListings(server, member, names);

  for (const name of names) {
    expect.soft(await searchNames(member, { q: name, limit: MAX_PAGE_SIZE })).toContain(name);
  }
});
