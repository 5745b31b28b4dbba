import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const actionLogTranslations = defineTranslations({
  ja: {
    title: '操作ログ',
    description: 'スタッフの操作はすべて、担当者と理由とともに記録されます。',
    emptyTitle: '該当する記録はありません',
    action: '操作',
    staff: '担当者と日時',
    reason: '理由',
  },
  en: {
    title: 'Action log',
    description: 'Every staff action is recorded with who took it and why.',
    emptyTitle: 'No actions here',
    action: 'Action',
    staff: 'Who and when',
    reason: 'Reason',
  },
});
