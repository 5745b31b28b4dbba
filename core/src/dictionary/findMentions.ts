import {
  type FoldedCharacter,
  isAlphanumeric,
  isBoundary,
  isKana,
  joinStrictCharacters,
} from '../text/foldText';
import type { DictionaryIndex, Spelling, TrieNode } from './dictionaryIndex';

/** A folded word of this many characters does not occur by accident. */
const DISTINCTIVE_LENGTH = 5;
/** The same for a strictly equal word inside hiragana prose, long-vowel marks included. */
const DISTINCTIVE_HIRAGANA_LENGTH = 4;
/** Letters followed directly by digits are a word ("LED2個") only from this length ("R15"). */
const MIN_LENGTH_BEFORE_DIGITS = 3;

/** A dictionary word found at `characters[start]` up to, but excluding, `characters[end]`. */
export interface Mention {
  start: number;
  end: number;
  /** More than one where the word has several meanings. */
  spellings: Spelling[];
}

type Characters = readonly FoldedCharacter[];

/** Whether a space lies between two digits, which usually starts a new number: "Z1 100円". */
function hasSpacedDigits(word: Characters): boolean {
  return word.some(
    ({ script, separator }, index) =>
      separator === 'space' && script === 'digit' && word[index - 1]?.script === 'digit',
  );
}

function isInsideAlphanumericWord(characters: Characters, index: number): boolean {
  const next = characters[index];
  return (
    next?.separator === 'none' && isAlphanumeric(next) && isAlphanumeric(characters[index - 1])
  );
}

function splitsAlphanumericWord(characters: Characters, start: number, end: number): boolean {
  if (isInsideAlphanumericWord(characters, start)) return true;
  if (!isInsideAlphanumericWord(characters, end)) return false;
  const isBeforeDigits = characters[end]?.script === 'digit' && isBoundary(characters, end);
  return !isBeforeDigits || end - start < MIN_LENGTH_BEFORE_DIGITS;
}

/** Whether the last letter belongs to the next word, as the F of "CB400 Fフェンダー" does. */
function endsInPrefixLetter(characters: Characters, end: number): boolean {
  const last = characters[end - 1];
  const next = characters[end];
  return (
    last?.separator === 'space' &&
    (last.value === 'f' || last.value === 'r') &&
    next?.separator === 'none' &&
    next.script === 'katakana'
  );
}

function isSmallKana(character: FoldedCharacter | undefined): boolean {
  return character !== undefined && !character.strictValue.startsWith(character.value);
}

/** Whether `character` is a kana that means nothing alone, unlike キー or バー. */
function isKanaFragment(trie: TrieNode, character: FoldedCharacter | undefined): boolean {
  const spellings = trie.children.get(character?.value ?? '')?.spellings ?? [];
  return isKana(character) && !spellings.some(word => word.strictText === character?.strictValue);
}

/** Whether `mention` cuts a syllable or leaves one kana of its word over: シート in レシート. */
function splitsKanaWord(trie: TrieNode, characters: Characters, { start, end }: Mention): boolean {
  const followsDigraph = isSmallKana(characters[start - 1]) && !isBoundary(characters, start - 1);
  const previousSyllable = followsDigraph ? start - 2 : start - 1;
  const leavesFirstSyllable =
    !isBoundary(characters, start) &&
    isBoundary(characters, previousSyllable) &&
    isKanaFragment(trie, characters[previousSyllable]);
  const leavesLastSyllable =
    !isBoundary(characters, end) &&
    (isSmallKana(characters[end]) ||
      (isBoundary(characters, end + 1) && isKanaFragment(trie, characters[end])));
  return leavesFirstSyllable || leavesLastSyllable;
}

/** Narrows the spellings whose folded text equals the range to those that are really meant. */
function selectSpellings(trie: TrieNode, characters: Characters, mention: Mention): Spelling[] {
  const { start, end, spellings } = mention;
  if (splitsAlphanumericWord(characters, start, end) || endsInPrefixLetter(characters, end)) {
    return [];
  }
  const word = characters.slice(start, end);
  if (hasSpacedDigits(word)) return spellings.filter(spelling => /\d \d/.test(spelling.text));

  const strictText = joinStrictCharacters(word);
  const strictSpellings = spellings.filter(spelling => spelling.strictText === strictText);
  const closestSpellings = strictSpellings.length > 0 ? strictSpellings : spellings;
  if (word.length >= DISTINCTIVE_LENGTH || !word.every(isKana)) return closestSpellings;

  const isHiragana = word.some(character => character.script === 'hiragana');
  const isInflection =
    isHiragana && word[0]?.separator === 'none' && characters[start - 1]?.script === 'other';
  const isWholeWord = isBoundary(characters, start) && isBoundary(characters, end);
  const isUnbroken = word.every((_, offset) => offset === 0 || !isBoundary(word, offset));
  if (isWholeWord && isUnbroken && !isInflection && word.length > 1) return closestSpellings;

  if (!isUnbroken && !isWholeWord) return [];
  if (!isHiragana) {
    if (splitsKanaWord(trie, characters, mention)) return [];
    // Counting its long-vowel mark, ウィンカー is distinctive enough to stand for ウインカー.
    return strictText.length >= DISTINCTIVE_LENGTH ? closestSpellings : strictSpellings;
  }
  if (strictText.length >= DISTINCTIVE_HIRAGANA_LENGTH) return strictSpellings;
  return strictSpellings.filter(spelling => spelling.isHiragana);
}

function listMentionsAt(trie: TrieNode, characters: Characters, start: number): Mention[] {
  const mentions: Mention[] = [];
  let node = trie.children.get(characters[start]?.value ?? '');
  for (let end = start + 1; node; end += 1) {
    if (node.spellings.length > 0) {
      const spellings = selectSpellings(trie, characters, {
        start,
        end,
        spellings: node.spellings,
      });
      if (spellings.length > 0) mentions.push({ start, end, spellings });
    }
    if (characters[end]?.separator === 'punctuation') break;
    node = node.children.get(characters[end]?.value ?? '');
  }
  return mentions;
}

/** Coverage decides; of two equal coverages, the one with fewer words wins. */
function scoreMention({ start, end }: Mention): number {
  return (end - start) * 10 - 1;
}

/** Finds the second model of "SR400/500" or "ゼファー750/1100", given the mention of the first. */
function findSiblingModel(
  trie: TrieNode,
  characters: Characters,
  mention: Mention,
): Mention | undefined {
  const start = mention.end;
  if (characters[start]?.script !== 'digit' || characters[start].separator !== 'joiner') return;
  let end = start + 1;
  while (!isBoundary(characters, end)) end += 1;
  let seriesEnd = start;
  while (seriesEnd > mention.start && characters[seriesEnd - 1]?.script === 'digit') seriesEnd -= 1;

  let node: TrieNode | undefined = trie;
  const name = [...characters.slice(mention.start, seriesEnd), ...characters.slice(start, end)];
  for (const character of name) node = node?.children.get(character.value);
  const spellings = node?.spellings.filter(spelling => spelling.meaning.kind === 'model') ?? [];
  return spellings.length > 0 ? { start, end, spellings } : undefined;
}

/**
 * Segments `characters` into the non-overlapping dictionary words that cover most of it, so that
 * シールド is never read as シール. Mentions for which `isExcluded` holds are not considered.
 */
export function findMentions(
  index: DictionaryIndex,
  characters: Characters,
  isExcluded?: (mention: Mention) => boolean,
): Mention[] {
  // scores[i] is the best score of characters[i..]; choices[i] is the mention that starts it.
  const scores = new Array<number>(characters.length + 1).fill(0);
  const choices = new Map<number, Mention>();
  for (let start = characters.length - 1; start >= 0; start -= 1) {
    let bestScore = scores[start + 1] ?? 0;
    for (const mention of listMentionsAt(index.trie, characters, start)) {
      const score = scoreMention(mention) + (scores[mention.end] ?? 0);
      if (score > bestScore && !isExcluded?.(mention)) {
        bestScore = score;
        choices.set(start, mention);
      }
    }
    scores[start] = bestScore;
  }

  const mentions: Mention[] = [];
  for (let position = 0; position < characters.length;) {
    const previous = mentions[mentions.length - 1];
    const mention =
      choices.get(position) ??
      (previous?.end === position ? findSiblingModel(index.trie, characters, previous) : undefined);
    if (mention) mentions.push(mention);
    position = mention?.end ?? position + 1;
  }
  return mentions;
}
