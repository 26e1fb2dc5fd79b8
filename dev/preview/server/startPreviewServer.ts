import {once} from 'node:events';
import {createWriteStream, mkdirSync, mkdtempSync} from 'node:fs';
import {createServer, type IncomingMessage, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {text} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {ENGINE_BUILD_DIRECTORY} from '../../../scripts/engineBuildDirectory';
import {getErrorMessage} from '../../../src/model/errors/AppError';
import {createNodeServices, type NodeServices} from '../../node/createNodeServices';
import {createPickedFile} from '../../node/nodeDocumentPicker';
import {resolveInside} from '../../node/resolveInside';
import {FONT_DIRECTORY, PREVIEW_BUNDLE_DIRECTORY, PROJECT_DIRECTORY} from '../../projectPaths';
import {decodeMessage, encodeMessage, type RemoteCall, type RemoteResponse} from '../protocol';
import {createRemoteMethods} from './remoteMethods';
import {PAGE_DIRECTORY, type PreviewNote, renderPage} from './renderPages';
import {sendFile, sendText, sendWebViewPage} from './sendFile';

const LOOPBACK_ADDRESS = '127.0.0.1';
const STATIC_DIRECTORIES = new Map([
  ['bundle', PREVIEW_BUNDLE_DIRECTORY],
  ['canvaskit', path.join(PROJECT_DIRECTORY, 'node_modules/canvaskit-wasm/bin/full')],
  ['fonts', FONT_DIRECTORY],
  ['pages', PAGE_DIRECTORY],
]);

export interface PreviewServerOptions {
  /** Holds `data/`, the app's data directory, and `system/`. */
  stateDirectory: string;
  /** 0, the default, selects a free port. */
  port?: number;
  locale?: string;
  isInteractive?: boolean;
  notes?: PreviewNote[];
  /** Awaited before the app page is served. */
  rebuild?: () => Promise<void>;
}

export interface PreviewServer {
  url: string;
  services: NodeServices;
  close(): Promise<void>;
}

/** False for another site's request, and for another host name that resolves to loopback. */
function isOwnRequest({headers, socket}: IncomingMessage): boolean {
  const ownHosts = [LOOPBACK_ADDRESS, 'localhost'].map(name => `${name}:${socket.localPort}`);
  const isForeignSubresource =
    ['cross-site', 'same-site'].includes(String(headers['sec-fetch-site'])) &&
    headers['sec-fetch-dest'] !== 'document';
  return (
    ownHosts.includes(headers.host ?? '') &&
    (headers.origin === undefined || headers.origin === `http://${headers.host}`) &&
    !isForeignSubresource
  );
}

async function callMethod(
  methodsByService: Record<string, object>,
  {method, parameters}: RemoteCall,
): Promise<RemoteResponse> {
  const [serviceName, methodName] = method.split('.');
  const service = new Map(Object.entries(methodsByService)).get(serviceName) ?? {};
  const implementation: unknown = new Map(Object.entries(service)).get(methodName);
  if (typeof implementation !== 'function') {
    return {error: `Unknown method ${method}`};
  }
  try {
    return {result: await implementation(...parameters)};
  } catch (error) {
    return {error: getErrorMessage(error)};
  }
}

/** Serves the built preview and the Node stand-ins behind it, on loopback only. */
export async function startPreviewServer(options: PreviewServerOptions): Promise<PreviewServer> {
  const {stateDirectory, port = 0, locale, isInteractive = false, notes = [], rebuild} = options;
  const dataDirectory = path.join(stateDirectory, 'data');
  const systemDirectory = path.join(stateDirectory, 'system');
  const services = createNodeServices(dataDirectory, {
    engineDirectory: ENGINE_BUILD_DIRECTORY,
    systemDirectory,
    locale,
  });
  const pickedUris = new Set<string>();
  const remoteMethods = createRemoteMethods(services, isInteractive, pickedUris);

  async function receiveUpload(request: IncomingMessage, fileName: string) {
    const uploadDirectory = path.join(systemDirectory, 'uploads');
    mkdirSync(uploadDirectory, {recursive: true});
    const filePath = resolveInside(mkdtempSync(path.join(uploadDirectory, 'file-')), fileName);
    await pipeline(request, createWriteStream(filePath));
    const file = createPickedFile(filePath);
    pickedUris.add(file.uri);
    return file;
  }

  async function routeRequest(request: IncomingMessage, response: ServerResponse) {
    const url = new URL(request.url ?? '/', `http://${request.headers.host}`);
    const [, route, ...segments] = url.pathname.split('/').map(decodeURIComponent);
    const relativePath = segments.join('/');
    const staticDirectory = STATIC_DIRECTORIES.get(route);

    if (request.method === 'POST' && route === 'call') {
      const call = decodeMessage<RemoteCall>(await text(request));
      sendText(response, '.json', encodeMessage(await callMethod(remoteMethods, call)));
    } else if (request.method === 'POST' && route === 'append') {
      const call = {method: 'files.appendBase64', parameters: [relativePath, await text(request)]};
      sendText(response, '.json', encodeMessage(await callMethod(remoteMethods, call)));
    } else if (request.method === 'POST' && route === 'upload') {
      sendText(response, '.json', JSON.stringify(await receiveUpload(request, relativePath)));
    } else if (route === '') {
      sendText(response, '.html', renderPage('frame.html', notes));
    } else if (route === 'app') {
      await rebuild?.();
      sendText(response, '.html', renderPage('app.html', notes));
    } else if (route === 'data' && request.headers['sec-fetch-dest'] === 'iframe') {
      sendWebViewPage(response, resolveInside(dataDirectory, relativePath), `${url.origin}/data/`);
    } else if (route === 'data') {
      await sendFile(response, resolveInside(dataDirectory, relativePath));
    } else if (staticDirectory) {
      await sendFile(response, resolveInside(staticDirectory, relativePath));
    } else {
      response.writeHead(404).end();
    }
  }

  const server = createServer({keepAliveTimeout: 0}, (request, response) => {
    if (!isOwnRequest(request)) {
      response.writeHead(403).end('The preview answers only its own pages.');
      return;
    }
    response.setHeader('Cache-Control', 'no-store');
    routeRequest(request, response).catch(error => {
      if (response.headersSent) {
        response.destroy();
      } else {
        response.writeHead(500, {'Content-Type': 'text/plain; charset=utf-8'});
        response.end(getErrorMessage(error));
      }
    });
  });
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');

  return {
    url: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`,
    services,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
      services.database.closeAll();
    },
  };
}
