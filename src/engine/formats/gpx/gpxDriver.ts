import type {Position} from '../../../model/geometry';
import type {ByteSource} from '../../io/ByteSource';
import {cacheSmallFile} from '../common/cacheSmallFile';
import {createDamagedError, createNoFeaturesError} from '../common/errors';
import {RecordLayerBuilder, type FeatureRecord} from '../common/recordLayer';
import {createLineGeometry} from '../common/rings';
import {getBaseName, getExtension, openEntry} from '../common/siblings';
import {readXmlParts} from '../common/splitXml';
import {WGS84_DECLARATION} from '../common/wgs84';
import {getChildElements, getChildText, getXmlEncoding, type XmlElement} from '../common/xml';
import type {FormatDriver} from '../driver';

// https://www.topografix.com/GPX/1/1/. togeojson is not used here: it drops routes and tracks of
// fewer than two points, and most attributes of waypoints.

const TEXT_PROPERTIES = ['name', 'cmt', 'desc', 'src', 'sym', 'type'];
const GEOMETRY_ELEMENTS = ['rtept', 'trkseg'];
const LAYER_KINDS = ['waypoints', 'routes', 'tracks'] as const;

type LayerKind = (typeof LAYER_KINDS)[number];

interface GpxRecord extends FeatureRecord {
  kind: LayerKind;
}

export const gpxDriver: FormatDriver = {
  format: 'GPX',

  identify: name => getExtension(name) === '.gpx',

  async open(name, files, options) {
    const source = openEntry(name, files);
    const encoding = options.encoding ?? getXmlEncoding(source);
    const records = cacheSmallFile(source, () => readRecords(source, encoding));
    const builders = LAYER_KINDS.map(
      () => new RecordLayerBuilder(source.name, property => !TEXT_PROPERTIES.includes(property)),
    );
    for (const record of records) {
      builders[LAYER_KINDS.indexOf(record.kind)].addRecord(record);
    }
    const layers = LAYER_KINDS.map((kind, index) => ({kind, builder: builders[index]})).filter(
      ({builder}) => builder.recordCount > 0,
    );
    if (layers.length === 0) {
      throw createNoFeaturesError(source.name);
    }
    return layers.map(({kind, builder}) => {
      const layerName = layers.length === 1 ? getBaseName(name) : `${getBaseName(name)}_${kind}`;
      return builder.createReader({name: layerName, crs: WGS84_DECLARATION, encoding}, () =>
        filterRecords(records, kind),
      );
    });
  },
};

function* filterRecords(records: Iterable<GpxRecord>, kind: LayerKind): Generator<GpxRecord> {
  for (const record of records) {
    if (record.kind === kind) {
      yield record;
    }
  }
}

function* readRecords(source: ByteSource, encoding: string): Generator<GpxRecord> {
  const readLine = (paths: XmlElement[][]) => createLineGeometry(readPaths(paths, source.name));
  for (const document of readXmlParts(source, encoding, ['wpt', 'rte', 'trk'])) {
    const [root] = getChildElements(document, 'gpx');
    if (!root) {
      throw createDamagedError(source.name, 'the root element is not <gpx>');
    }
    for (const point of getChildElements(root, 'wpt')) {
      const geometry = {type: 'Point', coordinates: readPosition(point, source.name)} as const;
      yield {kind: 'waypoints', geometry, properties: readProperties(point)};
    }
    for (const route of getChildElements(root, 'rte')) {
      const geometry = readLine([getChildElements(route, 'rtept')]);
      yield {kind: 'routes', geometry, properties: readProperties(route)};
    }
    for (const track of getChildElements(root, 'trk')) {
      const segments = getChildElements(track, 'trkseg');
      const geometry = readLine(segments.map(segment => getChildElements(segment, 'trkpt')));
      yield {kind: 'tracks', geometry, properties: readProperties(track)};
    }
  }
}

function readPosition(point: XmlElement, fileName: string): Position {
  const texts = [point.getAttribute('lon'), point.getAttribute('lat')];
  const position = texts.map(text => (text?.trim() ? Number(text.replace(',', '.')) : NaN));
  if (!position.every(Number.isFinite)) {
    throw createDamagedError(
      fileName,
      `<${point.localName}> has lon="${texts[0]}" lat="${texts[1]}"`,
    );
  }
  const elevation = Number.parseFloat(getChildText(point, 'ele') ?? '');
  return Number.isFinite(elevation) ? [...position, elevation] : position;
}

/** A point without elevation takes that of the point before it, if any point has one. */
function readPaths(paths: XmlElement[][], fileName: string): Position[][] {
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
function readProperties(element: XmlElement): Record<string, unknown> {
  const properties = new Map<string, string>();
  for (const [name, text] of readEntries(element)) {
    properties.set(name, properties.has(name) ? `${properties.get(name)}; ${text}` : text);
  }
  return Object.fromEntries(properties);
}

function readEntries(element: XmlElement): [string, string][] {
  return getChildElements(element).flatMap((child): [string, string][] => {
    const name = child.localName ?? '';
    if (GEOMETRY_ELEMENTS.includes(name)) {
      return [];
    }
    if (name === 'link') {
      return [[name, child.getAttribute('href') ?? '']];
    }
    return getChildElements(child).length > 0
      ? readEntries(child)
      : [[name, child.textContent?.trim() ?? '']];
  });
}
