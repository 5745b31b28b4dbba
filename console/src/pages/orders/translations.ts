import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const ordersTranslations = defineTranslations({
  ja: {
    title: '取引',
    emptyTitle: '該当する取引はありません',
    emptyHint: '商品が購入されると、ここに表示されます。',
    memberFilter: '1人の会員の取引だけを表示しています。',
    summary: '取引情報',
    fields: {
      id: '取引ID',
      item: '商品',
      buyer: '購入者',
      seller: '出品者',
      price: '商品代金',
      total: '購入者の支払額',
      salesFee: '販売手数料',
      sellerNet: '販売利益',
      deadline: '期限',
      trackingNo: '追跡番号',
      createdAt: '購入日時',
    },
    address: 'お届け先',
    timeline: '取引の履歴',
    disputeNotice:
      '問題が報告されたため、事務局が確認するまで取引と期限を停止しています。メッセージは送れます。',
    messages: {
      title: 'メッセージ',
      empty: 'メッセージはまだありません。',
      label: '購入者へのメッセージ',
      send: '送信',
    },
    shipping: {
      title: '商品を発送してください',
      submit: '発送済みにする',
      done: '購入者に発送を通知しました',
    },
    rating: {
      title: '購入者を評価してください',
      value: '評価',
      comment: 'コメント',
      submit: '評価を送信',
      done: '評価を送信しました',
    },
    dispute: {
      title: '問題を報告',
      description: '事務局が確認するまで、取引と期限が停止します。',
      reason: '問題の内容',
    },
    decisions: {
      resume: {
        label: '取引を再開',
        description: '取引を続けます。期限は、停止していた時間だけ延長されます。',
        done: '取引を再開しました',
      },
      complete: {
        label: '取引を完了',
        description: '出品者の売上金に{{sellerNet}}を加算します。元には戻せません。',
        done: '取引を完了しました',
      },
      cancel: {
        label: 'キャンセルして返金',
        description:
          '取引をキャンセルし、支払い済みであれば購入者に{{total}}を返金します。元には戻せません。',
        done: '取引をキャンセルしました',
      },
    },
    refunds: {
      title: '返金',
      description:
        'キャンセル後に届いた入金は自動で返金されます。失敗した返金は、原因を解消してから再実行してください。',
      emptyTitle: '該当する返金はありません',
      emptyHint: '返金が発生すると、ここに表示されます。',
      reason: '返金の理由',
      amount: '金額',
      createdAt: '発生日時',
      notes: '決済IDと詳細',
      needsBankAccount: '購入者による返金先口座の入力を待っています',
      retry: '返金を再実行',
      retryDescription: '決済代行会社に{{amount}}の返金をもう一度依頼します。',
      retried: '返金を再実行しました',
      settle: '手動返金を記録',
      settleDescription:
        '決済代行会社を通さずに{{amount}}を返金済みとして記録します。送金は行われず、この操作は取り消せません。',
      settled: '返金済みとして記録しました',
    },
  },
  en: {
    title: 'Orders',
    emptyTitle: 'No orders here',
    emptyHint: 'Orders appear here when items are bought.',
    memberFilter: "Showing one member's orders only.",
    summary: 'Order',
    fields: {
      id: 'Order ID',
      item: 'Item',
      buyer: 'Buyer',
      seller: 'Seller',
      price: 'Price',
      total: "Buyer's total",
      salesFee: 'Sales fee',
      sellerNet: 'Proceeds',
      deadline: 'Deadline',
      trackingNo: 'Tracking number',
      createdAt: 'Purchased',
    },
    address: 'Ship to',
    timeline: 'Timeline',
    disputeNotice:
      'A problem was reported, so this order and its deadlines are frozen until staff review it. You can still send messages.',
    messages: {
      title: 'Messages',
      empty: 'No messages yet.',
      label: 'Message to the buyer',
      send: 'Send',
    },
    shipping: {
      title: 'Ship this item',
      submit: 'Mark as shipped',
      done: 'The buyer has been told that it shipped',
    },
    rating: {
      title: 'Rate the buyer',
      value: 'Rating',
      comment: 'Comment',
      submit: 'Submit rating',
      done: 'Rating sent',
    },
    dispute: {
      title: 'Report a problem',
      description: 'The order and its deadlines freeze until staff review it.',
      reason: 'What went wrong',
    },
    decisions: {
      resume: {
        label: 'Resume order',
        description: 'The order goes on. Its deadline moves by the time that it was frozen.',
        done: 'Order resumed',
      },
      complete: {
        label: 'Complete order',
        description: "{{sellerNet}} is added to the seller's balance. This cannot be undone.",
        done: 'Order completed',
      },
      cancel: {
        label: 'Cancel and refund',
        description:
          'The order is cancelled, and a buyer who has paid gets {{total}} back. This cannot be undone.',
        done: 'Order cancelled',
      },
    },
    refunds: {
      title: 'Refunds',
      description:
        'A payment that arrives after cancellation is refunded automatically. Retry a failed refund once its cause is fixed.',
      emptyTitle: 'No refunds here',
      emptyHint: 'Refunds appear here as they become due.',
      reason: 'Cause',
      amount: 'Amount',
      createdAt: 'Created',
      notes: 'Payment ID and details',
      needsBankAccount: "Waiting for the buyer's bank account",
      retry: 'Retry refund',
      retryDescription: 'The payment processor is asked again to refund {{amount}}.',
      retried: 'Refund submitted again',
      settle: 'Record manual refund',
      settleDescription:
        'This records that {{amount}} was returned without the payment processor. It sends no money and cannot be undone.',
      settled: 'Recorded as refunded',
    },
  },
});
