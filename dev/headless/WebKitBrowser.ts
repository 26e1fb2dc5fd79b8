import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';
import type {HeadlessWebView, WebViewBrowser, WebViewListeners} from './WebViewBrowser';

/** Debian's Python, which has the GObject bindings. */
const PYTHON_PATH = '/usr/bin/python3';
const HOST_SCRIPT_PATH = path.join(__dirname, 'webKitHost.py');

async function waitForExit(child: ChildProcess): Promise<void> {
  if (child.exitCode === null && child.signalCode === null) {
    await once(child, 'exit');
  }
}

/** WebKitGTK on a virtual display. It stands in for the WKWebView of iOS. */
export class WebKitBrowser implements WebViewBrowser {
  readonly isWebKit = true;
  private readonly webViews: HeadlessWebView[] = [];

  private constructor(private readonly xServer: ChildProcess, private readonly display: string) {}

  static async launch(): Promise<WebKitBrowser> {
    const xServer = spawn('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp'], {
      stdio: ['ignore', 'pipe', 'ignore'],
    });
    await once(xServer, 'spawn');
    process.once('exit', () => xServer.kill());
    const [displayNumber] = await once(createInterface(xServer.stdout), 'line');
    return new WebKitBrowser(xServer, `:${displayNumber}`);
  }

  async openWebView(url: string, {onOpen, onMessage}: WebViewListeners): Promise<HeadlessWebView> {
    const host = spawn(PYTHON_PATH, ['-B', HOST_SCRIPT_PATH, url], {
      env: {...process.env, DISPLAY: this.display, NO_AT_BRIDGE: '1'},
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    createInterface(host.stdout).on('line', line => onMessage(JSON.parse(line)));
    const webView: HeadlessWebView = {
      postMessage(message) {
        // A message to a page that has closed is lost, as on the phone.
        if (host.stdin.writable) {
          host.stdin.write(`${JSON.stringify(message)}\n`);
        }
      },
      async close() {
        host.stdin.end();
        await waitForExit(host);
      },
    };
    this.webViews.push(webView);
    onOpen(webView);
    await once(host, 'spawn');
    return webView;
  }

  async close(): Promise<void> {
    await Promise.all(this.webViews.map(webView => webView.close()));
    this.xServer.kill();
    await waitForExit(this.xServer);
  }
}
