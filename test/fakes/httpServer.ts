import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { URL } from 'node:url';

interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: IncomingMessage['headers'];
  body: unknown;
}

/** Thrown by a stub's handler to answer with the server's error body. */
export class StubbedError extends Error {
  status: number;
  body: { code: string; message: string; details: object };

  constructor(status: number, code: string, details: object = {}) {
    super(`Stubbed ${code} error`);
    this.status = status;
    this.body = { code, message: this.message, details };
  }
}

type Handler = (request: RecordedRequest) => unknown;

/** `route` is a method and a path in which `:name` matches any segment: `GET /buildings/:id/feed`. */
function matchesRoute(route: string, { method, path }: RecordedRequest) {
  const pattern = route.replace(/:\w+/g, '[^/]+');
  return new RegExp(`^${pattern}$`).test(`${method} ${path}`);
}

async function readRequest(message: IncomingMessage): Promise<RecordedRequest> {
  const { method = 'GET', url = '/', headers } = message;
  const { pathname, searchParams } = new URL(url, `http://${headers.host}`);
  const content = await text(message);
  const isJson = content && headers['content-type']?.includes('json');
  return {
    method,
    path: pathname,
    query: Object.fromEntries(searchParams),
    headers,
    body: isJson ? JSON.parse(content) : content,
  };
}

function sendJson(response: ServerResponse, status: number, body: unknown) {
  response.writeHead(status, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body));
}

export function createFakeHttpServer() {
  const stubs: Array<{ route: string; handler: Handler }> = [];
  const requests: RecordedRequest[] = [];

  /** The latest matching stub answers. An undefined body is a 204, and a route with no stub is a 404. */
  function stub(route: string, response?: Handler | object | null) {
    const handler =
      typeof response === 'function' ? (response as Handler) : () => response;
    stubs.unshift({ route, handler });
  }

  async function answerRequest(request: RecordedRequest) {
    requests.push(request);
    const match = stubs.find(({ route }) => matchesRoute(route, request));
    if (!match) {
      throw new StubbedError(404, 'not_found');
    }
    return match.handler(request);
  }

  return {
    stub,
    stubError(route: string, status: number, code: string, details?: object) {
      stub(route, () => {
        throw new StubbedError(status, code, details);
      });
    },
    getRequests: (route: string) =>
      requests.filter(request => matchesRoute(route, request)),
    async handleRequest(message: IncomingMessage, response: ServerResponse) {
      try {
        const body = await answerRequest(await readRequest(message));
        sendJson(response, body === undefined ? 204 : 200, body);
      } catch (error) {
        if (error instanceof StubbedError) {
          sendJson(response, error.status, error.body);
        } else if (!response.destroyed) {
          throw error;
        }
      }
    },
  };
}
