import type { CategoryId } from '../listings/listingOptions';
import { foldText } from '../text/foldText';
import type { TermKind } from './dictionary';
import type { DictionaryIndex, Spelling } from './dictionaryIndex';

const DEFAULT_LIMIT = 8;
/** The longest dictionary phrases have this many words. */
const MAX_PHRASE_WORDS = 3;

export interface KeywordSuggestion {
  /** The whole text for the search box: the earlier words and the completed one. */
  query: string;
  /** The completed word alone. */
  keyword: string;
  kind: 'maker' | 'model' | TermKind;
  /** The entry's canonical name, for a caption where it differs from `keyword`. */
  canonical: string;
  /** The maker's Latin name, for a model. */
  bikeMaker: string | null;
  categoryId: CategoryId | null;
}

type EntryDescription = Omit<KeywordSuggestion, 'query' | 'keyword'>;

function describeEntry({ meaning }: Spelling): EntryDescription {
  switch (meaning.kind) {
    case 'maker':
      return { kind: 'maker', canonical: meaning.maker.name, bikeMaker: null, categoryId: null };
    case 'model':
    case 'code': {
      const { name, maker } = meaning.model;
      return { kind: 'model', canonical: name, bikeMaker: maker, categoryId: null };
    }
    case 'term': {
      const { kind, canonical, categoryId } = meaning.term;
      return { kind, canonical, bikeMaker: null, categoryId };
    }
  }
}

function completeWord(
  index: DictionaryIndex,
  earlierWords: string[],
  prefix: string,
): KeywordSuggestion[] {
  const matches = index.spellings.filter(spelling => spelling.foldedText.startsWith(prefix));
  const exactMatches = matches.filter(spelling => spelling.foldedText === prefix);

  // One suggestion for each entry and each spelling: an exact match, then in dictionary order.
  const suggestionsByCanonical = new Map<string, KeywordSuggestion>();
  const usedTexts = new Set<string>();
  for (const spelling of [...(exactMatches.length === 1 ? exactMatches : []), ...matches]) {
    const entry = describeEntry(spelling);
    if (suggestionsByCanonical.has(entry.canonical) || usedTexts.has(spelling.foldedText)) continue;
    usedTexts.add(spelling.foldedText);
    const query = [...earlierWords, spelling.text].join(' ');
    suggestionsByCanonical.set(entry.canonical, { query, keyword: spelling.text, ...entry });
  }
  return [...suggestionsByCanonical.values()];
}

/** Completes the word or phrase that is being typed at the end of `text`. */
export function suggestKeywords(
  index: DictionaryIndex,
  text: string,
  limit = DEFAULT_LIMIT,
): KeywordSuggestion[] {
  const words = text.trim().split(/\s+/);
  for (let start = Math.max(0, words.length - MAX_PHRASE_WORDS); start < words.length; start += 1) {
    const prefix = foldText(words.slice(start).join(' '));
    const suggestions = prefix === '' ? [] : completeWord(index, words.slice(0, start), prefix);
    if (suggestions.length > 0) return suggestions.slice(0, limit);
  }
  return [];
}
