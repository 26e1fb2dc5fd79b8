import {orient2d} from 'robust-predicates';
import type {Ring} from './parts';
import {listSegments, SegmentIndex} from './SegmentIndex';
import {classifyContact, computeDotProduct, getSide} from './segments';

const MIN_SEGMENT_COUNT = 3;

/**
 * Fast path, "simple ring": most polygons are one ring, which is valid when only consecutive
 * segments meet. jsts builds a topology graph to find that out, at thirty times the cost.
 */
export function isSimpleRing(ring: Ring): boolean {
  return isStarShaped(ring) || haveOnlyCornerContacts(ring);
}

/** A ring that circles its mean vertex once, without turning back, cannot meet itself. */
function isStarShaped(ring: Ring): boolean {
  let sumX = 0;
  let sumY = 0;
  for (let index = 1; index < ring.length; index++) {
    sumX += ring[index][0];
    sumY += ring[index][1];
  }
  const centerX = sumX / (ring.length - 1);
  const centerY = sumY / (ring.length - 1);
  let direction = 0;
  let upwardCount = 0;
  for (let index = 1; index < ring.length; index++) {
    const start = ring[index - 1];
    const end = ring[index];
    const side = Math.sign(orient2d(start[0], start[1], end[0], end[1], centerX, centerY));
    if (side === 0 || side === -direction) {
      return false;
    }
    direction = side;
    upwardCount += Number(start[1] <= centerY && end[1] > centerY);
  }
  return upwardCount === 1;
}

function haveOnlyCornerContacts(ring: Ring): boolean {
  const index = new SegmentIndex(listSegments([ring]));
  const {coordinates, segmentCount} = index;
  const doublesBack = (previous: number, next: number) =>
    computeDotProduct(coordinates, previous, next) < 0 &&
    getSide(coordinates, previous, coordinates[next * 4 + 2], coordinates[next * 4 + 3]) === 0;
  let isSimple = segmentCount >= MIN_SEGMENT_COUNT;
  index.forEachPair(0, (first, second) => {
    if (second === first + 1) {
      isSimple &&= !doublesBack(first, second);
    } else if (first === 0 && second === segmentCount - 1) {
      isSimple &&= !doublesBack(second, first);
    } else {
      isSimple &&= classifyContact(coordinates, first, coordinates, second) === 'none';
    }
  });
  return isSimple;
}
