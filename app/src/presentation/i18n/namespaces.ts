import { commonTranslations } from './commonTranslations';

export const NAMESPACES = {
  common: commonTranslations,
};

type Namespaces = typeof NAMESPACES;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['ja'] };
  }
}
