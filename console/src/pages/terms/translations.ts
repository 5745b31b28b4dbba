import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const termsTranslations = defineTranslations({
  ja: {
    title: '用語辞書',
    description: '同じ項目にある表記は、検索で同じ言葉として扱われます。',
    search: '表記・型式',
    emptyTitle: '該当する用語はありません',
    emptyHint: '検索条件を変えるか、用語を追加してください。',
    create: '用語を追加',
    edit: '用語を編集',
    saved: '用語を保存しました',
    deleteDescription: '「{{canonical}}」とその同義語は、検索で結び付かなくなります。',
    deleted: '用語を削除しました',
    fields: {
      kind: '種類',
      canonical: '代表表記',
      synonyms: '同義語',
      synonymsHint: '1行に1つずつ入力してください。',
      japaneseName: '日本語名',
    },
    modelCodes: { code: '型式', add: '型式を追加', remove: '型式を外す' },
  },
  en: {
    title: 'Dictionary',
    description: 'Search treats all the spellings of one entry as the same word.',
    search: 'Spelling or model code',
    emptyTitle: 'No terms found',
    emptyHint: 'Try another search, or add the term.',
    create: 'Add term',
    edit: 'Edit term',
    saved: 'Term saved',
    deleteDescription: 'Search will no longer connect “{{canonical}}” with its synonyms.',
    deleted: 'Term deleted',
    fields: {
      kind: 'Kind',
      canonical: 'Main spelling',
      synonyms: 'Synonyms',
      synonymsHint: 'One on each line.',
      japaneseName: 'Japanese name',
    },
    modelCodes: { code: 'Model code', add: 'Add a model code', remove: 'Remove this model code' },
  },
});
