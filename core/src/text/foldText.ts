export type Script = 'latin' | 'digit' | 'hiragana' | 'katakana' | 'other';

/**
 * What precedes a character in the source text. A `joiner` (hyphen, dot, slash) or a `space` may
 * occur inside one name; `punctuation` (also a line break and the start of the text) never does.
 */
export type Separator = 'none' | 'joiner' | 'space' | 'punctuation';

export interface FoldedCharacter {
  /** One code point: lower case, unaccented, and full-size katakana for any kana. */
  value: string;
  /** `value` with its original kana size and a following long-vowel mark. */
  strictValue: string;
  script: Script;
  separator: Separator;
}

const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;
const LONG_VOWEL_MARK = 'ー';
const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b-\u200d\u2060\ufeff]|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/gu;
const LETTER = /\p{L}/u;
/** After kana these are long-vowel marks (マフラ－, マフラ〜); elsewhere they are hyphens. */
const DASHES = new Set('ー-‐‑‒–—―−─~〜');
const JOINERS = new Set("._/&+'’`´・");
const SEPARATOR_RANKS: Record<Separator, number> = { none: 0, joiner: 1, space: 2, punctuation: 3 };

function mapCharacters(sources: string, targets: string): Map<string, string> {
  return new Map([...sources].map((source, index) => [source, targets.charAt(index)]));
}

const FULL_SIZE_KANA = mapCharacters('ァィゥェォッャュョヮヵヶ', 'アイウエオツヤユヨワカケ');
const HOMOPHONES = mapCharacters('ヂヅヰヱヴ', 'ジズイエブ');
/** The syllable that ヴ forms with each small vowel. */
const V_SYLLABLES = mapCharacters('ァィェォ', 'バビベボ');

/** Unifies width, case and accents, and keeps spaces and punctuation. */
export function normalizeText(text: string): string {
  return (
    text
      .replace(INVISIBLE_CHARACTERS, '')
      // NFKD would put a space before the spacing dakuten and handakuten, detaching them.
      .replace(/゛/g, '\u3099')
      .replace(/゜/g, '\u309a')
      .normalize('NFKD')
      .replace(LATIN_ACCENTS, '')
      .normalize('NFC')
      .toLowerCase()
  );
}

function getScript(character: string): Script | undefined {
  if (character >= 'a' && character <= 'z') return 'latin';
  if (character >= '0' && character <= '9') return 'digit';
  if (character >= 'ぁ' && character <= 'ゖ') return 'hiragana';
  if (character >= 'ァ' && character <= 'ヶ') return 'katakana';
  if (character === LONG_VOWEL_MARK) return undefined;
  return LETTER.test(character) ? 'other' : undefined;
}

function getSeparator(character: string): Separator {
  if (character === ' ') return 'space';
  return DASHES.has(character) || JOINERS.has(character) ? 'joiner' : 'punctuation';
}

export function isKana(character: FoldedCharacter | undefined): boolean {
  return character?.script === 'katakana' || character?.script === 'hiragana';
}

export function isAlphanumeric(character: FoldedCharacter | undefined): boolean {
  return character?.script === 'latin' || character?.script === 'digit';
}

/** Folds `text` and keeps, for each letter or digit, what word-boundary decisions need. */
export function foldCharacters(text: string): FoldedCharacter[] {
  const characters: FoldedCharacter[] = [];
  let separator: Separator = 'punctuation';

  for (const source of normalizeText(text)) {
    const script = getScript(source);
    const previous = separator === 'none' ? characters[characters.length - 1] : undefined;

    if (script === undefined) {
      if (previous && isKana(previous) && DASHES.has(source)) {
        previous.strictValue = previous.strictValue.charAt(0) + LONG_VOWEL_MARK;
      } else if (SEPARATOR_RANKS[getSeparator(source)] > SEPARATOR_RANKS[separator]) {
        separator = getSeparator(source);
      }
      continue;
    }

    const letter =
      script === 'hiragana'
        ? String.fromCharCode(source.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET)
        : source;
    const vSyllable = previous?.strictValue === 'ブ' ? V_SYLLABLES.get(letter) : undefined;
    if (previous && vSyllable) {
      previous.value = previous.strictValue = vSyllable;
      continue;
    }

    // リヤ and ギヤ are the parts catalogues' spellings of リア and ギア.
    const isGlide =
      letter === 'ヤ' && (previous?.strictValue === 'リ' || previous?.strictValue === 'ギ');
    const strictValue = isGlide ? 'ア' : (HOMOPHONES.get(letter) ?? letter);
    const value = FULL_SIZE_KANA.get(strictValue) ?? strictValue;
    characters.push({ value, strictValue, script, separator });
    separator = 'none';
  }
  return characters;
}

export function joinCharacters(characters: readonly FoldedCharacter[]): string {
  return characters.map(character => character.value).join('');
}

export function joinStrictCharacters(characters: readonly FoldedCharacter[]): string {
  return characters.map(character => character.strictValue).join('');
}

/**
 * Returns a comparison key that ignores width, case, accents, hiragana or katakana, kana size,
 * long-vowel marks, spaces and punctuation: "ﾏﾌﾗｰ" and "まふらー" are both "マフラ".
 */
export function foldText(text: string): string {
  return joinCharacters(foldCharacters(text));
}

/** Whether a separator, a change of script or an end of the text lies just before `index`. */
export function isBoundary(characters: readonly FoldedCharacter[], index: number): boolean {
  const previous = characters[index - 1];
  const next = characters[index];
  return !previous || !next || next.separator !== 'none' || next.script !== previous.script;
}
