import { encodeCursor } from '@gareichi/server/database/pagination';
import * as fc from 'fast-check';

export const SEED = 20_270_608;

const WRONG_TYPES: unknown[] = [
  undefined,
  null,
  true,
  [],
  [null],
  {},
  { toString: 1, length: 1e9 },
];
const NUMBERS = [-1, 0, 1.5, Number.MAX_SAFE_INTEGER, -Number.MAX_VALUE];
const TEXTS = [
  '',
  '\u3000\u200b\u3099',
  '9'.repeat(30),
  '1e999',
  '__proto__',
  `'"\\%_:*&|!(<\r\n`,
  // Normalization expands each of these characters to 18.
  'ﷺ'.repeat(20),
  'あ'.repeat(3001),
];
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** Valid in JSON, but not in a PostgreSQL text, jsonb or integer column. */
export const UNSTORABLE_VALUES = ['a\0b', 'a\ud800', 2 ** 31];

export const BAD_VALUES: unknown[] = [
  ...UNSTORABLE_VALUES,
  ...WRONG_TYPES,
  ...NUMBERS,
  ...TEXTS,
  UNKNOWN_ID,
];

export const BAD_HEADER_VALUES = ['', ';q=,=;', 'Bearer \xff.\xfe.', 'x'.repeat(5000)];
export const BAD_JSON_TEXTS = ['', '{"a":', '\0', '['.repeat(20_000) + ']'.repeat(20_000)];

/** Escapes that are not UTF-8. The last is a lone surrogate. */
export const BAD_URL_ESCAPES = ['%', '%FF', '%ED%A0%80'];

/** Cursors that decode, so that their contents reach the query. */
export const BAD_CURSORS = [...UNSTORABLE_VALUES, ...NUMBERS, null, {}].flatMap(value =>
  [value, ['newest', value, value], ['price_asc', value, 1], ['price_asc', 1, value]].map(
    encodeCursor,
  ),
);

const anyCodeUnitArbitrary = fc.nat(0xffff).map(code => String.fromCharCode(code));
const valueArbitrary = fc.oneof(
  fc.jsonValue(),
  fc.maxSafeInteger(),
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: anyCodeUnitArbitrary }),
);

/** Returns `BAD_VALUES` and a few more that are generated from `seed`. */
export async function generateBadValues(seed: number): Promise<unknown[]> {
  return [...BAD_VALUES, ...(await fc.sample(valueArbitrary, { seed, numRuns: 3 }))];
}

/** Returns copies of `bytes` that are truncated or have one byte replaced. */
export async function corruptBytes(bytes: Uint8Array): Promise<Uint8Array<ArrayBuffer>[]> {
  const editArbitrary = fc.noBias(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)));
  const edits = await fc.sample(editArbitrary, { seed: SEED, numRuns: 20 });
  return edits.flatMap(([index, byte]) => [
    Uint8Array.from(bytes.subarray(0, index)),
    bytes.with(index, byte),
  ]);
}

export function encodeUrlValue(value: unknown): string {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  // Unlike encodeURIComponent, URLSearchParams accepts a lone surrogate.
  return new URLSearchParams({ '': text }).toString().slice('='.length);
}

/** Lists the path of `value` itself and of every value nested in it. */
export function listFieldPaths(value: unknown): string[][] {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [
    [],
    ...entries.flatMap(([key, child]) => listFieldPaths(child).map(path => [key, ...path])),
  ];
}

/** Returns a copy of `value` with `replacement` at `path`. */
export function replaceField(value: unknown, path: string[], replacement: unknown): unknown {
  const [key, ...remainingPath] = path;
  if (key === undefined) {
    return replacement;
  }
  const copy = Object.assign(Array.isArray(value) ? [] : {}, value) as Record<string, unknown>;
  copy[key] = replaceField(copy[key], remainingPath, replacement);
  return copy;
}
