import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import { fileResponseSchema, type RouteContract } from '@gareichi/core/api/routeContract';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';

/** Shorter JSON takes about one packet, so compressing it saves no time. */
const MIN_COMPRESSED_LENGTH = 2048;

const compressText = promisify(gzip);

function acceptsGzip(c: Context): boolean {
  return (
    accepts(c, { header: 'Accept-Encoding', supports: ['gzip'], default: 'identity' }) === 'gzip'
  );
}

function createFileResponse(c: Context, result: unknown): Response {
  const { bytes, contentType, fileName } = fileResponseSchema.parse(result);
  return c.body(new Uint8Array(bytes), 200, {
    'Cache-Control': 'no-store',
    'Content-Type': contentType,
    'Content-Disposition': `attachment; filename*=UTF-8''${encodeURIComponent(fileName)}`,
  });
}

/** Serializes a handler's `result` as `contract` declares it. */
export async function createResponse(
  c: Context,
  contract: RouteContract,
  result: unknown,
): Promise<Response> {
  if (contract.response === fileResponseSchema) {
    return createFileResponse(c, result);
  }
  // Parsing removes every field that the contract does not declare.
  const json = JSON.stringify(contract.response.parse(result));
  const status = contract.status ?? 200;
  const headers = { 'Cache-Control': 'no-store', 'Content-Type': 'application/json' };
  if (json.length < MIN_COMPRESSED_LENGTH || !acceptsGzip(c)) {
    return c.body(json, status, headers);
  }
  const compressedJson = await compressText(json, { level: constants.Z_BEST_SPEED });
  return c.body(compressedJson, status, { ...headers, 'Content-Encoding': 'gzip' });
}
