import Flatbush from 'flatbush';
import {AppError} from '../../../model/errors/AppError';
import {doBoundsContain} from '../../../model/geometry';
import {computePathBounds} from '../bounds';
import {computeSignedArea, type PolygonRings, type Ring} from '../parts';
import {PointLocator} from '../PointLocator';

/** Gives each clockwise ring to the smallest counterclockwise ring that contains it. */
export function assemblePolygons(rings: Ring[]): PolygonRings[] {
  const shells: Ring[] = [];
  const areas: number[] = [];
  const holes: Ring[] = [];
  for (const ring of rings) {
    const area = computeSignedArea(ring);
    if (area > 0) {
      shells.push(ring);
      areas.push(area);
    } else if (area < 0) {
      holes.push(ring);
    }
  }
  const polygons = shells.map(shell => [shell]);
  if (holes.length === 0 || shells.length === 0) {
    return polygons;
  }

  const shellBounds = shells.map(shell => computePathBounds([shell]));
  const shellIndex = new Flatbush(shells.length);
  shellBounds.forEach(bounds => shellIndex.add(...bounds));
  shellIndex.finish();
  const locators = new Map<number, PointLocator>();
  const containsHole = (shell: number, [start, end]: Ring) => {
    const locator = locators.get(shell) ?? new PointLocator([shells[shell]]);
    locators.set(shell, locator);
    // A hole may touch its shell at a vertex, but never inside an edge.
    return locator.locatePoint((start[0] + end[0]) / 2, (start[1] + end[1]) / 2) === 'interior';
  };

  for (const hole of holes) {
    const bounds = computePathBounds([hole]);
    const candidates = shellIndex
      .search(...bounds, shell => doBoundsContain(shellBounds[shell], bounds))
      .sort((first, second) => areas[first] - areas[second]);
    const owner =
      candidates.length === 1 ? candidates[0] : candidates.find(shell => containsHole(shell, hole));
    if (owner === undefined) {
      throw new AppError('overlayFailed', `No shell contains the hole at ${hole[0].join(' ')}`);
    }
    polygons[owner].push(hole);
  }
  return polygons;
}
