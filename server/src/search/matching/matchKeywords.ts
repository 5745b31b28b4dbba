import {
  type DictionaryIndex,
  listTerms,
  type Spelling,
} from '@gareichi/core/dictionary/dictionaryIndex';
import { findMentions, type Mention } from '@gareichi/core/dictionary/findMentions';
import {
  foldCharacters,
  type FoldedCharacter,
  foldText,
  isAlphanumeric,
  isBoundary,
  joinCharacters,
} from '@gareichi/core/text/foldText';
import { getBikeToken, getCodeToken, getMakerToken, getTermToken } from './dictionaryTokens';
import { extractTyreSizes, matchAlphanumeric, matchJapanese, splitCharacters } from './textTokens';
import { matchAll, matchAny, matchToken, type TokenQuery } from './tokenQuery';

const FREQUENCIES = {
  bike: 0.003,
  tyreSize: 0.003,
  brand: 0.008,
  part: 0.01,
  general: 0.1,
  maker: 0.2,
};

/** Connectives, which are ignored beside other words: "XJR400用タンク", "モリワキ製のマフラー". */
const STOP_WORDS = new Set(
  ['の', 'と', '用', '用の', '製', '製の', '型', '系', '色', 'for', 'and', 'the'].map(foldText),
);

/** A word of the query. `spellings` is empty if the dictionary does not know it. */
interface QueryWord {
  characters: FoldedCharacter[];
  spellings: Spelling[];
}

function getWordClass(character: FoldedCharacter | undefined): string {
  if (isAlphanumeric(character)) {
    return 'alphanumeric';
  }
  return character?.script === 'katakana' ? 'katakana' : 'kanji or hiragana';
}

/** Splits at spaces and between scripts. A hyphen keeps a part number in one piece. */
function splitUnknownText(characters: FoldedCharacter[]): QueryWord[] {
  const words = splitCharacters(characters, index => {
    const character = characters[index];
    const isAttached =
      character?.separator === 'none' ||
      (character?.separator === 'joiner' && isAlphanumeric(character));
    return !isAttached || getWordClass(character) !== getWordClass(characters[index - 1]);
  });
  return words.map(word => ({ characters: word, spellings: [] }));
}

/** Whether `mention` is one kanji of a longer word, as the 青 of 青森 is. */
function isInsideKanjiWord(characters: FoldedCharacter[], { start, end }: Mention): boolean {
  const continues = !isBoundary(characters, end) && !STOP_WORDS.has(characters[end]?.value ?? '');
  const isOneKanji = end - start === 1 && characters[start]?.script === 'other';
  return isOneKanji && (continues || !isBoundary(characters, start));
}

function isIgnorable({ characters, spellings }: QueryWord): boolean {
  const [first] = characters;
  const isInflection =
    characters.length === 1 && first?.script === 'hiragana' && first.separator === 'none';
  const isStopWord = first?.script !== 'katakana' && STOP_WORDS.has(joinCharacters(characters));
  return spellings.length === 0 && (isInflection || isStopWord);
}

function splitWords(
  index: DictionaryIndex,
  characters: FoldedCharacter[],
  isExcluded?: (mention: Mention) => boolean,
): QueryWord[] {
  const words: QueryWord[] = [];
  let position = 0;
  for (const mention of findMentions(index, characters, isExcluded)) {
    if (!isInsideKanjiWord(characters, mention)) {
      const { start, end, spellings } = mention;
      words.push(...splitUnknownText(characters.slice(position, start)));
      words.push({ characters: characters.slice(start, end), spellings });
      position = end;
    }
  }
  words.push(...splitUnknownText(characters.slice(position)));
  const significantWords = words.filter(word => !isIgnorable(word));
  return significantWords.length > 0 ? significantWords : words;
}

function matchMeanings({ characters, spellings }: QueryWord): TokenQuery {
  if (spellings.length === 0) {
    return isAlphanumeric(characters[0])
      ? matchAlphanumeric(characters)
      : matchJapanese(characters);
  }
  const bikeToken = getBikeToken(spellings);
  const queries = spellings.flatMap(({ meaning }) => {
    switch (meaning.kind) {
      case 'term':
        return matchToken(getTermToken(meaning.term), FREQUENCIES[meaning.term.kind]);
      case 'maker':
        return matchToken(getMakerToken(meaning.maker.name), FREQUENCIES.maker);
      case 'code':
        return matchToken(getCodeToken(meaning.code), FREQUENCIES.bike);
      case 'model':
        return [];
    }
  });
  return matchAny(bikeToken ? [matchToken(bikeToken, FREQUENCIES.bike), ...queries] : queries);
}

/** A compound term also matches its words apart: フロントタイヤ finds "タイヤ (フロント用)". */
function matchWord(index: DictionaryIndex, word: QueryWord): TokenQuery {
  const { characters, spellings } = word;
  const terms = listTerms(spellings);
  const isSameTerm = (mention: Mention) =>
    listTerms(mention.spellings).some(term => terms.includes(term));
  const parts = terms.filter(term => term.kind === 'part');
  const isTypedApart = characters.slice(1).some(character => character.separator === 'space');
  const compounds = [
    ...(parts.length > 0 || (terms.length > 0 && isTypedApart) ? [characters] : []),
    ...parts.map(part => foldCharacters(part.canonical)),
  ];
  const decompositions = compounds.flatMap(compound => {
    const components = splitWords(index, compound, isSameTerm);
    const isFullyKnown = components.every(component => component.spellings.length > 0);
    const isUsable = isFullyKnown || (compound === characters && isTypedApart);
    return isUsable && components.length > 1 ? matchAll(components.map(matchMeanings)) : [];
  });
  return matchAny([matchMeanings(word), ...decompositions]);
}

/** Groups neighbouring words of letters and digits, which may be one spaced part number. */
function groupAlphanumericWords(words: QueryWord[]): QueryWord[][] {
  const groups: QueryWord[][] = [];
  words.forEach((word, index) => {
    const isJoinable = [words[index - 1], word].every(each =>
      each?.characters.every(isAlphanumeric),
    );
    if (!isJoinable) {
      groups.push([]);
    }
    groups.at(-1)?.push(word);
  });
  return groups;
}

function matchGroup(index: DictionaryIndex, words: QueryWord[]): TokenQuery {
  const apart = matchAll(words.map(word => matchWord(index, word)));
  if (words.length === 1 || words.every(word => word.spellings.length > 0)) {
    return apart;
  }
  return matchAny([apart, matchAlphanumeric(words.flatMap(word => word.characters))]);
}

/** Matches the listings that have every word of `keywords`, or a synonym of it. */
export function matchKeywords(index: DictionaryIndex, keywords: string): TokenQuery {
  const tyreSizes = extractTyreSizes(keywords);
  const words = splitWords(index, foldCharacters(tyreSizes.remainingText));
  return matchAll([
    ...tyreSizes.tokens.map(token => matchToken(token, FREQUENCIES.tyreSize)),
    ...groupAlphanumericWords(words).map(group => matchGroup(index, group)),
  ]);
}
