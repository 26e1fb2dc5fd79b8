import type {AttributeValue, FieldDefinition} from '../../src/model/feature';
import type {Bounds, Geometry, Position} from '../../src/model/geometry';
import {getLines, getPathsBounds, getPoints, getPolygons} from '../../src/model/geometryParts';
import {isClose, TOLERANCES, type Mismatches} from './Mismatches';

export interface ExpectedSample {
  index: number;
  geometryType: string | null;
  firstVertex: Position | null;
  firstVertexWgs84: Position | null;
  attributes: Record<string, AttributeValue | AttributeValue[]>;
}

export interface ExpectedLayer {
  name: string;
  featureCount: number;
  fields: {name: string; type: string}[];
  bounds: Bounds | null;
  vertexCount: number;
  totalArea: number;
  totalLength: number;
  samples: ExpectedSample[];
}

export interface ActualLayer {
  name: string;
  fields: FieldDefinition[];
  features: {geometry: Geometry | null; attributes: Record<string, AttributeValue>}[];
}

export interface ComparisonRules {
  /** The corpus directory, such as `shp`. */
  format: string;
  hasCurves: boolean;
  /** The format has no layers or fields of its own, so only totals compare. */
  isTotalsOnly: boolean;
  hasInferredTypes: boolean;
}

type Totals = Pick<
  ExpectedLayer,
  'featureCount' | 'bounds' | 'vertexCount' | 'totalArea' | 'totalLength'
>;

/** The corpus types that each of our field types may stand for. */
const CORPUS_TYPES: Record<string, string[]> = {
  char: ['String'],
  int: ['Integer', 'Integer64'],
  float: ['Real'],
  logical: ['Boolean', 'String'],
  date: ['Date'],
  time: ['Time'],
  dateTime: ['DateTime'],
};

export function getComparisonRules(format: string, caseName: string): ComparisonRules {
  return {
    format,
    hasCurves: caseName.endsWith('-curves'),
    isTotalsOnly: ['kml', 'gpx', 'dxf'].includes(format),
    hasInferredTypes: ['csv', 'geojson', 'ogc'].includes(format),
  };
}

function getPaths(geometry: Geometry): Position[][] {
  return geometry.type === 'GeometryCollection'
    ? geometry.geometries.flatMap(getPaths)
    : [getPoints(geometry), ...getLines(geometry), ...getPolygons(geometry).flat()];
}

function getFirstVertex(geometry: Geometry | null): Position | null {
  return (
    (geometry &&
      getPaths(geometry)
        .find(path => path.length > 0)?.[0]
        .slice(0, 2)) ??
    null
  );
}

function sumValues<Item>(items: Item[], getValue: (item: Item, index: number) => number): number {
  return items.reduce((total, item, index) => total + getValue(item, index), 0);
}

function measureRingArea(ring: Position[]): number {
  const [originX, originY] = ring[0];
  const doubled = sumValues(
    ring.slice(1),
    ([x, y], index) =>
      (ring[index][0] - originX) * (y - originY) - (x - originX) * (ring[index][1] - originY),
  );
  return Math.abs(doubled) / 2;
}

function measureLayers(layers: ActualLayer[]): Totals {
  const features = layers.flatMap(layer => layer.features);
  const geometries = features.flatMap(feature => feature.geometry ?? []);
  const paths = geometries.flatMap(getPaths);
  return {
    featureCount: features.length,
    bounds: getPathsBounds(paths),
    vertexCount: sumValues(paths, path => path.length),
    totalArea: sumValues(
      geometries.flatMap(getPolygons),
      ([outer, ...holes]) => measureRingArea(outer) - sumValues(holes, measureRingArea),
    ),
    totalLength: sumValues(geometries.flatMap(getLines), line =>
      sumValues(line.slice(1), ([x, y], index) =>
        Math.hypot(x - line[index][0], y - line[index][1]),
      ),
    ),
  };
}

function sumExpectedLayers(layers: ExpectedLayer[]): Totals {
  const corners = layers.flatMap(({bounds}) =>
    bounds ? [bounds.slice(0, 2), bounds.slice(2)] : [],
  );
  return {
    featureCount: sumValues(layers, layer => layer.featureCount),
    bounds: getPathsBounds([corners]),
    vertexCount: sumValues(layers, layer => layer.vertexCount),
    totalArea: sumValues(layers, layer => layer.totalArea),
    totalLength: sumValues(layers, layer => layer.totalLength),
  };
}

function compareTotals(
  label: string,
  actual: Totals,
  expected: Totals,
  rules: ComparisonRules,
  mismatches: Mismatches,
): void {
  const tolerance = rules.hasCurves ? TOLERANCES.curve : TOLERANCES.measure;
  const [minX, minY, maxX, maxY] = expected.bounds ?? [0, 0, 0, 0];
  const curveTolerance = {absolute: TOLERANCES.curve.relative * Math.max(maxX - minX, maxY - minY)};
  mismatches.checkEqual(`${label} featureCount`, actual.featureCount, expected.featureCount);
  mismatches.checkAllClose(
    `${label} bounds`,
    actual.bounds,
    expected.bounds,
    rules.hasCurves ? curveTolerance : TOLERANCES.coordinate,
  );
  mismatches.checkClose(`${label} totalArea`, actual.totalArea, expected.totalArea, tolerance);
  mismatches.checkClose(
    `${label} totalLength`,
    actual.totalLength,
    expected.totalLength,
    tolerance,
  );
  if (!rules.hasCurves) {
    mismatches.checkEqual(`${label} vertexCount`, actual.vertexCount, expected.vertexCount);
  }
}

function compareFields(
  actual: ActualLayer,
  expected: ExpectedLayer,
  rules: ComparisonRules,
  mismatches: Mismatches,
): void {
  const expectedNames = expected.fields.map(field => field.name);
  const names = actual.fields.map(field => field.name);
  if (rules.hasInferredTypes) {
    // GDAL keeps a numeric GeoJSON `id` as the row id, which is not a field; we keep it as one.
    const ownNames = names.filter(name => name !== 'id' || expectedNames.includes(name));
    mismatches.checkEqual(`${expected.name} fields`, ownNames.sort(), expectedNames.sort());
    return;
  }
  mismatches.checkEqual(`${expected.name} fields`, names, expectedNames);
  for (const {name, type} of expected.fields) {
    const field = actual.fields.find(other => other.name === name);
    if (field && !CORPUS_TYPES[field.dateKind ?? field.type].includes(type)) {
      mismatches.add(`${expected.name} type of ${name}`, field.dateKind ?? field.type, type);
    }
  }
}

function isSameJson(actual: AttributeValue, expected: unknown): boolean {
  const formatCompactText = (value: unknown) =>
    (typeof value === 'string' ? value : JSON.stringify(value)).replace(/\s/g, '');
  return /^[[{]/.test(String(actual)) && formatCompactText(actual) === formatCompactText(expected);
}

function isSameValue(
  actual: AttributeValue,
  expected: unknown,
  field: FieldDefinition,
  rules: ComparisonRules,
): boolean {
  if (actual === expected) {
    return true;
  }
  if (actual === null || expected === null) {
    // The app has no non-finite attribute values, and an empty CSV cell is both null and text.
    const other = String(actual ?? expected);
    return (
      (field.type === 'float' && /^(?:NaN|-?Infinity)$/.test(other)) ||
      (rules.hasInferredTypes && other === '')
    );
  }
  if (typeof actual === 'boolean') {
    return [actual ? 'T' : 'F', String(actual), String(Number(actual))].includes(String(expected));
  }
  if (field.type === 'date') {
    const normalizeDateText = (value: unknown) =>
      String(value)
        .replace(/(?<=:\d\d(?:\.\d+)?)(?:Z|[+-][\d:]+)$/, '')
        .replace(/\.0+$/, '');
    return normalizeDateText(actual) === normalizeDateText(expected);
  }
  const isNumeric =
    rules.hasInferredTypes || (typeof expected === 'number' && field.type !== 'char');
  if (isNumeric && (typeof actual === 'number' || typeof expected === 'number')) {
    const tolerance = field.type === 'int' ? {} : TOLERANCES.coordinate;
    return isClose(Number(actual), Number(expected), tolerance);
  }
  return rules.hasInferredTypes && (actual === String(expected) || isSameJson(actual, expected));
}

function isSameGeometryType(
  geometry: Geometry | null,
  expectedType: string | null,
  format: string,
): boolean {
  if (!geometry || !expectedType || geometry.type === expectedType) {
    return (geometry?.type ?? null) === expectedType;
  }
  const isMultipatch =
    format === 'shp' && geometry.type.endsWith('Polygon') && expectedType === 'GeometryCollection';
  const partCount =
    getPoints(geometry).length + getLines(geometry).length + getPolygons(geometry).length;
  return (
    isMultipatch ||
    (partCount === 1 && geometry.type.replace('Multi', '') === expectedType.replace('Multi', ''))
  );
}

function compareSample(
  layer: ActualLayer,
  sample: ExpectedSample,
  rules: ComparisonRules,
  mismatches: Mismatches,
): void {
  const label = `${layer.name}[${sample.index}]`;
  const feature = layer.features[sample.index];
  if (!feature) {
    mismatches.add(label, null, 'a feature');
    return;
  }
  const {geometry, attributes} = feature;
  if (!isSameGeometryType(geometry, sample.geometryType, rules.format)) {
    mismatches.add(`${label} geometryType`, geometry?.type ?? null, sample.geometryType);
  }
  if (!isPossibleCurve(geometry, rules)) {
    mismatches.checkAllClose(
      `${label} firstVertex`,
      getFirstVertex(geometry),
      sample.firstVertex,
      TOLERANCES.coordinate,
    );
  }
  for (const [name, value] of Object.entries(sample.attributes)) {
    const field = layer.fields.find(other => other.name === name);
    if (!field || !isSameValue(attributes[name], value, field, rules)) {
      mismatches.add(`${label}.${name}`, attributes[name], value);
    }
  }
}

function isPossibleCurve(geometry: Geometry | null, rules: ComparisonRules): boolean {
  return rules.hasCurves && geometry?.type !== 'Point';
}

/** Returns the layer that corresponds to `expected`. A lone layer is named after its file. */
export function findActualLayer<Layer extends ActualLayer>(
  layers: Layer[],
  expected: ExpectedLayer,
): Layer | undefined {
  return layers.length === 1 ? layers[0] : layers.find(layer => layer.name === expected.name);
}

/** Compares everything except the CRS. */
export function compareVectorLayers(
  actual: ActualLayer[],
  expected: ExpectedLayer[],
  rules: ComparisonRules,
  mismatches: Mismatches,
): void {
  if (rules.isTotalsOnly) {
    compareTotals(
      'all layers',
      measureLayers(actual),
      sumExpectedLayers(expected),
      rules,
      mismatches,
    );
    return;
  }
  mismatches.checkEqual('layer count', actual.length, expected.length);
  for (const expectedLayer of expected) {
    const layer = findActualLayer(actual, expectedLayer);
    if (!layer) {
      mismatches.add(
        'layer names',
        actual.map(({name}) => name),
        expectedLayer.name,
      );
      continue;
    }
    compareTotals(layer.name, measureLayers([layer]), expectedLayer, rules, mismatches);
    compareFields(layer, expectedLayer, rules, mismatches);
    expectedLayer.samples.forEach(sample => compareSample(layer, sample, rules, mismatches));
  }
}
