import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { finished, pipeline } from 'node:stream/promises';
import type { RouteContract } from '@gareichi/core/api/routeContract';
import { RequestError } from '@gareichi/core/errors/requestError';
import busboy, { type Busboy } from 'busboy';
import type { Context } from 'hono';
import { z } from 'zod';
import { getRequestLanguage, parseInput } from './requestParsing';

const MULTIPART_OVERHEAD_BYTES = 4096;

const uploadFormSchema = z.object({ file: z.object({ filename: z.string().default('') }) });

type UploadLimit = NonNullable<RouteContract['upload']>;

export interface UploadedFile {
  /** As the client sent it. */
  name: string;
  /** A temporary file, which is deleted when the handler returns. */
  path: string;
}

function createMultipartParser(contentType: string | undefined): Busboy {
  try {
    return busboy({
      headers: { 'content-type': contentType },
      defParamCharset: 'utf8',
      limits: { files: 1 },
    });
  } catch {
    throw new RequestError('malformed_body');
  }
}

async function* readLimitedBody(request: Request, limit: UploadLimit): AsyncGenerator<Uint8Array> {
  const maxBodyBytes = limit.maxBytes + MULTIPART_OVERHEAD_BYTES;
  if (Number(request.headers.get('Content-Length')) > maxBodyBytes) {
    throw new RequestError(limit.tooLargeCode);
  }
  const body: ReadableStream<Uint8Array> | null = request.body;
  let byteCount = 0;
  // Cancelling the body would close the connection before the error response is sent.
  for await (const chunk of body?.values({ preventCancel: true }) ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxBodyBytes) {
      throw new RequestError(limit.tooLargeCode);
    }
    yield chunk;
  }
}

/** Streams the multipart field `file` to `filePath`, and returns its file name. */
async function saveFilePart(c: Context, limit: UploadLimit, filePath: string): Promise<string> {
  const parser = createMultipartParser(c.req.header('Content-Type'));
  const destination = (await open(filePath, 'wx', 0o600)).createWriteStream();
  let form = {};
  parser.on('file', (fieldName, content, fileInfo) => {
    form = { [fieldName]: fileInfo };
    content.on('error', error => parser.destroy(error)).pipe(destination, { end: false });
  });

  const parsing = pipeline(readLimitedBody(c.req.raw, limit), parser).catch((error: unknown) => {
    throw error instanceof RequestError ? error : new RequestError('malformed_body');
  });
  try {
    await Promise.all([parsing.then(() => destination.end()), finished(destination)]);
  } finally {
    parser.destroy();
    destination.destroy();
  }

  if (destination.bytesWritten > limit.maxBytes) {
    throw new RequestError(limit.tooLargeCode);
  }
  return parseInput(uploadFormSchema, form, getRequestLanguage(c)).file.filename;
}

/** Receives the upload on disk, so that slow or queued uploads hold no memory. */
export async function withUploadedFile(
  c: Context,
  limit: UploadLimit,
  handleFile: (file: UploadedFile) => unknown,
): Promise<unknown> {
  const filePath = path.join(tmpdir(), `gareichi-upload-${randomUUID()}`);
  try {
    return await handleFile({ name: await saveFilePart(c, limit, filePath), path: filePath });
  } finally {
    await rm(filePath, { force: true });
  }
}
