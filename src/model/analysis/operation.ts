import {MAX_BUFFER_DISTANCE_METERS} from '../limits';

export const OVERLAY_METHODS = ['intersect', 'union', 'difference', 'clip'] as const;
export type OverlayMethod = (typeof OVERLAY_METHODS)[number];

/** How an input feature must relate to at least one feature of the other layer. */
export const SPATIAL_RELATIONS = ['intersects', 'within', 'contains', 'withinDistance'] as const;
export type SpatialRelation = (typeof SPATIAL_RELATIONS)[number];

export interface BufferOperation {
  type: 'buffer';
  distanceMeters: number;
  /** Per quarter circle. */
  segments: number;
  dissolve: boolean;
}

export interface OverlayOperation {
  type: 'overlay';
  method: OverlayMethod;
  /** Numeric input fields whose values are shared among the pieces of a feature by area. */
  proportionalFields: string[];
  /** The same for the other layer, whose fields `intersect` and `union` keep. */
  otherProportionalFields: string[];
}

export interface DissolveOperation {
  type: 'dissolve';
  /** Null merges all features into one. */
  field: string | null;
  sumFields: string[];
}

export interface QueryOperation {
  type: 'query';
  relation: SpatialRelation;
  /** Read only for `withinDistance`. */
  distanceMeters: number;
}

export type AnalysisOperation =
  | BufferOperation
  | OverlayOperation
  | DissolveOperation
  | QueryOperation;

export function needsOtherLayer(type: AnalysisOperation['type']): boolean {
  return type === 'overlay' || type === 'query';
}

export function keepsOtherFields(method: OverlayMethod): boolean {
  return method === 'intersect' || method === 'union';
}

export function isValidDistance(meters: number): boolean {
  return meters > 0 && meters <= MAX_BUFFER_DISTANCE_METERS;
}
