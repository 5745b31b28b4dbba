import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const applicationTranslations = defineTranslations({
  ja: {
    title: '業者登録',
    description:
      '承認されると業者バッジが付き、CSVで一括出品できるようになります。登録は無料です。',
    business: {
      title: '事業者情報',
      description: '法令に基づき、承認後に出品者ページで公開されます。',
    },
    fields: {
      businessName: '事業者名（法人名または氏名）',
      registrationNo: '登録番号',
      registrationNoHint:
        '中古品を扱う場合は古物商許可番号。新品のみの場合は法人番号またはインボイス登録番号。',
      licensePrefecture: '許可を受けた公安委員会',
      representativeName: '代表者または責任者の氏名',
      phone: '電話番号',
      postalCode: '郵便番号',
      prefecture: '都道府県',
      line1: '市区町村・番地',
      line2: '建物名',
      returnPolicy: '返品・交換の条件',
      returnPolicyHint: '返品の可否、期限、送料の負担を記入してください。',
    },
    documents: {
      title: '確認書類',
      description: '古物商許可証、登記事項証明書など。閲覧できるのはご本人と事務局のみです。',
      add: '書類をドロップ、または選択',
      hint: 'PDFまたは写真・{{maxCount}}件まで・1件{{maxMegabytes}}MBまで',
      remove: '{{fileName}}を外す',
      download: 'ダウンロード',
    },
    submit: '申請する',
    resubmit: '再申請する',
    pending: {
      title: '審査中です',
      message:
        '結果はアプリのお知らせと、確認済みのメールアドレスにお送りします。一括出品は承認後にご利用いただけます。',
    },
    rejected: { title: '承認されませんでした。内容を修正して再申請できます' },
    approved: {
      title: '業者登録は承認済みです',
      message: '公安委員会へのURLの届出には、この公開ページをお使いください。',
    },
    contactSaved: '表記を更新しました',
    review: {
      title: '業者登録の申請',
      businessName: '事業者名',
      submittedAt: '申請日時',
      reviewedAt: '審査日時',
      summary: '申請',
      member: '会員',
      openMember: '会員情報を開く',
      emptyTitle: '該当する申請はありません',
      emptyHint: '新しい申請が届くと、ここに表示されます。',
      approve: '承認する',
      approveDescription: '業者バッジと事業者情報が公開され、一括出品が使えるようになります。',
      approved: '申請を承認しました',
      reject: '却下する',
      rejectDescription:
        '理由は申請者にそのまま表示されます。申請者は内容を修正して再申請できます。',
      rejected: '申請を却下しました',
      rejectionReason: '却下の理由',
    },
  },
  en: {
    title: 'Trader registration',
    description: 'Approved traders get a badge and can list in bulk from a CSV file. It is free.',
    business: {
      title: 'Business details',
      description: 'As the law requires, these appear on your seller page once you are approved.',
    },
    fields: {
      businessName: 'Legal business name',
      registrationNo: 'Registration number',
      registrationNoHint:
        'Your second-hand dealer licence number. If you sell only new goods, your corporate or invoice number.',
      licensePrefecture: 'Issuing Public Safety Commission',
      representativeName: 'Representative',
      phone: 'Phone',
      postalCode: 'Postal code',
      prefecture: 'Prefecture',
      line1: 'City and street',
      line2: 'Building',
      returnPolicy: 'Return terms',
      returnPolicyHint: 'Say whether you accept returns, until when, and who pays for shipping.',
    },
    documents: {
      title: 'Documents',
      description:
        'Your dealer licence or company registration. Only you and our staff can see them.',
      add: 'Drop or choose documents',
      hint: 'PDFs or photos. Up to {{maxCount}} files of {{maxMegabytes}} MB each',
      remove: 'Remove {{fileName}}',
      download: 'Download',
    },
    submit: 'Submit application',
    resubmit: 'Apply again',
    pending: {
      title: 'Your application is under review',
      message:
        'We will send the result to the app and to your confirmed email. Bulk import opens once you are approved.',
    },
    rejected: { title: 'Not approved. You can correct it and apply again' },
    approved: {
      title: 'You are an approved trader',
      message:
        "Use this public page when you report your shop's URL to the Public Safety Commission.",
    },
    contactSaved: 'Disclosure updated',
    review: {
      title: 'Trader applications',
      businessName: 'Business',
      submittedAt: 'Submitted',
      reviewedAt: 'Reviewed',
      summary: 'Application',
      member: 'Member',
      openMember: 'Open the member',
      emptyTitle: 'No applications here',
      emptyHint: 'New applications appear here as they arrive.',
      approve: 'Approve',
      approveDescription:
        'The trader badge and business details become public, and bulk import opens.',
      approved: 'Application approved',
      reject: 'Reject',
      rejectDescription: 'The applicant reads your reason as written, and can apply again.',
      rejected: 'Application rejected',
      rejectionReason: 'Reason for rejection',
    },
  },
});
