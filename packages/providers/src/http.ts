import type { z } from 'zod';
import { getRetryAfterSec } from './backoff';
import { ProviderError, type ProviderErrorKind } from './errors';
import { parseJson } from './json';
import type { ProviderSession } from './types';

export const MAX_RESPONSE_BYTES = 32 * 1024 * 1024;
const REQUEST_TIMEOUT_MS = 20_000;
const DOWNLOAD_TIMEOUT_MS = 60_000;
const MAX_REDIRECT_COUNT = 5;

export interface HttpRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  /** Undefined values are omitted. */
  query?: Record<string, string | number | undefined>;
  /** Supplies the bearer token. */
  session?: Pick<ProviderSession, 'getAccessToken'>;
  headers?: Record<string, string>;
  body?: URLSearchParams | FormData | Blob;
  timeoutMs?: number;
}

export interface HttpResponse {
  status: number;
  headers: Headers;
  body: Buffer;
}

interface HttpClientOptions {
  /** Requests and redirects go only to the origins of these URLs. */
  allowedUrls: string[];
  /** Reads the seconds until the rate limit resets from a provider's own headers. */
  getRateLimitResetSec?(headers: Headers): number;
}

export const createJsonBody = (value: object): Blob => new Blob([JSON.stringify(value)], { type: 'application/json' });

export function appendQuery(url: string, query: HttpRequest['query'] = {}): string {
  const entries = Object.entries(query).flatMap(([name, value]) => (value === undefined ? [] : [[name, `${value}`]]));
  return entries.length === 0 ? url : `${url}?${new URLSearchParams(entries)}`;
}

/** Counts decompressed bytes as they arrive, so neither a false `Content-Length` nor gzip evades the limit. */
async function readBody(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new ProviderError('blocked', `The response body exceeds ${MAX_RESPONSE_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function classifyStatus(status: number): ProviderErrorKind {
  if (status === 429) return 'rateLimited';
  if (status === 408 || status >= 500) return 'unavailable';
  // Garmin answers 412 for a missing permission.
  if (status === 401 || status === 403 || status === 412) return 'forbidden';
  return status === 404 || status === 410 ? 'notFound' : 'rejected';
}

export function createHttpClient({ allowedUrls, getRateLimitResetSec }: HttpClientOptions) {
  const allowedOrigins = allowedUrls.map((url) => new URL(url).origin);

  function parseAllowedUrl(text: string, base?: URL): URL {
    const url = URL.parse(text, base);
    if (url && allowedOrigins.includes(url.origin)) return url;
    throw new ProviderError('blocked', 'The URL is outside the origins configured for the provider');
  }

  /** Follows a GET's redirects. The bearer token is sent only to the origin of the first URL. */
  async function fetchResponse(request: HttpRequest, accessToken: string | undefined): Promise<HttpResponse> {
    const { method = 'GET', body, timeoutMs = REQUEST_TIMEOUT_MS } = request;
    const signal = AbortSignal.timeout(timeoutMs);
    const firstUrl = parseAllowedUrl(appendQuery(request.url, request.query));
    let url = firstUrl;
    try {
      for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
        const headers = new Headers(request.headers);
        if (accessToken && url.origin === firstUrl.origin) headers.set('Authorization', `Bearer ${accessToken}`);
        const response = await fetch(url, { method, headers, body, signal, redirect: 'manual' });
        const { status } = response;
        const location = response.headers.get('Location');
        const isRedirect = status >= 300 && status < 400 && location !== null;
        if (!isRedirect || method !== 'GET')
          return { status, headers: response.headers, body: await readBody(response) };
        await response.body?.cancel();
        url = parseAllowedUrl(location, url);
      }
    } catch (cause) {
      throw cause instanceof ProviderError ? cause : new ProviderError('unavailable', 'The request failed', { cause });
    }
    throw new ProviderError('invalidResponse', `The request was redirected more than ${MAX_REDIRECT_COUNT} times`);
  }

  /** Resolves with a response of any status. After a 401, it refreshes the token and repeats the request once. */
  async function requestUnchecked(request: HttpRequest): Promise<HttpResponse> {
    const accessToken = await request.session?.getAccessToken();
    const response = await fetchResponse(request, accessToken);
    if (response.status !== 401 || !request.session) return response;
    return fetchResponse(request, await request.session.getAccessToken(accessToken));
  }

  /** Throws unless the status is 2xx. */
  function getSuccessBody({ status, headers, body }: HttpResponse): Buffer {
    if (status < 300) return body;
    const retryAfterSec = status === 429 ? getRetryAfterSec(headers, getRateLimitResetSec?.(headers)) : undefined;
    throw new ProviderError(classifyStatus(status), `The response status is ${status}`, { status, retryAfterSec });
  }

  function parseResponse<S extends z.ZodType>(schema: S, response: HttpResponse): z.infer<S> {
    const value = parseJson(schema, getSuccessBody(response));
    if (value === undefined) throw new ProviderError('invalidResponse', 'The response body does not match its schema');
    return value;
  }

  return {
    requestUnchecked,
    parseResponse,

    async requestJson<S extends z.ZodType>(schema: S, request: HttpRequest): Promise<z.infer<S>> {
      const headers = { Accept: 'application/json', ...request.headers };
      return parseResponse(schema, await requestUnchecked({ ...request, headers }));
    },

    /** For a request whose response body does not matter. */
    async sendRequest(request: HttpRequest): Promise<void> {
      getSuccessBody(await requestUnchecked(request));
    },

    async downloadFile(request: HttpRequest): Promise<Buffer> {
      return getSuccessBody(await requestUnchecked({ ...request, timeoutMs: DOWNLOAD_TIMEOUT_MS }));
    },
  };
}
export type HttpClient = ReturnType<typeof createHttpClient>;
