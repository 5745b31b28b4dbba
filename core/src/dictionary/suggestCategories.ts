import type { CategoryId } from '../listings/listingOptions';
import { type FoldedCharacter, foldText, joinCharacters } from '../text/foldText';
import type { Term, TermKind } from './dictionary';
import type { Mention } from './findMentions';

const MAX_CANDIDATES = 3;

/** A part followed by one of these accompanies the item and is not the item: "キャップ付き". */
const ACCESSORY_SUFFIXES = ['付', 'つき', '用', '無', 'なし', '欠品', '対応', '内蔵'].map(foldText);
const MAX_SUFFIX_LENGTH = 2;

interface TermMention extends Mention {
  terms: Term[];
}

function selectTermMentions(mentions: Mention[], kind: TermKind): TermMention[] {
  return mentions
    .map(mention => ({
      ...mention,
      terms: mention.spellings.flatMap(({ meaning }) =>
        meaning.kind === 'term' && meaning.term.kind === kind ? [meaning.term] : [],
      ),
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
  // The last noun of a Japanese compound is the thing itself: a マフラースプリングフック is a hook.
  const heads = parts.filter(
    (part, index) =>
      parts[index + 1]?.start !== part.end || characters[part.end]?.separator !== 'none',
  );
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
