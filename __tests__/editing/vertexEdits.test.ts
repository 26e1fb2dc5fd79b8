import {SharedVertexEdits} from '../../src/engine/editing/SharedVertexEdits';
import {applyVertexEdits, type VertexEdit} from '../../src/model/editing/vertexEdits';
import type {Geometry} from '../../src/model/geometry';

/** Takes `x y, x y, ...` without the closing vertex. */
function createPolygon(text: string): Geometry {
  const vertices = text.split(', ').map(vertex => vertex.split(' ').map(Number));
  return {type: 'Polygon', coordinates: [[...vertices, vertices[0]]]};
}

const createMoveEdit = (vertexIndex: number, position: number[]): VertexEdit => ({
  type: 'move',
  pathIndex: 0,
  vertexIndex,
  position,
});
const createInsertEdit = (vertexIndex: number, position: number[]): VertexEdit => ({
  type: 'insert',
  pathIndex: 0,
  vertexIndex,
  position,
});
const createDeleteEdit = (vertexIndex: number): VertexEdit => ({
  type: 'delete',
  pathIndex: 0,
  vertexIndex,
});

const LEFT = createPolygon('0 0, 10 0, 10 5, 10 10, 0 10');
const RIGHT = createPolygon('10 0, 20 0, 20 10, 10 10, 10 5');

describe('applyVertexEdits', () => {
  test('moving the first vertex of a ring keeps the ring closed', () => {
    expect(applyVertexEdits(LEFT, [createMoveEdit(0, [1, 1])])).toEqual(
      createPolygon('1 1, 10 0, 10 5, 10 10, 0 10'),
    );
  });

  test('deleting the first vertex of a ring closes it at the next', () => {
    expect(applyVertexEdits(LEFT, [createDeleteEdit(0)])).toEqual(
      createPolygon('10 0, 10 5, 10 10, 0 10'),
    );
  });

  test('a moved vertex keeps its elevation', () => {
    const point: Geometry = {type: 'Point', coordinates: [1, 2, 150]};
    expect(applyVertexEdits(point, [createMoveEdit(0, [3, 4])])).toEqual({
      type: 'Point',
      coordinates: [3, 4, 150],
    });
  });

  test('a vertex inserted on the closing side gets the mean elevation of its ends', () => {
    const polygon = createPolygon('0 0 100, 10 0 110, 0 10 120');
    expect(applyVertexEdits(polygon, [createInsertEdit(3, [-1, 5])])).toEqual(
      createPolygon('0 0 100, 10 0 110, 0 10 120, -1 5 110'),
    );
  });
});

describe('SharedVertexEdits', () => {
  const editRight = (edits: VertexEdit[]) => new SharedVertexEdits(LEFT, edits).applyTo(RIGHT);

  test('moves a shared vertex', () => {
    expect(editRight([createMoveEdit(2, [12, 5])])).toEqual(
      createPolygon('10 0, 20 0, 20 10, 10 10, 12 5'),
    );
  });

  test('inserts vertices on a shared edge in the direction of the neighbor', () => {
    expect(editRight([createInsertEdit(2, [11, 1]), createInsertEdit(3, [11, 2])])).toEqual(
      createPolygon('10 0, 20 0, 20 10, 10 10, 10 5, 11 2, 11 1'),
    );
  });

  test('deletes a vertex whose two edges are shared', () => {
    expect(editRight([createDeleteEdit(2)])).toEqual(createPolygon('10 0, 20 0, 20 10, 10 10'));
  });

  test('keeps a deleted vertex that is a corner of the neighbor', () => {
    expect(editRight([createDeleteEdit(1)])).toBeNull();
  });

  test('ignores a vertex that only passed over a vertex of the neighbor', () => {
    expect(editRight([createMoveEdit(0, [20, 0]), createMoveEdit(0, [1, 1])])).toBeNull();
  });
});
