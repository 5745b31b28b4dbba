import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const memberTranslations = defineTranslations({
  ja: {
    types: { private: '個人', trader: '認証済み業者' },
    ratings: '良かった {{ratingGood}}・残念だった {{ratingBad}}',
    noRatings: '評価はまだありません',
  },
  en: {
    types: { private: 'Private', trader: 'Verified trader' },
    ratings: '{{ratingGood}} good · {{ratingBad}} bad',
    noRatings: 'No ratings yet',
  },
});
