import type { AxiosInstance, AxiosResponse, GenericAbortSignal } from 'axios';
import { fileResponseSchema, type RouteContract } from '../api/routeContract';
import { errorBodySchema } from '../errors/requestError';
import type { Language } from '../i18n/language';
import { ApiError, NetworkError } from './apiError';

const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 90_000;

// Only browsers and Node download files, and both provide TextDecoder.
declare const TextDecoder: new () => { decode(bytes: unknown): string };

export interface RequestOptions {
  signal?: GenericAbortSignal;
  /** Receives the uploaded fraction, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

export interface UntypedRouteInput extends RequestOptions {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  form?: object;
  idempotencyKey?: string;
}

function buildPath(template: string, params: Record<string, string> = {}): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
}

function toResponseError(route: RouteContract, response: AxiosResponse<unknown>): Error {
  const isUndecodedJson =
    route.response === fileResponseSchema &&
    String(response.headers['content-type']).includes('json');
  const body: unknown = isUndecodedJson
    ? JSON.parse(new TextDecoder().decode(response.data))
    : response.data;
  const errorBody = errorBodySchema.safeParse(body);
  return errorBody.success
    ? new ApiError(response.status, errorBody.data)
    : new NetworkError(
        `${route.method} ${route.path} returned status ${response.status} with an unexpected body`,
      );
}

/** Sends one request and returns its body. Throws `ApiError` or `NetworkError`. */
export async function sendRequest(
  http: AxiosInstance,
  route: RouteContract,
  input: UntypedRouteInput,
  caller: { language: Language; accessToken?: string },
): Promise<unknown> {
  const response = await http
    .request<unknown>({
      method: route.method,
      url: buildPath(route.path, input.params),
      params: input.query,
      data: input.form ?? input.body,
      headers: {
        'Accept-Language': caller.language,
        Authorization: caller.accessToken && `Bearer ${caller.accessToken}`,
        'Content-Type': input.form ? 'multipart/form-data' : 'application/json',
        'Idempotency-Key': input.idempotencyKey,
      },
      responseType: route.response === fileResponseSchema ? 'arraybuffer' : undefined,
      timeout: http.defaults.timeout || (input.form ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
      signal: input.signal,
      onUploadProgress:
        input.onUploadProgress && (event => input.onUploadProgress?.(event.progress ?? 0)),
      validateStatus: null,
    })
    .catch((error: Error) => {
      // The axios error is dropped because it holds the request headers, including the token.
      throw new NetworkError(`${route.method} ${route.path} failed: ${error.message}`);
    });

  // A captive portal answers 200 with HTML, which axios leaves as a string.
  if (response.status >= 300 || typeof response.data !== 'object') {
    throw toResponseError(route, response);
  }
  return response.data;
}
