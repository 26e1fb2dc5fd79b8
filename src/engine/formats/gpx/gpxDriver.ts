import type {Position} from '../../../model/geometry';
import type {ByteSource} from '../../io/ByteSource';
import {createDamagedError, createNoFeaturesError} from '../common/errors';
import {
  createRecordReader,
  RecordSchemaBuilder,
  type FeatureRecord,
  type RecordSchema,
} from '../common/recordLayer';
import {createLineGeometry} from '../common/rings';
import {scanEncodingOnce, scanOnce} from '../common/scanOnce';
import {getBaseName, getExtension, openEntry} from '../common/siblings';
import {readXmlParts} from '../common/splitXml';
import {WGS84_DECLARATION} from '../common/wgs84';
import {getXmlEncoding} from '../common/xml';
import type {TreeElement} from '../common/xmlTree';
import type {FormatDriver} from '../driver';

// https://www.topografix.com/GPX/1/1/. togeojson is not used here: it drops routes and tracks of
// fewer than two points, and most attributes of waypoints.

const TEXT_PROPERTIES = ['name', 'cmt', 'desc', 'src', 'sym', 'type'];
const GEOMETRY_ELEMENTS = ['rtept', 'trkseg'];
const RECORD_NAMES_BY_KIND = {waypoints: 'wpt', routes: 'rte', tracks: 'trk'};

type LayerKind = keyof typeof RECORD_NAMES_BY_KIND;

export const gpxDriver: FormatDriver = {
  format: 'GPX',

  identify: name => getExtension(name) === '.gpx',

  async open(name, files, options) {
    const source = openEntry(name, files);
    const encoding =
      options.encoding ?? scanEncodingOnce(files, name, () => getXmlEncoding(source));
    const layers = scanOnce(files, [name, 'schema', encoding], () => scanLayers(source, encoding));
    if (layers.length === 0) {
      throw createNoFeaturesError(source.name);
    }
    return layers.map(({kind, schema}) => {
      const layerName = layers.length === 1 ? getBaseName(name) : `${getBaseName(name)}_${kind}`;
      return createRecordReader({name: layerName, crs: WGS84_DECLARATION, encoding}, schema, () =>
        readRecords(source, encoding, kind),
      );
    });
  },
};

/** Yields the `<gpx>` element of each part of the file. */
function* readRoots(source: ByteSource, encoding: string): Generator<TreeElement> {
  for (const document of readXmlParts(source, encoding, Object.values(RECORD_NAMES_BY_KIND))) {
    const [root] = document.listChildren('gpx');
    if (!root) {
      throw createDamagedError(source.name, 'the root element is not <gpx>');
    }
    yield root;
  }
}

/** Returns the layers that have features. */
function scanLayers(
  source: ByteSource,
  encoding: string,
): {kind: LayerKind; schema: RecordSchema}[] {
  const layers = (Object.keys(RECORD_NAMES_BY_KIND) as LayerKind[]).map(kind => ({
    kind,
    builder: new RecordSchemaBuilder(source.name, property => !TEXT_PROPERTIES.includes(property)),
  }));
  for (const root of readRoots(source, encoding)) {
    for (const {kind, builder} of layers) {
      for (const element of root.listChildren(RECORD_NAMES_BY_KIND[kind])) {
        // The geometry is read too, so that a damaged file offers none of its layers.
        builder.addRecord(readRecord(element, kind, source.name));
      }
    }
  }
  return layers
    .map(({kind, builder}) => ({kind, schema: builder.getSchema()}))
    .filter(({schema}) => schema.recordCount > 0);
}

function* readRecords(
  source: ByteSource,
  encoding: string,
  kind: LayerKind,
): Generator<FeatureRecord> {
  for (const root of readRoots(source, encoding)) {
    for (const element of root.listChildren(RECORD_NAMES_BY_KIND[kind])) {
      yield readRecord(element, kind, source.name);
    }
  }
}

function readRecord(element: TreeElement, kind: LayerKind, fileName: string): FeatureRecord {
  const properties = readProperties(element);
  if (kind === 'waypoints') {
    return {geometry: {type: 'Point', coordinates: readPosition(element, fileName)}, properties};
  }
  const paths =
    kind === 'routes'
      ? [element.listChildren('rtept')]
      : element.listChildren('trkseg').map(segment => segment.listChildren('trkpt'));
  return {geometry: createLineGeometry(readPaths(paths, fileName)), properties};
}

function parseDegrees(text: string | null): number {
  return text?.trim() ? Number(text.replace(',', '.')) : NaN;
}

function readPosition(point: TreeElement, fileName: string): Position {
  const longitude = point.getAttribute('lon');
  const latitude = point.getAttribute('lat');
  const x = parseDegrees(longitude);
  const y = parseDegrees(latitude);
  if (!Number.isFinite(x) || !Number.isFinite(y)) {
    throw createDamagedError(
      fileName,
      `<${point.localName}> has lon="${longitude}" lat="${latitude}"`,
    );
  }
  const elevation = Number.parseFloat(point.listChildren('ele')[0]?.textContent ?? '');
  return Number.isFinite(elevation) ? [x, y, elevation] : [x, y];
}

/** A point without elevation takes that of the point before it, if any point has one. */
function readPaths(paths: TreeElement[][], fileName: string): Position[][] {
  const lines = paths
    .filter(points => points.length > 0)
    .map(points => points.map(point => readPosition(point, fileName)));
  const positions = lines.flat();
  let elevation = positions.find(position => position.length > 2)?.[2];
  if (elevation !== undefined) {
    for (const position of positions) {
      elevation = position[2] ?? elevation;
      position[2] = elevation;
    }
  }
  return lines;
}

/** Returns the text of each leaf element, those of extensions too. Repeated ones are joined. */
function readProperties(element: TreeElement): Record<string, unknown> {
  const properties = new Map<string, string>();
  for (const [name, text] of readEntries(element)) {
    properties.set(name, properties.has(name) ? `${properties.get(name)}; ${text}` : text);
  }
  return Object.fromEntries(properties);
}

function readEntries(element: TreeElement): [string, string][] {
  return element.listChildren().flatMap((child): [string, string][] => {
    const name = child.localName;
    if (GEOMETRY_ELEMENTS.includes(name)) {
      return [];
    }
    if (name === 'link') {
      return [[name, child.getAttribute('href') ?? '']];
    }
    return child.listChildren().length > 0
      ? readEntries(child)
      : [[name, child.textContent.trim()]];
  });
}
