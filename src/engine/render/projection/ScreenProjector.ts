import type {Bounds} from '../../../model/geometry';
import type {Crs} from '../../../model/projections/crs';
import {createTransformer} from '../../../model/projections/transform';
import {FULL_TURN_DEGREES} from '../../../model/units';
import {getViewportBounds, mapToScreen} from '../../../model/viewport';
import type {Point, Viewport} from '../../../model/viewport';
import type {ScreenShape} from '../shapes/ScreenShape';
import {InterpolationGrid} from './InterpolationGrid';
import {getSearchBoxes, wrapLongitude} from './searchBoxes';

const GRID_TOLERANCE_PIXELS = 0.2;
/** Mercator has no value for a pole, which rings such as Antarctica's reach. */
const MAX_PROJECTED_LATITUDE = 89.999;
/** A longer step in longitude crosses the antimeridian, unless it is a whole turn. */
const MAX_LONGITUDE_STEP = 270;
/** Shorter segments are not tested for crossing a seam of the projection. */
const MIN_SEAM_LENGTH_DP = 32;
const SEAM_BISECTION_COUNT = 16;

/** Converts the coordinates of one layer to the screen coordinates of one viewport. */
export class ScreenProjector {
  /** In the layer CRS. Features outside all of these are not visible. */
  readonly searchBoxes: Bounds[];
  /** The result of `projectPoint`; NaN outside the domain of the map projection. */
  readonly point = new Float64Array(2);
  private readonly grid: InterpolationGrid | null;
  private readonly isGeographic: boolean;
  private readonly scaleX: number;
  private readonly scaleY: number;
  private readonly offsetX: number;
  private readonly offsetY: number;
  private longitudeShift = 0;

  constructor(layerCrs: Crs, readonly viewport: Viewport, marginDp: number) {
    const mapCrs = viewport.projection.crs;
    const mapBounds = getViewportBounds(viewport, marginDp);
    this.searchBoxes = getSearchBoxes(mapBounds, mapCrs, layerCrs);
    this.isGeographic = layerCrs.kind === 'geographic';
    this.scaleX = viewport.projection.aspect / viewport.scale;
    this.scaleY = -1 / viewport.scale;
    [this.offsetX, this.offsetY] = mapToScreen(viewport, [0, 0]);
    this.grid = createTransformer(layerCrs, mapCrs).isIdentity
      ? null
      : this.createGrid(layerCrs, this.searchBoxes[0]);
  }

  /** Call before projecting a feature, so that it is drawn on the near side of the antimeridian. */
  beginFeature(minX: number, maxX: number): void {
    if (this.isGeographic && !this.grid) {
      const [viewMinX, , viewMaxX] = this.searchBoxes[0];
      const center = (minX + maxX) / 2;
      const isInView = minX <= viewMaxX && maxX >= viewMinX;
      this.longitudeShift = isInView ? 0 : wrapLongitude(center, this.viewport.centerX) - center;
    }
  }

  projectPoint(x: number, y: number): void {
    if (this.grid) {
      this.grid.project(x, y, this.point);
    } else {
      this.point[0] = (x + this.longitudeShift) * this.scaleX + this.offsetX;
      this.point[1] = y * this.scaleY + this.offsetY;
    }
  }

  /** Adds `source[start]` to `source[end - 1]` as a path. */
  appendPath(
    shape: ScreenShape,
    source: Float64Array,
    start: number,
    end: number,
    isRing: boolean,
  ): void {
    if (!this.grid && !this.isGeographic) {
      this.appendLinearPath(shape, source, start, end);
    } else if (!this.tryAppendSmoothPath(shape, source, start, end)) {
      this.appendCurvedPath(shape, source, start, end, isRing);
    }
    shape.endPath();
  }

  /** The fast path for a projected layer in the map's own CRS: it has no seams and no domain. */
  private appendLinearPath(
    shape: ScreenShape,
    source: Float64Array,
    start: number,
    end: number,
  ): void {
    const {scaleX, scaleY, offsetX, offsetY} = this;
    shape.reserve(end - start);
    const target = shape.coordinates;
    let count = shape.coordinateCount;
    for (let index = start; index < end; index += 2) {
      target[count++] = source[index] * scaleX + offsetX;
      target[count++] = source[index + 1] * scaleY + offsetY;
    }
    shape.coordinateCount = count;
  }

  /**
   * The fast path for a reprojected path whose vertices can all be interpolated, and whose segments
   * are too short to cross a seam. Returns false, and adds nothing, for any other path.
   */
  private tryAppendSmoothPath(
    shape: ScreenShape,
    source: Float64Array,
    start: number,
    end: number,
  ): boolean {
    shape.reserve(end - start);
    const {coordinates, coordinateCount} = shape;
    if (!this.grid?.interpolatePath(source, start, end, coordinates, coordinateCount)) {
      return false;
    }
    const newCount = coordinateCount + end - start;
    for (let index = coordinateCount + 2; index < newCount; index += 2) {
      const step =
        Math.abs(coordinates[index] - coordinates[index - 2]) +
        Math.abs(coordinates[index + 1] - coordinates[index - 1]);
      if (step > MIN_SEAM_LENGTH_DP) {
        return false;
      }
    }
    shape.coordinateCount = newCount;
    return true;
  }

  private appendCurvedPath(
    shape: ScreenShape,
    source: Float64Array,
    start: number,
    end: number,
    isRing: boolean,
  ): void {
    const {point} = this;
    const firstPathIndex = shape.pathCount;
    // A ring that is unwrapped starts on the side of the view, and so do its holes.
    let longitudeOffset = this.getInitialLongitudeOffset(source, start, end);
    let previousX = Infinity;
    let previousY = Infinity;
    for (let index = start; index < end; index += 2) {
      const previousSourceX = source[index === start ? start : index - 2] + longitudeOffset;
      if (
        this.isGeographic &&
        isAntimeridianStep(source[index] + longitudeOffset - previousSourceX)
      ) {
        longitudeOffset = wrapLongitude(source[index], previousSourceX) - source[index];
      }
      const sourceX = source[index] + longitudeOffset;
      this.projectPoint(sourceX, source[index + 1]);
      const x = point[0];
      const y = point[1];
      const step = Math.abs(x - previousX) + Math.abs(y - previousY);
      if (Number.isNaN(step)) {
        if (!isRing) {
          shape.endPath();
        }
        previousX = previousY = Infinity;
      } else {
        if (this.grid && step > MIN_SEAM_LENGTH_DP && step < Infinity) {
          this.splitAtSeam(
            shape,
            [previousSourceX, source[index - 1]],
            [sourceX, source[index + 1]],
          );
        }
        shape.addVertex(x, y);
        previousX = x;
        previousY = y;
      }
    }
    if (isRing && shape.pathCount > firstPathIndex) {
      shape.joinOpenPathTo(firstPathIndex);
    }
  }

  private getInitialLongitudeOffset(source: Float64Array, start: number, end: number): number {
    for (let index = start + 2; this.isGeographic && !this.grid && index < end; index += 2) {
      if (isAntimeridianStep(source[index] - source[index - 2])) {
        const longitude = source[start] + this.longitudeShift;
        return wrapLongitude(longitude, this.viewport.centerX) - longitude;
      }
    }
    return 0;
  }

  /**
   * Where the projection is discontinuous along the segment, ends the path there and starts
   * another.
   */
  private splitAtSeam(shape: ScreenShape, from: Point, to: Point): void {
    const projectSource = (source: Point) => {
      this.projectPoint(...source);
      return {source, x: this.point[0], y: this.point[1]};
    };
    let before = projectSource(from);
    let after = projectSource(to);
    const getDistance = (first: typeof before, second: typeof before) =>
      Math.hypot(second.x - first.x, second.y - first.y);
    const length = getDistance(before, after);
    for (let step = 0; step < SEAM_BISECTION_COUNT; step++) {
      const middle = projectSource([
        (before.source[0] + after.source[0]) / 2,
        (before.source[1] + after.source[1]) / 2,
      ]);
      if (getDistance(before, middle) > getDistance(middle, after)) {
        after = middle;
      } else {
        before = middle;
      }
      if (!(getDistance(before, after) > 0.75 * length)) {
        return;
      }
    }
    shape.addVertex(before.x, before.y);
    shape.endPath();
    shape.addVertex(after.x, after.y);
  }

  private createGrid(layerCrs: Crs, searchBox: Bounds): InterpolationGrid {
    const {viewport, isGeographic} = this;
    const mapCrs = viewport.projection.crs;
    const transformer = createTransformer(layerCrs, mapCrs);
    const projectExactly = (x: number, y: number): Point => {
      let [mapX, mapY] = transformer.transformPoint(x, y);
      if (Number.isNaN(mapX) && isGeographic && Math.abs(y) > MAX_PROJECTED_LATITUDE) {
        [mapX, mapY] = transformer.transformPoint(x, Math.sign(y) * MAX_PROJECTED_LATITUDE);
      }
      const nearestX = mapCrs.kind === 'geographic' ? wrapLongitude(mapX, viewport.centerX) : mapX;
      return mapToScreen(viewport, [nearestX, mapY]);
    };
    const isWorld = isGeographic && !Number.isFinite(searchBox[0]);
    return new InterpolationGrid(
      isWorld ? [-180, -90, 180, 90] : searchBox,
      projectExactly,
      GRID_TOLERANCE_PIXELS / viewport.pixelRatio,
    );
  }
}

function isAntimeridianStep(longitudeStep: number): boolean {
  const size = Math.abs(longitudeStep);
  return size > MAX_LONGITUDE_STEP && size < FULL_TURN_DEGREES - 1e-6;
}
