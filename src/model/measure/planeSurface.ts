import {RADIANS_PER_DEGREE} from '../units';
import type {Surface} from './surface';

/** Measures in the projection plane. Azimuths are from grid north. */
export function createPlaneSurface(metersPerUnit: number): Surface {
  return {
    method: 'plane',
    getPathLength(path) {
      let length = 0;
      for (let index = 1; index < path.length; index++) {
        const deltaX = path[index][0] - path[index - 1][0];
        const deltaY = path[index][1] - path[index - 1][1];
        length += Math.sqrt(deltaX * deltaX + deltaY * deltaY);
      }
      return length * metersPerUnit;
    },
    getRingArea(ring) {
      // Offsets from the first vertex keep the products small for seven-digit coordinates.
      let doubleArea = 0;
      for (let index = 2; index < ring.length; index++) {
        doubleArea +=
          (ring[index - 1][0] - ring[0][0]) * (ring[index][1] - ring[0][1]) -
          (ring[index][0] - ring[0][0]) * (ring[index - 1][1] - ring[0][1]);
      }
      return (Math.abs(doubleArea) / 2) * metersPerUnit * metersPerUnit;
    },
    getAzimuth: (from, to) => Math.atan2(to[0] - from[0], to[1] - from[1]) / RADIANS_PER_DEGREE,
    getDestination(origin, azimuth, distanceMeters) {
      const distance = distanceMeters / metersPerUnit;
      const angle = azimuth * RADIANS_PER_DEGREE;
      return [origin[0] + distance * Math.sin(angle), origin[1] + distance * Math.cos(angle)];
    },
  };
}
