import {
  assertFitsInPython,
  listPageGeometries,
  MAX_PAGE_VERTEX_COUNT,
} from '../../src/engine/scripting/listGeometries';

const createLine = vertexCount => ({
  type: 'LineString',
  coordinates: new Array(vertexCount).fill([0, 0]),
});

test('a page ends before the feature that exceeds its vertex count', () => {
  const features = [
    {id: 1, geometry: createLine(2)},
    {id: 2, geometry: null},
    {id: 3, geometry: createLine(MAX_PAGE_VERTEX_COUNT)},
  ];

  expect(listPageGeometries(features).map(([id]) => id)).toEqual([1, 2]);
});

test('a geometry that cannot fit in Python’s memory is refused', () => {
  expect(() => assertFitsInPython(createLine(9_000_000))).toThrow(
    expect.objectContaining({code: 'scriptOutOfMemory'}),
  );
});
