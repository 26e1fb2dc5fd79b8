import type {AttributeValue, FieldDefinition} from '../../src/model/feature';
import type {Geometry, Position} from '../../src/model/geometry';

export interface RandomFeature {
  geometry: Geometry | null;
  attributes: Record<string, AttributeValue>;
}

export const RANDOM_FIELDS: FieldDefinition[] = [
  {name: 'label', type: 'char', width: null},
  {name: 'адрес', type: 'char', width: 60},
  {name: 'count', type: 'int', width: null},
  {name: 'ratio', type: 'float', width: null},
  {name: 'checked', type: 'logical', width: null},
  {name: 'day', type: 'date', width: null},
];

export const GEOMETRY_FAMILIES = ['points', 'multipoints', 'lines', 'polygons', 'mixed'] as const;
export type GeometryFamily = (typeof GEOMETRY_FAMILIES)[number];

/** Near Moscow, in UTM zone 37N. */
const ORIGIN = [400_000, 6_170_000];
const EXTENT_METERS = 20_000;
const WORDS = [
  'Ёлкино',
  'ул. Мира',
  '"quoted"',
  "o'clock",
  'a,b',
  'c;d',
  '<tag>',
  'R&D',
  '№ 7',
  'x\\y',
];

/** Returns `count` features in UTM zone 37N. Equal seeds give equal features. */
export function createRandomFeatures(
  family: GeometryFamily,
  count: number,
  seed: number,
): RandomFeature[] {
  // The Park-Miller generator.
  let state = seed * 7919;
  const getRandom = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const getInteger = (min: number, max: number) => min + Math.floor(getRandom() * (max - min + 1));
  const pickItem = <Item>(items: Item[]) => items[getInteger(0, items.length - 1)];
  const repeatCall = <Item>(min: number, max: number, create: (index: number) => Item) =>
    Array.from({length: getInteger(min, max)}, (_, index) => create(index));

  const createPosition = () => ORIGIN.map(origin => origin + getRandom() * EXTENT_METERS);
  const createLine = () => repeatCall(2, 90, createPosition);

  function createRing([x, y]: Position, radius: number, direction: number): Position[] {
    const vertexCount = getInteger(6, 40);
    const ring = Array.from({length: vertexCount}, (_, index) => {
      const angle = (direction * 2 * Math.PI * index) / vertexCount;
      const distance = radius * (0.8 + 0.2 * getRandom());
      return [x + distance * Math.cos(angle), y + distance * Math.sin(angle)];
    });
    return [...ring, ring[0]];
  }

  function createPolygon(center: Position): Position[][] {
    const holes = repeatCall(0, 1, () => createRing(center, 20, pickItem([1, -1])));
    return [createRing(center, 100, pickItem([1, -1])), ...holes];
  }

  function createGeometry(kind: GeometryFamily): Geometry {
    const [x, y] = createPosition();
    const isSingle = getRandom() < 0.6;
    switch (kind) {
      case 'points':
        return {type: 'Point', coordinates: [x, y]};
      case 'multipoints':
        return {type: 'MultiPoint', coordinates: repeatCall(2, 70, createPosition)};
      case 'lines':
        return isSingle
          ? {type: 'LineString', coordinates: createLine()}
          : {type: 'MultiLineString', coordinates: repeatCall(2, 3, createLine)};
      case 'polygons':
        return isSingle
          ? {type: 'Polygon', coordinates: createPolygon([x, y])}
          : {
              type: 'MultiPolygon',
              coordinates: repeatCall(2, 3, index => createPolygon([x + 300 * index, y])),
            };
      case 'mixed': {
        const members = (['polygons', 'lines', 'multipoints'] as const).map(createGeometry);
        return pickItem([
          ...members,
          createGeometry('points'),
          {type: 'GeometryCollection', geometries: members},
        ]);
      }
    }
  }

  const createText = () => repeatCall(1, 4, () => pickItem(WORDS)).join(' ');
  return Array.from({length: count}, (_, index) => ({
    geometry: index % 11 === 5 ? null : createGeometry(family),
    attributes: {
      label: `${index} ${createText()}`,
      адрес: createText(),
      count: getInteger(-2_000_000_000, 2_000_000_000),
      ratio: (getRandom() - 0.5) * 10 ** getInteger(-9, 12),
      checked: getRandom() < 0.5,
      day:
        index % 7 === 3
          ? null
          : `${getInteger(1900, 2099)}-0${getInteger(1, 9)}-${getInteger(10, 28)}`,
    },
  }));
}
