import type {FeatureIds} from './featureIds';
import type {Geometry} from './geometry';

export type FieldType = 'char' | 'int' | 'float' | 'date' | 'logical';

export interface FieldDefinition {
  name: string;
  type: FieldType;
  /** Maximum character count, or null without a limit. */
  width: number | null;
  /** Digits after the decimal point that the source declares for a `float` field. */
  precision?: number;
  /** What a `date` field holds. The default is a calendar date. */
  dateKind?: 'date' | 'time' | 'dateTime';
  /** The source format's own type, such as `SmallInt`, for export to the same format. */
  sourceType?: string;
}

export interface Field extends FieldDefinition {
  /** Physical column (`c1`, `c2`, ...). It never changes, so a rename rewrites no row. */
  column: string;
}

/** Dates are ISO 8601 text. An `int` outside the safe integer range is its decimal text. */
export type AttributeValue = string | number | boolean | null;

/** A feature that is drawn as text. Its geometry is the point at the start of the baseline. */
export interface TextObject {
  text: string;
  /** Counterclockwise rotation in degrees. */
  angle: number;
  /** Text box size in layer units. */
  height: number;
  width?: number;
  /** MapInfo clauses other than the font (Spacing, Justify, Label Line), for export. */
  mapInfoClauses?: string;
}

export interface LabelOverride {
  text?: string;
  /** Label anchor in the layer CRS. */
  position?: [x: number, y: number];
  hidden?: boolean;
}

export interface Feature {
  id: number;
  geometry: Geometry | null;
  /** Values by field name. */
  attributes: Record<string, AttributeValue>;
  /** Key in `VectorLayer.styles`, or null for the default style. */
  styleId: string | null;
  labelOverride: LabelOverride | null;
  textObject: TextObject | null;
}

/** Selected feature ids by layer id. */
export type Selection = Record<string, FeatureIds>;
