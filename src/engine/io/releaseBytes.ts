/**
 * Frees the whole buffer of `view` at once, where the WebView can (Chrome 114, iOS 17.4), and
 * leaves every view of it empty. A worker that streams a large file would otherwise hold hundreds
 * of megabytes until its next full garbage collection.
 */
export function releaseBytes(view: ArrayBufferView): void {
  (view.buffer as {transfer?(length: number): unknown}).transfer?.(0);
}
