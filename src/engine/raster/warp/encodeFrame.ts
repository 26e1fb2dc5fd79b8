import {EMPTY_DISPLAY_LIST, type DisplayList} from '../../../model/displayList';
import {createDataView} from '../../formats/common/binary';
import {encodeBase64} from '../../io/encodeBase64';
import {createCanvasContext, type RgbaImage} from '../codecs/platformImage';
import type {PixelWindow} from '../readWindow';
import {concatenateBytes} from '../samples';
import {getPixelWords} from './warpImage';

const JPEG_QUALITY = 0.92;
const JPEG_MARKER_BYTES = 2;
const JPEG_PROFILE_MARKER = 0xffe2;
const JPEG_SCAN_MARKER = 0xffda;
const PNG_SIGNATURE_BYTES = 8;
/** Length, type and checksum. */
const PNG_CHUNK_OVERHEAD_BYTES = 12;
const PNG_IMAGE_CHUNKS = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];

function isOpaque(words: Int32Array, start: number, end: number): boolean {
  let commonBits = -1;
  for (let index = start; index < end; index++) {
    commonBits &= words[index];
  }
  return commonBits >>> 24 === 0xff;
}

/** Returns the smallest window that holds every visible pixel, and whether all of it is opaque. */
function findVisibleWindow(image: RgbaImage): (PixelWindow & {isOpaque: boolean}) | null {
  const words = getPixelWords(image);
  let [left, top, right, bottom] = [image.width, image.height, 0, 0];
  let opaqueCount = 0;
  for (let row = 0; row < image.height; row++) {
    const rowStart = row * image.width;
    let start = rowStart;
    let end = rowStart + image.width;
    while (start < end && words[start] >>> 24 === 0) {
      start++;
    }
    while (start < end && words[end - 1] >>> 24 === 0) {
      end--;
    }
    if (start < end) {
      left = Math.min(left, start - rowStart);
      top = Math.min(top, row);
      right = Math.max(right, end - rowStart);
      bottom = row + 1;
      opaqueCount += isOpaque(words, start, end) ? end - start : 0;
    }
  }
  const [width, height] = [right - left, bottom - top];
  return width > 0 ? {left, top, width, height, isOpaque: opaqueCount === width * height} : null;
}

function listUntaggedJpegParts(bytes: Uint8Array): Uint8Array[] {
  const view = createDataView(bytes);
  for (let offset = JPEG_MARKER_BYTES; view.getUint16(offset) !== JPEG_SCAN_MARKER; ) {
    const end = offset + JPEG_MARKER_BYTES + view.getUint16(offset + JPEG_MARKER_BYTES);
    if (view.getUint16(offset) === JPEG_PROFILE_MARKER) {
      return [bytes.subarray(0, offset), bytes.subarray(end)];
    }
    offset = end;
  }
  return [bytes];
}

function listUntaggedPngParts(bytes: Uint8Array): Uint8Array[] {
  const parts = [bytes.subarray(0, PNG_SIGNATURE_BYTES)];
  for (let offset = PNG_SIGNATURE_BYTES; offset < bytes.length; ) {
    const end = offset + createDataView(bytes).getUint32(offset) + PNG_CHUNK_OVERHEAD_BYTES;
    if (PNG_IMAGE_CHUNKS.includes(String.fromCharCode(...bytes.subarray(offset + 4, offset + 8)))) {
      parts.push(bytes.subarray(offset, end));
    }
    offset = end;
  }
  return parts;
}

interface FrameOptions {
  /** The position of the image in the viewport, in output pixels. */
  window: PixelWindow;
  pixelRatio: number;
  /** True for continuous tones, which are sent as JPEG when they have no transparency. */
  allowsLossy: boolean;
}

/** Encodes the visible part of a warped image. Colour tags are removed: they slow Skia down. */
export async function encodeFrame(
  image: RgbaImage,
  {window, pixelRatio, allowsLossy}: FrameOptions,
): Promise<DisplayList> {
  const visible = findVisibleWindow(image);
  if (!visible) {
    return EMPTY_DISPLAY_LIST;
  }
  const context = createCanvasContext(visible);
  context.putImageData(
    new ImageData(image.pixels, image.width, image.height),
    -visible.left,
    -visible.top,
  );
  const isJpeg = allowsLossy && visible.isOpaque;
  const mimeType = isJpeg ? 'image/jpeg' : 'image/png';
  const tagged = new Uint8Array(
    await (
      await context.canvas.convertToBlob({type: mimeType, quality: JPEG_QUALITY})
    ).arrayBuffer(),
  );
  const parts = isJpeg ? listUntaggedJpegParts(tagged) : listUntaggedPngParts(tagged);
  return {
    items: [
      {
        type: 'image',
        mimeType,
        base64: encodeBase64(concatenateBytes(parts)),
        x: (window.left + visible.left) / pixelRatio,
        y: (window.top + visible.top) / pixelRatio,
        width: visible.width / pixelRatio,
        height: visible.height / pixelRatio,
      },
    ],
  };
}
