// An axios adapter with canned replies. A route without one fails as if the device were offline.
import { type AxiosAdapter, AxiosError } from 'axios';

interface Reply {
  status: number;
  data: unknown;
}

export class FakeServer {
  readonly requests: { route: string; body: unknown; authorization: unknown }[] = [];
  private readonly handlers = new Map<string, (body: never) => Reply | Promise<Reply>>();

  readonly adapter: AxiosAdapter = async (config) => {
    const route = `${config.method?.toUpperCase()} ${new URL(config.url ?? '').pathname}`;
    const body = config.data ? JSON.parse(config.data) : undefined;
    this.requests.push({ route, body, authorization: config.headers.Authorization });

    const handler = this.handlers.get(route);
    if (!handler) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = { ...(await handler(body as never)), statusText: '', headers: {}, config };
    if (response.status >= 400) {
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  /** `route` is a method and a path, such as `POST /auth/sign-in`. */
  setHandler<Body>(route: string, handler: (body: Body) => Reply | Promise<Reply>): void {
    this.handlers.set(route, handler);
  }

  /** Replies 200 with `data`, or 204 without it. */
  setReply(route: string, data?: unknown): void {
    this.setHandler(route, () => ({ status: data === undefined ? 204 : 200, data }));
  }

  setError(route: string, status: number, code: string): void {
    this.setHandler(route, () => ({ status, data: { code, message: code } }));
  }

  clearHandlers(): void {
    this.handlers.clear();
  }

  getRequestBodies(route: string): unknown[] {
    return this.requests.filter((request) => request.route === route).map(({ body }) => body);
  }
}
