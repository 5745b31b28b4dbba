import type { Language, LocalizedText } from '../i18n/language';
import { ApiError, isRetryableError } from './apiError';

const OFFLINE_TEXT: LocalizedText = {
  ja: 'インターネットに接続されていません。接続してからもう一度お試しください。',
  en: 'You have no connection. Reconnect and try again.',
};
const RETRY_TEXT: LocalizedText = {
  ja: '通信に失敗しました。しばらくしてからもう一度お試しください。',
  en: "We couldn't reach the server. Please try again in a moment.",
};
const UNEXPECTED_TEXT: LocalizedText = {
  ja: '処理を完了できませんでした。もう一度お試しください。',
  en: "That didn't work. Please try again.",
};

/** Returns the text that a client shows for `error`. */
export function getErrorMessage(error: unknown, language: Language, isOnline: boolean): string {
  if (isRetryableError(error)) {
    return (isOnline ? RETRY_TEXT : OFFLINE_TEXT)[language];
  }
  return error instanceof ApiError ? error.message : UNEXPECTED_TEXT[language];
}

/**
 * Returns the messages in `error` that belong to fields in `formValues`. `fieldByReason` names the
 * field that shows a refusal which has no `fields` of its own.
 */
export function getFormFieldErrors(
  error: unknown,
  formValues: object,
  fieldByReason: Partial<Record<string, string>>,
): [fieldName: string, message: string][] {
  if (!(error instanceof ApiError)) {
    return [];
  }
  const reasonField = fieldByReason[error.code];
  if (reasonField !== undefined) {
    return [[reasonField, error.message]];
  }
  return Object.entries(error.fields ?? {}).filter(([fieldName]) => fieldName in formValues);
}
