const KANA_BY_VOWEL = {
  ア: 'アァカガサザタダナハバパマヤャラワ',
  イ: 'イィキギシジチニヒビピミリ',
  ウ: 'ウゥクグスズツヌフブプムユュル',
  エ: 'エェケゲセゼテデネヘベペメレ',
  オ: 'オォコゴソゾトドノホボポモヨョロ',
};

/** The kana that lengthen each vowel; the first is the usual one. */
const LENGTHENERS = { ア: 'アァ', イ: 'イィ', ウ: 'ウゥ', エ: 'イィエェ', オ: 'ウゥオォ' };

const RULES = (['ア', 'イ', 'ウ', 'エ', 'オ'] as const).map(vowel => ({
  vowel,
  marked: new RegExp(`([${KANA_BY_VOWEL[vowel]}])ー`, 'g'),
  spelled: new RegExp(`([${KANA_BY_VOWEL[vowel]}])[${LENGTHENERS[vowel]}](?![ーァィェォ])`, 'g'),
  lengthener: LENGTHENERS[vowel].charAt(0),
}));

/** The sets of vowels that people spell out while they write the others with a mark. */
const SPELLED_VOWEL_SETS = ['エ', 'オ', 'エオ', 'アイウエオ'];

function spellLongVowels(text: string, vowels: string): string {
  return RULES.filter(rule => vowels.includes(rule.vowel)).reduce(
    (result, rule) => result.replace(rule.marked, `$1${rule.lengthener}`),
    text,
  );
}

/**
 * Lists `strictText` (from `joinStrictCharacters`) and its other long-vowel spellings:
 * ペケジェイ and ペケジェー, ブレーキ and ブレイキ, マフラー and マフラア.
 *
 * Variants are made of dictionary and query words because running text cannot be folded this way:
 * the ア of ヨシムラアルミ starts a word.
 */
export function listLongVowelVariants(strictText: string): string[] {
  const marked = RULES.reduce((result, rule) => result.replace(rule.spelled, '$1ー'), strictText);
  if (!marked.includes('ー')) return [strictText];
  const spelled = SPELLED_VOWEL_SETS.map(vowels => spellLongVowels(marked, vowels));
  return [...new Set([strictText, marked, ...spelled])];
}
