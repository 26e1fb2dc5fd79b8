const HEX_BY_BYTE = Array.from({length: 256}, (_, byte) => byte.toString(16).padStart(2, '0'));

export function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, byte => HEX_BY_BYTE[byte]).join('');
}

export function decodeHex(hex: string): Uint8Array {
  return Uint8Array.from({length: hex.length / 2}, (_, index) =>
    parseInt(hex.slice(index * 2, index * 2 + 2), 16),
  );
}
