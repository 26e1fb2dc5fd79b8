export const PAGE_SIZES = ['A4', 'A3', 'Letter'] as const;
export const ORIENTATIONS = ['portrait', 'landscape'] as const;
export const FRAME_TYPES = [
  'map',
  'legend',
  'title',
  'text',
  'scaleBar',
  'northArrow',
  'table',
] as const;

export type FrameType = (typeof FRAME_TYPES)[number];

export interface PageSetup {
  pageSize: (typeof PAGE_SIZES)[number];
  orientation: (typeof ORIENTATIONS)[number];
}

/** From the top left, with Y downward: in millimeters in a report, in dp in a drawing. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface MapExtent {
  /** The map CRS that the center is in. An extent of another CRS is ignored. */
  crsId: string;
  centerX: number;
  centerY: number;
  /** N of the scale 1:N, true on the ground at the center. */
  denominator: number;
}

export interface TextProps {
  text: string;
  /** In points, as are the other font sizes of a report. */
  fontSize: number;
  align: 'left' | 'center' | 'right';
  isBold: boolean;
}

export interface TableProps {
  source: 'layer' | 'selection' | 'query';
  layerId: string | null;
  /** `Field.column` of each shown field of the layer or selection. */
  columns: string[];
  sql: string;
  fontSize: number;
}

interface PropsByType {
  /** Without an extent, the frame shows what the workspace's map does. */
  map: {extent: MapExtent | null; hasGrid: boolean};
  legend: {heading: string; fontSize: number; excludedLayerIds: string[]};
  title: TextProps;
  text: TextProps;
  scaleBar: {showsRatio: boolean};
  northArrow: Record<string, never>;
  table: TableProps;
}

export type ReportFrame<Type extends FrameType = FrameType> = {
  [Key in Type]: Box & {id: string; type: Key; props: PropsByType[Key]};
}[Type];

export interface Report extends PageSetup {
  id: string;
  name: string;
  updatedAt: number;
  /** Bottom first. */
  frames: ReportFrame[];
}

export const PAGE_MARGIN_MM = 12;
export const MIN_FRAME_SIZE_MM = 5;
export const FONT_SIZE_RANGE = {min: 5, max: 72};
export const DENOMINATOR_RANGE = {min: 10, max: 500_000_000};

const PORTRAIT_SIZES_MM = {A4: [210, 297], A3: [297, 420], Letter: [215.9, 279.4]};

/** In millimeters. */
export function getPageBox({pageSize, orientation}: PageSetup): Box {
  const [short, long] = PORTRAIT_SIZES_MM[pageSize];
  return orientation === 'portrait'
    ? {x: 0, y: 0, width: short, height: long}
    : {x: 0, y: 0, width: long, height: short};
}

export function insetBox({x, y, width, height}: Box, inset: number): Box {
  return {x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset};
}

/** Returns the largest map frame, which the legend, scale bar and north arrow describe. */
export function findMainMap(frames: ReportFrame[]): ReportFrame<'map'> | null {
  const [largest = null] = frames
    .filter(frame => frame.type === 'map')
    .sort((first, second) => second.width * second.height - first.width * first.height);
  return largest;
}
