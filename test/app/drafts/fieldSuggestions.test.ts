import type { ListingFieldSuggestions } from '@gareichi/core/dictionary/suggestListingFields';
import { expect, test } from 'vitest';
import { createBlankDraft } from '../../../app/src/domain/drafts/createDraft';
import type { DraftFields } from '../../../app/src/domain/drafts/draft';
import {
  getUnambiguousChanges,
  omitFilledFields,
} from '../../../app/src/domain/drafts/fieldSuggestions';

const FITMENT = { bikeMaker: 'Honda', bikeModel: 'CB400 SUPER FOUR', yearFrom: 2007, yearTo: 2022 };
const SUGGESTIONS: ListingFieldSuggestions = {
  categoryIds: ['exhaust'],
  fitments: [FITMENT],
  partNumber: '18300-MFM-000',
};

function acceptSuggestions(
  ownFields: Partial<DraftFields>,
  suggestions = SUGGESTIONS,
): DraftFields {
  const fields = {
    ...createBlankDraft({ id: 'draft', ownerId: 'owner' }, null).fields,
    ...ownFields,
  };
  return { ...fields, ...getUnambiguousChanges(omitFilledFields(suggestions, fields)) };
}

test('accepting fills every empty field', () => {
  expect(acceptSuggestions({})).toMatchObject({
    categoryId: 'exhaust',
    bikeMaker: 'Honda',
    bikeModel: 'CB400 SUPER FOUR',
    yearFrom: '2007',
    yearTo: '2022',
    partNumber: '18300-MFM-000',
  });
});

test.each<Partial<DraftFields>>([
  { categoryId: 'other' },
  { partNumber: 'A-1' },
  { yearFrom: '2014', yearTo: '' },
  { bikeMaker: 'Yamaha', bikeModel: '', yearFrom: '' },
  { bikeMaker: 'universal', bikeModel: '', yearFrom: '' },
  { bikeMaker: 'Honda', bikeModel: 'CB400 SUPER BOL D’OR', yearFrom: '' },
])("accepting keeps the seller's own %o", ownFields => {
  expect(acceptSuggestions(ownFields)).toMatchObject(ownFields);
});

test('a chosen model gains the years of its code', () => {
  expect(acceptSuggestions({ bikeMaker: 'Honda', bikeModel: FITMENT.bikeModel }).yearFrom).toBe(
    '2007',
  );
});

test('accepting never picks one of several candidates', () => {
  const fields = acceptSuggestions(
    {},
    {
      ...SUGGESTIONS,
      categoryIds: ['exhaust', 'engine'],
      fitments: [FITMENT, { ...FITMENT, bikeModel: 'CB400SS' }],
    },
  );
  expect(fields).toMatchObject({ categoryId: null, bikeModel: '' });
});
