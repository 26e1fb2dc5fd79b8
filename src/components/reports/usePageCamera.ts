import {useState} from 'react';
import type {Box} from '../../model/reports/report';
import type {Point, Size} from '../../model/viewport';

/** Leaves room for the handles of a frame at the edge of the page. */
const PADDING_DP = 14;
const MAX_ZOOM = 4;
const MIN_SCALE = 0.05;

export type PageCamera = ReturnType<typeof usePageCamera>;

/** Maps the millimeters of `page` to the dp of a view. At first the whole page fits. */
export function usePageCamera(page: Size, view: Size) {
  /** The offset is that of the page's center from the view's. */
  const [state, setState] = useState({zoom: 1, offsetX: 0, offsetY: 0});
  const fitScale = Math.max(
    MIN_SCALE,
    Math.min(
      (view.width - 2 * PADDING_DP) / page.width,
      (view.height - 2 * PADDING_DP) / page.height,
    ),
  );

  function constrainCamera({zoom, offsetX, offsetY}: typeof state): typeof state {
    const limitOffset = (offset: number, side: keyof Size) => {
      const limit = Math.max(0, (page[side] * fitScale * zoom - view[side]) / 2 + PADDING_DP);
      return Math.max(-limit, Math.min(limit, offset));
    };
    return {zoom, offsetX: limitOffset(offsetX, 'width'), offsetY: limitOffset(offsetY, 'height')};
  }

  const current = constrainCamera(state);
  const scale = fitScale * current.zoom;
  const left = (view.width - page.width * scale) / 2 + current.offsetX;
  const top = (view.height - page.height * scale) / 2 + current.offsetY;
  return {
    /** Dp per millimeter. */
    scale,
    isZoomed: current.zoom > 1,
    toPage: ([x, y]: Point): Point => [(x - left) / scale, (y - top) / scale],
    toView: ({x, y, width, height}: Box): Box => ({
      x: left + x * scale,
      y: top + y * scale,
      width: width * scale,
      height: height * scale,
    }),

    panBy(deltaX: number, deltaY: number) {
      setState(({zoom, offsetX, offsetY}) =>
        constrainCamera({zoom, offsetX: offsetX + deltaX, offsetY: offsetY + deltaY}),
      );
    },

    /** Keeps the page in place under the point of the view. */
    zoomBy(factor: number, [x, y]: Point) {
      const [focusX, focusY] = [x - view.width / 2, y - view.height / 2];
      setState(previous => {
        const zoom = Math.max(1, Math.min(MAX_ZOOM, previous.zoom * factor));
        const ratio = zoom / previous.zoom;
        return constrainCamera({
          zoom,
          offsetX: focusX + (previous.offsetX - focusX) * ratio,
          offsetY: focusY + (previous.offsetY - focusY) * ratio,
        });
      });
    },
  };
}
