import {isChromium} from './isChromium';

/**
 * Frees the whole buffer of `view` at once, where the WebView can (Chrome 114, iOS 17.4), and
 * leaves every view of it empty. A worker that streams a large file would otherwise hold hundreds
 * of megabytes until its next full garbage collection.
 *
 * WebKit counts a freed buffer that has survived one collection as live until a full one, and lets
 * garbage grow in proportion. Reuse a buffer that is held for long instead of replacing it.
 */
export function releaseBytes(view: ArrayBufferView): void {
  (view.buffer as {transfer?(length: number): unknown}).transfer?.(0);
}

/**
 * `releaseBytes` for a buffer that came from the browser: from a file, a stream or a message.
 * Chromium would keep such a buffer until a garbage collection, yet no longer count it toward one.
 */
export function releaseReceivedBytes(view: ArrayBufferView): void {
  if (!isChromium()) {
    releaseBytes(view);
  }
}
