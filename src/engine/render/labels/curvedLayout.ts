import type {TextRun} from '../../../model/displayList';
import type {Bounds} from '../../../model/geometry';
import {DEGREES_PER_RADIAN} from '../../../model/units';
import type {Point} from '../../../model/viewport';
import {roundToTenth} from '../Painter';
import {BASELINE_OFFSET, LINE_HEIGHT} from './textLayout';
import type {TextLayout, TextMeasurer} from './textLayout';

/** A sharper turn between two characters makes them overlap or leave a gap. */
const MAX_TURN_RADIANS = 0.45;
/** No character leans further from upright. */
const MAX_LEAN_RADIANS = 1.9;
/** Text whose characters all turn less than this is drawn as one run. */
const STRAIGHT_RADIANS = 0.002;

/** A line on the screen that can be addressed by the distance along it. */
export class MeasuredLine {
  readonly length: number;
  private readonly distances: Float64Array;

  /** `coordinates` is interleaved X, Y, with at least one vertex. */
  constructor(private readonly coordinates: Float64Array) {
    this.distances = new Float64Array(coordinates.length / 2);
    for (let vertex = 1; vertex < this.distances.length; vertex++) {
      const deltaX = coordinates[vertex * 2] - coordinates[vertex * 2 - 2];
      const deltaY = coordinates[vertex * 2 + 1] - coordinates[vertex * 2 - 1];
      this.distances[vertex] = this.distances[vertex - 1] + Math.sqrt(deltaX ** 2 + deltaY ** 2);
    }
    this.length = this.distances[this.distances.length - 1];
  }

  /** Beyond an end, the first or last segment is extended. */
  getPoint(distance: number): Point {
    const {coordinates, distances} = this;
    let low = 0;
    let high = distances.length - 1;
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if (distances[middle] <= distance) {
        low = middle;
      } else {
        high = middle;
      }
    }
    const span = distances[high] - distances[low];
    const fraction = span > 0 ? (distance - distances[low]) / span : 0;
    return [
      coordinates[low * 2] + (coordinates[high * 2] - coordinates[low * 2]) * fraction,
      coordinates[low * 2 + 1] + (coordinates[high * 2 + 1] - coordinates[low * 2 + 1]) * fraction,
    ];
  }
}

/**
 * Sets `text` along `line`, centered at `centerDistance` and raised by `rise`, in the direction
 * that reads left to right. Returns null where the line is too short or bends too sharply.
 */
export function layOutAlongLine(
  text: string,
  line: MeasuredLine,
  centerDistance: number,
  {size, measure}: TextMeasurer,
  rise: number,
): TextLayout | null {
  const halfWidth = measure(text) / 2;
  if (centerDistance < halfWidth || centerDistance + halfWidth > line.length) {
    return null;
  }
  const isForward =
    line.getPoint(centerDistance + halfWidth)[0] >= line.getPoint(centerDistance - halfWidth)[0];
  const getPoint = (offset: number) =>
    line.getPoint(centerDistance + (isForward ? offset : -offset));
  const drop = size * BASELINE_OFFSET - rise;
  const radius = (size * LINE_HEIGHT) / 2;
  const runs: TextRun[] = [];
  const boxes: Bounds[] = [];
  const angles: number[] = [];
  let offset = -halfWidth;
  for (const character of text) {
    const advance = measure(character);
    // A chord longer than the character rounds off the corners of the line.
    const [beforeX, beforeY] = getPoint(offset + advance / 2 - size * 0.7);
    const [afterX, afterY] = getPoint(offset + advance / 2 + size * 0.7);
    const angle = Math.atan2(afterY - beforeY, afterX - beforeX);
    const turn = Math.abs(angle - (angles[angles.length - 1] ?? angle));
    if (turn > MAX_TURN_RADIANS || Math.abs(angle) > MAX_LEAN_RADIANS) {
      return null;
    }
    const [x, y] = [(beforeX + afterX) / 2, (beforeY + afterY) / 2];
    const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
    runs.push({
      text: character,
      x: roundToTenth(x - (cosine * advance) / 2 - sine * drop),
      y: roundToTenth(y - (sine * advance) / 2 + cosine * drop),
      angle: roundToTenth(angle * DEGREES_PER_RADIAN),
    });
    const [middleX, middleY] = [x + sine * rise, y - cosine * rise];
    boxes.push([middleX - radius, middleY - radius, middleX + radius, middleY + radius]);
    angles.push(angle);
    offset += advance;
  }
  const isStraight = angles.every(angle => Math.abs(angle - angles[0]) < STRAIGHT_RADIANS);
  return {runs: isStraight ? [{...runs[0], text}] : runs, boxes};
}
