import type { z } from 'zod';
import type { Activity, activityInput, gearInput, GearReply, SessionReply } from '@bikeskilog/core/api';
import { encodeTrack, type Track } from '@bikeskilog/core/track';

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, otherwise a Buffer. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
}

/** Calls the API as any client would. Refusals resolve like any other reply. */
export function httpClient(url: string, token?: string) {
  async function call(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const raw = body instanceof Uint8Array || body instanceof FormData;
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && !raw && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: raw ? (body as BodyInit) : JSON.stringify(body),
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }
  return {
    call,
    get: (path: string) => call('GET', path),
    post: (path: string, body?: unknown) => call('POST', path, body),
    patch: (path: string, body: unknown) => call('PATCH', path, body),
    delete: (path: string) => call('DELETE', path),
    /** For setting a scene: gives the body, and throws on a refusal. */
    async must<T = Reply['body']>(method: string, path: string, body?: unknown): Promise<T> {
      const reply = await call(method, path, body);
      if (reply.status >= 300) throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
      return reply.body as T;
    },
  };
}

/** A signed-in user, with shortcuts for what most scenes need. */
export function createRider(url: string, session: SessionReply) {
  const http = httpClient(url, session.token);
  let daysBack = 0;
  return {
    ...http,
    session,
    id: session.user.id,
    email: session.user.email,

    /** A full-suspension bike named Enduro unless told otherwise. */
    addGear(fields: Partial<z.input<typeof gearInput>> = {}) {
      const { type = 'bike' } = fields;
      const defaults = type === 'bike' ? { name: 'Enduro', suspension: 'full' } : { name: 'All-mountain 98' };
      return http.must<GearReply>('POST', '/gear', { type, ...defaults, ...fields });
    },

    /** A one-hour ride unless told otherwise. Without a start or a track, each is a day before the last. */
    addActivity(fields: Partial<z.input<typeof activityInput>> = {}, track?: Track) {
      return http.must<Activity>('POST', '/activities', {
        sport: 'ride',
        startAt: new Date(Date.now() - ++daysBack * 86_400_000).toISOString(),
        movingSec: 3600,
        track: track && Buffer.from(encodeTrack(track)).toString('base64'),
        ...fields,
      });
    },

    async part(gearId: string, kind: string) {
      return (await http.must<GearReply>('GET', `/gear/${gearId}`)).parts.find((part) => part.kind === kind)!;
    },
  };
}
export type Rider = ReturnType<typeof createRider>;
