import { MAX_PAYOUT_AMOUNT, MIN_PAYOUT_AMOUNT, PAYOUT_FEE } from '../../money/fees';
import { formatInteger } from '../../money/formatYen';
import type { ReasonTable } from '../reasonDefinition';

export const payoutReasons = {
  payout_weekend: {
    status: 403,
    ja: '振込申請の受付は平日のみです',
    en: 'Payout requests are accepted on weekdays only',
  },
  payout_below_minimum: {
    status: 422,
    ja: `振込手数料が${PAYOUT_FEE}円かかるため、${MIN_PAYOUT_AMOUNT}円から申請できます`,
    en: `Request at least ${MIN_PAYOUT_AMOUNT} yen, because the fee is ${PAYOUT_FEE} yen`,
  },
  payout_above_maximum: {
    status: 422,
    ja: `1回に申請できるのは${formatInteger(MAX_PAYOUT_AMOUNT)}円までです`,
    en: `One request can be up to ${formatInteger(MAX_PAYOUT_AMOUNT)} yen`,
  },
  payout_exceeds_balance: {
    status: 422,
    ja: '売上金の残高を超えています',
    en: 'This is more than your balance',
  },
  bank_account_required: {
    status: 422,
    ja: '振込申請の前に、振込先口座を登録してください',
    en: 'Add a bank account before you request a payout',
  },
  payout_already_batched: {
    status: 409,
    ja: 'この申請はすでに振込バッチに含まれています',
    en: 'This payout is already in a batch',
  },
  payout_not_batched: {
    status: 409,
    ja: 'この申請はまだ振込バッチに含まれていません',
    en: 'This payout is not in a batch yet',
  },
  payout_already_failed: {
    status: 409,
    ja: 'この振込はすでに失敗として記録されています',
    en: 'This payout is already marked as failed',
  },
  bank_closed: {
    status: 409,
    ja: '本日は銀行休業日のため、振込バッチを実行できません',
    en: 'Banks are closed today, so the batch cannot run',
  },
  no_payouts_to_transfer: {
    status: 409,
    ja: '振込対象の申請がありません',
    en: 'There are no payouts to transfer',
  },
  batch_already_confirmed: {
    status: 409,
    ja: 'このバッチはすでに振込完了として確定しています',
    en: 'This batch is already confirmed as paid',
  },
  batch_file_outdated: {
    status: 409,
    ja: 'このファイルはすでに再発行されています。最新のファイルを確認してください',
    en: 'This file was already reissued. Check the latest one',
  },
  transfer_date_not_reached: {
    status: 409,
    ja: '振込指定日になるまで確定できません',
    en: 'A batch cannot be confirmed before its transfer date',
  },
} as const satisfies ReasonTable;
