import {AxiosError, type AxiosAdapter} from 'axios';
import type {ClientRecord, ClientResponse} from '../src/api/generated';
import {buildPractice} from './factories';
import {ServerError} from './ServerError';
import {addDefaultRoutes} from './serverRoutes';

interface ServerRequest<Body = Record<string, unknown>> {
  method: string;
  url: string;
  /** The values of the route's `:name` segments, then the query. */
  params: Record<string, string>;
  body: Body;
  headers: Record<string, unknown>;
}

type RecordLists = Omit<ClientRecord, 'client'>;

/** The server's routes over plain arrays. It stores and returns records, and holds no rules. */
export class InMemoryServer {
  practice = buildPractice();
  clients: ClientResponse[] = [];
  data: RecordLists = {
    alerts: [],
    appointments: [],
    soapNotes: [],
    intakeForms: [],
    payments: [],
    files: [],
  };
  isReachable = true;
  /** While true, requests are handled but their responses never arrive. */
  dropsResponses = false;
  /** While set, every request but sign-in gets this error. */
  sessionError: ServerError | null = null;
  readonly requests: ServerRequest[] = [];
  private routes: {
    pattern: RegExp;
    handleRequest(request: ServerRequest<never>): unknown;
  }[] = [];

  constructor() {
    addDefaultRoutes(this);
  }

  /** Adds or replaces a route such as "POST /clients/:id/alerts". */
  addRoute<Body = Record<string, unknown>>(
    route: string,
    handleRequest: (request: ServerRequest<Body>) => unknown,
  ): void {
    const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({pattern, handleRequest});
  }

  /** The received requests for a concrete route such as "POST /payments". */
  listRequests(route: string): ServerRequest[] {
    return this.requests.filter(
      ({method, url}) => `${method} ${url}` === route,
    );
  }

  transport: AxiosAdapter = async config => {
    const networkError = new AxiosError(
      'Network Error',
      AxiosError.ERR_NETWORK,
      config,
    );
    if (!this.isReachable) {
      throw networkError;
    }
    const {status, data} = await this.handleRequest({
      method: config.method!.toUpperCase(),
      url: config.url!,
      params: config.params,
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
    });
    if (this.dropsResponses) {
      throw networkError;
    }
    const response = {
      status,
      statusText: '',
      data: JSON.stringify(data),
      headers: {},
      config,
    };
    if (status >= 400) {
      throw new AxiosError(
        'Request failed',
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  };

  private async handleRequest(request: ServerRequest) {
    this.requests.push(request);
    const target = `${request.method} ${request.url}`;
    const route = this.routes.find(({pattern}) => pattern.test(target));
    try {
      if (this.sessionError && request.url !== '/auth/sign-in') {
        throw this.sessionError;
      }
      if (!route) {
        throw new ServerError(404, {
          code: 'not_found',
          message: `No route matches ${target}`,
        });
      }
      const params = {...route.pattern.exec(target)?.groups, ...request.params};
      return {
        status: 200,
        data: await route.handleRequest({
          ...request,
          params,
        } as ServerRequest<never>),
      };
    } catch (error) {
      if (error instanceof ServerError) {
        return {status: error.status, data: error.body};
      }
      throw error;
    }
  }
}
