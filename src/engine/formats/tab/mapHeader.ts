import type {ByteSource} from '../../io/ByteSource';
import {createDataView, readExactly} from '../common/binary';
import {createDamagedError} from '../common/errors';
import {CUSTOM_DATUM, getParameterCount, PROJECTION, UNIT_NAMES} from '../mapinfo/coordSysNumbers';
import {MAP_HEADER, MAP_MAGIC, MAX_INTEGER_COORDINATE, MIN_BLOCK_SIZE} from './mapLayout';

const LAST_VERSION_WITHOUT_SCALE = 100;
const LAST_VERSION_WITHOUT_ROTATIONS = 200;
const FIRST_VERSION_WITH_DATUM = 500;
const AFFINE_PARAMETER_COUNT = 6;
const SIGNIFICANT_DIGITS = 15;

/** Converts the integers of one axis to coordinates. */
class GridAxis {
  readonly isFlipped: boolean;
  private readonly scale: number;
  private readonly displacement: number;
  private readonly precision: number;

  constructor(scale: number, displacement: number, isFlipped: boolean) {
    this.scale = scale;
    this.displacement = displacement;
    this.isFlipped = isFlipped;
    this.precision = 10 ** Math.round(Math.log10(Math.abs(scale)));
  }

  toExactCoordinate(value: number): number {
    return ((this.isFlipped ? -value : value) - this.displacement) / this.scale;
  }

  /** Rounds to the decimal digit nearest to the grid step, as other readers do. */
  toCoordinate(value: number): number {
    const scaled = this.toExactCoordinate(value) * this.precision;
    return Math.trunc(scaled + (scaled < 0 ? -0.5 : 0.5)) / this.precision;
  }

  toDistance(value: number): number {
    return value / this.scale;
  }
}

export interface MapHeader {
  blockSize: number;
  firstToolBlock: number;
  xAxis: GridAxis;
  yAxis: GridAxis;
  /** The clause with its `Bounds`. */
  coordSys: string;
  /** The header's ellipsoid number, three shifts, three rotations, scale and prime meridian. */
  datumParameters: number[];
}

export function readMapHeader(source: ByteSource): MapHeader {
  readExactly(source, 0, MIN_BLOCK_SIZE);
  const view = createDataView(source.readRange(0, 2 * MIN_BLOCK_SIZE));
  const blockSize = view.getInt16(MAP_HEADER.blockSize, true);
  if (view.getInt32(MAP_HEADER.magic, true) !== MAP_MAGIC || blockSize < MIN_BLOCK_SIZE) {
    throw createDamagedError(source.name, 'not a MapInfo map header');
  }
  const version = view.getInt16(MAP_HEADER.version, true);
  const [xAxis, yAxis] = readAxes(view, version, source.name);
  const datumParameters = [
    view.getUint8(MAP_HEADER.ellipsoid),
    ...readDoubles(view, MAP_HEADER.datumShift, 3),
    ...readDoubles(view, MAP_HEADER.datumParameters, 5).map(value =>
      version > LAST_VERSION_WITHOUT_ROTATIONS ? value : 0,
    ),
  ];
  const clauses = [
    formatSystem(view, version, datumParameters),
    formatAffine(view, version),
    formatBounds(xAxis, yAxis),
  ];
  return {
    blockSize,
    firstToolBlock: view.getInt32(MAP_HEADER.firstToolBlock, true),
    xAxis,
    yAxis,
    coordSys: clauses.filter(Boolean).join(' '),
    datumParameters,
  };
}

function readDoubles(view: DataView, offset: number, count: number): number[] {
  return Array.from({length: count}, (_, index) => view.getFloat64(offset + index * 8, true));
}

function readAxes(view: DataView, version: number, fileName: string): GridAxis[] {
  const hasScale = version > LAST_VERSION_WITHOUT_SCALE;
  const fixedScale = 10 ** view.getUint8(MAP_HEADER.coordinatePrecision);
  const scales = hasScale ? readDoubles(view, MAP_HEADER.scale, 2) : [fixedScale, fixedScale];
  const displacements = hasScale ? readDoubles(view, MAP_HEADER.displacement, 2) : [0, 0];
  // Quadrant 0, of the oldest files, is the same as 3.
  const quadrant = view.getUint8(MAP_HEADER.originQuadrant) || 3;
  const flips = [quadrant === 2 || quadrant === 3, quadrant === 3 || quadrant === 4];
  const axes = scales.map((scale, axis) => new GridAxis(scale, displacements[axis], flips[axis]));
  if (!axes.every(axis => Number.isFinite(axis.toCoordinate(MAX_INTEGER_COORDINATE)))) {
    throw createDamagedError(fileName, `invalid coordinate scale ${scales.join(', ')}`);
  }
  return axes;
}

function formatUnit(view: DataView, offset: number): string {
  const unit = view.getUint8(offset);
  return UNIT_NAMES[unit] ? `"${UNIT_NAMES[unit]}"` : String(unit);
}

function formatSystem(view: DataView, version: number, datumParameters: number[]): string {
  const projection = view.getUint8(MAP_HEADER.projection);
  if (projection === PROJECTION.nonEarth) {
    return `CoordSys NonEarth Units ${formatUnit(view, MAP_HEADER.unit)}`;
  }
  const datum = version >= FIRST_VERSION_WITH_DATUM ? view.getInt16(MAP_HEADER.datum, true) : 0;
  const values = [
    projection,
    ...getDatumValues(datum, datumParameters),
    ...(projection === PROJECTION.longitudeLatitude ? [] : [formatUnit(view, MAP_HEADER.unit)]),
    ...readDoubles(view, MAP_HEADER.projectionParameters, getParameterCount(projection)),
  ];
  return `CoordSys Earth Projection ${values.join(', ')}`;
}

/** A header without a datum number is written as a custom datum with the header's parameters. */
function getDatumValues(datum: number, parameters: number[]): number[] {
  if (datum > 0 && !Object.values(CUSTOM_DATUM).includes(datum)) {
    return [datum];
  }
  return parameters.slice(4).some(value => value !== 0)
    ? [CUSTOM_DATUM.sevenParameters, ...parameters]
    : [CUSTOM_DATUM.threeParameters, ...parameters.slice(0, 4)];
}

function formatAffine(view: DataView, version: number): string {
  const end = MAP_HEADER.affineParameters + AFFINE_PARAMETER_COUNT * 8;
  if (
    version < FIRST_VERSION_WITH_DATUM ||
    view.byteLength < end ||
    view.getUint8(MAP_HEADER.hasAffine) === 0
  ) {
    return '';
  }
  const parameters = readDoubles(view, MAP_HEADER.affineParameters, AFFINE_PARAMETER_COUNT);
  return `Affine Units ${formatUnit(view, MAP_HEADER.affineUnit)}, ${parameters.join(', ')}`;
}

function formatBounds(xAxis: GridAxis, yAxis: GridAxis): string {
  const [[minX, maxX], [minY, maxY]] = [xAxis, yAxis].map(axis =>
    [-MAX_INTEGER_COORDINATE, MAX_INTEGER_COORDINATE]
      .map(value => Number(axis.toExactCoordinate(value).toPrecision(SIGNIFICANT_DIGITS)))
      .sort((first, second) => first - second),
  );
  return `Bounds (${minX}, ${minY}) (${maxX}, ${maxY})`;
}
