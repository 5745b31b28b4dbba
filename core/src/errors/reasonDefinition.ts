import type { LocalizedText } from '../i18n/language';

export interface ReasonDefinition extends LocalizedText {
  status: 400 | 401 | 403 | 404 | 409 | 413 | 415 | 422 | 429 | 500 | 502 | 503;
}

export type ReasonTable = Record<string, ReasonDefinition>;
