import {fromByteArray} from 'base64-js';

/** Uses `Uint8Array.toBase64` where the WebView has it (Chrome 140, iOS 18.2): it is far faster. */
export function encodeBase64(bytes: Uint8Array & {toBase64?(): string}): string {
  return bytes.toBase64?.() ?? fromByteArray(bytes);
}
