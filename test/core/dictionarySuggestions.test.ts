import { assembleDictionary } from '@gareichi/core/dictionary/dictionaryEntry';
import { buildDictionaryIndex } from '@gareichi/core/dictionary/dictionaryIndex';
import { findBikeModels } from '@gareichi/core/dictionary/findBikeModels';
import { suggestKeywords } from '@gareichi/core/dictionary/suggestKeywords';
import { suggestListingFields } from '@gareichi/core/dictionary/suggestListingFields';
import { listShippedEntries } from '@gareichi/server/search/data/shippedEntries';
import { describe, expect, test } from 'vitest';

const index = buildDictionaryIndex(assembleDictionary(1, listShippedEntries()));

describe('suggestListingFields', () => {
  test("reads the category, the model and the code's years", () => {
    expect(suggestListingFields(index, 'ヨシムラ CB400SF NC42 マフラー')).toEqual({
      categoryIds: ['exhaust'],
      fitments: [
        { bikeMaker: 'Honda', bikeModel: 'CB400 SUPER FOUR', yearFrom: 2008, yearTo: 2022 },
      ],
      partNumber: null,
    });
  });

  test.each([
    ['a part outranks a brand', 'ヨシムラ バックステップ', ['exterior']],
    ['a brand decides without a part', 'アライ RX-7X', ['gear_helmets']],
    ["a compound's last noun decides", 'スポークレンチ', ['tools']],
    ['an accessory does not count', 'ウインカー付きミラー', ['exterior']],
    ['two parts give two candidates', 'キャリパー フォーク セット', ['brakes', 'suspension']],
    ['an unknown name gives none', 'いろいろまとめて', []],
  ])('category: %s', (_, name, expected) => {
    expect(suggestListingFields(index, name).categoryIds).toEqual(expected);
  });

  test.each([
    ['a series gives its models', 'ペケジェイ タンク', ['XJR400', 'XJR1200', 'XJR1300']],
    ['a code narrows a series', 'ペケジェイ 4HM タンク', ['XJR400']],
    ['a code alone gives its model', 'RH03J シート', ['SR400']],
    ['a slash lists displacements', 'ゼファー750/1100 シート', ['ZEPHYR 750', 'ZEPHYR 1100']],
    ['an unknown displacement gives none', 'ニンジャ150 カウル', []],
    ['a longer unknown name gives none', 'Z1100GP タンク', []],
    ['a tyre size is no model', 'タイヤ 120/70R15', []],
    ['a tool is no model', 'モンキーレンチ', []],
    ['gear has none', 'SHOEI Z-1 ヘルメット', []],
  ])('fitment: %s', (_, name, expected) => {
    const { fitments } = suggestListingFields(index, name);

    expect(fitments.map(fitment => fitment.bikeModel)).toEqual(expected);
  });

  test.each([
    ['two codes span both', 'CB400SF NC39 NC42', 1999, 2022],
    ['a current code has no last year', 'CBR250RR MC51', 2017, null],
    ['a model without a code has none', 'CB400SF', null, null],
    ["another model's code gives none", 'SR400 NC42', null, null],
  ])('years: %s', (_, name, yearFrom, yearTo) => {
    expect(suggestListingFields(index, name).fitments).toMatchObject([{ yearFrom, yearTo }]);
  });

  test('汎用 suggests the universal fitment', () => {
    expect(suggestListingFields(index, '汎用 ミラー').fitments).toMatchObject([
      { bikeMaker: 'universal', bikeModel: null },
    ]);
  });

  test.each([
    ['パッド ０６４５５ーｍｆａーｄ０１', '06455-MFA-D01'],
    ['ヤマハ純正4HM-24110-00', '4HM-24110-00'],
    ['43082-0084 パッド', '43082-0084'],
    ['デイトナ 品番：91605', '91605'],
    ['ZX-10R 2011-2015 120/70-17', null],
  ])('the part number of %s is %s', (name, expected) => {
    expect(suggestListingFields(index, name).partNumber).toBe(expected);
  });
});

describe('findBikeModels', () => {
  test.each([
    ['すーふぉあ', 'CB400 SUPER FOUR'],
    ['z1', 'Z1'],
    ['zrt20d', 'ZRX1200 DAEG'],
    ['スズキ 400', 'GSX400S KATANA'],
    ['SR400 RH01J', 'SR400'],
  ])('%s puts %s first', (text, expected) => {
    expect(findBikeModels(index, text)[0]?.name).toBe(expected);
  });

  test('empty text lists every model', () => {
    expect(findBikeModels(index, '')).toEqual(index.dictionary.models);
  });
});

describe('suggestKeywords', () => {
  test.each([
    ['まふ', 'マフラー'],
    ['ヨシムラ すりっ', 'ヨシムラ スリップオンマフラー'],
    ['cb400 su', 'CB400 SUPER FOUR'],
  ])('%s completes to %s first', (text, expected) => {
    expect(suggestKeywords(index, text)[0]?.query).toBe(expected);
  });

  test('blank text has no suggestions', () => {
    expect(suggestKeywords(index, '　')).toEqual([]);
  });
});
