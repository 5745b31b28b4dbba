// Tokens for what a listing means: T a term, M a model, S a series, C a model code, B a bike maker.
// All the spellings of an entry give one token, so a query needs no list of synonyms.
import type { BikeModel, ModelCode, Term } from '@gareichi/core/dictionary/dictionary';
import {
  type DictionaryIndex,
  listMakerNames,
  listModels,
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
  joinStrictCharacters,
} from '@gareichi/core/text/foldText';
import { listTextTokens } from './textTokens';
import { createNameToken } from './tokenQuery';

/** Shorter names occur by accident inside part numbers and sizes: the R15 of 130/70R15. */
const MIN_EMBEDDED_NAME_LENGTH = 4;

type YearRange = Pick<ModelCode, 'yearFrom' | 'yearTo'>;

/** Caches `compute` by entry. An entry object belongs to one index, so the index is not a key. */
function cacheByEntry<Entry extends object>(
  compute: (index: DictionaryIndex, entry: Entry) => string[],
): typeof compute {
  const tokensByEntry = new WeakMap<Entry, string[]>();
  return (index, entry) => {
    const tokens = tokensByEntry.get(entry) ?? compute(index, entry);
    tokensByEntry.set(entry, tokens);
    return tokens;
  };
}

export function getTermToken(term: Term): string {
  return createNameToken('T', joinStrictCharacters(foldCharacters(term.canonical)));
}

export function getMakerToken(makerName: string): string {
  return createNameToken('B', foldText(makerName));
}

export function getCodeToken(code: ModelCode): string {
  return createNameToken('C', foldText(code.code));
}

function getModelToken(model: BikeModel): string {
  return createNameToken('M', foldText(model.name));
}

/**
 * A name that several models share is a series. So is a name without a number, because other
 * models extend it: モンキー also finds モンキー125, while Z900 does not find Z900RS.
 */
function isSeriesName(spellings: Spelling[]): boolean {
  return (
    listModels(spellings, 'model').length > 1 || !spellings.some(({ text }) => /\d/.test(text))
  );
}

/** Returns the token of the model or series that `spellings` name, if any. */
export function getBikeToken(spellings: Spelling[]): string | undefined {
  const name = spellings.find(spelling => spelling.meaning.kind === 'model');
  if (name?.meaning.kind !== 'model') {
    return undefined;
  }
  return isSeriesName(spellings)
    ? createNameToken('S', name.foldedText)
    : getModelToken(name.meaning.model);
}

/** Finds names that are joined to other letters or digits: the SR400 of "SR400FI". */
function findEmbeddedMentions(
  index: DictionaryIndex,
  characters: readonly FoldedCharacter[],
  isExcluded?: (mention: Mention) => boolean,
): Mention[] {
  const separated = characters.map((character, position): FoldedCharacter => {
    const isJoined = character.separator === 'none' && isBoundary(characters, position);
    return isJoined ? { ...character, separator: 'joiner' } : character;
  });
  return findMentions(index, separated, isExcluded);
}

/** A model implies its maker, its series, and the words of its name, so "cbr" finds ニダボ. */
const listModelTokens = cacheByEntry<BikeModel>((index, model) => {
  const seriesTokens = [model.name, model.japaneseName, ...model.aliases]
    .map(foldCharacters)
    .flatMap(name => [
      ...findMentions(index, name),
      ...findEmbeddedMentions(
        index,
        name,
        ({ start, end, spellings }) => end - start === name.length || !isSeriesName(spellings),
      ),
    ])
    .filter(({ spellings }) =>
      listModels(spellings, 'model').some(({ maker }) => maker === model.maker),
    )
    .flatMap(({ spellings }) => getBikeToken(spellings) ?? []);
  const { phraseTokens } = listTextTokens(foldCharacters(model.name));
  return [
    getModelToken(model),
    getMakerToken(model.maker),
    ...new Set(seriesTokens),
    ...phraseTokens.map(({ token }) => token).filter(token => token.length > 1),
  ];
});

/**
 * Lists the other terms in `text`: セパレートハンドル contains ハンドル. A term of another category
 * counts only if the rest is known too, since the ライザー of スタビライザー is an accident.
 */
function listComponents(index: DictionaryIndex, term: Term, text: string): Term[] {
  const characters = foldCharacters(text);
  const isSameTerm = (mention: Mention) => listTerms(mention.spellings).includes(term);
  const mentions = findMentions(index, characters, isSameTerm);
  const knownLength = mentions.reduce((sum, { start, end }) => sum + end - start, 0);
  return mentions
    .flatMap(mention => listTerms(mention.spellings))
    .filter(
      ({ categoryId }) =>
        knownLength === characters.length || [null, term.categoryId].includes(categoryId),
    );
}

/** Brands and ordinary words are not compounds: ゴールドウイン is not ゴールド. */
function isCompound({ kind, categoryId }: Term): boolean {
  return kind === 'part' || (kind === 'general' && categoryId !== null);
}

/** A term implies its broader term and its components, and whatever those imply. */
const listTermTokens = cacheByEntry<Spelling>((index, spelling) => {
  const terms = new Set(listTerms([spelling]));
  // Iterating over a Set also visits the terms that are added meanwhile.
  for (const term of terms) {
    const ownNames = terms.size === 1 ? [spelling.text, term.canonical] : [term.canonical];
    for (const name of [...(isCompound(term) ? ownNames : []), term.broaderTerm ?? '']) {
      listComponents(index, term, name).forEach(component => terms.add(component));
    }
  }
  return [...terms].map(getTermToken);
});

/** A series name implies only what all of its models have in common. */
function listCommonTokens(index: DictionaryIndex, models: BikeModel[]): string[] {
  const [tokens = [], ...otherLists] = models.map(model => listModelTokens(index, model));
  return tokens.filter(token => otherLists.every(list => list.includes(token)));
}

function overlapsYears(first: YearRange, second: YearRange): boolean {
  return (
    (first.yearFrom ?? -Infinity) <= (second.yearTo ?? Infinity) &&
    (second.yearFrom ?? -Infinity) <= (first.yearTo ?? Infinity)
  );
}

/** A code without a model implies its models; a model without a code implies its codes. */
function listBikeTokens(index: DictionaryIndex, mentions: Mention[], years: YearRange): string[] {
  const namedGroups = mentions.map(({ spellings }) => listModels(spellings, 'model'));
  const codedGroups = mentions.map(({ spellings }) => listModels(spellings, 'code'));
  const namedModels = namedGroups.filter(group => group.length === 1).flat();
  const codedModels = new Set(codedGroups.flat());

  const impliedModels = codedGroups
    .filter(group => !group.some(model => namedModels.includes(model)))
    .flat();
  const statedCodes = mentions
    .flatMap(mention => mention.spellings)
    .flatMap(({ meaning }) => (meaning.kind === 'code' ? meaning.code : []));
  const impliedCodes = [...new Set(namedModels)]
    .filter(model => !codedModels.has(model))
    .flatMap(model => model.codes.filter(code => overlapsYears(code, years)));
  return [
    ...namedGroups.flatMap(group => listCommonTokens(index, group)),
    ...impliedModels.flatMap(model => listModelTokens(index, model)),
    ...[...statedCodes, ...impliedCodes].map(getCodeToken),
  ];
}

/** Lists the unbroken stretches of letters and digits that are outside every mention. */
function listUnknownWords(
  characters: readonly FoldedCharacter[],
  mentions: Mention[],
): FoldedCharacter[][] {
  const isKnown = new Array<boolean>(characters.length).fill(false);
  mentions.forEach(({ start, end }) => isKnown.fill(true, start, end));
  const words: FoldedCharacter[][] = [];
  let wordEnd = -1;
  characters.forEach((character, position) => {
    if (isAlphanumeric(character) && !isKnown[position]) {
      if (position !== wordEnd) {
        words.push([]);
      }
      words.at(-1)?.push(character);
      wordEnd = position + 1;
    }
  });
  return words;
}

/** Returns the dictionary tokens of a listing's text. `years` are the listing's fitment years. */
export function listDictionaryTokens(
  index: DictionaryIndex,
  characters: readonly FoldedCharacter[],
  years: YearRange,
): string[] {
  const wholeMentions = findMentions(index, characters);
  const embeddedMentions = listUnknownWords(characters, wholeMentions)
    .flatMap(word => findEmbeddedMentions(index, word))
    .filter(
      ({ start, end, spellings }) =>
        end - start >= MIN_EMBEDDED_NAME_LENGTH || spellings[0]?.meaning.kind === 'term',
    );
  const mentions = [...wholeMentions, ...embeddedMentions];
  const allSpellings = mentions.flatMap(mention => mention.spellings);
  const bikeMentions = mentions.filter(({ spellings }) =>
    spellings.some(spelling => 'model' in spelling.meaning),
  );
  return [
    ...allSpellings.flatMap(spelling => listTermTokens(index, spelling)),
    ...listMakerNames(allSpellings).map(getMakerToken),
    ...listBikeTokens(index, bikeMentions, years),
  ];
}
