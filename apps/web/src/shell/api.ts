import { createApi, fetchBaseQuery, type BaseQueryFn, type FetchArgs } from '@reduxjs/toolkit/query/react';
import { errorReply, sessionReply, type ErrorReply, type SessionReply, type Units } from '@bikeskilog/core/api';
import { sessionExpired, type RootState } from './session';

const REQUEST_TIMEOUT_MS = 10_000;

/** A failed request. Its `message` is written for the user. */
export type ApiError = ErrorReply['error'];

const UNREACHABLE: ApiError = {
  code: 'unreachable',
  message: 'The server cannot be reached. Check your connection and try again',
};
const UNEXPECTED: ApiError = { code: 'unexpected', message: 'That did not work. Try again, or reload the page' };

/** Converts anything thrown into an error that is fit to show. */
export const toApiError = (error: unknown): ApiError => errorReply.shape.error.safeParse(error).data ?? UNEXPECTED;

// Without a `baseUrl`, paths resolve against the page, which the API's own server serves.
const fetchWithToken = fetchBaseQuery({
  timeout: REQUEST_TIMEOUT_MS,
  prepareHeaders(headers, { getState }) {
    const token = (getState() as RootState).session.current?.token;
    if (token) headers.set('Authorization', `Bearer ${token}`);
  },
});

const sendRequest: BaseQueryFn<string | FetchArgs, unknown, ApiError> = async (request, queryApi, options) => {
  const result = await fetchWithToken(request, queryApi, options);
  if (!result.error) return { data: result.data };
  const error = errorReply.safeParse(result.error.data).data?.error ?? UNREACHABLE;
  if (error.code === 'signedOut') queryApi.dispatch(sessionExpired());
  return { error };
};

/** The sign-in endpoints. Each page injects its own. */
export const api = createApi({
  baseQuery: sendRequest,
  catchSchemaFailure: () => UNEXPECTED,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: (build) => ({
    requestCode: build.mutation<unknown, string>({
      query: (email) => ({ method: 'POST', url: 'auth/session', body: { email } }),
    }),
    openSession: build.mutation<SessionReply, { email: string; code: string; units: Units }>({
      query: (body) => ({ method: 'POST', url: 'auth/session', body }),
      responseSchema: sessionReply,
    }),
    closeSession: build.mutation<unknown, void>({ query: () => ({ method: 'DELETE', url: 'auth/session' }) }),
  }),
});
export const { useRequestCodeMutation, useOpenSessionMutation, useCloseSessionMutation } = api;
