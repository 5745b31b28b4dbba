import { z } from 'zod';
import { CATEGORY_IDS } from '../listings/listingOptions';
import { type Dictionary, modelCodeSchema, TERM_KINDS } from './dictionary';

export const ENTRY_KINDS = [...TERM_KINDS, 'model', 'maker'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const ENTRY_KIND_LABELS = {
  part: { ja: 'パーツ・用品', en: 'Part or gear' },
  brand: { ja: 'ブランド', en: 'Brand' },
  general: { ja: '一般語', en: 'General word' },
  model: { ja: '車種', en: 'Bike model' },
  maker: { ja: 'メーカー', en: 'Bike maker' },
} satisfies Record<EntryKind, unknown>;

/** A row of the Term table, which holds the makers, the models and the terms alike. */
export const dictionaryEntrySchema = z.object({
  kind: z.enum(ENTRY_KINDS),
  canonical: z.string(),
  synonyms: z.array(z.string()),
  /** Only for a part, a brand or a general word. */
  categoryId: z.enum(CATEGORY_IDS).nullable(),
  /** Only for a part, a brand or a general word. */
  broaderTerm: z.string().nullable(),
  /** Only for a maker or a model. */
  japaneseName: z.string().nullable(),
  /** Only for a model. */
  bikeMaker: z.string().nullable(),
  /** Only for a model. */
  modelCodes: z.array(modelCodeSchema),
});
export type DictionaryEntry = z.infer<typeof dictionaryEntrySchema>;

export function assembleDictionary(version: number, entries: DictionaryEntry[]): Dictionary {
  const dictionary: Dictionary = { version, makers: [], models: [], terms: [] };
  for (const entry of entries) {
    const { kind, canonical, synonyms, categoryId, broaderTerm, bikeMaker } = entry;
    const japaneseName = entry.japaneseName ?? canonical;
    const names = { name: canonical, japaneseName, aliases: synonyms };
    if (kind === 'maker') {
      dictionary.makers.push(names);
    } else if (kind !== 'model') {
      dictionary.terms.push({ kind, canonical, synonyms, categoryId, broaderTerm });
    } else if (bikeMaker !== null) {
      dictionary.models.push({ maker: bikeMaker, ...names, codes: entry.modelCodes });
    }
  }
  return dictionary;
}
