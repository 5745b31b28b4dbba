export { defineTranslations } from '@gareichi/core/i18n/defineTranslations';
