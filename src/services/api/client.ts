import axios, { isAxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';

import { ApiError, type ApiFailure } from './errors';
import type { ErrorResponse } from './types';

export const REQUEST_TIMEOUT_MS = 10_000;

export type ApiRequest = {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  params?: Record<string, string | number | null>;
  data?: unknown;
  headers?: Record<string, string>;
  timeout?: number;
};

/** Resolves to the response body, or to null for 204. Rejects with an `ApiError`. */
export type ApiClient = { request<Body>(request: ApiRequest): Promise<Body> };

export type ServerTimeSample = { serverTime: number; sentAt: number; receivedAt: number };

type ApiClientOptions = {
  apiUrl: string;
  adapter?: AxiosAdapter;
  getToken(): string | null;
  getCurrentTime(): number;
  onServerTime(sample: ServerTimeSample): void;
  onUnauthorized(): void;
  onNetworkError(): void;
};

function toFailure(response: AxiosResponse<Partial<ErrorResponse> | null> | undefined): ApiFailure {
  // A body without `code` comes from a proxy. Its 401 or 404 says nothing about the user's data.
  if (!response?.data?.code) return { status: null, code: 'network_error' };

  const retryAfterSeconds = Number(response.headers['retry-after']);
  return {
    status: response.status,
    code: response.data.code,
    fieldErrors: response.data.fieldErrors ?? undefined,
    retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : undefined,
  };
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: options.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: options.adapter,
    validateStatus: null,
  });

  http.interceptors.request.use(
    (config) => {
      const token = options.getToken();
      if (token) config.headers.setAuthorization(`Bearer ${token}`);
      return config;
    },
    null,
    // Reads the token at the time of the call, so that a request never changes its user.
    { synchronous: true },
  );

  async function send(request: ApiRequest): Promise<AxiosResponse | undefined> {
    const sentAt = options.getCurrentTime();
    try {
      const response = await http.request(request);
      const serverTime = Number(response.headers['x-server-time']);
      if (serverTime > 0) {
        options.onServerTime({ serverTime, sentAt, receivedAt: options.getCurrentTime() });
      }
      return response;
    } catch (error) {
      if (isAxiosError(error)) return undefined;
      throw error;
    }
  }

  return {
    async request(request) {
      const token = options.getToken();
      const response = await send(request);
      if (options.getToken() !== token) throw new ApiError({ status: null, code: 'session_ended' });
      if (response && response.status < 300) return response.status === 204 ? null : response.data;

      const failure = toFailure(response);
      if (failure.status === null) options.onNetworkError();
      if (failure.status === 401 && token) options.onUnauthorized();
      throw new ApiError(failure);
    },
  };
}
