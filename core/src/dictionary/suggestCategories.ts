import type { CategoryId } from '../listings/listingOptions';
import { type FoldedCharacter, foldText, joinCharacters } from '../text/foldText';
import type { Term, TermKind } from './dictionary';
import { listTerms } from './dictionaryIndex';
import type { Mention } from './findMentions';

const MAX_CANDIDATES = 3;

/** A part followed by one of these is not the item itself: "キャップ付き", "キャブ車". */
const ACCESSORY_SUFFIXES = [
  '付',
  'つき',
  '用',
  '無',
  'なし',
  '欠品',
  '対応',
  '内蔵',
  '車',
  '仕様',
].map(foldText);
const MAX_SUFFIX_LENGTH = 2;

interface TermMention extends Mention {
  terms: Term[];
}

function selectTermMentions(mentions: Mention[], kind: TermKind): TermMention[] {
  return mentions
    .map(mention => ({
      ...mention,
      terms: listTerms(mention.spellings).filter(term => term.kind === kind),
    }))
    .filter(mention => mention.terms.some(term => term.categoryId !== null));
}

function isAccessory(characters: readonly FoldedCharacter[], mention: Mention): boolean {
  const following = joinCharacters(characters.slice(mention.end, mention.end + MAX_SUFFIX_LENGTH));
  return (
    characters[mention.end]?.separator === 'none' &&
    ACCESSORY_SUFFIXES.some(suffix => following.startsWith(suffix))
  );
}

/** Returns the likely categories of a listing name, most likely first. */
export function suggestCategories(
  characters: readonly FoldedCharacter[],
  mentions: Mention[],
): CategoryId[] {
  const parts = selectTermMentions(mentions, 'part');
  // The last noun of a Japanese compound is the thing itself: a スポークレンチ is a wrench.
  const heads = parts.filter((part, index) => {
    const nextPart = parts[index + 1];
    const gap = nextPart && characters.slice(part.end, nextPart.start + 1);
    return !gap?.every(({ separator, script }) => separator === 'none' && script !== 'hiragana');
  });
  const evidenceByStrength = [
    heads.filter(head => !isAccessory(characters, head)),
    heads,
    selectTermMentions(mentions, 'general'),
    selectTermMentions(mentions, 'brand'),
  ];
  const evidence = evidenceByStrength.find(candidates => candidates.length > 0) ?? [];
  const categoryIds = evidence.flatMap(({ terms }) => terms.flatMap(term => term.categoryId ?? []));
  return [...new Set(categoryIds)].slice(0, MAX_CANDIDATES);
}
