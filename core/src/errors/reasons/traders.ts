import { MAX_IMPORT_MEGABYTES, ROW_LIMIT_TEXT } from '../../imports/importLimits';
import { MAX_DOCUMENT_MEGABYTES } from '../../traders/documentLimits';
import type { ReasonTable } from '../reasonDefinition';

export const traderReasons = {
  application_already_submitted: {
    status: 409,
    ja: '業者登録はすでに申請済みです',
    en: 'You have already applied as a trader',
  },
  application_not_pending: {
    status: 409,
    ja: 'この申請はすでに審査されています',
    en: 'This application has already been reviewed',
  },
  document_too_large: {
    status: 413,
    ja: `書類は1件${MAX_DOCUMENT_MEGABYTES}MB以下にしてください`,
    en: `A document can be up to ${MAX_DOCUMENT_MEGABYTES} MB`,
  },
  document_unsupported: {
    status: 415,
    ja: 'PDF、またはJPEG・PNG・WebP形式の写真を選んでください',
    en: 'Choose a PDF, or a JPEG, PNG or WebP photo',
  },
  document_not_found: {
    status: 422,
    ja: '書類が見つかりません。もう一度添付してください',
    en: 'A document is missing. Please attach it again',
  },
  import_too_large: {
    status: 413,
    ja: `ファイルは${MAX_IMPORT_MEGABYTES}MB以下にしてください。${ROW_LIMIT_TEXT.ja}`,
    en: `The file can be up to ${MAX_IMPORT_MEGABYTES} MB. ${ROW_LIMIT_TEXT.en}`,
  },
  import_too_many_rows: { status: 422, ...ROW_LIMIT_TEXT },
  import_not_csv: {
    status: 415,
    ja: 'Excelブック（.xlsx）などは読み込めません。Excelの「ファイル」→「名前を付けて保存」で「CSV UTF-8（コンマ区切り）」を選んで保存してください',
    en: 'Only CSV can be read, not a workbook (.xlsx). In Excel, choose File, Save As, then "CSV UTF-8 (Comma delimited)"',
  },
  import_no_rows: {
    status: 422,
    ja: '商品の行がありません。見出し行の下に、1行に1商品ずつ入力してください',
    en: 'The file has no items. Enter one item a row below the header',
  },
  import_invalid_header: {
    status: 422,
    ja: '見出し行（商品名、カテゴリー、価格など）が見つかりません。テンプレートの見出しを使い、制御文字があれば取り除いて、「CSV UTF-8」形式で保存してください',
    en: 'No header row (name, categoryId, price and so on) was found. Use the header of the template, remove any control characters, and save as "CSV UTF-8"',
  },
  import_invalid_quotes: {
    status: 422,
    ja: '引用符（"）の対応が正しくありません',
    en: 'A quotation mark (") is not closed properly',
  },
} as const satisfies ReasonTable;
