import { getOptionIds } from '../i18n/options';

export const MAX_REPORT_DETAIL_LENGTH = 500;

export const REPORT_TARGET_LABELS = {
  listing: { ja: '商品', en: 'Listing' },
  comment: { ja: 'コメント', en: 'Comment' },
  member: { ja: '会員', en: 'Member' },
};
export const REPORT_TARGET_TYPES = getOptionIds(REPORT_TARGET_LABELS);

export const REPORT_REASON_LABELS = {
  stolen: { ja: '盗品の疑いがある', en: 'May be stolen' },
  counterfeit: { ja: '偽物・模倣品', en: 'Counterfeit' },
  prohibited: { ja: '出品が禁止されているもの', en: 'Prohibited item' },
  misleading: { ja: '虚偽の内容・詐欺の疑い', en: 'Misleading or a scam' },
  harassment: { ja: '迷惑行為・誹謗中傷', en: 'Spam or harassment' },
  other: { ja: 'その他', en: 'Something else' },
};
export type ReportReason = keyof typeof REPORT_REASON_LABELS;
export const REPORT_REASONS = getOptionIds(REPORT_REASON_LABELS);

export const REPORT_STATUS_LABELS = {
  open: { ja: '未対応', en: 'Open' },
  closed: { ja: '対応済み', en: 'Closed' },
};
export const REPORT_STATUSES = getOptionIds(REPORT_STATUS_LABELS);
