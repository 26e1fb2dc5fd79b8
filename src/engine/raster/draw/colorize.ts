import {getRampColors} from '../../../model/raster/rasterStyle';
import type {RasterSize} from '../../../model/raster/geoTransform';
import type {RasterLayer, RasterStyle, ValueRange} from '../../../model/rasterLayer';
import {RGBA_BAND_COUNT, type RgbaImage} from '../codecs/platformImage';
import type {PaletteEntry, RasterReader, Samples} from '../RasterReader';
import {getStoredNoData} from '../samples';
import {ScratchBuffer} from '../ScratchBuffer';
import {getPixelWords} from '../warp/warpImage';

const RAMP_LENGTH = 1024;
const MAX_PALETTE_SPAN = 2 ** 20;

const scratchBuffer = new ScratchBuffer();

type ColorSource = Pick<
  RasterReader,
  'bandCount' | 'dataType' | 'colorModel' | 'hasAlpha' | 'palette' | 'noData'
>;

function packColor(red: number, green: number, blue: number, alpha: number): number {
  return red | (green << 8) | (blue << 16) | (alpha << 24);
}

function createRampTable(style: RasterStyle): Int32Array {
  const stops = getRampColors(style).map(color =>
    [1, 3, 5].map(start => parseInt(color.slice(start, start + 2), 16)),
  );
  return Int32Array.from({length: RAMP_LENGTH}, (_, index) => {
    const position = (index / (RAMP_LENGTH - 1)) * (stops.length - 1);
    const stop = Math.min(Math.floor(position), stops.length - 2);
    const [red, green, blue] = stops[stop].map((low, channel) =>
      Math.round(low + (stops[stop + 1][channel] - low) * (position - stop)),
    );
    return packColor(red, green, blue, 255);
  });
}

function getScale({min, max}: ValueRange, outputMax: number): number {
  return max > min ? outputMax / (max - min) : 0;
}

function paintRamp(
  samples: Samples,
  source: ColorSource,
  style: RasterStyle,
  words: Int32Array,
): void {
  const table = createRampTable(style);
  const noData = getStoredNoData(source);
  const {bandCount} = source;
  const {min} = style.range;
  const scale = getScale(style.range, RAMP_LENGTH - 1);
  for (let index = 0; index < words.length; index++) {
    const value = samples[index * bandCount];
    if (value !== noData && !Number.isNaN(value)) {
      words[index] = table[Math.min(RAMP_LENGTH - 1, Math.max(0, (value - min) * scale + 0.5)) | 0];
    }
  }
}

function paintPalette(
  samples: Samples,
  source: ColorSource,
  palette: PaletteEntry[],
  words: Int32Array,
): void {
  const first = palette.reduce((min, {value}) => Math.min(min, value), 0);
  const last = palette.reduce((max, {value}) => Math.max(max, value), 0);
  const colors = new Map(
    palette
      .filter(({value}) => value !== source.noData)
      .map(({value, color}) => [value, packColor(...color)]),
  );
  const table = Int32Array.from(
    {length: Math.min(last - first + 1, MAX_PALETTE_SPAN)},
    (_, index) => colors.get(index + first) ?? 0,
  );
  const {bandCount} = source;
  for (let index = 0; index < words.length; index++) {
    const value = samples[index * bandCount];
    words[index] = table[value - first] ?? colors.get(value) ?? 0;
  }
}

/** A pixel is no-data when all three of its bands are. */
function paintRgb(
  samples: Samples,
  source: ColorSource,
  stretch: ValueRange[],
  {pixels}: RgbaImage,
): void {
  const noData = getStoredNoData(source);
  const {bandCount} = source;
  const [redMin, greenMin, blueMin] = stretch.map(({min}) => min);
  const [redScale, greenScale, blueScale] = stretch.map(range => getScale(range, 255));
  for (let from = 0, to = 0; to < pixels.length; from += bandCount, to += 4) {
    const red = samples[from];
    const green = samples[from + 1];
    const blue = samples[from + 2];
    if (!Number.isNaN(red) && (red !== noData || green !== noData || blue !== noData)) {
      pixels[to] = (red - redMin) * redScale;
      pixels[to + 1] = (green - greenMin) * greenScale;
      pixels[to + 2] = (blue - blueMin) * blueScale;
      pixels[to + 3] = 255;
    }
  }
}

/** Reads each pixel but the last as one word, whose fourth byte is replaced. */
function paintTrueColor(samples: Samples, bandCount: number, words: Int32Array): void {
  const view = new DataView(samples.buffer, samples.byteOffset, samples.byteLength);
  const opaqueBlack = packColor(0, 0, 0, 255);
  const lastIndex = words.length - 1;
  for (let index = 0; index < lastIndex; index++) {
    words[index] = view.getInt32(index * bandCount, true) | opaqueBlack;
  }
  const [red, green, blue] = samples.subarray(lastIndex * bandCount);
  words[lastIndex] = packColor(red, green, blue, 255);
}

function applyAlpha(
  samples: Samples,
  {bandCount, dataType}: ColorSource,
  {pixels}: RgbaImage,
): void {
  const maxAlpha = dataType === 'UInt16' ? 65535 : dataType === 'Int16' ? 32767 : 255;
  for (let from = bandCount - 1, to = 3; to < pixels.length; from += bandCount, to += 4) {
    if (samples[from] !== maxAlpha) {
      pixels[to] *= samples[from] / maxAlpha;
    }
  }
}

/**
 * Converts a window of samples to colours. No-data becomes transparent. The next call overwrites
 * the result.
 */
export function colorizeSamples(
  samples: Samples,
  {width, height}: RasterSize,
  source: ColorSource,
  {style, description}: Pick<RasterLayer, 'style' | 'description'>,
): RgbaImage {
  const {buffer, length} = scratchBuffer.getBytes(width * height * RGBA_BAND_COUNT).fill(0);
  const image = {width, height, pixels: new Uint8ClampedArray(buffer, 0, length)};
  if (source.palette) {
    paintPalette(samples, source, source.palette, getPixelWords(image));
  } else if (source.colorModel === 'scalar') {
    paintRamp(samples, source, style, getPixelWords(image));
  } else if (source.dataType === 'Byte' && source.noData === null) {
    paintTrueColor(samples, source.bandCount, getPixelWords(image));
  } else {
    paintRgb(samples, source, description.stretch, image);
  }
  if (source.hasAlpha) {
    applyAlpha(samples, source, image);
  }
  return image;
}
