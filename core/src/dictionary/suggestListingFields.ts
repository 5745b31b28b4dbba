import type { CategoryId } from '../listings/listingOptions';
import { foldCharacters } from '../text/foldText';
import type { DictionaryIndex } from './dictionaryIndex';
import { findMentions } from './findMentions';
import { findPartNumber } from './findPartNumber';
import { suggestCategories } from './suggestCategories';
import { type FitmentSuggestion, suggestFitments } from './suggestFitments';

/** Each list is ordered most likely first, and has several entries where the name is ambiguous. */
export interface ListingFieldSuggestions {
  categoryIds: CategoryId[];
  fitments: FitmentSuggestion[];
  partNumber: string | null;
}

/** Reads the category, fitment and part number out of a listing's `name`. */
export function suggestListingFields(
  index: DictionaryIndex,
  name: string,
): ListingFieldSuggestions {
  const characters = foldCharacters(name);
  const mentions = findMentions(index, characters);
  const categoryIds = suggestCategories(characters, mentions);
  // Gear fits no particular bike, and helmets have names such as Z-1 and R1.
  const isGear = categoryIds.length === 1 && categoryIds[0] === 'gear_helmets';
  return {
    categoryIds,
    fitments: isGear ? [] : suggestFitments(characters, mentions),
    partNumber: findPartNumber(name),
  };
}
