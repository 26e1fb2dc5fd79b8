const DIGIT_CODES = Array.from('0123456789abcdef', digit => digit.charCodeAt(0));
/** Twice this many arguments are within every runtime's limit for one call. */
const BYTES_PER_CALL = 4096;

export function encodeHex(bytes: Uint8Array): string {
  const pieces: string[] = [];
  for (let start = 0; start < bytes.length; start += BYTES_PER_CALL) {
    const byteCount = Math.min(BYTES_PER_CALL, bytes.length - start);
    const codes = new Array<number>(byteCount * 2);
    for (let index = 0; index < byteCount; index++) {
      codes[index * 2] = DIGIT_CODES[bytes[start + index] >> 4];
      codes[index * 2 + 1] = DIGIT_CODES[bytes[start + index] & 0xf];
    }
    pieces.push(String.fromCharCode(...codes));
  }
  return pieces.join('');
}

export function decodeHex(hex: string): Uint8Array {
  return Uint8Array.from({length: hex.length / 2}, (_, index) =>
    parseInt(hex.slice(index * 2, index * 2 + 2), 16),
  );
}
