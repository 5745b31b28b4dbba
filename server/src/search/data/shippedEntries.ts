import { type ModelCode, TERM_KINDS, type TermKind } from '@gareichi/core/dictionary/dictionary';
import type { DictionaryEntry } from '@gareichi/core/dictionary/dictionaryEntry';
import { CATEGORY_IDS, type CategoryId } from '@gareichi/core/listings/listingOptions';
import { MAKERS } from './makers';
import { HONDA_MODELS } from './models/honda';
import { IMPORTED_MODELS } from './models/imports';
import { KAWASAKI_MODELS } from './models/kawasaki';
import { SUZUKI_MODELS } from './models/suzuki';
import { YAMAHA_MODELS } from './models/yamaha';
import { BRAKE_TERMS } from './terms/brakes';
import { ELECTRICAL_TERMS } from './terms/electrical';
import { ENGINE_TERMS } from './terms/engine';
import { EXHAUST_TERMS } from './terms/exhaust';
import { EXTERIOR_TERMS } from './terms/exterior';
import { GEAR_TERMS } from './terms/gear';
import { OTHER_TERMS } from './terms/other';
import { SUSPENSION_TERMS } from './terms/suspension';
import { TOOL_TERMS } from './terms/tools';
import { TYRE_AND_WHEEL_TERMS } from './terms/tyresWheels';
import { UNCATEGORIZED_TERMS } from './terms/uncategorized';

type TermTables = Partial<Record<TermKind, string>>;

const MODELS_BY_MAKER = {
  Honda: HONDA_MODELS,
  Yamaha: YAMAHA_MODELS,
  Suzuki: SUZUKI_MODELS,
  Kawasaki: KAWASAKI_MODELS,
  ...IMPORTED_MODELS,
};

const TERMS_BY_CATEGORY: Record<CategoryId, TermTables> = {
  engine: ENGINE_TERMS,
  exhaust: EXHAUST_TERMS,
  suspension: SUSPENSION_TERMS,
  brakes: BRAKE_TERMS,
  exterior: EXTERIOR_TERMS,
  electrical: ELECTRICAL_TERMS,
  tyres_wheels: TYRE_AND_WHEEL_TERMS,
  gear_helmets: GEAR_TERMS,
  tools: TOOL_TERMS,
  other: OTHER_TERMS,
};

const NO_BIKE_FIELDS = { japaneseName: null, bikeMaker: null, modelCodes: [] };

function splitList(text: string | undefined, separator: string): string[] {
  return (text ?? '').split(separator).filter(item => item !== '');
}

/** Parses `NC42:2008-2022`, `MC51:2017-` (no known last year) or `NC27` (years not known). */
function parseModelCode(text: string): ModelCode {
  const [code = '', yearFrom, yearTo] = text.split(/[:-]/);
  return {
    code,
    yearFrom: yearFrom ? Number(yearFrom) : null,
    yearTo: yearTo ? Number(yearTo) : null,
  };
}

/** Parses a row of the makers' table, or of the models' table of `bikeMaker`. */
function parseBikeRow(row: string, bikeMaker: string | null): DictionaryEntry {
  const [canonical = '', japaneseName, aliases, codes] = row.split('|');
  return {
    kind: bikeMaker === null ? 'maker' : 'model',
    canonical,
    japaneseName: japaneseName || null,
    synonyms: splitList(aliases, ','),
    categoryId: null,
    broaderTerm: null,
    bikeMaker,
    modelCodes: splitList(codes, ' ').map(parseModelCode),
  };
}

function parseTermTables(tables: TermTables, categoryId: CategoryId | null): DictionaryEntry[] {
  return TERM_KINDS.flatMap(kind =>
    splitList(tables[kind], '\n').map(row => {
      const [spellings, broaderTerm = null] = row.split('>');
      const [canonical = '', ...synonyms] = splitList(spellings, ',');
      return { ...NO_BIKE_FIELDS, kind, canonical, synonyms, categoryId, broaderTerm };
    }),
  );
}

/** Lists the entries that ship with the server, in the order in which suggestions offer them. */
export function listShippedEntries(): DictionaryEntry[] {
  return [
    ...splitList(MAKERS, '\n').map(row => parseBikeRow(row, null)),
    ...Object.entries(MODELS_BY_MAKER).flatMap(([bikeMaker, table]) =>
      splitList(table, '\n').map(row => parseBikeRow(row, bikeMaker)),
    ),
    ...CATEGORY_IDS.flatMap(id => parseTermTables(TERMS_BY_CATEGORY[id], id)),
    ...parseTermTables(UNCATEGORIZED_TERMS, null),
  ];
}
