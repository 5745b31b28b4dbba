import { foldText } from '@gareichi/core/text/foldText';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { sessionExpired, signedOut } from './sessionSlice';

export const MAX_RECENT_SEARCH_COUNT = 8;

const initialState: string[] = [];

/** The keywords last searched on this device, newest first. */
export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    recentSearchesLoaded: (_state, action: PayloadAction<string[]>) => action.payload,
    recentSearchAdded(state, { payload: keywords }: PayloadAction<string>) {
      const otherSearches = state.filter(previous => foldText(previous) !== foldText(keywords));
      return [keywords, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
    },
    recentSearchRemoved: (state, action: PayloadAction<string>) =>
      state.filter(keywords => keywords !== action.payload),
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(signedOut, sessionExpired), () => initialState);
  },
  selectors: { selectRecentSearches: recentSearches => recentSearches },
});

export const { recentSearchesLoaded, recentSearchAdded, recentSearchRemoved } =
  recentSearchesSlice.actions;
export const { selectRecentSearches } = recentSearchesSlice.selectors;
