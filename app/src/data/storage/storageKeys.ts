export const STORAGE_KEYS = {
  settings: 'settings',
  queryCache: 'queryCache',
  recentSearches: 'recentSearches',
} as const;
