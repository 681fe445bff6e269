import { AxiosError, type AxiosAdapter } from 'axios';

import type { ErrorCode, ErrorResponse } from '@/services/api/types';

export type RecordedRequest = {
  /** The method and path, such as `GET /lists`. */
  route: string;
  params: Record<string, unknown>;
  body: Record<string, unknown> | undefined;
  headers: Record<string, unknown>;
};

export class FakeResponse {
  constructor(
    readonly status: number,
    readonly body: unknown,
    readonly headers: Record<string, string> = {},
  ) {}
}

export function buildErrorResponse(
  status: number,
  code: ErrorCode,
  fieldErrors?: ErrorResponse['fieldErrors'],
): FakeResponse {
  return new FakeResponse(status, { code, message: code, fieldErrors });
}

/** A reply that stands for a timeout or a lost connection. */
export const NO_RESPONSE = Symbol('NO_RESPONSE');

/** A body, null for 204, a `FakeResponse` or `NO_RESPONSE`. */
type Reply = object | null | typeof NO_RESPONSE;
type Handler = (request: RecordedRequest) => Reply | Promise<Reply>;

/** An axios adapter with scripted replies. A request stays pending until its route has a reply. */
export function createFakeApi() {
  const handlers = new Map<string, Handler>();
  const waiters = new Set<() => void>();
  const requests: RecordedRequest[] = [];

  async function getReply(request: RecordedRequest): Promise<Reply> {
    // Lets a test script a reply right after the call that causes the request.
    await Promise.resolve();
    for (;;) {
      const handler = handlers.get(request.route);
      if (handler) return handler(request);
      await new Promise<void>((resolve) => waiters.add(resolve));
    }
  }

  const adapter: AxiosAdapter = async (config) => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: config.data ? JSON.parse(config.data) : undefined,
      headers: config.headers.toJSON(),
    };
    requests.push(request);
    const reply = await getReply(request);
    if (reply === NO_RESPONSE) throw new AxiosError('timeout', AxiosError.ETIMEDOUT, config);

    const { status, body, headers } =
      reply instanceof FakeResponse ? reply : new FakeResponse(reply ? 200 : 204, reply);
    return { status, statusText: '', data: JSON.stringify(body), headers, config };
  };

  return {
    adapter,
    requests,
    getRequests: (route: string) => requests.filter((request) => request.route === route),
    /** Answers the route's pending and future requests, in place of any earlier reply. */
    respond(route: string, reply: Handler | Reply) {
      handlers.set(route, typeof reply === 'function' ? (reply as Handler) : () => reply);
      waiters.forEach((resolve) => resolve());
      waiters.clear();
    },
    /** Leaves the route's future requests pending. */
    hold: (route: string) => void handlers.delete(route),
  };
}

export type FakeApi = ReturnType<typeof createFakeApi>;
