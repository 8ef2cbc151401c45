import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import type { HttpMethod, ResponseOf, RouteOf } from '../src/data/apiClient';
import type { ErrorCode, paths } from '../src/domain/api';

interface FixtureResponse {
  status: number;
  body?: unknown;
}

interface ReceivedRequest {
  method: string;
  url: URL;
  headers: IncomingMessage['headers'];
  body: unknown;
}

interface Fixture {
  method: HttpMethod;
  route: string;
  getResponse(): Promise<FixtureResponse>;
}

function matchesRoute(request: ReceivedRequest, method: HttpMethod, route: string): boolean {
  return request.method === method && new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(request.url.pathname);
}

/** A fake of the API over HTTP. For each route, the fixture that was set last applies. */
export class FixtureServer {
  url = '';
  clockOffsetMs = 0;
  private readonly fixtures: Fixture[] = [];
  private readonly requests: ReceivedRequest[] = [];
  private readonly server = createServer((request, response) => this.handleRequest(request, response));

  async start(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  stop(): void {
    this.server.close();
    this.server.closeAllConnections();
  }

  setResponse<Method extends HttpMethod, Route extends RouteOf<Method>>(
    method: Method,
    route: Route,
    body?: ResponseOf<paths[Route][Method]>,
    delayMs = 0,
  ): void {
    this.fixtures.unshift({ method, route, getResponse: () => delay(delayMs, { status: 200, body }, { ref: false }) });
  }

  setRefusal<Method extends HttpMethod>(
    method: Method,
    route: RouteOf<Method>,
    status: number,
    code: ErrorCode,
    details: object = {},
  ): void {
    this.fixtures.unshift({
      method,
      route,
      getResponse: async () => ({ status, body: { code, message: code, details } }),
    });
  }

  getRequests<Method extends HttpMethod>(method: Method, route: RouteOf<Method>): ReceivedRequest[] {
    return this.requests.filter(request => matchesRoute(request, method, route));
  }

  private async handleRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const bodyText = await text(message).catch(() => '');
    const request = {
      method: message.method!.toLowerCase(),
      url: new URL(message.url!, this.url),
      headers: message.headers,
      body: bodyText && message.headers['content-type']?.includes('json') ? JSON.parse(bodyText) : bodyText,
    };
    this.requests.push(request);
    const fixture = this.fixtures.find(({ method, route }) => matchesRoute(request, method, route));
    const { status, body } = (await fixture?.getResponse()) ?? {
      status: 404,
      body: { code: 'not_found', message: `no fixture for ${message.method} ${message.url}`, details: {} },
    };
    response.writeHead(status, {
      'Content-Type': 'application/json',
      'X-Server-Time': Date.now() + this.clockOffsetMs,
    });
    response.end(JSON.stringify(body));
  }
}
