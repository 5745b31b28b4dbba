import type { FitmentSuggestion } from '@gareichi/core/dictionary/suggestFitments';
import type { ListingFieldSuggestions } from '@gareichi/core/dictionary/suggestListingFields';
import { toFitmentFields } from './createDraft';
import type { DraftFields } from './draft';

/** Drops from `suggestions` everything that would overwrite a value in `fields`, or adds nothing. */
export function omitFilledFields(
  suggestions: ListingFieldSuggestions,
  fields: DraftFields,
): ListingFieldSuggestions {
  const hasYears = fields.yearFrom !== '' || fields.yearTo !== '';
  return {
    categoryIds: fields.categoryId === null ? suggestions.categoryIds : [],
    fitments: suggestions.fitments
      .map(fitment => (hasYears ? { ...fitment, yearFrom: null, yearTo: null } : fitment))
      .filter(fitment => completesFitment(fitment, fields)),
    partNumber: fields.partNumber === '' ? suggestions.partNumber : null,
  };
}

function completesFitment(
  fitment: FitmentSuggestion,
  { bikeMaker, bikeModel }: DraftFields,
): boolean {
  if (bikeModel !== '') {
    return (
      bikeMaker === fitment.bikeMaker &&
      bikeModel === fitment.bikeModel &&
      fitment.yearFrom !== null
    );
  }
  return bikeMaker === '' || (bikeMaker === fitment.bikeMaker && fitment.bikeModel !== null);
}

/** The fields that accepting `fitment` sets. Unknown years leave the year fields as they are. */
export function getFitmentChanges(fitment: FitmentSuggestion): Partial<DraftFields> {
  const { bikeMaker, bikeModel, ...years } = toFitmentFields(fitment);
  return fitment.yearFrom === null ? { bikeMaker, bikeModel } : { bikeMaker, bikeModel, ...years };
}

/** The fields that one tap sets: every suggestion that has a single candidate. */
export function getUnambiguousChanges({
  categoryIds,
  fitments,
  partNumber,
}: ListingFieldSuggestions): Partial<DraftFields> {
  const [fitment] = fitments;
  return {
    ...(categoryIds.length === 1 && { categoryId: categoryIds[0] }),
    ...(fitment && fitments.length === 1 && getFitmentChanges(fitment)),
    ...(partNumber !== null && { partNumber }),
  };
}
