import {createRandom} from '../../../model/createRandom';
import {PartKind} from '../../../model/geometryParts';
import type {PackedGeometries} from '../../store/PackedGeometries';

const EDGES_PER_BAND = 8;
const WIDTH_SAMPLE_COUNT = 12;
/** After this many rejected heights any that crosses the polygon is taken, so that slivers end. */
const MAX_WEIGHTED_ATTEMPTS = 200;
const MAX_ATTEMPTS = 100_000;

/**
 * Returns X, Y of `dotCount` points spread evenly over the polygons of a feature and never in a
 * hole, or none when it has no area. The feature id is the seed, so the dots never move.
 */
export function scatterDots(
  store: PackedGeometries,
  index: number,
  dotCount: number,
): Float64Array {
  store.loadVertices(index, Infinity);
  const minY = store.featureBounds[index * 4 + 1];
  const height = store.featureBounds[index * 4 + 3] - minY;
  const getCrossings = createScanner(store, index, minY, height);
  let maxWidth = 0;
  for (let sample = 0.5; sample < WIDTH_SAMPLE_COUNT; sample++) {
    maxWidth = Math.max(
      maxWidth,
      sumSpans(getCrossings(minY + (height * sample) / WIDTH_SAMPLE_COUNT)),
    );
  }

  // A height is accepted in proportion to the polygon's width there; X is then always inside.
  const getRandom = createRandom(store.featureIds[index]);
  const dots = new Float64Array(dotCount * 2);
  for (let offset = 0, attemptCount = 0; offset < dots.length; attemptCount++) {
    if (attemptCount === MAX_ATTEMPTS || !(height > 0)) {
      return dots.subarray(0, offset);
    }
    const y = minY + getRandom() * height;
    const crossings = getCrossings(y);
    const width = sumSpans(crossings);
    maxWidth = Math.max(maxWidth, width);
    if (width > (attemptCount < MAX_WEIGHTED_ATTEMPTS ? getRandom() * maxWidth : 0)) {
      dots[offset++] = findInSpans(crossings, getRandom() * width);
      dots[offset++] = y;
      attemptCount = 0;
    }
  }
  return dots;
}

/** Returns a function that lists, ascending, the X of each ring edge at a given Y. */
function createScanner(
  {coordinates, vertexStarts, partKinds, partStarts, partEnds}: PackedGeometries,
  index: number,
  minY: number,
  height: number,
): (y: number) => number[] {
  const vertexCount = vertexStarts[partEnds[index]] - vertexStarts[partStarts[index]];
  const bandCount = Math.ceil(vertexCount / EDGES_PER_BAND);
  const getBand = (y: number) =>
    Math.min(bandCount - 1, Math.floor(((y - minY) / height) * bandCount) || 0);
  const edgesByBand = Array.from({length: bandCount}, (): number[] => []);
  for (let part = partStarts[index]; part < partEnds[index]; part++) {
    const isRing = partKinds[part] === PartKind.shell || partKinds[part] === PartKind.hole;
    for (
      let edge = vertexStarts[part] * 2;
      isRing && edge < vertexStarts[part + 1] * 2 - 2;
      edge += 2
    ) {
      const lastBand = getBand(Math.max(coordinates[edge + 1], coordinates[edge + 3]));
      for (
        let band = getBand(Math.min(coordinates[edge + 1], coordinates[edge + 3]));
        band <= lastBand;
        band++
      ) {
        edgesByBand[band].push(edge);
      }
    }
  }
  return y => {
    const crossings: number[] = [];
    for (const edge of edgesByBand[getBand(y)]) {
      const fromY = coordinates[edge + 1];
      const toY = coordinates[edge + 3];
      if (fromY > y !== toY > y) {
        crossings.push(
          coordinates[edge] +
            ((coordinates[edge + 2] - coordinates[edge]) * (y - fromY)) / (toY - fromY),
        );
      }
    }
    return crossings.sort((first, second) => first - second);
  };
}

function sumSpans(crossings: number[]): number {
  let width = 0;
  for (let index = 1; index < crossings.length; index += 2) {
    width += crossings[index] - crossings[index - 1];
  }
  return width;
}

/** Returns the X at `distance` along the spans that lie inside the polygon. */
function findInSpans(crossings: number[], distance: number): number {
  let remaining = distance;
  let index = 0;
  for (
    ;
    index + 3 < crossings.length && remaining > crossings[index + 1] - crossings[index];
    index += 2
  ) {
    remaining -= crossings[index + 1] - crossings[index];
  }
  return crossings[index] + remaining;
}
