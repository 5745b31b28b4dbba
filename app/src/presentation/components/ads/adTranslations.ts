import { defineTranslations } from '@gareichi/core/i18n/defineTranslations';

export const adTranslations = defineTranslations({
  ja: { label: '広告' },
  en: { label: 'Ad' },
});
