/** Record A of "Standards for Digital Elevation Models", part 2 (USGS, 1998). */
import type {CrsDeclaration} from '../../../model/projections/crs';
import type {ByteSource} from '../../io/ByteSource';
import {readExactly} from '../common/binary';
import {decodeAscii} from '../common/encoding';
import {createDamagedError} from '../common/errors';
import {
  declareCustomCrs,
  formatUtmProjection,
  US_SURVEY_FOOT_METERS,
} from '../rasterCommon/customCrs';
import {hasSignature, readAscii} from '../rasterCommon/rasterDriver';

const RECORD_BYTES = 1024;
export const DOUBLE_BYTES = 24;
const INTEGER_BYTES = 6;
const RESOLUTION_BYTES = 12;
const DATUM_BYTES = 2;
const FIELDS = {
  pattern: 150,
  referenceSystem: 156,
  zone: 162,
  groundUnit: 528,
  elevationUnit: 534,
  /** South-west, north-west, north-east, south-east. */
  corners: 546,
  resolution: 816,
  profileCount: 858,
  horizontalDatum: 890,
};
/** The original header ends here and has no datum. */
const OLD_HEADER_BYTES = 864;
/** Header lengths of known producers. */
const HEADER_LENGTHS = [OLD_HEADER_BYTES, RECORD_BYTES, 893, 918];
const GEOGRAPHIC_SYSTEM = 0;
const UTM_SYSTEM = 1;
const FEET_UNIT = 1;
const NAD27_EPSG = 4267;
const DATUM_EPSG_CODES: Record<number, number | undefined> = {2: 4322, 3: 4326, 4: 4269};

export interface DemHeader {
  /** Coordinates are then arc-seconds. */
  isGeographic: boolean;
  hasFeetElevations: boolean;
  minY: number;
  maxY: number;
  cellWidth: number;
  cellHeight: number;
  elevationStep: number;
  profileCount: number;
  dataOffset: number;
  /** Profiles start at multiples of this; 1 when they are not padded. */
  recordBytes: number;
  crs: CrsDeclaration | null;
}

/** Reads a Fortran number, whose exponent may be marked with D. */
export function readFortranNumber(source: ByteSource, offset: number, length: number): number {
  return parseFloat(decodeAscii(readExactly(source, offset, length)).replace(/d/i, 'e'));
}

export function hasDemHeader(source: ByteSource): boolean {
  return /^ {5}[14]( {5}[0-3]| -9999)$/.test(readAscii(source, FIELDS.pattern, 2 * INTEGER_BYTES));
}

/** The first profile starts with its row and column numbers. */
function findDataOffset(source: ByteSource): number {
  const offset = HEADER_LENGTHS.find(length =>
    /^\s{0,8}1\s{1,8}[01]\s/.test(readAscii(source, length, 4 * INTEGER_BYTES)),
  );
  if (offset === undefined) {
    throw createDamagedError(source.name, 'no elevation profile follows the header');
  }
  return offset;
}

export function readDemHeader(source: ByteSource): DemHeader {
  const readInteger = (offset: number) => readFortranNumber(source, offset, INTEGER_BYTES);
  const [southWestY, northWestY, northEastY, southEastY] = [1, 3, 5, 7].map(index =>
    readFortranNumber(source, FIELDS.corners + index * DOUBLE_BYTES, DOUBLE_BYTES),
  );
  const [cellWidth, cellHeight, elevationStep] = [0, 1, 2].map(index =>
    readFortranNumber(source, FIELDS.resolution + index * RESOLUTION_BYTES, RESOLUTION_BYTES),
  );
  const dataOffset = findDataOffset(source);
  const datum =
    dataOffset === OLD_HEADER_BYTES
      ? 0
      : readFortranNumber(source, FIELDS.horizontalDatum, DATUM_BYTES);
  const system = readInteger(FIELDS.referenceSystem);
  const zone = readInteger(FIELDS.zone);
  const isGeographic = system === GEOGRAPHIC_SYSTEM;
  const crs = declareCustomCrs(
    DATUM_EPSG_CODES[datum] ?? NAD27_EPSG,
    isGeographic ? null : formatUtmProjection(Math.abs(zone), zone < 0),
    readInteger(FIELDS.groundUnit) === FEET_UNIT ? US_SURVEY_FOOT_METERS : 1,
  );
  const hasLineFeeds =
    hasSignature(source, '\n', RECORD_BYTES) && hasSignature(source, '\n', 2 * RECORD_BYTES + 1);
  const minY = Math.min(southWestY, southEastY);
  const maxY = Math.max(northWestY, northEastY);
  return {
    isGeographic,
    hasFeetElevations: readInteger(FIELDS.elevationUnit) === FEET_UNIT,
    // The corners of a projected quadrangle lie between the rows.
    minY: isGeographic ? minY : Math.floor(minY / cellHeight) * cellHeight,
    maxY: isGeographic ? maxY : Math.ceil(maxY / cellHeight) * cellHeight,
    cellWidth,
    cellHeight,
    elevationStep,
    profileCount: readInteger(FIELDS.profileCount),
    dataOffset,
    recordBytes: dataOffset === RECORD_BYTES && !hasLineFeeds ? RECORD_BYTES : 1,
    crs: isGeographic || system === UTM_SYSTEM ? crs : null,
  };
}
