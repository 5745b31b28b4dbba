import type { ReasonTable } from '../reasonDefinition';

export const listingReasons = {
  listing_not_found: {
    status: 404,
    ja: 'この商品は削除済みか、非公開です',
    en: 'This item was removed or is not public',
  },
  listing_locked: {
    status: 409,
    ja: '購入された商品は編集・削除できません',
    en: 'An item cannot be edited or deleted once it is bought',
  },
  comment_blocked: {
    status: 403,
    ja: 'この出品者の商品にはコメントできません',
    en: "You cannot comment on this seller's items",
  },
  report_closed: {
    status: 409,
    ja: 'この通報はすでに対応済みです',
    en: 'This report is already closed',
  },
} as const satisfies ReasonTable;
