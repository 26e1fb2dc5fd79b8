import type {WebViewHandle} from '../../src/services/views';

export interface HeadlessWebView extends WebViewHandle {
  /** Absent where the browser has no such command. */
  collectGarbage?(): Promise<void>;
  close(): Promise<void>;
}

export interface WebViewListeners {
  /** Runs before the page loads. */
  onOpen(webView: HeadlessWebView): void;
  onMessage(message: string): void;
}

/** A web engine that loads file URLs with the file access and the string bridge of the phone. */
export interface WebViewBrowser {
  readonly isWebKit?: boolean;
  openWebView(url: string, listeners: WebViewListeners): Promise<HeadlessWebView>;
  close(): Promise<void>;
}
