import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

interface InMemoryRequest<Body> {
  /** The values of the pattern's `:name` segments, and of the query. */
  parameters: Record<string, string | undefined>;
  body: Body;
  token: string | null;
}

type Handler = (request: InMemoryRequest<never>) => unknown;

/** Thrown by a handler to answer with the API's error shape. */
export class ApiRefusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly fields: Record<string, string> = {},
    readonly headers: Record<string, string> = {},
  ) {
    super(`The API refused the request with ${status} ${code}.`);
  }
}

/** Answers axios requests from handlers in memory. Install `adapter` on the client. */
export class InMemoryRouter {
  /** While set, no request gets a response. */
  isOffline = false;
  /** Every request received, as `METHOD /path`. */
  readonly requestLog: string[] = [];

  private routes: { pattern: RegExp; handler: Handler }[] = [];

  /**
   * Adds a route such as `GET /teams/:teamId/fixtures`, which takes precedence over earlier ones.
   * Returns the function that removes it.
   */
  addRoute<Body = unknown>(
    route: string,
    handler: (request: InMemoryRequest<Body>) => unknown,
  ): () => void {
    const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ pattern, handler });
    return () => {
      this.routes = this.routes.filter((candidate) => candidate.pattern !== pattern);
    };
  }

  /** Makes `route` answer with an error. Returns the function that ends the refusal. */
  refuseRoute(route: string, ...refusal: ConstructorParameters<typeof ApiRefusal>): () => void {
    return this.addRoute(route, () => {
      throw new ApiRefusal(...refusal);
    });
  }

  readonly adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    if (this.isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    try {
      const json = JSON.stringify((await this.dispatchRequest(config)) ?? null);
      return { status: 200, statusText: '', headers: {}, config, data: JSON.parse(json) };
    } catch (error) {
      if (!(error instanceof ApiRefusal)) throw error;
      const { status, code, message, fields, headers } = error;
      const response = { status, statusText: '', headers, config, data: { code, message, fields } };
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
    }
  };

  private dispatchRequest(config: InternalAxiosRequestConfig): unknown {
    const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
    this.requestLog.push(requestLine);
    const route = this.routes.find(({ pattern }) => pattern.test(requestLine));
    if (route === undefined) throw new ApiRefusal(404, 'not_found');
    return route.handler({
      parameters: { ...config.params, ...route.pattern.exec(requestLine)?.groups },
      body: (typeof config.data === 'string' ? JSON.parse(config.data) : config.data) as never,
      token: config.headers.Authorization?.toString().replace('Bearer ', '') ?? null,
    });
  }
}
