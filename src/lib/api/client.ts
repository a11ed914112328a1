// The axios client behind the generated API functions. Every failure becomes an ApiError.
import { type AxiosAdapter, type AxiosError, type AxiosResponse, create } from 'axios';
import { z } from 'zod';

import { type Client, createClient } from './generated/client';
import type { ErrorCode } from './generated/types.gen';

const REQUEST_TIMEOUT_MS = 30_000;

export type ApiClient = Client;

export interface ApiConnection {
  apiUrl: string;
  /** The transport. The default is axios's own for the platform. */
  adapter?: AxiosAdapter;
}

export type TokenRefusalCode = Extract<ErrorCode, 'invalid_token' | 'account_deleted'>;

interface Authorization {
  token: string;
  /** Aborts every request of this client. */
  signal?: AbortSignal;
  onTokenRefused?: (code: TokenRefusalCode) => void;
}

export class ApiError extends Error {
  /** `unreachable` also covers a timeout and a reply that is not from our server. */
  constructor(
    readonly code: ErrorCode | 'unreachable' | 'server_error',
    /** The HTTP status, if our server sent the error. */
    readonly status?: number,
  ) {
    super(`The API request failed with code ${code}.`);
  }
}

/** A gateway's own 401 can have the shape of our errors, so the status is not enough. */
export function isTokenRefusal(code: ApiError['code']): code is TokenRefusalCode {
  return code === 'invalid_token' || code === 'account_deleted';
}

// Any string passes as a code, so that a newer server's codes reach an older app.
const errorBodySchema = z.object({ code: z.string(), message: z.string() });

function convertError({ response }: AxiosError): ApiError {
  const body = errorBodySchema.safeParse(response?.data);
  // A captive portal can answer 511 Network Authentication Required.
  if (response && response.status >= 500 && response.status !== 511) {
    return new ApiError('server_error');
  }
  return response && body.success
    ? new ApiError(body.data.code as ErrorCode, response.status)
    : new ApiError('unreachable');
}

/** A captive portal answers 200 with a web page. Our 200 always carries a JSON object. */
function checkResponse(response: AxiosResponse): AxiosResponse {
  // XMLHttpRequest gives null for a body that is not JSON.
  const hasJsonBody = typeof response.data === 'object' && response.data !== null;
  if (response.status === 200 && !hasJsonBody) {
    throw new ApiError('unreachable');
  }
  return response;
}

export function createApiClient(
  { apiUrl, adapter }: ApiConnection,
  authorization?: Authorization,
): ApiClient {
  const instance = create({ adapter, timeout: REQUEST_TIMEOUT_MS, signal: authorization?.signal });
  instance.interceptors.response.use(checkResponse, (axiosError: AxiosError) => {
    const error = convertError(axiosError);
    if (isTokenRefusal(error.code)) {
      authorization?.onTokenRefused?.(error.code);
    }
    throw error;
  });
  return createClient({
    axios: instance,
    baseURL: apiUrl,
    auth: authorization?.token,
    throwOnError: true,
  });
}
