import type {GeoTIFFImage} from 'geotiff';

import {reuseRangeBuffer, type ByteSource} from '../../io/ByteSource';
import {reverseBits} from '../../raster/codecs/huffmanTable';
import {runCodecTask} from '../../raster/pool/codecPool';
import {halveBlock} from '../../raster/pyramid/halveRows';
import type {AveragingRules, BlockSampling, RasterLevel, Samples} from '../../raster/RasterReader';
import {createSamples, interleaveBands} from '../../raster/samples';
import {ScratchBuffer} from '../../raster/ScratchBuffer';
import {subsampleBlock} from '../../raster/subsampleBlock';
import {readExactly} from '../common/binary';
import {createDamagedError, createTruncatedError} from '../common/errors';
import {assertRasterSize} from '../rasterCommon/rasterDriver';
import {chooseBlockCodec} from './blockCodec';
import {decodeStoredBlock} from './blockSamples';
import {loadNumbers} from './tiffImages';
import {COMPRESSION, getRowBytes, PHOTOMETRIC, type TiffLayout} from './tiffLayout';

/** An uncompressed image in a single strip is read this many rows at a time. */
const SPLIT_STRIP_HEIGHT = 16;

const scratchBuffer = new ScratchBuffer();

interface BlockTable {
  blockHeight: number;
  /** By band when the planes are separate, then by row, then by column. */
  offsets: number[];
  byteCounts: number[];
}

async function readBlockTable(image: GeoTIFFImage, layout: TiffLayout): Promise<BlockTable> {
  const offsets = await loadNumbers(image, image.isTiled ? 'TileOffsets' : 'StripOffsets');
  const byteCounts = await loadNumbers(image, image.isTiled ? 'TileByteCounts' : 'StripByteCounts');
  return {
    blockHeight: image.getTileHeight(),
    offsets,
    byteCounts:
      layout.compression === COMPRESSION.none && byteCounts.length === 0
        ? offsets.map(() => getRowBytes(layout) * image.getTileHeight())
        : byteCounts,
  };
}

function splitSingleStrips(
  source: ByteSource,
  {offsets, blockHeight: height}: BlockTable,
  rowBytes: number,
): BlockTable {
  if (height * rowBytes > source.size) {
    throw createTruncatedError(source.name);
  }
  const firstRows = Array.from(
    {length: Math.ceil(height / SPLIT_STRIP_HEIGHT)},
    (_, index) => index * SPLIT_STRIP_HEIGHT,
  );
  return {
    blockHeight: SPLIT_STRIP_HEIGHT,
    offsets: offsets.flatMap(offset => firstRows.map(row => offset + row * rowBytes)),
    byteCounts: offsets.flatMap(() =>
      firstRows.map(row => Math.min(SPLIT_STRIP_HEIGHT, height - row) * rowBytes),
    ),
  };
}

function convertCmykToRgba(samples: Samples): Samples {
  return samples.map((ink, index) =>
    index % 4 === 3 ? 255 : ((255 - ink) * (255 - samples[index | 3])) / 255,
  );
}

export async function createTiffLevel(
  source: ByteSource,
  image: GeoTIFFImage,
  layout: TiffLayout,
  noData: number | null,
): Promise<RasterLevel> {
  const {blockWidth, bandsPerBlock, dataType} = layout;
  const width = image.getWidth();
  const height = image.getHeight();
  assertRasterSize(source.name, {width, height}, layout.bandCount);
  const storedTable = await readBlockTable(image, layout);
  const isSplittable =
    layout.compression === COMPRESSION.none &&
    !image.isTiled &&
    storedTable.blockHeight === height &&
    storedTable.byteCounts.every(Boolean);
  const {blockHeight, offsets, byteCounts} = isSplittable
    ? splitSingleStrips(source, storedTable, getRowBytes(layout))
    : storedTable;
  const columnCount = Math.ceil(width / blockWidth);
  const blocksPerPlane = columnCount * Math.ceil(height / blockHeight);
  const planeCount = layout.bandCount / bandsPerBlock;
  if (!(Math.min(offsets.length, byteCounts.length) >= blocksPerPlane * planeCount)) {
    throw createDamagedError(
      source.name,
      `${offsets.length} blocks cannot hold ${width} x ${height} pixels`,
    );
  }
  if (offsets.some((offset, index) => offset + byteCounts[index] > source.size)) {
    throw createTruncatedError(source.name);
  }
  const codec = await chooseBlockCodec(image, layout);

  const scanSource = reuseRangeBuffer(source);

  function countRows(row: number): number {
    return image.isTiled ? blockHeight : Math.min(blockHeight, height - row * blockHeight);
  }

  function readStoredBytes(index: number, from = source): Uint8Array {
    const stored = readExactly(from, offsets[index], byteCounts[index]);
    return layout.hasReversedBits ? stored.map(byte => reverseBits(byte, 8)) : stored;
  }

  /** Reads an uncompressed block without garbage. The next call overwrites the result. */
  function readTemporaryBlock(index: number, rowCount: number): Samples {
    const stored = readStoredBytes(index, scanSource);
    const bytes = scratchBuffer.getBytes(stored.length);
    bytes.set(stored);
    return decodeStoredBlock(bytes, layout, rowCount);
  }

  async function readPlane(
    index: number,
    rowCount: number,
    sampling?: BlockSampling,
  ): Promise<Samples> {
    if (byteCounts[index] === 0) {
      const pixelCount = sampling
        ? sampling.columns.length * sampling.rows.length
        : blockWidth * rowCount;
      return createSamples(dataType, pixelCount * bandsPerBlock).fill(noData ?? 0);
    }
    if (!codec) {
      const sampleLayout = {bandCount: bandsPerBlock, dataType};
      return sampling
        ? subsampleBlock(readTemporaryBlock(index, rowCount), blockWidth, sampleLayout, sampling)
        : decodeStoredBlock(readStoredBytes(index), layout, rowCount);
    }
    const bytes = readStoredBytes(index);
    return sampling
      ? runCodecTask('subsampleTiffBlock', bytes, {codec, layout, rowCount, sampling})
      : runCodecTask('decodeTiffBlock', bytes, {codec, layout, rowCount});
  }

  async function readBlock(
    column: number,
    row: number,
    sampling?: BlockSampling,
  ): Promise<Samples> {
    const planes = Array.from({length: planeCount}, (_, plane) =>
      readPlane(plane * blocksPerPlane + row * columnCount + column, countRows(row), sampling),
    );
    const samples = interleaveBands(await Promise.all(planes), dataType);
    return layout.photometric === PHOTOMETRIC.cmyk ? convertCmykToRgba(samples) : samples;
  }

  async function readHalvedBlock(
    column: number,
    row: number,
    rules: AveragingRules,
  ): Promise<Samples> {
    const index = row * columnCount + column;
    const size = {
      width: Math.min(blockWidth, width - column * blockWidth),
      height: Math.min(blockHeight, height - row * blockHeight),
    };
    if (byteCounts[index] === 0) {
      return halveBlock(await readBlock(column, row), blockWidth, size, rules);
    }
    if (!codec) {
      return halveBlock(readTemporaryBlock(index, countRows(row)), blockWidth, size, rules);
    }
    const options = {codec, layout, rowCount: countRows(row), size, rules};
    return runCodecTask('halveTiffBlock', readStoredBytes(index), options);
  }

  const isHalvable =
    blockWidth % 2 === 0 &&
    blockHeight % 2 === 0 &&
    planeCount === 1 &&
    layout.photometric !== PHOTOMETRIC.cmyk;
  return {
    width,
    height,
    blockWidth,
    blockHeight,
    readBlock,
    readSubsampledBlock: readBlock,
    readHalvedBlock: isHalvable ? readHalvedBlock : undefined,
  };
}
