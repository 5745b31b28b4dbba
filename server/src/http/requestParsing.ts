import type { RouteContract } from '@gareichi/core/api/routeContract';
import { RequestError } from '@gareichi/core/errors/requestError';
import { DEFAULT_LANGUAGE, type Language, LANGUAGES } from '@gareichi/core/i18n/language';
import { createParseOptions, toFieldErrors } from '@gareichi/core/validation/fieldErrors';
import type { Context } from 'hono';
import { parseAccept } from 'hono/utils/accept';
import { z } from 'zod';

export const idempotencyHeaderSchema = z.object({
  'Idempotency-Key': z.string().min(1).max(200).optional(),
});

export interface ParsedRequest {
  params: unknown;
  query: unknown;
  body: unknown;
  idempotencyKey: string | undefined;
  language: Language;
}

export function getRequestLanguage(c: Context): Language {
  for (const { type: languageTag } of parseAccept(c.req.header('Accept-Language') ?? '')) {
    const language = LANGUAGES.find(code => code === languageTag.toLowerCase().split('-')[0]);
    if (language) {
      return language;
    }
  }
  return DEFAULT_LANGUAGE;
}

export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  language: Language,
): Output {
  const result = schema.safeParse(input, createParseOptions(language));
  if (!result.success) {
    throw new RequestError('invalid_input', { fields: toFieldErrors(result.error) });
  }
  return result.data;
}

/** A malformed path parameter identifies no resource, so it is a 404. */
function parsePathParams(schema: z.ZodType, c: Context): unknown {
  const result = schema.safeParse(c.req.param());
  if (!result.success) {
    throw new RequestError('not_found');
  }
  return result.data;
}

export function readJsonBody(c: Context): Promise<unknown> {
  return c.req.json().catch(() => {
    throw new RequestError('malformed_body');
  });
}

function parseIdempotencyKey(c: Context, language: Language): string | undefined {
  const headers = { 'Idempotency-Key': c.req.header('Idempotency-Key') };
  return parseInput(idempotencyHeaderSchema, headers, language)['Idempotency-Key'];
}

/** An empty parameter, as in `?q=&category=`, counts as absent. */
function readQuery(c: Context): Record<string, unknown> {
  return Object.fromEntries(Object.entries(c.req.query()).filter(([, value]) => value !== ''));
}

export async function parseRequest(c: Context, contract: RouteContract): Promise<ParsedRequest> {
  const language = getRequestLanguage(c);
  return {
    params: contract.params && parsePathParams(contract.params, c),
    query: contract.query && parseInput(contract.query, readQuery(c), language),
    body: contract.body && parseInput(contract.body, await readJsonBody(c), language),
    idempotencyKey: contract.idempotent && parseIdempotencyKey(c, language),
    language,
  };
}
