import { z } from 'zod';
import { createRequiredTextSchema } from '../validation/fieldSchemas';

/** Why a staff member took an action. */
export const staffReasonSchema = createRequiredTextSchema(500);
export const staffDecisionSchema = z.object({ reason: staffReasonSchema });

export const STAFF_ACTION_LABELS = {
  approve_trader: { ja: '業者登録を承認', en: 'Approved a trader' },
  reject_trader: { ja: '業者登録を却下', en: 'Rejected a trader' },
  suspend_member: { ja: '会員を利用停止', en: 'Suspended a member' },
  reinstate_member: { ja: '利用停止を解除', en: 'Reinstated a member' },
  remove_listing: { ja: '商品を削除', en: 'Removed a listing' },
  delete_comment: { ja: 'コメントを削除', en: 'Deleted a comment' },
  close_report: { ja: '通報の対応を完了', en: 'Closed a report' },

  resume_order: { ja: '取引を再開', en: 'Resumed an order' },
  complete_order: { ja: '取引を完了', en: 'Completed an order' },
  cancel_order: { ja: '取引をキャンセル', en: 'Cancelled an order' },
  retry_refund: { ja: '返金を再実行', en: 'Retried a refund' },

  settle_refund: { ja: '手動返金を記録', en: 'Recorded a manual refund' },
  hold_payout: { ja: '振込を保留', en: 'Held a payout' },
  release_payout: { ja: '振込の保留を解除', en: 'Released a payout' },
  fail_payout: { ja: '振込失敗を記録', en: 'Marked a payout as failed' },
  run_batch: { ja: '振込バッチを実行', en: 'Ran a payout batch' },
  download_batch_file: { ja: '振込ファイルをダウンロード', en: 'Downloaded a bank file' },
  reissue_batch_file: { ja: '振込ファイルを再発行', en: 'Reissued a bank file' },
  confirm_batch: { ja: '振込完了を確定', en: 'Confirmed a batch as paid' },

  create_term: { ja: '用語を追加', en: 'Added a term' },
  update_term: { ja: '用語を変更', en: 'Changed a term' },
  delete_term: { ja: '用語を削除', en: 'Deleted a term' },

  create_banner: { ja: 'バナーを追加', en: 'Added a banner' },
  update_banner: { ja: 'バナーを変更', en: 'Changed a banner' },
  delete_banner: { ja: 'バナーを削除', en: 'Deleted a banner' },
};
export type StaffActionType = keyof typeof STAFF_ACTION_LABELS;
