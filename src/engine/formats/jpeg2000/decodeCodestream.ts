import createOpenJpeg, {type OpenJpeg} from '@cornerstonejs/codec-openjpeg/decodewasmjs';

import type {RasterSize} from '../../../model/raster/geoTransform';
import type {RasterDataType} from '../../../model/rasterLayer';
import {readAllBytes} from '../../io/ByteSource';
import {getRasterAssets, OPENJPEG_ASSET_NAME} from '../../raster/rasterAssets';
import type {Samples} from '../../raster/RasterReader';
import {concatenateBytes, decodeSamples, interleaveBands} from '../../raster/samples';
import {createBox, encodeUint32} from './boxes';
import type {Codestream} from './codestream';

const ALL_LAYERS = 0;
const WAVELET_COMPRESSION = 7;
const GRAYSCALE_COLOR_SPACE = 17;

let openJpeg: Promise<OpenJpeg> | null = null;
let lastErrorLine = '';

function recordErrorLine(line: string): void {
  lastErrorLine = line.startsWith('[ERROR]') ? line : lastErrorLine;
}

async function decodeBytes(bytes: Uint8Array, reductionCount: number): Promise<Uint8Array> {
  openJpeg ??= createOpenJpeg({
    wasmBinary: readAllBytes(getRasterAssets().openAsset(OPENJPEG_ASSET_NAME)),
    print: recordErrorLine,
  });
  const decoder = new (await openJpeg).J2KDecoder();
  try {
    lastErrorLine = '';
    decoder.getEncodedBuffer(bytes.length).set(bytes);
    decoder.decodeSubResolution(reductionCount, ALL_LAYERS);
    const decoded = decoder.getDecodedBuffer().slice();
    if (decoded.length === 0) {
      throw new Error('empty output');
    }
    decoder.delete();
    return decoded;
  } catch (error) {
    // The codec throws the address of a C++ exception, and its memory may be exhausted.
    openJpeg = null;
    throw new Error(`OpenJPEG failed: ${lastErrorLine || error}`);
  }
}

/** Wraps a codestream in a JP2 file whose channel mapping exposes only one component. */
function selectComponent(
  bytes: Uint8Array,
  size: RasterSize,
  stream: Codestream,
  component: number,
): Uint8Array {
  const depth = (stream.bitCount - 1) | (stream.isSigned ? 0x80 : 0);
  const brand = new TextEncoder().encode('jp2 ');
  const encodeUint16 = (value: number) => encodeUint32(value).slice(2);
  return concatenateBytes([
    createBox('jP  ', [0x0d, 0x0a, 0x87, 0x0a]),
    createBox('ftyp', brand, encodeUint32(0), brand),
    createBox(
      'jp2h',
      createBox(
        'ihdr',
        encodeUint32(size.height),
        encodeUint32(size.width),
        encodeUint16(stream.componentCount),
        [depth, WAVELET_COMPRESSION, 0, 0],
      ),
      createBox('colr', [1, 0, 0], encodeUint32(GRAYSCALE_COLOR_SPACE)),
      // A mapping requires a palette: one unused entry of one column.
      createBox(
        'pclr',
        encodeUint16(1),
        [1, depth],
        new Uint8Array(Math.ceil(stream.bitCount / 8)),
      ),
      createBox('cmap', encodeUint16(component), [0, 0]),
    ),
    createBox('jp2c', bytes),
  ]);
}

/** Decodes a block at 1 / 2^`reductionCount` of its size. Returns interleaved samples. */
export async function decodeCodestream(
  stream: Codestream,
  {bytes, size}: ReturnType<Codestream['readBlock']>,
  dataType: RasterDataType,
  reductionCount: number,
): Promise<Samples> {
  // The codec returns one or three components; other counts are read one component at a time.
  if (stream.componentCount === 1 || stream.componentCount === 3) {
    return decodeSamples(await decodeBytes(bytes, reductionCount), dataType, true);
  }
  const bands: Samples[] = [];
  for (let component = 0; component < stream.componentCount; component++) {
    const file = selectComponent(bytes, size, stream, component);
    bands.push(decodeSamples(await decodeBytes(file, reductionCount), dataType, true));
  }
  return interleaveBands(bands, dataType);
}
