import type {GeoTransform, RasterSize} from '../../model/raster/geoTransform';
import type {ColorModel, RasterDataType} from '../../model/rasterLayer';

export type Samples =
  | Uint8Array
  | Int8Array
  | Uint16Array
  | Int16Array
  | Uint32Array
  | Int32Array
  | Float32Array
  | Float64Array;

/** Maps a full-resolution pixel coordinate to a level: `column / factor + columnOffset`. */
export interface LevelAlignment {
  factor: number;
  columnOffset: number;
  rowOffset: number;
}

/** Ascending positions within a block. */
export interface BlockSampling {
  columns: number[];
  rows: number[];
}

/** One resolution of a raster, divided into the blocks that its format can decode separately. */
export interface RasterLevel extends RasterSize {
  blockWidth: number;
  blockHeight: number;
  /** When absent, the level covers exactly the extent of the raster. */
  alignment?: LevelAlignment;
  /**
   * Returns the samples of a block, interleaved by pixel, in rows of `blockWidth` pixels from the
   * top. Rows below the raster may be absent. The result must not be modified.
   */
  readBlock(blockColumn: number, blockRow: number): Promise<Samples>;
  /** A fast path for overviews: equals `subsampleBlock` of `readBlock`, but decodes less. */
  readSubsampledBlock?(
    blockColumn: number,
    blockRow: number,
    sampling: BlockSampling,
  ): Promise<Samples>;
  /**
   * A fast path for pyramids, for blocks of an even width and height: equals `halveBlock` of
   * `readBlock`, but keeps and copies only the result.
   */
  readHalvedBlock?(blockColumn: number, blockRow: number, rules: AveragingRules): Promise<Samples>;
}

export type AveragingRules = Pick<
  RasterReader,
  'bandCount' | 'dataType' | 'colorModel' | 'hasAlpha' | 'noData'
>;

export interface PaletteEntry {
  value: number;
  color: [red: number, green: number, blue: number, alpha: number];
  label?: string;
}

export interface RasterReader extends RasterSize {
  /** A grid holds measurements, such as elevations; a raster is a picture. */
  kind: 'raster' | 'grid';
  bandCount: number;
  dataType: RasterDataType;
  colorModel: ColorModel;
  /** True when the last band is opacity. */
  hasAlpha: boolean;
  /** Set for the `palette` colour model. */
  palette: PaletteEntry[] | null;
  noData: number | null;
  geoTransform: GeoTransform | null;
  /** The full resolution, then the file's overviews in decreasing size. */
  levels: RasterLevel[];
}
