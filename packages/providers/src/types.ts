import type { IncomingHttpHeaders } from 'node:http';
import type { CloudProviderName, Setting, Sport } from '@bikeskilog/core/api';
import type { TrackPoint } from '@bikeskilog/core/track';

export interface ClientCredentials {
  clientId: string;
  clientSecret: string;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string | null;
  /** Null for a token that is valid until revoked. */
  expiresAtMs: number | null;
}

export interface AuthorizationRequest {
  state: string;
  redirectUri: string;
  /** The PKCE verifier. Providers without PKCE ignore it. */
  codeVerifier: string;
}

export interface AuthorizationResponse extends AuthorizationRequest {
  code: string;
  /** The granted scopes, if the provider's redirect lists them. */
  scope?: string;
}

export interface Grant {
  tokens: Tokens;
  /** The id by which the provider's webhooks name the user. */
  providerUserId: string;
}

/** One user's access to a provider. The caller stores the tokens and serializes their refresh. */
export interface ProviderSession {
  providerUserId: string;
  /** Refreshes first if the stored access token has expired or equals `rejectedToken`. */
  getAccessToken(rejectedToken?: string): Promise<string>;
}

/** What `fetchActivity` needs to retrieve one activity. It is JSON, so it can be queued. */
export interface ActivityReference {
  externalId: string;
  /** Distinguishes references to one activity that yield different data, such as a summary and a later track. */
  variant: string;
  /** Private to the client that created it. It may contain tokens and coordinates. */
  payload?: unknown;
}

export interface ProviderTotals {
  startAt: string;
  movingSec: number;
  elapsedSec?: number;
  distanceM?: number;
  climbM?: number;
}

/** An activity as a provider describes it. A field that is undefined is taken from `file`. */
export interface ProviderActivity {
  sport?: Sport;
  setting?: Setting;
  title?: string;
  deviceName?: string;
  utcOffsetMin?: number;
  /** An IANA name, used when there is no UTC offset. */
  timeZone?: string;
  /** Used when there is neither a file nor a valid point. */
  totals?: ProviderTotals;
  /** A FIT, TCX or GPX file. */
  file?: Uint8Array;
  /** Unfiltered samples, from a provider that offers no file. */
  points?: TrackPoint[];
}

export type FetchResult =
  | { kind: 'activity'; activity: ProviderActivity }
  | { kind: 'otherSport' }
  /** The reference resolved to further references to queue. The list is empty if the activity was deleted. */
  | { kind: 'references'; references: ActivityReference[] };

export interface ListQuery {
  /** Null lists the whole history. */
  sinceMs: number | null;
  /** Starts at 1. */
  pageNumber: number;
  isFirstSync: boolean;
}

export interface ActivityPage {
  references: ActivityReference[];
  hasNextPage: boolean;
}

export interface WebhookRequest {
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export type WebhookEvent = { providerUserId: string } & (
  | { kind: 'activity'; reference: ActivityReference }
  /** Something changed that `listActivities` will reveal. */
  | { kind: 'poll' }
  | { kind: 'revoked' }
);

export interface Webhook {
  /** For a provider that signs nothing: the last segment of the webhook's path, checked before the body is read. */
  pathSecret?: string;
  maxBodyBytes: number;
  /** Throws `WebhookError` if the request is forged or malformed. */
  parseEvents(request: WebhookRequest): WebhookEvent[];
  /** Returns the JSON reply to a subscription's verification GET, or throws `WebhookError`. */
  answerHandshake?(query: Record<string, unknown>): object;
}

export interface RouteUpload {
  id: string;
  name: string;
  updatedAt: string;
  distanceM: number;
  /** Null when the points have no elevations. */
  climbM: number | null;
  points: Pick<TrackPoint, 'lat' | 'lon' | 'ele'>[];
}

/** The record of a route's earlier upload to the same provider account. */
export interface RouteDelivery {
  /** Null on the first upload. */
  remoteId: string | null;
  /** True if the route has not changed since `remoteId` was saved. */
  isUpToDate: boolean;
  saveRemoteId(remoteId: string): Promise<void>;
}

/** A client for one provider's API. Asynchronous methods reject with `ProviderError`. */
export interface ActivityProvider {
  name: CloudProviderName;
  pollIntervalMs: number;
  webhook: Webhook;
  buildAuthorizationUrl(request: AuthorizationRequest): string;
  exchangeCode(response: AuthorizationResponse): Promise<Grant>;
  refreshTokens(tokens: Tokens): Promise<Tokens>;
  revokeAccess(session: ProviderSession): Promise<void>;
  listActivities(session: ProviderSession, query: ListQuery): Promise<ActivityPage>;
  fetchActivity(session: ProviderSession, reference: ActivityReference): Promise<FetchResult>;
  /** Leaves exactly one copy of `route` in the user's account. */
  sendRoute?(session: ProviderSession, route: RouteUpload, delivery: RouteDelivery): Promise<void>;
}
