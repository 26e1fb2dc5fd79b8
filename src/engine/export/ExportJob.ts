import type {AttributeValue, FieldDefinition, TextObject} from '../../model/feature';
import type {Geometry} from '../../model/geometry';
import type {Crs} from '../../model/projections/crs';
import type {CsvDialect, ExportWarning} from '../../model/protocol/export';
import type {FileSource} from '../../model/source';
import type {FeatureStyle, Style} from '../../model/style';
import type {AssetReader} from '../projections/catalog';
import type {DatasetSummary} from './summarize';

export interface ExportFeature {
  id: number;
  geometry: Geometry | null;
  /** In the order of `Dataset.fields`. */
  values: AttributeValue[];
  /** Features with equal styles share one object. */
  style: FeatureStyle | undefined;
  textObject: TextObject | null;
}

/** What a pass needs of each feature. It may get a null geometry or no values otherwise. */
export type FeatureContent = 'all' | 'geometry' | 'values';

/** The features to export. They can be read any number of times. */
export interface Dataset {
  /** Safe as a file name. */
  name: string;
  crs: Crs;
  fields: FieldDefinition[];
  defaultStyle: Style;
  /** The file that the features came from. */
  origin: FileSource | null;
  readFeatures(content?: FeatureContent): Iterable<ExportFeature>;
}

/** A dataset in the target CRS, with what a writer must know before its first byte. */
export interface ExportJob extends Dataset {
  summary: DatasetSummary;
  csvDialect: CsvDialect;
  assets: AssetReader;
}

/** A writer's decisions for one job. */
export interface ExportPlan {
  warnings: ExportWarning[];
  /** How many times `write` reads the features, for progress. */
  passCount: number;
  write(): Iterable<Uint8Array> | AsyncIterable<Uint8Array>;
}

export type ExportPlanner = (job: ExportJob) => ExportPlan;
