import type {FeatureIds} from '../featureIds';
import type {Geometry, GeometryKind, Position} from '../geometry';
import type {Crs} from '../projections/crs';
import type {VertexEdit, VertexReference} from './vertexEdits';

/** A shape that is entered vertex by vertex. A ring has no closing vertex. */
export interface Sketch {
  kind: GeometryKind;
  /** The CRS of `vertices`: the layer's when the shape is stored, so that no value is rounded. */
  crs: Crs;
  vertices: Position[];
}

/** Typed attribute values by `Field.column`, which survives a rename. */
export type AttributeTexts = Record<string, string>;

export interface MeasureTool extends Sketch {
  type: 'measure';
}

export interface SelectTool extends Sketch {
  type: 'select';
  shape: 'tap' | 'rectangle' | 'polygon';
  mode: 'replace' | 'add' | 'remove';
  /** Null selects from all visible layers. */
  layerId: string | null;
}

/** Asks for one feature or one position on behalf of another screen. */
export interface PickTool {
  type: 'pick';
  target: 'feature' | 'position';
  title: string;
  /** Null accepts a feature of any visible layer. */
  layerId: string | null;
  crs: Crs;
}

export interface DrawDraft extends Sketch {
  type: 'draw';
  layerId: string;
  texts: AttributeTexts;
  isFormOpen: boolean;
}

export interface CutDraft extends Sketch {
  type: 'hole' | 'split';
  layerId: string;
  featureIds: FeatureIds;
}

export interface VertexDraft {
  type: 'vertices';
  layerId: string;
  featureId: number;
  crs: Crs;
  original: Geometry;
  edits: VertexEdit[];
  selected: VertexReference | null;
}

export interface MoveDraft {
  type: 'move' | 'duplicate';
  layerId: string;
  featureIds: FeatureIds;
  crs: Crs;
  /** The vertex that follows the crosshair. */
  anchor: Position;
}

export interface AttributeDraft {
  type: 'attributes';
  layerId: string;
  featureId: number;
  initialTexts: AttributeTexts;
  /** Only the fields that the user has typed in. */
  texts: AttributeTexts;
}

/** An unfinished edit of a layer. It is stored after every change. */
export type Draft = DrawDraft | CutDraft | VertexDraft | MoveDraft | AttributeDraft;
export type SketchTool = MeasureTool | SelectTool | DrawDraft | CutDraft;
export type Tool = MeasureTool | SelectTool | PickTool | Draft;

const MIN_VERTEX_COUNTS: Record<GeometryKind, number> = {point: 1, line: 2, polygon: 3};

export function isDraft(tool: Tool): tool is Draft {
  return tool.type !== 'measure' && tool.type !== 'select' && tool.type !== 'pick';
}

export function isSketchTool(tool: Tool): tool is SketchTool {
  return 'vertices' in tool;
}

export function listChangedColumns({texts, initialTexts}: AttributeDraft): string[] {
  return Object.keys(texts).filter(column => texts[column] !== (initialTexts[column] ?? ''));
}

/** True when discarding the tool would lose something that the user has entered. */
export function hasUnsavedInput(tool: Tool): boolean {
  switch (tool.type) {
    case 'draw':
      return tool.vertices.length > 0 || Object.values(tool.texts).some(Boolean);
    case 'hole':
    case 'split':
      return tool.vertices.length > 0;
    case 'vertices':
      return tool.edits.length > 0;
    case 'attributes':
      return listChangedColumns(tool).length > 0;
    default:
      return false;
  }
}

/** Returns null while the sketch has too few vertices for its kind. */
export function buildSketchGeometry({kind, vertices}: Omit<Sketch, 'crs'>): Geometry | null {
  if (vertices.length < MIN_VERTEX_COUNTS[kind]) {
    return null;
  }
  switch (kind) {
    case 'point':
      return {type: 'Point', coordinates: vertices[0]};
    case 'line':
      return {type: 'LineString', coordinates: vertices};
    case 'polygon':
      return {type: 'Polygon', coordinates: [[...vertices, vertices[0]]]};
  }
}

/** A point has one vertex, which is replaced. A repeat of the last vertex is ignored. */
export function appendVertex({kind, vertices}: Sketch, position: Position): Position[] {
  if (kind === 'point') {
    return [position];
  }
  const last = vertices[vertices.length - 1];
  const isRepeat = last !== undefined && last[0] === position[0] && last[1] === position[1];
  return isRepeat ? vertices : [...vertices, position];
}
