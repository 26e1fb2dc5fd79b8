import type {Position} from '../geometry';

export type MeasureMethod = 'plane' | 'ellipsoid';

/** The primitive measures of one method. Positions are in the CRS; results in meters and degrees. */
export interface Surface {
  readonly method: MeasureMethod;
  getPathLength(path: Position[]): number;
  /** Unsigned; the ring may be open or closed. */
  getRingArea(ring: Position[]): number;
  /** Clockwise from north, in the range -180 to 360. */
  getAzimuth(from: Position, to: Position): number;
  getDestination(origin: Position, azimuth: number, distanceMeters: number): [x: number, y: number];
}
