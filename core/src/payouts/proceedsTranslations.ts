import { payoutReasons } from '../errors/reasons/payouts';
import { defineTranslations } from '../i18n/defineTranslations';
import type { LocalizedText } from '../i18n/language';
import { MIN_PAYOUT_AMOUNT, PAYOUT_FEE } from '../money/fees';

const WEEKEND_TEXT: LocalizedText = payoutReasons.payout_weekend;
const NO_BANK_ACCOUNT_TEXT: LocalizedText = payoutReasons.bank_account_required;

/** The texts of Proceeds, which the app and the console both show. */
export const proceedsTranslations = defineTranslations({
  ja: {
    title: '売上金',
    balance: '残高',
    pending: {
      title: '取引中の売上',
      hint: '購入者の代金はガレイチがお預かりしています。取引が完了すると残高に加わります。',
      empty: '取引中の売上はありません',
    },
    request: {
      title: '振込申請',
      amount: '申請金額',
      all: '全額',
      hint: `振込手数料は1回${PAYOUT_FEE}円。${MIN_PAYOUT_AMOUNT}円から申請できます`,
      preview: '手数料{{fee}}円・受取額{{net}}円',
      submit: '振込を申請する',
      noBankAccount: NO_BANK_ACCOUNT_TEXT.ja,
      suspended: '利用停止中の振込申請は、事務局の確認が終わってから振り込みます。',
    },
    blocker: {
      weekend: WEEKEND_TEXT.ja,
      offline: 'オフラインのため申請できません',
    },
    weekend: { title: '土日は振込申請をお休みしています', reopens: '受付再開：{{time}}' },
    confirm: { title: '申請内容の確認', submit: '申請を確定する' },
    receipt: {
      title: '振込を申請しました',
      message: '振込が完了したらお知らせします。',
      done: '完了',
    },
    payout: {
      fee: '振込手数料',
      net: '受取額',
      expectedDate: '振込予定日',
      afterReview: '事務局の確認後',
      referenceNo: '受付番号',
    },
    columns: { date: '日時', description: '内容', amount: '金額' },
    history: {
      title: '履歴',
      empty: 'まだ履歴はありません',
      emptyHint: '商品が売れて取引が完了すると、売上金がここに入ります。',
    },
  },
  en: {
    title: 'Proceeds',
    balance: 'Balance',
    pending: {
      title: 'Pending',
      hint: 'Gareichi holds the buyer’s payment. It joins your balance when the order completes.',
      empty: 'Nothing is pending',
    },
    request: {
      title: 'Payout',
      amount: 'Amount',
      all: 'All',
      hint: `${PAYOUT_FEE} yen per transfer. Minimum ${MIN_PAYOUT_AMOUNT} yen`,
      preview: '{{fee}} yen fee, you receive {{net}} yen',
      submit: 'Request payout',
      noBankAccount: NO_BANK_ACCOUNT_TEXT.en,
      suspended: 'While your account is suspended, a payout is sent only after staff review it.',
    },
    blocker: {
      weekend: WEEKEND_TEXT.en,
      offline: 'Reconnect to request',
    },
    weekend: { title: 'It is the weekend in Japan', reopens: 'Requests reopen on {{time}}' },
    confirm: { title: 'Check your payout', submit: 'Confirm' },
    receipt: {
      title: 'Payout requested',
      message: "We'll tell you when it's sent.",
      done: 'Done',
    },
    payout: {
      fee: 'Transfer fee',
      net: 'You receive',
      expectedDate: 'Expected on',
      afterReview: 'After staff review',
      referenceNo: 'Reference',
    },
    columns: { date: 'Date', description: 'Description', amount: 'Amount' },
    history: {
      title: 'History',
      empty: 'No history yet',
      emptyHint: 'When an item sells and the order completes, the proceeds arrive here.',
    },
  },
});
