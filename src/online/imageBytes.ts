const PNG_END_CHUNK = 'IEND';
const JPEG_END_MARKER = '\xff\xd9';
const GIF_TRAILER = ';';
const RIFF_HEADER_BYTES = 8;
/** Some encoders pad an image after its end marker. */
const TAIL_BYTES = 64;

function toText(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

/** Decoders accept half an image, so its end is checked before it is cached. */
export function inspectImageBytes(bytes: Uint8Array): 'complete' | 'cutOff' | 'notImage' {
  const head = toText(bytes.subarray(0, 12));
  const tail = toText(bytes.subarray(Math.max(0, bytes.length - TAIL_BYTES)));
  const toResult = (isComplete: boolean) => (isComplete ? 'complete' : 'cutOff');
  if (head.startsWith('\x89PNG')) {
    return toResult(tail.includes(PNG_END_CHUNK));
  }
  if (head.startsWith('\xff\xd8')) {
    return toResult(tail.includes(JPEG_END_MARKER));
  }
  if (head.startsWith('GIF8')) {
    return toResult(tail.endsWith(GIF_TRAILER));
  }
  if (head.startsWith('RIFF') && head.endsWith('WEBP')) {
    const size = new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true);
    return toResult(bytes.length >= size + RIFF_HEADER_BYTES);
  }
  return 'notImage';
}
