import type { ReasonTable } from '../reasonDefinition';

export const staffReasons = {
  staff_conflict_of_interest: {
    status: 403,
    ja: '自分が当事者の案件は、ほかのスタッフが対応してください',
    en: 'Another staff member must handle a case that concerns you',
  },
  cannot_suspend_self: {
    status: 409,
    ja: '自分のアカウントは利用停止にできません',
    en: 'You cannot suspend your own account',
  },
  suspension_unchanged: {
    status: 409,
    ja: 'この会員の利用状態はすでに変更されています',
    en: "This member's status has already been changed",
  },
} as const satisfies ReasonTable;
