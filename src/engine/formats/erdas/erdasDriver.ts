/** ERDAS IMAGINE (HFA): https://gdal.org/drivers/raster/hfa.html */
import type {ByteSource} from '../../io/ByteSource';
import type {PaletteEntry, RasterLevel, Samples} from '../../raster/RasterReader';
import {decodeSamples, interleaveBands} from '../../raster/samples';
import {readExactly} from '../common/binary';
import {createDamagedError, createUnsupportedError} from '../common/errors';
import {getExtension, openSiblings} from '../common/siblings';
import {defineRasterDriver, hasSignature} from '../rasterCommon/rasterDriver';
import {openHfaBand, type HfaBand} from './hfaBand';
import {readHfaGeoreferencing} from './hfaGeoreferencing';
import {findChild, readHfaTree, type HfaNode} from './hfaTree';

const FORMAT = 'Erdas IMG';
const SIGNATURE = 'EHFA_HEADER_TAG';
const MAX_PALETTE_LENGTH = 65536;
/** Where the values start in the object of a `BFUnique` bin function. */
const UNIQUE_VALUES_OFFSET = 24;

function readColumn(source: ByteSource, table: HfaNode | undefined, name: string): Samples | null {
  const column = findChild(table, name)?.readRecord();
  if (!column) {
    return null;
  }
  const length =
    Math.min(column.getNumber('numRows'), MAX_PALETTE_LENGTH) * Float64Array.BYTES_PER_ELEMENT;
  return decodeSamples(
    readExactly(source, column.getNumber('columnDataPtr'), length),
    'Float64',
    true,
  );
}

/** Returns the pixel value of each table row, or null when that is the row's index. */
function readRowValues(table: HfaNode | undefined): Samples | null {
  const binFunction = findChild(table, '#Bin_Function840#')?.readRecord().getRecord('binFunction');
  return binFunction?.getRecord('type').getText('string') === 'BFUnique'
    ? decodeSamples(
        binFunction.getBytes('MIFObject').subarray(UNIQUE_VALUES_OFFSET),
        'Float64',
        true,
      )
    : null;
}

function readPalette(source: ByteSource, band: HfaNode): PaletteEntry[] | null {
  const table = findChild(band, 'Descriptor_Table');
  const [reds, greens, blues, opacities] = ['Red', 'Green', 'Blue', 'Opacity'].map(name =>
    readColumn(source, table, name),
  );
  if (!reds || !greens || !blues) {
    return null;
  }
  const values = readRowValues(table);
  const toByte = (fraction: number) => Math.min(255, Math.floor(fraction * 256));
  return Array.from(reds, (red, row) => ({
    value: values?.[row] ?? row,
    color: [toByte(red), toByte(greens[row]), toByte(blues[row]), toByte(opacities?.[row] ?? 1)],
  }));
}

function haveSameLayout(bands: HfaBand[]): boolean {
  const layouts = bands.map(band =>
    [band.width, band.height, band.blockWidth, band.blockHeight, band.dataType].join(),
  );
  return new Set(layouts).size === 1;
}

function combineBands(bands: HfaBand[]): RasterLevel {
  const [{dataType, ...level}] = bands;
  return {
    ...level,
    readBlock: async (column, row) =>
      interleaveBands(await Promise.all(bands.map(band => band.readBlock(column, row))), dataType),
  };
}

export const erdasDriver = defineRasterDriver({
  format: FORMAT,
  identify: (name, files) =>
    getExtension(name) === '.img' && hasSignature(files.find(name), SIGNATURE),
  read(source, name, files) {
    const nodes = readHfaTree(source).filter(({type}) => type === 'Eimg_Layer');
    if (nodes.length === 0) {
      throw createDamagedError(source.name, 'the file has no bands');
    }
    const noData =
      findChild(nodes[0], 'Eimg_NonInitializedValue')?.readRecord().getNumber('valueBD') ?? null;
    const openBand = (node: HfaNode) =>
      openHfaBand(
        source,
        node,
        noData,
        () => openSiblings(name, files, FORMAT, ['.img', '.ige'])[1],
      );
    const bands = nodes.map(openBand);
    if (!haveSameLayout(bands)) {
      throw createUnsupportedError(source.name, 'IMG with dissimilar bands');
    }
    const overviews = nodes[0].children
      .filter(child => child.type === 'Eimg_Layer_SubSample' && findChild(child, 'RasterDMS'))
      .map(overview => nodes.flatMap(node => findChild(node, overview.name) ?? []).map(openBand))
      .filter(
        level =>
          level.length === bands.length &&
          haveSameLayout(level) &&
          level[0].dataType === bands[0].dataType,
      )
      .map(combineBands)
      .sort((first, second) => second.width - first.width);
    return {
      ...readHfaGeoreferencing(nodes[0]),
      bandCount: bands.length,
      dataType: bands[0].dataType,
      palette: bands.length === 1 ? readPalette(source, nodes[0]) : null,
      noData,
      levels: [combineBands(bands), ...overviews],
    };
  },
});
