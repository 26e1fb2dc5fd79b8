import {createMemorySource, type ByteSource} from '../../io/ByteSource';
import type {PaletteEntry, RasterLevel} from '../../raster/RasterReader';
import {createSamples, findDataType} from '../../raster/samples';
import type {RasterDataType} from '../../../model/rasterLayer';
import {createDataView, readExactly} from '../common/binary';
import {decodeText, UTF_8} from '../common/encoding';
import {createTruncatedError, createUnsupportedError} from '../common/errors';
import {getExtension} from '../common/siblings';
import {readGeoreferencing} from '../geotiff/georeferencing';
import {readTiffImages} from '../geotiff/tiffImages';
import {assertBlockSize, defineRasterDriver, hasSignature} from '../rasterCommon/rasterDriver';
import type {Georeferencing} from '../rasterCommon/rasterDriver';
import {listBoxes, type Box} from './boxes';
import {openCodestream, type Codestream} from './codestream';
import {decodeCodestream} from './decodeCodestream';
import {readGmlGeoreferencing} from './gmlGeoreferencing';

const EXTENSIONS = ['.jp2', '.j2k', '.jpx', '.jpf', '.j2c', '.jpc'];
const FILE_SIGNATURE = '\0\0\0\x0cjP  ';
const CODESTREAM_SIGNATURE = '\xff\x4f\xff\x51';
const GEOJP2_UUID = '\xb1\x4b\xf8\xbd\x08\x3d\x4b\x43\xa5\xae\x8c\xd7\xd5\xa6\xce\x03';
const MAX_BIT_COUNT = 16;
/** OpenJPEG holds every sample as a 32-bit integer. */
const DECODER_SAMPLE_BYTES = 4;
const PALETTE_BOX = {entryCount: 0, columnCount: 2, depths: 3};
const CHANNEL_BOX = {firstEntry: 2, entryBytes: 6, type: 2};
const OPACITY_CHANNEL_TYPES = [1, 2];

function readBox(source: ByteSource, {offset, length}: Box): Uint8Array {
  return readExactly(source, offset, length);
}

function readPalette(bytes: Uint8Array): PaletteEntry[] | null {
  const columnCount = bytes[PALETTE_BOX.columnCount];
  const entriesOffset = PALETTE_BOX.depths + columnCount;
  if (
    columnCount < 3 ||
    bytes.subarray(PALETTE_BOX.depths, entriesOffset).some(depth => depth !== 7)
  ) {
    return null;
  }
  return Array.from(
    {length: createDataView(bytes).getUint16(PALETTE_BOX.entryCount)},
    (_, value) => {
      const start = entriesOffset + value * columnCount;
      const [red, green, blue, alpha = 255] = bytes.subarray(start, start + columnCount);
      return {value, color: [red, green, blue, alpha]};
    },
  );
}

function isLastChannelOpacity(bytes: Uint8Array): boolean {
  const lastEntry = bytes.length - CHANNEL_BOX.entryBytes;
  return (
    lastEntry > CHANNEL_BOX.firstEntry &&
    OPACITY_CHANNEL_TYPES.includes(createDataView(bytes).getUint16(lastEntry + CHANNEL_BOX.type))
  );
}

async function readBoxGeoreferencing(
  source: ByteSource,
  boxes: Box[],
): Promise<Partial<Georeferencing>> {
  const tiffBox = boxes.find(
    ({type, offset}) => type === 'uuid' && hasSignature(source, GEOJP2_UUID, offset),
  );
  const tiff =
    tiffBox &&
    createMemorySource(source.name, readBox(source, tiffBox).subarray(GEOJP2_UUID.length));
  const fromTiff = tiff && (await readGeoreferencing((await readTiffImages(tiff))[0]));
  if (fromTiff?.geoTransform && fromTiff.crs) {
    return fromTiff;
  }
  const gmlText = boxes
    .filter(({type}) => type === 'xml ')
    .map(box => decodeText(readBox(source, box), UTF_8))
    .find(text => text.includes('RectifiedGrid'));
  const fromGml = gmlText ? readGmlGeoreferencing(gmlText, source.name) : null;
  return {
    geoTransform: fromTiff?.geoTransform ?? fromGml?.geoTransform,
    crs: fromTiff?.crs ?? fromGml?.crs,
  };
}

function createLevel(
  stream: Codestream,
  dataType: RasterDataType,
  reductionCount: number,
): RasterLevel {
  const factor = 2 ** reductionCount;
  const reduceLength = (length: number) => Math.ceil(length / factor);
  const blockWidth = reduceLength(stream.blockSize.width);
  return {
    width: reduceLength(stream.width),
    height: reduceLength(stream.height),
    blockWidth,
    blockHeight: reduceLength(stream.blockSize.height),
    // A reduced sample is centred on the first pixel that it replaces.
    alignment: {factor, columnOffset: 0.5 - 0.5 / factor, rowOffset: 0.5 - 0.5 / factor},
    async readBlock(column, row) {
      const block = stream.readBlock(column, row);
      const decoded = await decodeCodestream(stream, block, dataType, reductionCount);
      const decodedRowLength = reduceLength(block.size.width) * stream.componentCount;
      const rowLength = blockWidth * stream.componentCount;
      if (decodedRowLength === rowLength) {
        return decoded;
      }
      const samples = createSamples(dataType, rowLength * reduceLength(block.size.height));
      for (let from = 0, to = 0; from < decoded.length; from += decodedRowLength, to += rowLength) {
        samples.set(decoded.subarray(from, from + decodedRowLength), to);
      }
      return samples;
    },
  };
}

export const jpeg2000Driver = defineRasterDriver({
  format: 'JPEG 2000',
  identify: (name, files) =>
    EXTENSIONS.includes(getExtension(name)) &&
    [FILE_SIGNATURE, CODESTREAM_SIGNATURE].some(signature =>
      hasSignature(files.find(name), signature),
    ),
  async read(source) {
    const boxes = hasSignature(source, FILE_SIGNATURE)
      ? listBoxes(source)
      : [{type: 'jp2c', offset: 0, length: source.size}];
    const [streamBox, paletteBox, channelBox] = ['jp2c', 'pclr', 'cdef'].map(type =>
      boxes.find(box => box.type === type),
    );
    if (!streamBox) {
      throw createTruncatedError(source.name);
    }
    const stream = openCodestream(source, streamBox);
    const dataType = findDataType(stream.isSigned ? 'signed' : 'unsigned', stream.bitCount);
    if (!dataType || dataType === 'Int8' || stream.bitCount > MAX_BIT_COUNT) {
      throw createUnsupportedError(source.name, `${stream.bitCount}-bit JPEG 2000`);
    }
    assertBlockSize(source.name, stream.blockSize, stream.componentCount * DECODER_SAMPLE_BYTES);
    return {
      ...(await readBoxGeoreferencing(source, boxes)),
      bandCount: stream.componentCount,
      dataType,
      hasAlpha:
        channelBox &&
        stream.componentCount > 1 &&
        isLastChannelOpacity(readBox(source, channelBox)),
      palette: paletteBox && readPalette(readBox(source, paletteBox)),
      // The wavelet averages samples, which is meaningless for palette indexes.
      levels: Array.from(
        {length: paletteBox ? 1 : stream.decompositionCount + 1},
        (_, reductionCount) => createLevel(stream, dataType, reductionCount),
      ),
    };
  },
});
