import { UNIVERSAL_FITMENT } from '../listings/listingOptions';
import { type FoldedCharacter, joinCharacters } from '../text/foldText';
import type { BikeModel, ModelCode } from './dictionary';
import { listMakerNames, listModels, type Meaning } from './dictionaryIndex';
import type { Mention } from './findMentions';

const MAX_CANDIDATES = 6;
const UNIVERSAL_WORDS = /汎用|universal/;

/** The values for the listing fields of the same names. */
export interface FitmentSuggestion {
  bikeMaker: string;
  /** Null where the name gives only a maker, or says that the part is universal. */
  bikeModel: string | null;
  /** The years of the model codes in the name; null without a code whose years are known. */
  yearFrom: number | null;
  yearTo: number | null;
}

type YearRange = Pick<FitmentSuggestion, 'yearFrom' | 'yearTo'>;
const UNKNOWN_YEARS: YearRange = { yearFrom: null, yearTo: null };

/** Keeps the `models` that satisfy `predicate`, or all of them if none does. */
function preferModels(models: BikeModel[], predicate: (model: BikeModel) => boolean): BikeModel[] {
  const preferred = models.filter(predicate);
  return preferred.length > 0 ? preferred : models;
}

/** "ニンジャ150" names a model that the dictionary lacks, not any Ninja that it has. */
function isFollowedByDigits(characters: readonly FoldedCharacter[], mention: Mention): boolean {
  const next = characters[mention.end];
  return next?.script === 'digit' && next.separator === 'none';
}

function mergeYears(codes: ModelCode[]): YearRange {
  const firstYears = codes.flatMap(code => code.yearFrom ?? []);
  const lastYears = codes.flatMap(code => code.yearTo ?? []);
  if (codes.length === 0 || firstYears.length < codes.length) return UNKNOWN_YEARS;
  return {
    yearFrom: Math.min(...firstYears),
    yearTo: lastYears.length < codes.length ? null : Math.max(...lastYears),
  };
}

function describeFitment(model: BikeModel, meanings: Meaning[]): FitmentSuggestion {
  const codes = meanings.flatMap(meaning =>
    meaning.kind === 'code' && meaning.model === model ? [meaning.code] : [],
  );
  return { bikeMaker: model.maker, bikeModel: model.name, ...mergeYears(codes) };
}

/** Returns the bikes that a listing name may refer to, most likely first. */
export function suggestFitments(
  characters: readonly FoldedCharacter[],
  mentions: Mention[],
): FitmentSuggestion[] {
  const spellings = mentions.flatMap(mention => mention.spellings);
  const meanings = spellings.map(spelling => spelling.meaning);
  const makers = listMakerNames(spellings);
  const modelsByCode = listModels(spellings, 'code');
  const namedGroups = mentions
    .filter(mention => !isFollowedByDigits(characters, mention))
    .map(mention => listModels(mention.spellings, 'model'))
    .filter(group => group.length > 0);

  // A series name or shared code is narrowed by the codes, other names and makers beside it.
  const groups = namedGroups.length > 0 ? namedGroups : [modelsByCode];
  const models = groups.flatMap(group => {
    const otherModels = groups.filter(other => other !== group).flat();
    const byCode = preferModels(group, model => modelsByCode.includes(model));
    const byName = preferModels(byCode, model => otherModels.includes(model));
    return preferModels(byName, model => makers.includes(model.maker));
  });
  if (models.length > 0) {
    return [...new Set(models)]
      .slice(0, MAX_CANDIDATES)
      .map(model => describeFitment(model, meanings));
  }

  const isUniversal = UNIVERSAL_WORDS.test(joinCharacters(characters));
  const bikeMakers = isUniversal ? [UNIVERSAL_FITMENT] : [...new Set(makers)];
  return bikeMakers.map(bikeMaker => ({ bikeMaker, bikeModel: null, ...UNKNOWN_YEARS }));
}
