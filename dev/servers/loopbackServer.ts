import {once} from 'node:events';
import {createServer, type IncomingMessage, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text as readText} from 'node:stream/consumers';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/;

export interface ServerRequest {
  url: URL;
  /** Query parameters by upper-case name. */
  parameters: Record<string, string | undefined>;
  headers: IncomingMessage['headers'];
  body: string;
}

export interface ServerReply {
  status?: number;
  type?: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
}

/** A handler may also write to `response` itself and never resolve. */
export type RequestHandler = (
  request: ServerRequest,
  response: ServerResponse,
) => ServerReply | Promise<ServerReply>;

export interface LoopbackServer {
  url: string;
  /** A test replaces it to make the server fail. */
  handler: RequestHandler;
  /** The latest requests, oldest first. */
  requests: ServerRequest[];
  /** For the target of a redirect, to which a browser sends the origin `null`. */
  allowsAnyOrigin: boolean;
  close(): Promise<void>;
}

const MAX_LOGGED_REQUESTS = 1000;

async function readRequest(message: IncomingMessage): Promise<ServerRequest> {
  const url = new URL(message.url ?? '/', `http://${message.headers.host}`);
  const parameters = Object.fromEntries(
    [...url.searchParams].map(([name, value]) => [name.toUpperCase(), value]),
  );
  return {url, parameters, headers: message.headers, body: await readText(message)};
}

/** Only pages on loopback, such as the preview, may read the replies. */
function allowPreviewOrigin(
  {headers: {origin = ''}}: IncomingMessage,
  response: ServerResponse,
  allowsAnyOrigin: boolean,
): void {
  if (allowsAnyOrigin || LOOPBACK_ORIGIN_PATTERN.test(origin)) {
    response.setHeader('Access-Control-Allow-Origin', origin);
    response.setHeader('Access-Control-Allow-Headers', 'Authorization, Content-Type');
  }
}

/** Listens on `preferredPort`, or on a free port when that one is taken. */
export async function startLoopbackServer(
  handler: RequestHandler,
  preferredPort = 0,
): Promise<LoopbackServer> {
  const httpServer = createServer(async (message, response) => {
    allowPreviewOrigin(message, response, server.allowsAnyOrigin);
    try {
      let reply: ServerReply = {status: 204};
      if (message.method !== 'OPTIONS') {
        const request = await readRequest(message);
        server.requests = [...server.requests.slice(-MAX_LOGGED_REQUESTS), request];
        reply = await server.handler(request, response);
      }
      const {status = 200, type = 'text/plain', headers, body} = reply;
      response
        .writeHead(status, {'Content-Type': type, 'Cache-Control': 'no-store', ...headers})
        .end(body);
    } catch (error) {
      response.writeHead(500).end(String(error));
    }
  });
  const listenOnPort = (port: number) => once(httpServer.listen(port, '127.0.0.1'), 'listening');
  await listenOnPort(preferredPort).catch(() => listenOnPort(0));
  const server: LoopbackServer = {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    handler,
    requests: [],
    allowsAnyOrigin: false,
    async close() {
      const closed = once(httpServer.close(), 'close');
      httpServer.closeAllConnections();
      await closed;
    },
  };
  return server;
}
