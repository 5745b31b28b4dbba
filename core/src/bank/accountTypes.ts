import { getOptionIds } from '../i18n/options';

export const ACCOUNT_TYPE_LABELS = {
  ordinary: { ja: '普通', en: 'Ordinary' },
  current: { ja: '当座', en: 'Current' },
};
export const ACCOUNT_TYPES = getOptionIds(ACCOUNT_TYPE_LABELS);
export type AccountType = keyof typeof ACCOUNT_TYPE_LABELS;
