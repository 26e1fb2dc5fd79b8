import {CIRCLE_SIGN_CODE} from '../../../model/basicSigns';
import type {DisplayItem, MarkerItem, PathItem, PathStroke} from '../../../model/displayList';
import type {Bounds} from '../../../model/geometry';
import type {StrokeStyle, Style, SymbolStyle} from '../../../model/style';
import {mapToScreen} from '../../../model/viewport';
import type {Viewport} from '../../../model/viewport';
import {getOuterStrokeWidth, getScreenBox, roundToTenth} from '../Painter';
import type {Painter} from '../Painter';
import {clipLines, clipPolygon} from '../shapes/clipShape';
import type {ScreenShape} from '../shapes/ScreenShape';
import {simplifyShape} from '../shapes/simplifyShape';
import {containsPoint, visitStations} from '../shapes/walkPaths';
import {PathBatches} from './PathBatches';
import {formatLines, formatPolygon} from './pathData';

/** The app's painting time grows with the vertices. The larger of these errors is not visible. */
const TOLERANCE_PIXELS = 0.4;
const TOLERANCE_DP = 0.25;
/** Thinning only spares `simplifyShape` the densest vertices, so it may add little error. */
const THINNING_TOLERANCE_PIXELS = 0.1;
const MIN_MARKER_INTERVAL_DP = 2;
const MARKER_COST_IN_VERTICES = 12;
/** A multiple of every whole tile size up to 16, and of most larger ones. */
const PATTERN_PERIOD_DP = 720_720;

/** Paints with paths and markers, which stay sharp in print. It suits thousands of features. */
export class PathPainter implements Painter {
  readonly tolerance: number;
  /** Vertices and markers so far: a measure of what drawing the result costs the app. */
  elementCount = 0;
  private readonly box: Bounds;
  private readonly polygons: PathBatches<Style>;
  private readonly lines: PathBatches<StrokeStyle>;
  private readonly markers = new Map<StrokeStyle | SymbolStyle, MarkerItem>();

  /** `reach` is the largest `getStyleReach` of the styles that will be passed. */
  constructor(private readonly viewport: Viewport, reach: number) {
    this.tolerance = THINNING_TOLERANCE_PIXELS / viewport.pixelRatio;
    this.box = getScreenBox(viewport, reach + 1);
    this.polygons = new PathBatches(viewport);
    this.lines = new PathBatches(viewport);
  }

  addPolygon(shape: ScreenShape, style: Style): void {
    if (!shape.intersects(this.box)) {
      return;
    }
    this.addLineMarkers(shape, style.outline);
    const clipped = this.simplify(clipPolygon(shape, this.box));
    if (clipped.pathCount > 0) {
      // Translucent polygons of one path would not darken where they overlap.
      this.polygons.add(style, formatPolygon(clipped), clipped.bounds, style.fill.opacity < 1);
    }
  }

  addLine(shape: ScreenShape, {line}: Style): void {
    if (!shape.intersects(this.box)) {
      return;
    }
    this.addLineMarkers(shape, line);
    const clipped = this.simplify(clipLines(shape, this.box));
    if (clipped.pathCount > 0 && line.width > 0) {
      this.lines.add(line, formatLines(clipped), null);
    }
  }

  addPoint(x: number, y: number, {symbol}: Style): void {
    if (!containsPoint(this.box, x, y)) {
      return;
    }
    const {code, size, color, outlineColor, rotation} = symbol;
    const marker = {code: code ?? CIRCLE_SIGN_CODE, size, color, outlineColor};
    this.addMarker(symbol, marker, x, y, rotation);
  }

  finish(): DisplayItem[] {
    return [
      ...this.polygons.batches.map(({key, paths}) => this.createPolygonItem(key, paths)),
      ...this.lines.batches.map(({key, paths}) => createLineItem(key, paths)),
      ...this.markers.values(),
    ];
  }

  private simplify(shape: ScreenShape): ScreenShape {
    const tolerance = Math.max(TOLERANCE_DP, TOLERANCE_PIXELS / this.viewport.pixelRatio);
    // A feature of about a pixel would collapse, although it must stay visible.
    simplifyShape(shape, Math.min(tolerance, shape.getExtent() / 8));
    this.elementCount += shape.coordinateCount / 2;
    return shape;
  }

  private addLineMarkers(shape: ScreenShape, stroke: StrokeStyle): void {
    if (!stroke.marker) {
      return;
    }
    const {code, size} = stroke.marker;
    const marker = {code, size, color: stroke.color, outlineColor: null};
    const interval = Math.max(MIN_MARKER_INTERVAL_DP, stroke.marker.interval);
    for (let pathIndex = 0; pathIndex < shape.pathCount; pathIndex++) {
      visitStations(shape, pathIndex, interval / 2, interval, this.box, (x, y, angle) =>
        this.addMarker(stroke, marker, x, y, angle),
      );
    }
  }

  private addMarker(
    key: StrokeStyle | SymbolStyle,
    marker: Omit<MarkerItem, 'type' | 'placements'>,
    x: number,
    y: number,
    angle: number,
  ): void {
    let item = this.markers.get(key);
    if (!item) {
      item = {type: 'markers', ...marker, placements: []};
      this.markers.set(key, item);
    }
    item.placements.push(roundToTenth(x), roundToTenth(y), roundToTenth(angle));
    this.elementCount += MARKER_COST_IN_VERTICES;
  }

  private createPolygonItem({fill, outline}: Style, paths: string[]): PathItem {
    // Tiles start at the origin of the map, so that a pattern moves with its polygon.
    const [originX, originY] = mapToScreen(this.viewport, [0, 0]).map(coordinate =>
      roundToTenth(coordinate % PATTERN_PERIOD_DP),
    );
    return {
      type: 'path',
      paths,
      fill: fill.color && fill.opacity > 0 ? {color: fill.color, opacity: fill.opacity} : null,
      pattern: fill.pattern
        ? {code: fill.pattern, color: fill.patternColor, originX, originY}
        : null,
      strokes: listStrokes(outline),
    };
  }
}

function createLineItem(stroke: StrokeStyle, paths: string[]): PathItem {
  return {type: 'path', paths, fill: null, pattern: null, strokes: listStrokes(stroke)};
}

function listStrokes(stroke: StrokeStyle): PathStroke[] {
  const {color, width, dash, casing} = stroke;
  if (width <= 0) {
    return [];
  }
  const line = {color, width, dash: dash?.some(length => length > 0) ? dash : null};
  return casing
    ? [{color: casing.color, width: getOuterStrokeWidth(stroke), dash: null}, line]
    : [line];
}
