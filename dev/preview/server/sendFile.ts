import {createReadStream, readFileSync, statSync} from 'node:fs';
import type {ServerResponse} from 'node:http';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.json': 'application/json',
  '.mjs': 'text/javascript; charset=utf-8',
  '.pdf': 'application/pdf',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
  '.wasm': 'application/wasm',
};

const WEB_VIEW_SCRIPT = `<script>
  window.ReactNativeWebView = {
    postMessage: message => parent.postMessage({webViewMessage: String(message)}, location.origin),
  };
  window.addEventListener('message', event => {
    event.stopImmediatePropagation();
    if (event.source === parent && event.origin === location.origin) {
      document.dispatchEvent(new MessageEvent('message', {data: event.data}));
    }
  });
</script>`.replace(/\n\s*/g, ' ');
const ENGINE_PAGE_NAME = 'index.html';
const DOCTYPE_PATTERN = /^(\s*<!doctype[^>]*>)?/i;
const POLICY_TAG_PATTERN = /<meta[^>]+Content-Security-Policy[^>]*>/i;

export function sendText(response: ServerResponse, extension: string, text: string): void {
  response.writeHead(200, {'Content-Type': CONTENT_TYPES[extension]}).end(text);
}

export async function sendFile(response: ServerResponse, filePath: string): Promise<void> {
  const stats = statSync(filePath, {throwIfNoEntry: false});
  if (!stats?.isFile()) {
    response.writeHead(404).end();
    return;
  }
  response.writeHead(200, {
    'Content-Type': CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
    'Content-Length': stats.size,
  });
  await pipeline(createReadStream(filePath), response);
}

/**
 * Sends a page as a WebView would present it: with `window.ReactNativeWebView`, and with
 * `dataUrl` taking the place of `file:` in its Content Security Policy.
 */
export function sendWebViewPage(response: ServerResponse, filePath: string, dataUrl: string): void {
  const html = readFileSync(filePath, 'utf8')
    .replace(POLICY_TAG_PATTERN, tag => tag.replaceAll('file:', dataUrl))
    .replace(DOCTYPE_PATTERN, doctype => doctype + WEB_VIEW_SCRIPT);
  if (path.basename(filePath) === ENGINE_PAGE_NAME) {
    // As on a phone, the engine gets its own process, and shares no thread or heap with the app.
    response.setHeader('Document-Isolation-Policy', 'isolate-and-credentialless');
  }
  sendText(response, '.html', html);
}
