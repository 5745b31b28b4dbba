import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const orderTranslations = defineTranslations({
  ja: {
    title: '取引画面',
    tabs: {
      status: '取引状況',
      messages: 'メッセージ',
      messagesWithCount: 'メッセージ（{{messageCount}}）',
    },
    steps: { awaiting_payment: '支払い', paid: '発送', shipped: '受け取り', received: '評価' },
    guidance: {
      buyer: {
        awaiting_payment: {
          title: '代金をお支払いください',
          body: '期限を過ぎると、取引は自動でキャンセルされます。',
        },
        paid: {
          title: '発送をお待ちください',
          body: '代金はガレイチがお預かりしています。期限までに発送されない場合はキャンセルできます。',
        },
        shipped: {
          title: '商品が発送されました',
          body: '届いたら中身を確かめて、受取評価をしてください。',
        },
        received: {
          title: '出品者を評価してください',
          body: '評価すると取引が完了し、代金が出品者に支払われます。',
        },
        completed: { title: '取引が完了しました', body: 'ご利用ありがとうございました。' },
        cancelled: {
          title: '取引はキャンセルされました',
          body: 'お支払い済みの代金がある場合は、全額を返金します。',
        },
      },
      seller: {
        awaiting_payment: {
          title: '支払いをお待ちください',
          body: '支払いが完了すると、お届け先が表示されます。まだ発送しないでください。',
        },
        paid: {
          title: '商品を発送してください',
          body: '発送したら追跡番号を入力してください。期限を過ぎると、購入者はキャンセルできます。',
        },
        shipped: {
          title: '受取評価をお待ちください',
          body: '取引が完了すると、{{net}}が売上金に入ります。',
        },
        received: {
          title: '購入者の評価をお待ちください',
          body: '取引が完了すると、{{net}}が売上金に入ります。',
        },
        completed: { title: '取引が完了しました', body: '{{net}}を売上金に追加しました。' },
        cancelled: {
          title: '取引はキャンセルされました',
          body: '商品は発送しないでください。支払い前なら出品中に、支払い後なら下書きに戻っています。',
        },
      },
      disputed: {
        title: '取引を一時停止しています',
        body: '事務局が報告を確認しています。その間、期限は進みません。メッセージは引き続き送れます。',
      },
      refused: {
        title: 'カード決済ができませんでした',
        body: '期限まで商品をお取り置きしています。別のカードなどでもう一度お試しください。',
      },
      unshipped: {
        title: '発送期限を過ぎています',
        body: 'このまま待つか、キャンセルして全額の返金を受けられます。',
      },
    },
    deadlines: { pay: '支払い期限', ship: '発送期限', complete: '自動で取引完了' },
    actions: {
      pay: 'カードで支払う',
      ship: '発送を通知する',
      receive: '受取評価をする',
      rateSeller: '出品者を評価する',
      rateBuyer: '購入者を評価する',
      cancel: '取引をキャンセルする',
      dispute: '問題を報告する',
      refundAccount: '返金先の口座を登録する',
    },
    amounts: {
      title: '取引情報',
      price: '商品代金',
      paymentFee: '支払い手数料',
      total: '支払い金額',
      salesFee: '販売手数料',
      net: '販売利益',
      method: '支払い方法',
      orderId: '取引ID：{{orderId}}',
    },
    roles: { buyer: '購入者', seller: '出品者' },
    shipTo: 'お届け先',
    timeline: '取引の履歴',
    cardPage: 'カードでのお支払い',
    shipment: {
      title: '配送状況',
      carrier: '配送業者',
      trackingNo: '追跡番号',
      track: '荷物を追跡',
      submit: '発送済みにする',
    },
    rating: {
      value: '取引はいかがでしたか',
      comment: 'コメント',
      commentHint: '相手のプロフィールに公開されます',
      releaseWarning:
        '評価すると取引が完了し、代金が出品者に支払われます。商品に問題がある場合は、評価の前に報告してください。',
      submit: '評価を送信する',
    },
    dispute: {
      explanation: '事務局が確認するまで取引と期限が止まり、代金はお預かりしたままになります。',
      reason: '問題の内容',
      reasonHint: '取引相手には表示されません',
      submit: '事務局に報告する',
    },
    cancellation: {
      title: '取引をキャンセルしますか？',
      message: '{{total}}を全額返金します。この操作は取り消せません。',
      confirm: 'キャンセルして返金',
      keep: '発送を待つ',
    },
    refund: {
      accountTitle: '返金先の口座',
      accountHint: '現金でのお支払いは、銀行振込で返金します。口座情報は返金後に削除します。',
      submit: 'この口座で返金を受ける',
      needsAccount: '{{amount}}を振り込む口座を登録してください。',
      pending: '{{amount}}の返金を進めています。完了したらお知らせします。',
      done: '{{amount}}を返金しました。明細への反映には数日かかることがあります。',
      failed: '{{amount}}の返金が遅れています。自動で再実行し、事務局も確認します。',
    },
    messages: {
      emptyTitle: 'メッセージはまだありません',
      emptyHint: 'あいさつや発送の相談にお使いください。',
      input: 'メッセージを入力',
      send: '送信',
    },
    list: {
      buyer: {
        title: '購入した商品はまだありません',
        hint: '購入すると、ここで取引の状況を確認できます。',
      },
      seller: {
        title: '売れた商品はまだありません',
        hint: '商品が購入されると、ここに表示されます。',
      },
    },
  },
  en: {
    title: 'Transaction',
    tabs: {
      status: 'Status',
      messages: 'Messages',
      messagesWithCount: 'Messages ({{messageCount}})',
    },
    steps: {
      awaiting_payment: 'Payment',
      paid: 'Shipping',
      shipped: 'Delivery',
      received: 'Rating',
    },
    guidance: {
      buyer: {
        awaiting_payment: {
          title: 'Pay for your order',
          body: 'The order is cancelled if it is not paid in time.',
        },
        paid: {
          title: 'Waiting for the seller to ship',
          body: 'Gareichi is holding your payment. You can cancel if the item is not shipped in time.',
        },
        shipped: {
          title: 'Your item is on its way',
          body: 'When it arrives, check it, then confirm receipt and rate the seller.',
        },
        received: {
          title: 'One step left',
          body: 'Your rating completes the order and releases the payment to the seller.',
        },
        completed: { title: 'Order completed', body: 'Thank you for using Gareichi.' },
        cancelled: {
          title: 'Order cancelled',
          body: 'Anything that you paid is refunded in full.',
        },
      },
      seller: {
        awaiting_payment: {
          title: 'Waiting for payment',
          body: 'Do not ship yet. The address appears once the buyer has paid.',
        },
        paid: {
          title: 'Ship the item',
          body: 'Enter the tracking number once you have shipped. After the deadline, the buyer can cancel.',
        },
        shipped: {
          title: 'Waiting for the buyer to confirm',
          body: '{{net}} is added to your proceeds when the order completes.',
        },
        received: {
          title: 'Waiting for the buyer’s rating',
          body: '{{net}} is added to your proceeds when the order completes.',
        },
        completed: { title: 'Order completed', body: '{{net}} was added to your proceeds.' },
        cancelled: {
          title: 'Order cancelled',
          body: 'Do not ship the item. It is back on sale if it was unpaid, or in your drafts if it was paid.',
        },
      },
      disputed: {
        title: 'Our staff are reviewing this order',
        body: 'Deadlines are paused meanwhile. You can still send messages.',
      },
      refused: {
        title: 'Your card was refused',
        body: 'We are holding the item until the deadline. Try again, or use another card.',
      },
      unshipped: {
        title: 'The shipping deadline has passed',
        body: 'You can keep waiting, or cancel for a full refund.',
      },
    },
    deadlines: { pay: 'Pay by', ship: 'Shipping deadline', complete: 'Completes automatically' },
    actions: {
      pay: 'Pay by card',
      ship: 'Enter tracking number',
      receive: 'Mark as received and rate',
      rateSeller: 'Rate the seller',
      rateBuyer: 'Rate the buyer',
      cancel: 'Cancel the order',
      dispute: 'Report a problem',
      refundAccount: 'Add an account for the refund',
    },
    amounts: {
      title: 'Order details',
      price: 'Item price',
      paymentFee: 'Payment fee',
      total: 'Total',
      salesFee: 'Sales fee',
      net: 'Your proceeds',
      method: 'Payment method',
      orderId: 'Order ID: {{orderId}}',
    },
    roles: { buyer: 'Buyer', seller: 'Seller' },
    shipTo: 'Ship to',
    timeline: 'Timeline',
    cardPage: 'Card payment',
    shipment: {
      title: 'Shipment',
      carrier: 'Carrier',
      trackingNo: 'Tracking number',
      track: 'Track parcel',
      submit: 'Mark as shipped',
    },
    rating: {
      value: 'How did it go?',
      comment: 'Comment',
      commentHint: 'Shown publicly on their profile',
      releaseWarning:
        'Rating completes the order and releases your payment to the seller. If something is wrong, report a problem first.',
      submit: 'Submit rating',
    },
    dispute: {
      explanation:
        'The order and its deadlines stop until our staff have reviewed it. We keep holding the payment.',
      reason: 'What went wrong?',
      reasonHint: 'Only our staff read this',
      submit: 'Send to our staff',
    },
    cancellation: {
      title: 'Cancel this order?',
      message: 'You get {{total}} back in full. This cannot be undone.',
      confirm: 'Cancel and refund',
      keep: 'Keep waiting',
    },
    refund: {
      accountTitle: 'Refund account',
      accountHint:
        'Cash payments are refunded by bank transfer. We delete these details afterwards.',
      submit: 'Refund to this account',
      needsAccount: 'Tell us which bank account should receive {{amount}}.',
      pending: 'We are refunding {{amount}} and will tell you when it is sent.',
      done: 'We refunded {{amount}}. It can take a few days to reach your statement.',
      failed:
        'Your refund of {{amount}} is delayed. We retry automatically, and our staff will check it.',
    },
    messages: {
      emptyTitle: 'No messages yet',
      emptyHint: 'Say hello, or ask about shipping.',
      input: 'Write a message',
      send: 'Send',
    },
    list: {
      buyer: {
        title: 'No purchases yet',
        hint: 'Items that you buy appear here with their status.',
      },
      seller: { title: 'No sales yet', hint: 'Your items appear here once someone buys them.' },
    },
  },
});
