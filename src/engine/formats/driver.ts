import type {AttributeValue, FieldDefinition, TextObject} from '../../model/feature';
import type {Geometry} from '../../model/geometry';
import type {CrsDeclaration} from '../../model/projections/crs';
import type {ReadOptions, ScanResults} from '../../model/source';
import type {FeatureStyle} from '../../model/style';
import type {ByteSource} from '../io/ByteSource';
import type {RasterReader} from '../raster/RasterReader';
import type {GeometryStore} from '../store/GeometryStore';
import type {PackedPart} from '../store/PackedGeometries';

/** The files of one pick, with archives expanded to `<archive name>/<member path>`. */
export interface FileSet {
  readonly names: string[];
  /** Filled by `scanOnce`. */
  readonly scanResults: ScanResults;
  /** Opens a file by its name in any letter case, or returns null when it is absent. */
  find(name: string): ByteSource | null;
}

export interface SourceFeature<Shape = Geometry | null> {
  geometry: Shape;
  /** In the order of `VectorReader.fields`. Empty when attributes were not requested. */
  values: AttributeValue[];
  /** Features with equal styles must share one object. */
  style?: FeatureStyle;
  textObject?: TextObject;
}

interface ReaderBase {
  /** Unique within the dataset. For a dataset of one layer, the file name without extension. */
  name: string;
  /** Null when the file declares none. */
  crs: CrsDeclaration | null;
  /** The absent sibling that would have declared the CRS, such as `roads.prj`. */
  missingCrsFile?: string;
  /** See `FileSource.metadata`. */
  metadata?: Record<string, string>;
}

export interface VectorReader extends ReaderBase {
  kind: 'vector';
  fields: FieldDefinition[];
  encoding: string | null;
  /** For progress; it may include deleted rows. */
  estimatedCount: number;
  /** Yields the same features in the same order on every call. Throws for a damaged file. */
  readFeatures(options: {withAttributes: boolean}): Iterable<SourceFeature>;
  /**
   * A faster way to the same XY geometry, without attributes, for the first frame. It makes room in
   * the empty `store`, to which each feature must be added before the next is read.
   */
  readPackedFeatures?(store: GeometryStore): Iterable<SourceFeature<Geometry | PackedPart | null>>;
  /** The features with attributes, with XY geometry packed where it can be, for the snapshot. */
  readPackedRows?(): Iterable<SourceFeature<Geometry | PackedPart | null>>;
}

export type LayerReader = VectorReader | (ReaderBase & RasterReader);

export interface FormatDriver {
  /** Short name that the layer list shows, such as `SHP`. */
  format: string;
  /** True when `name` is the main file of a dataset in this format. Reads a header at most. */
  identify(name: string, files: FileSet): boolean;
  /** Opens the layers of the dataset, reading as little as the format allows: see `scanOnce`. */
  open(name: string, files: FileSet, options: ReadOptions): Promise<LayerReader[]>;
}
