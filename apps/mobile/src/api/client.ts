import type { z } from 'zod';
import { errorReply } from '@bikeskilog/core/api';
import { parseStored } from '../lib/parseStored';
import type { BaseServices } from '../lib/services/base';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

const DEFAULT_TIMEOUT_MS = 10_000;
/** A weak mobile signal, about 64 kbit/s. Uploads get this much extra time. */
const SLOW_BYTES_PER_MS = 8;

/** A call that did not succeed. Its message is fit to show. */
export class ApiError extends Error {
  constructor(
    /** 0 when no answer came from our server. */
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields: Record<string, string> = {},
    readonly retryAfterSec = 0,
  ) {
    super(message);
  }
}

export const unreachable = () =>
  new ApiError(0, 'unreachable', 'The server cannot be reached. Check your connection and try again');

export interface RequestOptions {
  json?: unknown;
  upload?: { bytes: Uint8Array; mimeType: string };
  timeoutMs?: number;
}

export async function readApiError(response: Response): Promise<ApiError> {
  const fallback = { code: 'unknown', message: 'The server could not do this. Try again later', fields: {} };
  const { code, message, fields } = parseStored(errorReply, await response.text())?.error ?? fallback;
  return new ApiError(response.status, code, message, fields, Number(response.headers.get('Retry-After')) || 0);
}

export function createApiClient({ apiUrl, network }: Pick<BaseServices, 'apiUrl' | 'network'>, token?: string) {
  const authHeaders: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const running = new Set<AbortController>();

  /** `read` runs inside the time limit, so a reply that stalls half-way times out too. */
  async function request<T>(
    method: Method,
    path: string,
    options: RequestOptions,
    read: (response: Response) => Promise<T>,
  ) {
    const { json, upload, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    const body = upload?.bytes ?? (json === undefined ? undefined : JSON.stringify(json));
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeoutMs + (body?.length ?? 0) / SLOW_BYTES_PER_MS);
    running.add(abort);
    try {
      const response = await network.fetch(apiUrl + path, {
        method,
        headers: body ? { ...authHeaders, 'Content-Type': upload?.mimeType ?? 'application/json' } : authHeaders,
        body: body as RequestInit['body'],
        signal: abort.signal,
      });
      if (!response.ok) throw await readApiError(response);
      return await read(response);
    } catch (error) {
      throw error instanceof ApiError ? error : unreachable();
    } finally {
      clearTimeout(timer);
      running.delete(abort);
    }
  }

  return {
    request,
    abortAll: () => running.forEach((abort) => abort.abort()),
    /** For libraries that fetch by themselves, such as images and downloads. */
    address: (path: string) => ({ uri: apiUrl + path, headers: authHeaders }),

    async json<S extends z.ZodType>(schema: S, method: Method, path: string, options: RequestOptions = {}) {
      const reply = schema.safeParse(await request<unknown>(method, path, options, (response) => response.json()));
      if (reply.success) return reply.data as z.infer<S>;
      throw new ApiError(502, 'unreadableReply', 'The server’s answer could not be read. Update the app and try again');
    },

    /** For a call whose answer does not matter. */
    async send(method: Method, path: string, options: RequestOptions = {}): Promise<void> {
      await request(method, path, options, (response) => response.text());
    },

    bytes: (path: string, timeoutMs = 30_000): Promise<Uint8Array> =>
      request('GET', path, { timeoutMs }, async (response) => new Uint8Array(await response.arrayBuffer())),
  };
}
export type ApiClient = ReturnType<typeof createApiClient>;
