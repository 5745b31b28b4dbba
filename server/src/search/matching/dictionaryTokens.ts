// Tokens for what a listing means: T a term, M a model, S a series, C a model code, B a bike maker.
// All the spellings of an entry give one token, so a query needs no list of synonyms.
import type { BikeModel, ModelCode, Term } from '@gareichi/core/dictionary/dictionary';
import type { DictionaryIndex, Spelling } from '@gareichi/core/dictionary/dictionaryIndex';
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
  return `T:${joinStrictCharacters(foldCharacters(term.canonical))}`;
}

export function getMakerToken(makerName: string): string {
  return `B:${foldText(makerName)}`;
}

export function getCodeToken(code: ModelCode): string {
  return `C:${foldText(code.code)}`;
}

function getModelToken(model: BikeModel): string {
  return `M:${foldText(model.name)}`;
}

export function listModels(spellings: Spelling[], kind: 'model' | 'code'): BikeModel[] {
  const models = spellings.flatMap(({ meaning }) => (meaning.kind === kind ? meaning.model : []));
  return [...new Set(models)];
}

/** Returns the token of the one model that `spellings` name, or of the series if there are several. */
export function getBikeToken(spellings: Spelling[]): string | undefined {
  const [model, ...otherModels] = listModels(spellings, 'model');
  if (model && otherModels.length === 0) {
    return getModelToken(model);
  }
  const seriesName = spellings.find(spelling => spelling.meaning.kind === 'model');
  return seriesName && `S:${seriesName.foldedText}`;
}

/** Finds names that are joined to other letters or digits: the SR400 of "SR400FI". */
function findEmbeddedMentions(
  index: DictionaryIndex,
  characters: readonly FoldedCharacter[],
  maxLength?: number,
): Mention[] {
  const separated = characters.map((character, position): FoldedCharacter => {
    const isJoined = character.separator === 'none' && isBoundary(characters, position);
    return isJoined ? { ...character, separator: 'joiner' } : character;
  });
  return findMentions(index, separated, maxLength);
}

/** A model implies its maker, its series, and the words of its name, so "cbr" finds ニダボ. */
const listModelTokens = cacheByEntry<BikeModel>((index, model) => {
  const seriesTokens = [model.name, model.japaneseName, ...model.aliases]
    .map(foldCharacters)
    .flatMap(name => [
      ...findMentions(index, name),
      ...findEmbeddedMentions(index, name, name.length - 1),
    ])
    .filter(({ spellings }) => {
      const series = listModels(spellings, 'model');
      return series.length > 1 && series.some(member => member.maker === model.maker);
    })
    .flatMap(({ spellings }) => getBikeToken(spellings) ?? []);
  const { phraseTokens } = listTextTokens(foldCharacters(model.name));
  return [
    getModelToken(model),
    getMakerToken(model.maker),
    ...new Set(seriesTokens),
    ...phraseTokens.map(({ token }) => token).filter(token => token.length > 1),
  ];
});

/** A part implies the terms inside its spelling and its canonical name, so ハンドル finds セパハン. */
const listTermTokens = cacheByEntry<Spelling>((index, { text, meaning }) => {
  if (meaning.kind !== 'term') {
    return meaning.kind === 'maker' ? [getMakerToken(meaning.maker.name)] : [];
  }
  const { kind, categoryId, canonical } = meaning.term;
  const isPart = kind === 'part' || (kind === 'general' && categoryId !== null);
  const names = isPart ? [text, canonical] : [];
  const components = names
    .map(foldCharacters)
    .flatMap(name => findMentions(index, name, name.length - 1))
    .flatMap(mention => mention.spellings)
    .flatMap(spelling => (spelling.meaning.kind === 'term' ? spelling.meaning.term : []));
  return [meaning.term, ...components].map(getTermToken);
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
  const bikeMentions = mentions.filter(({ spellings }) =>
    spellings.some(spelling => 'model' in spelling.meaning),
  );
  return [
    ...mentions.flatMap(({ spellings }) => spellings).flatMap(word => listTermTokens(index, word)),
    ...listBikeTokens(index, bikeMentions, years),
  ];
}
