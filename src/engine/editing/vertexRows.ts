import {getAdjacentVertex, listPaths} from '../../model/editing/paths';
import type {Geometry} from '../../model/geometry';
import {getMeasurer} from '../../model/measure/measurer';
import type {Crs} from '../../model/projections/crs';
import type {VertexRow} from '../../model/protocol/editing';

/** Returns the first `limit` vertices of `geometry`, each with the side that starts at it. */
export function listVertexRows(geometry: Geometry, crs: Crs, limit: number): VertexRow[] {
  const measurer = getMeasurer(crs);
  const rows: VertexRow[] = [];
  listPaths(geometry).forEach((path, pathIndex) => {
    path.vertices.slice(0, limit - rows.length).forEach((position, index) => {
      const next = getAdjacentVertex(path, index, 1);
      const side = next && {
        azimuth: measurer.measureAzimuth(position, next).value,
        length: measurer.measureDistance(position, next).value,
      };
      rows.push({partNumber: pathIndex + 1, vertexNumber: index + 1, position, side: side ?? null});
    });
  });
  return rows;
}
