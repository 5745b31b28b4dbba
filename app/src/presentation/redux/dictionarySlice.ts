import type { Dictionary } from '@gareichi/core/dictionary/dictionary';
import { buildDictionaryIndex } from '@gareichi/core/dictionary/dictionaryIndex';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

const EMPTY_DICTIONARY: Dictionary = { version: 0, makers: [], models: [], terms: [] };

export const dictionarySlice = createSlice({
  name: 'dictionary',
  initialState: EMPTY_DICTIONARY,
  reducers: {
    dictionaryLoaded: (_state, action: PayloadAction<Dictionary>) => action.payload,
  },
  selectors: {
    selectDictionary: dictionary => dictionary,
    selectBikeMakers: dictionary => dictionary.makers,
  },
});

export const { dictionaryLoaded } = dictionarySlice.actions;
export const { selectBikeMakers } = dictionarySlice.selectors;

export const selectDictionaryIndex = createSelector(
  dictionarySlice.selectors.selectDictionary,
  buildDictionaryIndex,
);
