import ky, { HTTPError, type KyInstance, type Options } from 'ky';
import type { z } from 'zod';
import { PaymentProcessorError } from '../paymentProcessor';
import { errorSchema } from './komojuResources';

const API_VERSION = '2025-01-28';

const HTTP_OPTIONS: Options = {
  // The total stays under the 20 seconds for which the app waits.
  timeout: 7000,
  totalTimeout: 15_000,
  retry: {
    limit: 2,
    // Every POST that moves money carries an idempotency key. 409 means that key is still running.
    methods: ['get', 'post'],
    statusCodes: [409, 429, 500, 502, 503, 504],
    retryOnTimeout: true,
    backoffLimit: 300,
  },
};

/** KOMOJU understood the request and declined it, so nothing changed on its side. */
export class KomojuRejection extends PaymentProcessorError {}

/** Keeps only the error's code, because KOMOJU's messages can quote the payer's details. */
function toProcessorError(error: unknown, path: string): PaymentProcessorError {
  if (error instanceof SyntaxError) {
    return new PaymentProcessorError(`KOMOJU returned invalid JSON for ${path}`);
  }
  if (!(error instanceof HTTPError)) {
    return new PaymentProcessorError(`KOMOJU call to ${path} failed: ${String(error)}`);
  }
  const { status } = error.response;
  const code = errorSchema.safeParse(error.data).data?.error.code ?? 'no error code';
  const message = `KOMOJU returned status ${status} (${code}) for ${path}`;
  return [400, 422].includes(status)
    ? new KomojuRejection(message)
    : new PaymentProcessorError(message);
}

export class KomojuClient {
  private readonly http: KyInstance;

  constructor(apiUrl: string, secretKey: string) {
    this.http = ky.create({
      ...HTTP_OPTIONS,
      prefix: apiUrl,
      headers: {
        Authorization: `Basic ${btoa(`${secretKey}:`)}`,
        'X-KOMOJU-API-VERSION': API_VERSION,
      },
    });
  }

  get<Resource>(path: string, schema: z.ZodType<Resource>): Promise<Resource> {
    return this.sendRequest(path, schema, {});
  }

  post<Resource>(
    path: string,
    schema: z.ZodType<Resource>,
    request?: { idempotencyKey: string; body: object },
  ): Promise<Resource> {
    return this.sendRequest(path, schema, {
      method: 'POST',
      ...(request && {
        json: request.body,
        headers: { 'X-KOMOJU-IDEMPOTENCY': request.idempotencyKey },
      }),
    });
  }

  private async sendRequest<Resource>(
    path: string,
    schema: z.ZodType<Resource>,
    options: Options,
  ): Promise<Resource> {
    try {
      // A refund request is answered with an empty body.
      const text = await this.http(path, options).text();
      return schema.parse(text === '' ? null : JSON.parse(text));
    } catch (error) {
      throw toProcessorError(error, path);
    }
  }
}
