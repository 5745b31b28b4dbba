import { listLongVowelVariants } from '../text/foldLongVowels';
import { foldCharacters, foldText, joinCharacters, joinStrictCharacters } from '../text/foldText';
import type { BikeMaker, BikeModel, Dictionary, ModelCode, Term } from './dictionary';

/** Variants of shorter words collide with ordinary text: キー would match the きい of 大きい. */
const MIN_VARIANT_LENGTH = 3;

export type Meaning =
  | { kind: 'maker'; maker: BikeMaker }
  | { kind: 'model'; model: BikeModel }
  | { kind: 'code'; model: BikeModel; code: ModelCode }
  | { kind: 'term'; term: Term };

/** One way to write a dictionary entry. */
export interface Spelling {
  text: string;
  foldedText: string;
  strictText: string;
  isHiragana: boolean;
  meaning: Meaning;
}

export interface TrieNode {
  children: Map<string, TrieNode>;
  spellings: Spelling[];
}

export interface DictionaryIndex {
  dictionary: Dictionary;
  /** Every spelling, in dictionary order. */
  spellings: Spelling[];
  /** The spellings and their long-vowel variants, by folded character. */
  trie: TrieNode;
}

/** Lists the models that `spellings` name (`model`) or give a code of (`code`). */
export function listModels(spellings: Spelling[], kind: 'model' | 'code'): BikeModel[] {
  const models = spellings.flatMap(({ meaning }) => (meaning.kind === kind ? meaning.model : []));
  return [...new Set(models)];
}

export function listTerms(spellings: Spelling[]): Term[] {
  return spellings.flatMap(({ meaning }) => (meaning.kind === 'term' ? meaning.term : []));
}

export function listMakerNames(spellings: Spelling[]): string[] {
  return spellings.flatMap(({ meaning }) => (meaning.kind === 'maker' ? meaning.maker.name : []));
}

function createSpellings(texts: string[], meaning: Meaning): Spelling[] {
  return [...new Set(texts)].map(text => {
    const characters = foldCharacters(text);
    return {
      text,
      foldedText: joinCharacters(characters),
      strictText: joinStrictCharacters(characters),
      isHiragana: characters.every(character => character.script === 'hiragana'),
      meaning,
    };
  });
}

function listSpellings({ makers, models, terms }: Dictionary): Spelling[] {
  return [
    ...terms.flatMap(term =>
      createSpellings([term.canonical, ...term.synonyms], { kind: 'term', term }),
    ),
    ...makers.flatMap(maker =>
      createSpellings([maker.name, maker.japaneseName, ...maker.aliases], { kind: 'maker', maker }),
    ),
    ...models.flatMap(model => [
      ...createSpellings([model.name, model.japaneseName, ...model.aliases], {
        kind: 'model',
        model,
      }),
      ...model.codes.flatMap(code => createSpellings([code.code], { kind: 'code', model, code })),
    ]),
  ].filter(spelling => spelling.foldedText !== '');
}

/** Lists the folded texts under which a word is found: its own and its long-vowel variants. */
function listFoldedVariants(word: Spelling): string[] {
  if (word.foldedText.length < MIN_VARIANT_LENGTH) return [word.foldedText];
  const variants = listLongVowelVariants(word.strictText)
    .filter(variant => variant !== word.strictText)
    .map(foldText)
    .filter(variant => variant.length >= MIN_VARIANT_LENGTH);
  return [...new Set([word.foldedText, ...variants])];
}

function insertSpelling(trie: TrieNode, key: string, spelling: Spelling): void {
  let node = trie;
  for (const character of key) {
    const child: TrieNode = node.children.get(character) ?? { children: new Map(), spellings: [] };
    node.children.set(character, child);
    node = child;
  }
  node.spellings.push(spelling);
}

/** Builds the index that the lookups take. Build it once for each dictionary version. */
export function buildDictionaryIndex(dictionary: Dictionary): DictionaryIndex {
  const spellings = listSpellings(dictionary);
  const trie: TrieNode = { children: new Map(), spellings: [] };
  for (const spelling of spellings) {
    for (const key of listFoldedVariants(spelling)) insertSpelling(trie, key, spelling);
  }
  return { dictionary, spellings, trie };
}
