import type { ReasonTable } from '../reasonDefinition';

export const MAX_SAVED_SEARCH_COUNT = 50;

export const searchReasons = {
  saved_search_empty: {
    status: 400,
    ja: 'キーワードか絞り込み条件を指定してください',
    en: 'Enter a keyword or choose a filter first',
  },
  saved_search_limit: {
    status: 409,
    ja: `保存できる検索条件は${MAX_SAVED_SEARCH_COUNT}件までです。不要な条件を削除してください`,
    en: `You can save up to ${MAX_SAVED_SEARCH_COUNT} searches. Delete one first`,
  },
  term_exists: {
    status: 409,
    ja: '同じ見出し語がすでに登録されています',
    en: 'An entry with this name already exists',
  },
} as const satisfies ReasonTable;
