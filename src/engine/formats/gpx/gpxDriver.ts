import type {Position} from '../../../model/geometry';
import {createDamagedError, createNoFeaturesError} from '../common/errors';
import {
  convertNumericProperties,
  createRecordLayer,
  type FeatureRecord,
} from '../common/recordLayer';
import {createLineGeometry} from '../common/rings';
import {getBaseName, getExtension, openEntry} from '../common/siblings';
import {WGS84_DECLARATION} from '../common/wgs84';
import {
  getChildElements,
  getChildText,
  getXmlEncoding,
  readXmlFile,
  type XmlElement,
} from '../common/xml';
import type {FormatDriver} from '../driver';

// https://www.topografix.com/GPX/1/1/. togeojson is not used here: it drops routes and tracks of
// fewer than two points, and most attributes of waypoints.

const TEXT_PROPERTIES = ['name', 'cmt', 'desc', 'src', 'sym', 'type'];
const GEOMETRY_ELEMENTS = ['rtept', 'trkseg'];

export const gpxDriver: FormatDriver = {
  format: 'GPX',

  identify: name => getExtension(name) === '.gpx',

  async open(name, files, options) {
    const source = openEntry(name, files);
    const encoding = options.encoding ?? getXmlEncoding(source);
    const [root] = getChildElements(readXmlFile(source, encoding), 'gpx');
    if (!root) {
      throw createDamagedError(source.name, 'the root element is not <gpx>');
    }
    const layers = Object.entries(readRecordsByLayer(root, source.name)).filter(
      ([, records]) => records.length > 0,
    );
    if (layers.length === 0) {
      throw createNoFeaturesError(source.name);
    }
    return layers.map(([kind, records]) => {
      convertNumericProperties(records, property => TEXT_PROPERTIES.includes(property));
      const layerName = layers.length === 1 ? getBaseName(name) : `${getBaseName(name)}_${kind}`;
      return createRecordLayer(
        {name: layerName, crs: WGS84_DECLARATION, encoding},
        records,
        source.name,
      );
    });
  },
};

function readRecordsByLayer(root: XmlElement, fileName: string): Record<string, FeatureRecord[]> {
  const createLine = (element: XmlElement, paths: XmlElement[][]): FeatureRecord => ({
    geometry: createLineGeometry(readPaths(paths, fileName)),
    properties: readProperties(element),
  });
  return {
    waypoints: getChildElements(root, 'wpt').map(point => ({
      geometry: {type: 'Point', coordinates: readPosition(point, fileName)},
      properties: readProperties(point),
    })),
    routes: getChildElements(root, 'rte').map(route =>
      createLine(route, [getChildElements(route, 'rtept')]),
    ),
    tracks: getChildElements(root, 'trk').map(track =>
      createLine(
        track,
        getChildElements(track, 'trkseg').map(segment => getChildElements(segment, 'trkpt')),
      ),
    ),
  };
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
