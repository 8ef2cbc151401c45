import axios, { isAxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import type { paths } from '../domain/api';
import { ListenerSet } from '../domain/listeners';
import { isConnectionError, toRequestError } from './requestError';
import type { ServerClock } from './serverClock';

const DEFAULT_TIMEOUT_MS = 10_000;

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type RouteOf<Method extends HttpMethod> = {
  [Route in keyof paths]: paths[Route][Method] extends undefined ? never : Route;
}[keyof paths];

type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } } ? Json : void;

export type ResponseOf<Operation> = Operation extends { responses: infer Responses }
  ? JsonOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

type BodyOption<Operation> = Operation extends { requestBody: { content: { 'multipart/form-data': unknown } } }
  ? { body: FormData }
  : Operation extends { requestBody: infer Body }
    ? { body: JsonOf<Body> }
    : Operation extends { requestBody?: infer Body }
      ? { body?: JsonOf<Body> }
      : never;

type ParameterOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

interface TransportOptions {
  timeoutMs?: number;
  idempotencyKey?: string;
  /** Replaces the API's address, for a route that a media node serves. */
  absoluteUrl?: string;
}

interface UntypedOptions extends TransportOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

type OptionsOf<Operation> = ParameterOptions<Operation> & BodyOption<Operation> & TransportOptions;
type OptionsArgument<Options> = {} extends Options ? [options?: Options] : [options: Options];

interface ApiClientOptions {
  baseUrl: string;
  clock: ServerClock;
  getToken(): string | null;
  getLanguage(): string;
}

/** Only has to differ from this user's other keys, so it needs no cryptographic randomness. */
export function createIdempotencyKey(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}

/** An axios client typed by the OpenAPI document. A failed request rejects with `RequestError`. */
export class ApiClient {
  readonly sessionRejections = new ListenerSet();
  readonly reachabilityChanges = new ListenerSet<boolean>();
  private readonly http: AxiosInstance;

  constructor(private readonly options: ApiClientOptions) {
    this.http = axios.create({ baseURL: options.baseUrl, transitional: { clarifyTimeoutError: true } });
  }

  async request<Method extends HttpMethod, Route extends RouteOf<Method>>(
    method: Method,
    route: Route,
    ...[options]: OptionsArgument<OptionsOf<paths[Route][Method]>>
  ): Promise<ResponseOf<paths[Route][Method]>> {
    const { path = {}, query, body, timeoutMs, idempotencyKey, absoluteUrl } = (options ?? {}) as UntypedOptions;
    // A media node authorizes by its own tokens and never sees the session token.
    const token = absoluteUrl ? null : this.options.getToken();
    try {
      const response = await this.http.request({
        method,
        url: absoluteUrl ?? route.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(path[name])),
        params: query,
        data: body,
        timeout: timeoutMs ?? DEFAULT_TIMEOUT_MS,
        headers: {
          Authorization: token && `Bearer ${token}`,
          'Accept-Language': this.options.getLanguage(),
          'Idempotency-Key': idempotencyKey,
        },
      });
      this.readServerTime(response);
      return response.data;
    } catch (cause) {
      const error = toRequestError(cause);
      if (isAxiosError(cause) && cause.response) {
        this.readServerTime(cause.response);
      }
      // A slow action may be waiting for a panel or a bank, so only a failed read means offline.
      if (method === 'get' && isConnectionError(error)) {
        this.reachabilityChanges.emit(false);
      }
      if (error.code === 'unauthenticated' && token && token === this.options.getToken()) {
        this.sessionRejections.emit();
      }
      throw error;
    }
  }

  private readServerTime(response: AxiosResponse): void {
    const serverTimeMs = Number(response.headers['x-server-time']);
    if (serverTimeMs) {
      this.options.clock.synchronize(serverTimeMs);
      this.reachabilityChanges.emit(true);
    }
  }
}
