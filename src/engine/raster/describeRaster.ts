import {getRasterBounds} from '../../model/raster/geoTransform';
import type {RasterClass, RasterDescription, ValueRange} from '../../model/rasterLayer';
import type {RasterLevel, RasterReader} from './RasterReader';
import {getStoredNoData} from './samples';

/** A level of up to this many pixels is read completely, so its range is exact. */
const MAX_DECODED_PIXEL_COUNT = 4_000_000;
const MAX_PERCENTILE_SAMPLE_COUNT = 100_000;
/** Share of the values that an image's stretch saturates at each end. */
const STRETCH_CUT = 0.02;
const MAX_LEGEND_CLASS_COUNT = 64;
/** Multiples of the golden ratio spread evenly without falling into one block column. */
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;
const BYTE_RANGE: ValueRange = {min: 0, max: 255};
/** Images of up to four bits, and masks, would be black in `BYTE_RANGE`. */
const MAX_SUB_BYTE_VALUE = 15;

interface BandSummary extends ValueRange {
  sampledValues: number[];
  distinctValues: Set<number>;
}

function listSampledBlocks(level: RasterLevel): [number, number][] {
  const columnCount = Math.ceil(level.width / level.blockWidth);
  const blockCount = columnCount * Math.ceil(level.height / level.blockHeight);
  const share = Math.min(1, MAX_DECODED_PIXEL_COUNT / (level.width * level.height));
  const sampleCount = Math.ceil(blockCount * share);
  return Array.from({length: sampleCount}, (_, sampleIndex) => {
    const jitter = (0.5 + sampleIndex * GOLDEN_RATIO) % 1;
    const index = Math.floor(((sampleIndex + jitter) * blockCount) / sampleCount);
    return [index % columnCount, Math.floor(index / columnCount)];
  });
}

async function summarizeBands(reader: RasterReader, bandCount: number): Promise<BandSummary[]> {
  const level =
    reader.levels.find(({width, height}) => width * height <= MAX_DECODED_PIXEL_COUNT) ??
    reader.levels[reader.levels.length - 1];
  const blocks = listSampledBlocks(level);
  const pixelCount = blocks.length * level.blockWidth * level.blockHeight;
  const sampleStep = Math.ceil(pixelCount / MAX_PERCENTILE_SAMPLE_COUNT);
  const noData = getStoredNoData(reader);
  const countsClasses = reader.colorModel === 'palette';
  const summaries: BandSummary[] = Array.from({length: bandCount}, () => ({
    min: Infinity,
    max: -Infinity,
    sampledValues: [],
    distinctValues: new Set(),
  }));
  for (const [blockColumn, blockRow] of blocks) {
    const samples = await level.readBlock(blockColumn, blockRow);
    const width = Math.min(level.blockWidth, level.width - blockColumn * level.blockWidth);
    const height = Math.min(level.blockHeight, level.height - blockRow * level.blockHeight);
    summaries.forEach((summary, band) => {
      let valueCount = 0;
      let previousValue = NaN;
      for (let row = 0; row < height; row++) {
        for (let column = 0; column < width; column++) {
          const value = samples[(row * level.blockWidth + column) * reader.bandCount + band];
          if (value === noData || !Number.isFinite(value)) {
            continue;
          }
          summary.min = Math.min(summary.min, value);
          summary.max = Math.max(summary.max, value);
          if (valueCount++ % sampleStep === 0) {
            summary.sampledValues.push(value);
          }
          if (countsClasses && value !== previousValue) {
            summary.distinctValues.add(value);
            previousValue = value;
          }
        }
      }
    });
  }
  return summaries;
}

function getValueRange({min, max}: ValueRange): ValueRange {
  return min <= max ? {min, max} : {min: 0, max: 0};
}

function getStretch(reader: RasterReader, summary: BandSummary): ValueRange {
  if (reader.kind === 'grid') {
    return getValueRange(summary);
  }
  if (reader.dataType === 'Byte') {
    return summary.max <= MAX_SUB_BYTE_VALUE ? getValueRange(summary) : BYTE_RANGE;
  }
  const values = Float64Array.from(summary.sampledValues).sort();
  const cutCount = Math.floor(values.length * STRETCH_CUT);
  const range = {min: values[cutCount], max: values[values.length - 1 - cutCount]};
  return range.min < range.max ? range : getValueRange(summary);
}

function listClasses(reader: RasterReader, {distinctValues}: BandSummary): RasterClass[] {
  const entries = (reader.palette ?? []).filter(
    ({value, color, label}) => color[3] > 0 && (label !== undefined || distinctValues.has(value)),
  );
  if (entries.length > MAX_LEGEND_CLASS_COUNT) {
    return [];
  }
  return entries.map(({value, color: [red, green, blue], label}) => ({
    value,
    color: `#${((red << 16) | (green << 8) | blue).toString(16).padStart(6, '0')}`,
    label: label ?? null,
  }));
}

async function summarizeColorBands(reader: RasterReader): Promise<BandSummary[]> {
  if (reader.colorModel !== 'rgb') {
    return summarizeBands(reader, 1);
  }
  if (reader.dataType !== 'Byte') {
    return summarizeBands(reader, 3);
  }
  // True colour needs no statistics. One block is decoded so that an unreadable file is refused.
  await reader.levels[reader.levels.length - 1].readBlock(0, 0);
  return Array(3).fill({...BYTE_RANGE, sampledValues: [], distinctValues: new Set()});
}

/** Describes a raster from its header and a bounded sample of its blocks. */
export async function describeRaster(reader: RasterReader): Promise<RasterDescription> {
  const {kind, width, height, bandCount, dataType, colorModel, geoTransform, noData} = reader;
  const summaries = await summarizeColorBands(reader);
  return {
    kind,
    width,
    height,
    bandCount,
    dataType,
    colorModel,
    noData: Number.isFinite(noData) ? noData : null,
    geoTransform,
    bounds: geoTransform && getRasterBounds(geoTransform, reader),
    valueRange: getValueRange(summaries[0]),
    stretch: summaries.map(summary => getStretch(reader, summary)),
    classes: listClasses(reader, summaries[0]),
    overviewCount: reader.levels.length - 1,
  };
}
