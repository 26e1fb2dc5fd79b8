import type {TextObject} from '../../../model/feature';
import {getParts, type GeometryParts} from '../../geometry/parts';
import type {ExportFeature} from '../ExportJob';

export type ObjectKind =
  | 'none'
  | 'text'
  | 'point'
  | 'multipoint'
  | 'polyline'
  | 'region'
  | 'collection';

/** The mean width of a letter over its height, for a text whose width is not known. */
const LETTER_ASPECT = 0.6;

/** Returns the kind of MapInfo object that holds the feature, and the parts of its geometry. */
export function classifyFeature({geometry, textObject}: ExportFeature): {
  kind: ObjectKind;
  parts: GeometryParts;
} {
  const parts = getParts(geometry);
  if (geometry?.type === 'Point' && parts.points.length > 0) {
    return {kind: textObject ? 'text' : 'point', parts};
  }
  const kinds: ObjectKind[] = [
    ...(parts.polygons.length > 0 ? (['region'] as const) : []),
    ...(parts.lines.length > 0 ? (['polyline'] as const) : []),
    ...(parts.points.length > 0 ? (['multipoint'] as const) : []),
  ];
  const isCollection = kinds.length > 0 && geometry?.type === 'GeometryCollection';
  return {kind: isCollection ? 'collection' : kinds[0] ?? 'none', parts};
}

export function getTextWidth({text, width, height}: TextObject): number {
  const lines = text.split('\n');
  return (
    width ?? (Math.max(...lines.map(line => line.length)) * LETTER_ASPECT * height) / lines.length
  );
}
