import { crc32 } from 'node:zlib';
import type { RouteContract } from '@gareichi/core/api/routeContract';
import { getRouteKey } from '@gareichi/core/client/routeQueries';
import { createFileForm } from '../../../../dev/server/memberClients';
import {
  BAD_CURSORS,
  BAD_HEADER_VALUES,
  BAD_JSON_TEXTS,
  BAD_URL_ESCAPES,
  BAD_VALUES,
  corruptBytes,
  encodeUrlValue,
  generateBadValues,
  listFieldPaths,
  replaceField,
  SEED,
  UNSTORABLE_VALUES,
} from './badValues';
import { type TestRequest, VALID_FILES } from './validRequests';

/** Replaces the part of a `TestRequest` at `path` with `value`. */
export interface Mutation {
  path: string[];
  value: unknown;
}

const SAMPLING_INTERVAL = 20;
const MULTIPART_BOUNDARY = 'boundary';

function toMutations(path: string[], values: unknown[]): Mutation[] {
  return values.map(value => ({ path, value }));
}

/** Each field has its own seed, so that adding a route changes no other route's input. */
function generateFieldValues(route: RouteContract, path: string[]): Promise<unknown[]> {
  return generateBadValues(crc32(`${getRouteKey(route)} ${path.join('.')}`, SEED));
}

async function listUrlMutations(route: RouteContract): Promise<Mutation[]> {
  const mutations = [];
  for (const part of ['params', 'query'] as const) {
    for (const name of Object.keys(route[part]?.shape ?? {})) {
      const values = (await generateFieldValues(route, [part, name])).map(encodeUrlValue);
      const cursors = name === 'cursor' ? BAD_CURSORS : [];
      mutations.push(...toMutations([part, name], [...values, ...BAD_URL_ESCAPES, ...cursors]));
    }
  }
  return mutations;
}

async function listBodyMutations(route: RouteContract, body: unknown): Promise<Mutation[]> {
  const mutations = toMutations(['rawBody'], BAD_JSON_TEXTS);
  for (const path of listFieldPaths(body)) {
    mutations.push(...toMutations(['body', ...path], await generateFieldValues(route, path)));
  }
  return mutations;
}

async function listUploadMutations(file: Uint8Array): Promise<Mutation[]> {
  const fileNames = BAD_VALUES.filter(value => typeof value === 'string');
  const part = `--${MULTIPART_BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ntext\r\n`;
  const corruptForms = await corruptBytes(Buffer.from(`${part}${part}--${MULTIPART_BOUNDARY}--`));
  const type = `multipart/form-data; boundary=${MULTIPART_BOUNDARY}`;
  return toMutations(
    ['rawBody'],
    [
      ...BAD_JSON_TEXTS,
      new FormData(),
      new URLSearchParams({ file: 'text' }),
      ...fileNames.map(fileName => createFileForm(file, fileName)),
      ...(await corruptBytes(file)).map(bytes => createFileForm(bytes)),
      ...corruptForms.map(bytes => new Blob([bytes], { type })),
    ],
  );
}

export async function listMutations(
  route: RouteContract,
  validRequest: TestRequest,
): Promise<Mutation[]> {
  const file = VALID_FILES[getRouteKey(route)];
  const headerNames = route.idempotent ? ['Authorization', 'Idempotency-Key'] : ['Authorization'];
  return [
    ...headerNames.flatMap(name => toMutations(['headers', name], BAD_HEADER_VALUES)),
    ...(await listUrlMutations(route)),
    ...(route.body ? await listBodyMutations(route, validRequest.body) : []),
    ...(file ? await listUploadMutations(file) : []),
  ];
}

/** Keeps the unstorable values for every field, and a seeded sample of the other mutations. */
export function sampleMutations(route: RouteContract, mutations: Mutation[]): Mutation[] {
  const keptValues: unknown[] = [...UNSTORABLE_VALUES, ...UNSTORABLE_VALUES.map(encodeUrlValue)];
  return mutations.filter(
    ({ value }, index) =>
      keptValues.includes(value) ||
      crc32(`${getRouteKey(route)} ${index}`, SEED) % SAMPLING_INTERVAL === 0,
  );
}

export function applyMutation(request: TestRequest, { path, value }: Mutation): TestRequest {
  return replaceField(request, path, value) as TestRequest;
}
