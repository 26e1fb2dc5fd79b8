import type {Bounds} from './geometry';
import type {Layer, LayerBase} from './layer';
import type {ColorRampName} from './raster/colorRamps';
import type {ControlPoint, GeoTransform, RasterSize} from './raster/geoTransform';
import type {FileSource, StoredFile} from './source';

/** GDAL's names of the sample types. */
export type RasterDataType =
  | 'Byte'
  | 'Int8'
  | 'UInt16'
  | 'Int16'
  | 'UInt32'
  | 'Int32'
  | 'Float32'
  | 'Float64';

/** How bands become colours: the first as a value or palette index, or the first three as RGB. */
export type ColorModel = 'scalar' | 'palette' | 'rgb';

export interface ValueRange {
  min: number;
  max: number;
}

/** A value of a palette raster that occurs in it. */
export interface RasterClass {
  value: number;
  /** `#rrggbb`. */
  color: string;
  label: string | null;
}

/** What the app knows of a raster file without reading it. */
export interface RasterDescription extends RasterSize {
  kind: 'raster' | 'grid';
  bandCount: number;
  dataType: RasterDataType;
  colorModel: ColorModel;
  /** Null when the file declares none, or a non-finite one. NaN cells are always no-data. */
  noData: number | null;
  /** Null, like `bounds`, when the image has no georeferencing. */
  geoTransform: GeoTransform | null;
  bounds: Bounds | null;
  /** Of the first band. A large raster is sampled, so its true extremes may lie outside. */
  valueRange: ValueRange;
  /** For each colour band, the values that are drawn darkest and brightest. */
  stretch: ValueRange[];
  /** Empty unless a palette raster has few enough classes for a legend. */
  classes: RasterClass[];
  /** Number of reduced levels in the file itself. */
  overviewCount: number;
}

export interface RasterStyle {
  /** The remaining properties apply to the `scalar` colour model only. */
  ramp: ColorRampName;
  isRampReversed: boolean;
  /** The values at the two ends of the ramp. */
  range: ValueRange;
  hasHillshade: boolean;
  /** Vertical exaggeration of the hillshade. */
  exaggeration: number;
}

export interface RasterPyramid {
  file: StoredFile;
  levelCount: number;
}

export interface RasterLayer extends LayerBase {
  kind: 'raster' | 'grid';
  source: FileSource;
  description: RasterDescription;
  /** From the file or from `controlPoints`; null until an image without one is placed. */
  geoTransform: GeoTransform | null;
  /** The user's placement, in the layer CRS. Empty when the file's georeferencing is used. */
  controlPoints: ControlPoint[];
  style: RasterStyle;
  /** Relative to the data directory. Equals `pyramid.file.path`. */
  pyramidPath: string | null;
  pyramid: RasterPyramid | null;
}

export function isRasterLayer(layer: Layer): layer is RasterLayer {
  return layer.kind === 'raster' || layer.kind === 'grid';
}

/** Exaggerates low relief, as if the grid were this many times as wide as it is high. */
const TARGET_RELIEF_RATIO = 15;
const MAX_DEFAULT_EXAGGERATION = 10;

function chooseExaggeration(
  {bounds, valueRange}: RasterDescription,
  metersPerUnit: number,
): number {
  const extentMeters = bounds ? (bounds[3] - bounds[1]) * metersPerUnit : 0;
  const ratio = extentMeters / (valueRange.max - valueRange.min) / TARGET_RELIEF_RATIO;
  return Math.min(MAX_DEFAULT_EXAGGERATION, Math.round(ratio) || 1);
}

export function createRasterLayer(
  base: LayerBase,
  source: FileSource,
  description: RasterDescription,
): RasterLayer {
  const isGrid = description.kind === 'grid';
  return {
    ...base,
    kind: description.kind,
    bounds: description.bounds,
    source,
    description,
    geoTransform: description.geoTransform,
    controlPoints: [],
    style: {
      ramp: isGrid ? 'terrain' : 'gray',
      isRampReversed: false,
      range: description.stretch[0],
      hasHillshade: isGrid && description.colorModel === 'scalar',
      exaggeration: chooseExaggeration(description, base.crs.metersPerUnit),
    },
    pyramidPath: null,
    pyramid: null,
  };
}
