import { listLongVowelVariants } from '@gareichi/core/text/foldLongVowels';
import { foldText } from '@gareichi/core/text/foldText';
import { expect, test } from 'vitest';

test.each([
  ['width', 'ＣＢ４００', 'CB400'],
  ['half-width dakuten', 'ﾌﾞﾚｰｷﾊﾟｯﾄﾞ', 'ブレーキパッド'],
  ['a spacing dakuten', 'フ゛レーキ', 'ブレーキ'],
  ['case', 'Ninja', 'NINJA'],
  ['hiragana', 'まふらー', 'マフラー'],
  ['a long-vowel mark', 'キャリパ', 'キャリパー'],
  ['a dash typed for a long vowel', 'ブレ－キ', 'ブレーキ'],
  ['small kana', 'ウィンカー', 'ウインカー'],
  ['ヴ', 'アクラポヴィッチ', 'アクラポビッチ'],
  ['ヂ', 'ブリヂストン', 'ブリジストン'],
  ['リヤ', 'リヤサス', 'リアサス'],
  ['accents', 'Öhlins Akrapovič', 'Ohlins Akrapovic'],
  ['hyphens', '06455‐MFA−D01', '06455MFAD01'],
  ['a long-vowel mark typed for a hyphen', 'ＺＸー１０Ｒ', 'ZX-10R'],
  ['spaces', 'XJR　400 R', 'XJR400R'],
])('folding ignores %s', (_, first, second) => {
  expect(foldText(first)).toBe(foldText(second));
});

test('folding keeps dakuten and handakuten', () => {
  expect(foldText('はばぱ ﾊﾊﾞﾊﾟ')).toBe('ハバパハバパ');
});

test('folding keeps a kanji outside the Basic Multilingual Plane and drops emoji', () => {
  expect(foldText('𠮷村🏍️')).toBe('𠮷村');
});

test.each([
  ['ペケジェイ', 'ペケジェー'],
  ['ブレーキ', 'ブレイキ'],
  ['ローダウン', 'ロウダウン'],
  ['マフラー', 'マフラア'],
])('%s has the long-vowel variant %s', (word, expectedVariant) => {
  expect(listLongVowelVariants(word)).toContain(expectedVariant);
});
