import {computeSignedArea, type PolygonRings} from '../geometry/parts';

/** Returns the rings with the shell running in `shellDirection` and the holes against it. */
export function orientRings(
  rings: PolygonRings,
  shellDirection: 'clockwise' | 'counterclockwise',
): PolygonRings {
  return rings.map((ring, index) => {
    const mustBeClockwise = (index === 0) === (shellDirection === 'clockwise');
    return computeSignedArea(ring) < 0 === mustBeClockwise ? ring : [...ring].reverse();
  });
}
