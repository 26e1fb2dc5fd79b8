import type {Geometry} from '../../../model/geometry';
import {PartKind} from '../../../model/geometryParts';
import {BYTES_PER_VERTEX, ensureCapacity, type PackedPart} from '../../store/PackedGeometries';
import type {MapInfoObject} from '../mapinfo/shapes';
import {openSectionedObject, readSectionedGeometry} from './multipartObjects';
import type {ObjectContext} from './simpleObjects';

export type PackedObject = MapInfoObject<Geometry | PackedPart | null>;

let sharedCoordinates = new Float64Array(0);

/**
 * Like `readSectionedObject`, but packs a single line or ring into bytes that are valid until the
 * next call. This is the fast path of the first frame: it allocates nothing for each vertex.
 */
export function readPackedSectionedObject(context: ObjectContext, type: number): PackedObject {
  const cursor = context.coordinates;
  const object = openSectionedObject(context, type);
  const {isRegion, headers, clauses} = object;
  const [header] = headers;
  if (headers.length !== 1 || header.first !== 0 || header.vertexCount <= 0 || header.holeCount) {
    return {geometry: readSectionedGeometry(cursor, object), clauses};
  }
  let {vertexCount} = header;
  cursor.assertCount(vertexCount, cursor.positionBytes);
  sharedCoordinates = ensureCapacity(sharedCoordinates, (vertexCount + 1) * 2);
  const coordinates = sharedCoordinates;
  cursor.readCoordinates(vertexCount, coordinates);
  const last = (vertexCount - 1) * 2;
  const isOpen = coordinates[0] !== coordinates[last] || coordinates[1] !== coordinates[last + 1];
  if (isRegion && isOpen) {
    coordinates.copyWithin(vertexCount * 2, 0, 2);
    vertexCount++;
  }
  const bytes = new Uint8Array(coordinates.buffer, 0, vertexCount * BYTES_PER_VERTEX);
  return {geometry: {kind: isRegion ? PartKind.shell : PartKind.line, bytes}, clauses};
}
