export const STORAGE_KEYS = {
  tokens: 'gareichi.console.tokens',
  language: 'gareichi.console.language',
} as const;
