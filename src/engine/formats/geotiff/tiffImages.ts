import {GeoTIFF, globals, registerTag, type GeoTIFFImage} from 'geotiff';

import type {ByteSource} from '../../io/ByteSource';
import {createTruncatedError} from '../common/errors';

/** Bounds the search for overviews, and ends a directory chain that loops. */
const MAX_IMAGE_COUNT = 64;
/** geotiff reads up to this far past a directory, so shorter requests may pass the end. */
const MAX_SPECULATIVE_READ_BYTES = 4096;

// geotiff 3.0 reads lazily loaded arrays as little-endian whatever the file's byte order is.
for (const name of [
  'StripOffsets',
  'StripByteCounts',
  'TileOffsets',
  'TileByteCounts',
  'ColorMap',
] as const) {
  const {tag, type} = globals.tagDictionary[name];
  registerTag(tag, name, type, true, true);
}

function readSlice(source: ByteSource, {offset, length}: {offset: number; length: number}) {
  if (offset >= source.size || offset + length > source.size + MAX_SPECULATIVE_READ_BYTES) {
    throw createTruncatedError(source.name);
  }
  return new Uint8Array(source.readRange(offset, length)).buffer;
}

/** Parses the image file directories of a TIFF. */
export async function readTiffImages(source: ByteSource): Promise<GeoTIFFImage[]> {
  const tiff = await GeoTIFF.fromSource({
    fileSize: source.size,
    fetch: async slices => slices.map(slice => readSlice(source, slice)),
    fetchSlice: async slice => ({...slice, data: readSlice(source, slice)}),
    close: async () => undefined,
  });
  const images: GeoTIFFImage[] = [];
  do {
    images.push(await tiff.getImage(images.length));
  } while (
    images[images.length - 1].fileDirectory.nextIFDByteOffset !== 0 &&
    images.length < MAX_IMAGE_COUNT
  );
  return images;
}

/** Returns the values of a numeric tag, or none when the tag is absent. */
export async function loadNumbers(
  image: GeoTIFFImage,
  tagName: keyof typeof globals.tagDictionary,
): Promise<number[]> {
  const value: unknown = await image.fileDirectory.loadValue(tagName);
  return typeof value === 'number'
    ? [value]
    : Array.from((value ?? []) as ArrayLike<number>, Number);
}
