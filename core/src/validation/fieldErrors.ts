import type { z } from 'zod';
import type { Language, LocalizedText } from '../i18n/language';

/** One message for each invalid field, keyed by its dotted path. */
export type FieldErrors = Record<string, string>;

export const REQUIRED_TEXT: LocalizedText = { ja: '入力してください', en: 'Required' };
const CHOICE_TEXT: LocalizedText = {
  ja: '選択肢から選んでください',
  en: 'Choose one of the options',
};
const INVALID_TEXT: LocalizedText = {
  ja: '入力内容が正しくありません',
  en: 'This value is not valid',
};

/** Builds the options of a zod `refine` or custom issue so that it reports `text`. */
export function withMessage(text: LocalizedText): { params: { text: LocalizedText } } {
  return { params: { text } };
}

export function getFieldErrorMessage(issue: z.core.$ZodRawIssue, language: Language): string {
  if (issue.code === 'custom' && issue.params?.text) {
    return (issue.params.text as LocalizedText)[language];
  }
  if (issue.code === 'invalid_value') {
    return CHOICE_TEXT[language];
  }
  const isMissing = issue.input === undefined || issue.input === null || issue.input === '';
  return (isMissing ? REQUIRED_TEXT : INVALID_TEXT)[language];
}

/** Builds the options for `safeParse` or `zodResolver` that put every message in `language`. */
export function createParseOptions(language: Language): { error: z.core.$ZodErrorMap } {
  return { error: issue => getFieldErrorMessage(issue, language) };
}

/** Replaces the issue of a failed top-level union with those of the option that has the fewest. */
function expandUnionIssue(issue: z.core.$ZodIssue): z.core.$ZodIssue[] {
  if (issue.code !== 'invalid_union' || issue.path.length > 0) {
    return [issue];
  }
  const [closestIssues] = [...issue.errors].sort((left, right) => left.length - right.length);
  return closestIssues ?? [issue];
}

/** Keeps the first message of each field. */
export function toFieldErrors(error: z.ZodError): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues.flatMap(expandUnionIssue)) {
    fieldErrors[issue.path.join('.')] ??= issue.message;
  }
  return fieldErrors;
}
