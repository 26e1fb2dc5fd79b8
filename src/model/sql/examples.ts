import type {FieldType} from '../feature';
import type {GeometryKind} from '../geometry';
import type {VectorLayer} from '../layer';
import {formatName} from './names';

export type SqlExampleName =
  | 'allRows'
  | 'condition'
  | 'groups'
  | 'areas'
  | 'lengths'
  | 'pointsInPolygons'
  | 'buffers'
  | 'dissolve'
  | 'updateSelection';

/** The names that an example uses, quoted where needed. */
interface ExampleTable {
  name: string;
  /** The first text field tends to name a feature, and the last to classify it. */
  textField?: string;
  categoryField?: string;
  numberField?: string;
}

function describeTable(layer: VectorLayer | undefined): ExampleTable | undefined {
  if (!layer) {
    return undefined;
  }
  const listFields = (...types: FieldType[]) =>
    layer.fields.filter(({type}) => types.includes(type)).map(field => formatName(field.name));
  return {
    name: formatName(layer.name),
    textField: listFields('char')[0],
    categoryField: listFields('char').pop(),
    numberField: listFields('int', 'float')[0],
  };
}

/** Returns the examples that `layers` can run, written with their names. */
export function createExamples(layers: VectorLayer[]): {name: SqlExampleName; sql: string}[] {
  const findTable = (kind: GeometryKind) =>
    describeTable(layers.find(layer => layer.geometryKinds.includes(kind)));
  const [points, lines, polygons] = [findTable('point'), findTable('line'), findTable('polygon')];
  const table = polygons ?? describeTable(layers[0]);
  const buffered = points ?? lines ?? polygons;
  const examples: [SqlExampleName, string | undefined][] = [
    ['allRows', table && `SELECT *\nFROM ${table.name}`],
    [
      'condition',
      table?.numberField && `SELECT *\nFROM ${table.name}\nWHERE ${table.numberField} > 1000`,
    ],
    [
      'groups',
      table?.textField &&
        `SELECT ${table.categoryField}, count(*) AS total\nFROM ${table.name}\nGROUP BY 1\nORDER BY 2 DESC`,
    ],
    [
      'areas',
      polygons &&
        `SELECT ${polygons.textField ?? 'fid'},\n  round(ST_Area(geom) / 10000, 2) AS ha\nFROM ${
          polygons.name
        }\nORDER BY 2 DESC\nLIMIT 10`,
    ],
    ['lengths', lines && `SELECT sum(ST_Length(geom)) / 1000 AS km\nFROM ${lines.name}`],
    [
      'pointsInPolygons',
      points &&
        polygons &&
        `SELECT a.*, count(b.fid) AS points\nFROM ${polygons.name} a\nLEFT JOIN ${points.name} b\n  ON ST_Contains(a.geom, b.geom)\nGROUP BY a.fid`,
    ],
    ['buffers', buffered && `SELECT *, ST_Buffer(geom, 500) AS zone\nFROM ${buffered.name}`],
    [
      'dissolve',
      polygons?.textField &&
        `SELECT ${polygons.categoryField}, ST_Union(geom) AS geom\nFROM ${polygons.name}\nGROUP BY 1`,
    ],
    [
      'updateSelection',
      table?.textField && `UPDATE Selection\nSET ${table.textField} = upper(${table.textField})`,
    ],
  ];
  return examples.flatMap(([name, sql]) => (sql ? {name, sql} : []));
}
