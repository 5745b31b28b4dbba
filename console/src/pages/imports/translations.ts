import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const importsTranslations = defineTranslations({
  ja: {
    title: '一括出品',
    description:
      'CSVファイルと写真から、一度に{{maxRowCount}}件まで出品できます。取り込む前に結果を確認できます。',
    template: 'テンプレートをダウンロード',
    csv: {
      add: 'CSVファイルをドロップ、または選択',
      hint: 'Excel・Google スプレッドシートで保存したCSV',
      onlyOne: 'CSVファイルは1つだけ選んでください。写真は写真の枠に追加してください。',
      unreadable: 'ファイルを読み込めませんでした',
    },
    photos: {
      add: '写真をドロップ、または選択',
      hint: '「写真1」～「写真10」列のファイル名と照合します',
      selected: '追加済みの写真：{{photoCount}}枚',
      sameName: '同じ名前の写真が複数あるため、追加しませんでした：{{fileNames}}',
      refused:
        '使えない写真があったため、まだ取り込んでいません。差し替えるか、このまま取り込んでください',
    },
    preview: {
      title: 'プレビュー',
      description: 'まだ何も登録されていません。',
      ignoredColumns: '次の列は取り込まれません：{{columns}}',
      onlyErrors: 'エラーの行だけ表示',
    },
    columns: { line: '行', outcome: '結果', notes: '詳細' },
    notes: {
      missingPhotos: '写真が見つかりません：{{fileNames}}',
      noPhotos: '写真の指定がありません',
      duplicate: '同じ内容の行を取り込み済みのため、スキップします',
      photoCount: '写真：{{photoCount}}枚',
    },
    submit: '{{rowCount}}件を取り込む',
    progress: {
      label: '取り込みの進み具合',
      uploading: '写真をアップロード中（{{uploadedCount}} / {{totalCount}}）',
      saving: '商品を登録中',
    },
    failedRows: 'エラーの行をダウンロード',
    done: {
      title: '取り込みが完了しました',
      viewListings: '商品を見る',
      description: '続けて取り込むには、次のCSVファイルを選んでください。',
    },
  },
  en: {
    title: 'Bulk import',
    description:
      'List up to {{maxRowCount}} items at once from a CSV file and photos. You see the result before anything is saved.',
    template: 'Download the template',
    csv: {
      add: 'Drop or choose a CSV file',
      hint: 'As saved by Excel or Google Sheets',
      onlyOne: 'Choose one CSV file only. Photos go in the other box.',
      unreadable: "This file couldn't be read",
    },
    photos: {
      add: 'Drop or choose photos',
      hint: 'Matched by the file names in the columns Photo 1 to Photo 10',
      selected: 'Photos added: {{photoCount}}',
      sameName: 'Several photos have the same name, so these were not added: {{fileNames}}',
      refused:
        'Nothing is imported yet, because some photos cannot be used. Replace them, or import without them',
    },
    preview: {
      title: 'Preview',
      description: 'Nothing has been saved yet.',
      ignoredColumns: 'These columns are not imported: {{columns}}',
      onlyErrors: 'Show only rows with errors',
    },
    columns: { line: 'Line', outcome: 'Result', notes: 'Details' },
    notes: {
      missingPhotos: 'Photos not found: {{fileNames}}',
      noPhotos: 'The row names no photo',
      duplicate: 'Skipped, because the same row was imported before',
      photoCount: 'Photos: {{photoCount}}',
    },
    submit: 'Import rows ({{rowCount}})',
    progress: {
      label: 'Import progress',
      uploading: 'Uploading photos ({{uploadedCount}} of {{totalCount}})',
      saving: 'Saving listings',
    },
    failedRows: 'Download failed rows',
    done: {
      title: 'Import complete',
      viewListings: 'View listings',
      description: 'To import more, choose the next CSV file.',
    },
  },
});
