import { z } from 'zod';
import type { Language, LocalizedText } from '../i18n/language';
import type { FieldErrors } from '../validation/fieldErrors';
import { type ReasonCode, REASONS } from './reasonCodes';
import type { ReasonDefinition } from './reasonDefinition';

export const errorBodySchema = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

interface RequestErrorOptions {
  /** Replaces the reason's standard message. */
  text?: LocalizedText;
  fields?: FieldErrors;
  /** Further top-level members of the error body. */
  details?: Record<string, unknown>;
}

/** Thrown by server logic to reject a request. It rolls back the surrounding transaction. */
export class RequestError extends Error {
  readonly status: ReasonDefinition['status'];

  constructor(
    readonly code: ReasonCode,
    private readonly options: RequestErrorOptions = {},
  ) {
    super(`Request rejected with code ${code}`);
    this.name = 'RequestError';
    this.status = REASONS[code].status;
  }

  toBody(language: Language): ErrorBody {
    const { text = REASONS[this.code], fields, details } = this.options;
    return { code: this.code, message: text[language], fields, ...details };
  }
}
