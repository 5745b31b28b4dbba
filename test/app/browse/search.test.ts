import { describe, expect, test } from 'vitest';
import { filterFormSchema, toFilterValues } from '../../../app/src/domain/search/filterForm';
import {
  MAX_RECENT_SEARCH_COUNT,
  recentSearchAdded,
  recentSearchesSlice,
} from '../../../app/src/presentation/redux/recentSearchesSlice';
import { sessionExpired, signedOut } from '../../../app/src/presentation/redux/sessionSlice';

describe('the filter form', () => {
  const emptyValues = toFilterValues({});

  test('sets no filter while it is empty', () => {
    expect(filterFormSchema.parse(emptyValues)).toEqual({});
  });

  test('reads full-width prices and years', () => {
    const values = { ...emptyValues, priceMin: '１２，０００円', yearFrom: '２００８' };

    expect(filterFormSchema.parse(values)).toEqual({ priceMin: 12_000, yearFrom: 2008 });
  });

  test('reports a reversed range on its upper field', () => {
    const result = filterFormSchema.safeParse({ ...emptyValues, priceMin: '900', priceMax: '500' });

    expect(result.error?.issues).toMatchObject([{ path: ['priceMax'] }]);
  });
});

describe('recent searches', () => {
  const { reducer } = recentSearchesSlice;

  test('replace another spelling of the same keywords', () => {
    expect(reducer(['Z1', 'マフラー'], recentSearchAdded('まふらー'))).toEqual(['まふらー', 'Z1']);
  });

  test('drop the oldest at the limit', () => {
    const searches = Array.from({ length: MAX_RECENT_SEARCH_COUNT }, (_, index) => `CB${index}`);

    expect(reducer(searches, recentSearchAdded('Z1'))).toEqual(['Z1', ...searches.slice(0, -1)]);
  });

  test('are erased on sign-out', () => {
    expect(reducer(['Z1'], signedOut())).toEqual([]);
  });

  test('are erased when the server ends the session', () => {
    expect(reducer(['Z1'], sessionExpired())).toEqual([]);
  });
});
