import type {Point} from '../viewport';
import {insetBox, MIN_FRAME_SIZE_MM, PAGE_MARGIN_MM, type Box} from './report';

/** Which edges a drag moves along one axis: the first, the last, both or neither. */
export type AxisGrip = 'start' | 'end' | 'both' | 'none';

export interface Grip {
  x: AxisGrip;
  y: AxisGrip;
}

export const MOVE_GRIP: Grip = {x: 'both', y: 'both'};

export const RESIZE_GRIPS: Grip[] = [
  {x: 'start', y: 'start'},
  {x: 'end', y: 'start'},
  {x: 'start', y: 'end'},
  {x: 'end', y: 'end'},
  {x: 'none', y: 'start'},
  {x: 'none', y: 'end'},
  {x: 'start', y: 'none'},
  {x: 'end', y: 'none'},
];

/** All lengths are millimeters. */
export interface DragOptions {
  page: Box;
  /** The other frames, whose edges and centers attract the dragged one. */
  neighbors: Box[];
  snapDistance: number;
}

export interface DragResult {
  box: Box;
  /** The lines that the box has snapped to. */
  guideX: number | null;
  guideY: number | null;
}

interface Span {
  start: number;
  length: number;
}

const getSpanX = ({x, width}: Box): Span => ({start: x, length: width});
const getSpanY = ({y, height}: Box): Span => ({start: y, length: height});

function clampNumber(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

function listLines({start, length}: Span, grip: AxisGrip): number[] {
  const end = start + length;
  return {start: [start], end: [end], both: [start, end, start + length / 2], none: []}[grip];
}

function shiftSpan({start, length}: Span, grip: AxisGrip, delta: number, pageLength: number): Span {
  const end = start + length;
  switch (grip) {
    case 'both':
      return {start: clampNumber(start + delta, 0, pageLength - length), length};
    case 'start': {
      const newStart = clampNumber(start + delta, 0, end - MIN_FRAME_SIZE_MM);
      return {start: newStart, length: end - newStart};
    }
    case 'end':
      return {start, length: clampNumber(length + delta, MIN_FRAME_SIZE_MM, pageLength - start)};
    case 'none':
      return {start, length};
  }
}

function dragAxis(
  box: Box,
  getSpan: (box: Box) => Span,
  grip: AxisGrip,
  delta: number,
  {page, neighbors, snapDistance}: DragOptions,
): Span & {guide: number | null} {
  const pageLength = getSpan(page).length;
  const span = shiftSpan(getSpan(box), grip, Math.round(delta), pageLength);
  const guides = [page, insetBox(page, PAGE_MARGIN_MM), ...neighbors].flatMap(target =>
    listLines(getSpan(target), 'both'),
  );
  const [nearest] = listLines(span, grip)
    .flatMap(line => guides.map(guide => ({guide, offset: guide - line})))
    .filter(({offset}) => Math.abs(offset) <= snapDistance)
    .sort((first, second) => Math.abs(first.offset) - Math.abs(second.offset));
  return {
    ...shiftSpan(span, grip, nearest?.offset ?? 0, pageLength),
    guide: nearest?.guide ?? null,
  };
}

/** Moves or resizes `box` by whole millimeters within the page, snapping to margins and frames. */
export function dragBox(
  box: Box,
  grip: Grip,
  [deltaX, deltaY]: Point,
  options: DragOptions,
): DragResult {
  const horizontal = dragAxis(box, getSpanX, grip.x, deltaX, options);
  const vertical = dragAxis(box, getSpanY, grip.y, deltaY, options);
  return {
    box: {
      x: horizontal.start,
      y: vertical.start,
      width: horizontal.length,
      height: vertical.length,
    },
    guideX: horizontal.guide,
    guideY: vertical.guide,
  };
}

/** Returns the nearest box to `box` that lies on the page and has at least the minimum size. */
export function constrainBox(box: Box, page: Box): Box {
  const width = clampNumber(box.width, MIN_FRAME_SIZE_MM, page.width);
  const height = clampNumber(box.height, MIN_FRAME_SIZE_MM, page.height);
  return {
    x: clampNumber(box.x, 0, page.width - width),
    y: clampNumber(box.y, 0, page.height - height),
    width,
    height,
  };
}

export function getGripPoint({x, y, width, height}: Box, grip: Grip): Point {
  const fractions = {start: 0, end: 1, both: 0.5, none: 0.5};
  return [x + width * fractions[grip.x], y + height * fractions[grip.y]];
}

/** Returns the handle within `reach` of `point`, unless the center of the box is nearer. */
export function findResizeGrip(box: Box, grips: Grip[], [x, y]: Point, reach: number): Grip | null {
  const [nearest] = [...grips, MOVE_GRIP]
    .map(grip => {
      const [gripX, gripY] = getGripPoint(box, grip);
      return {grip, distance: Math.hypot(gripX - x, gripY - y)};
    })
    .sort((first, second) => first.distance - second.distance);
  return nearest.distance <= reach && nearest.grip !== MOVE_GRIP ? nearest.grip : null;
}

export function containsPoint(box: Box, [x, y]: Point): boolean {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

/** Returns the topmost of `frames` (bottom first) at `point`, or else within `reach` of it. */
export function findFrameAt<Frame extends Box>(
  frames: Frame[],
  point: Point,
  reach: number,
): Frame | null {
  const topmostFirst = [...frames].reverse();
  return (
    topmostFirst.find(frame => containsPoint(frame, point)) ??
    topmostFirst.find(frame => containsPoint(insetBox(frame, -reach), point)) ??
    null
  );
}
