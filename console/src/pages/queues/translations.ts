import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const queuesTranslations = defineTranslations({
  ja: {
    title: '対応待ち',
    description: '事務局の判断や作業を待っている件数です。',
    traderApplications: '業者登録の申請',
    disputes: '問題が報告された取引',
    reports: '未対応の通報',
    failedRefunds: '失敗した返金',
    latePayments: '返金待ちの期限後入金',
    requestedPayouts: '振込申請',
    unconfirmedBatches: '完了未確定の振込バッチ',
  },
  en: {
    title: 'Queues',
    description: 'What is waiting for staff.',
    traderApplications: 'Trader applications',
    disputes: 'Disputes',
    reports: 'Open reports',
    failedRefunds: 'Failed refunds',
    latePayments: 'Late payments to refund',
    requestedPayouts: 'Payout requests',
    unconfirmedBatches: 'Batches to confirm',
  },
});
