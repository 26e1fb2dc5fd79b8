import type {DisplayList} from '../displayList';
import type {Box} from './report';

/** Sets the printed size of styles: a 12 dp label is 6.8 pt, and a 1 dp line 0.2 mm. */
export const PAGE_DP_PER_MM = 5;
export const MM_PER_INCH = 25.4;
export const POINTS_PER_INCH = 72;
export const PAGE_DP_PER_INCH = PAGE_DP_PER_MM * MM_PER_INCH;
/** Images are printed at 254 dpi. */
export const PRINT_PIXEL_RATIO = 2;

/** A display list whose origin is the corner of `box`, clipped to it. */
export interface DrawingPart {
  box: Box;
  displayList: DisplayList;
  opacity: number;
}

/** One frame as both the editor and the PDF draw it. Its parts are bottom first. */
export interface FrameDrawing {
  /** In dp of the page. The boxes of the parts are relative to it. */
  box: Box;
  parts: DrawingPart[];
}

export function convertPointsToDp(points: number): number {
  return (points * PAGE_DP_PER_INCH) / POINTS_PER_INCH;
}

/** Sizes become whole dp, so that images fill a whole number of pixels. */
export function convertBoxToDp({x, y, width, height}: Box): Box {
  return {
    x: x * PAGE_DP_PER_MM,
    y: y * PAGE_DP_PER_MM,
    width: Math.round(width * PAGE_DP_PER_MM),
    height: Math.round(height * PAGE_DP_PER_MM),
  };
}
