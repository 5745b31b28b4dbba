import { authTranslations } from '../pages/auth/translations';
import { commonTranslations } from './commonTranslations';

export const NAMESPACES = {
  auth: authTranslations,
  common: commonTranslations,
};

type Namespaces = typeof NAMESPACES;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['ja'] };
  }
}
