import type {SignGraphic} from './symbols';
import type {TextStyle} from './style';

/**
 * What one layer looks like in one `Viewport`. The Skia canvas and the SVG of a report both draw
 * it. Coordinates and sizes are dp from the top left of the viewport, with Y downward. Items may
 * reach beyond the viewport; the painter clips them. The layer's opacity is not included.
 */
export interface DisplayList {
  /** Bottom first. */
  items: DisplayItem[];
  /** The signs that `items` refer to, by code. A missing sign is drawn as a circle or no pattern. */
  signs?: Record<string, SignGraphic>;
}

export type DisplayItem = PathItem | MarkerItem | TextItem | ImageItem;

export interface PathFill {
  color: string;
  opacity: number;
}

/** A sign tiled at its natural size, with the corner of one tile at `originX`, `originY`. */
export interface PathPattern {
  code: string;
  color: string;
  originX: number;
  originY: number;
}

/** Joins are round. Caps are round, or butt when the stroke is dashed. */
export interface PathStroke {
  color: string;
  width: number;
  dash: number[] | null;
}

/** Path data is in tenths of a dp: whole numbers are shorter, and parse six times faster. */
export const PATH_UNITS_PER_DP = 10;

/** All paths are filled, then all get the pattern, then each stroke is drawn along all of them. */
export interface PathItem {
  type: 'path';
  /** SVG path data in `PATH_UNITS_PER_DP`, filled by the nonzero rule. */
  paths: string[];
  fill: PathFill | null;
  pattern: PathPattern | null;
  /** Bottom first: a casing precedes its line. */
  strokes: PathStroke[];
}

/** Number of values that each marker takes in `MarkerItem.placements`. */
export const MARKER_STRIDE = 3;

/** One sign, drawn with its anchor at each placement. */
export interface MarkerItem {
  type: 'markers';
  /** Key in `DisplayList.signs`. */
  code: string;
  /** Length of the longer side of the sign. */
  size: number;
  color: string;
  outlineColor: string | null;
  /** X, Y and clockwise rotation in degrees of each marker. */
  placements: number[];
}

/** One line of text, or one character of a curved label. */
export interface TextRun {
  text: string;
  /** The start of the baseline. */
  x: number;
  y: number;
  /** Clockwise about the start of the baseline, in degrees. */
  angle: number;
}

/** Text is set without kerning. All halos of an item are painted before its letters. */
export interface TextItem {
  type: 'text';
  style: TextStyle;
  runs: TextRun[];
}

export interface ImageItem {
  type: 'image';
  mimeType: 'image/png' | 'image/jpeg';
  base64: string;
  x: number;
  y: number;
  width: number;
  height: number;
  /** How the image is scaled when its pixels are not those of the output. Default: `linear`. */
  sampling?: 'nearest' | 'linear';
}

export const EMPTY_DISPLAY_LIST: DisplayList = {items: []};

/** Returns the width of the stroke that draws the halo around letters of `fontSize`. */
export function getHaloStrokeWidth(fontSize: number): number {
  return Math.max(2, fontSize / 4);
}

/** Returns the codes of the signs that `items` refer to. */
export function listSignCodes(items: DisplayItem[]): string[] {
  const codes = new Set<string>();
  for (const item of items) {
    if (item.type === 'markers') {
      codes.add(item.code);
    } else if (item.type === 'path' && item.pattern) {
      codes.add(item.pattern.code);
    }
  }
  return [...codes];
}
