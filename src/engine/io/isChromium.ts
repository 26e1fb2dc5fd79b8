/** True in Android's WebView; false in that of iOS, which is WebKit. */
export function isChromium(): boolean {
  return typeof navigator !== 'undefined' && /Chrome\//.test(navigator.userAgent);
}
