import {getErrorMessage} from '../../../model/errors/AppError';
import type {Geometry} from '../../../model/geometry';
import type {CrsDeclaration} from '../../../model/projections/crs';
import type {ByteSource} from '../../io/ByteSource';
import {
  decodeText,
  detectFileEncoding,
  findBomEncoding,
  readTextChunks,
  UTF_8,
} from '../common/encoding';
import {createDamagedError, createRecordError, createUnsupportedError} from '../common/errors';
import {FieldCollector, type PropertyKinds} from '../common/FieldCollector';
import {scanEncodingOnce, scanOnce} from '../common/scanOnce';
import {getBaseName, getExtension, openEntry} from '../common/siblings';
import {swapAxes} from '../common/swapAxes';
import {WGS84_DECLARATION} from '../common/wgs84';
import type {FormatDriver} from '../driver';
import {isRecord, readGeometry} from './geoJsonGeometry';
import {JsonStream} from './jsonStream';

const EXTENSIONS = ['.geojson', '.geojsonl', '.geojsons'];
const GENERIC_EXTENSIONS = ['.json', '.jsonl', '.ndjson'];
const IDENTIFY_BYTES = 64 * 1024;
const CONTENT_PATTERN = /"(?:features|geometry|geometries|coordinates|Topology)"/;
const ID_FIELD = 'id';

interface RawFeature {
  id: unknown;
  geometry: unknown;
  properties: Record<string, unknown>;
}

interface GeoJsonScan {
  kinds: PropertyKinds;
  crs: CrsDeclaration | null;
  featureCount: number;
  hasMeaningfulIds: boolean;
}

/** Opens a feature collection, a feature, a geometry or a sequence of them. */
export const geoJsonDriver: FormatDriver = {
  format: 'GeoJSON',

  identify(name, files) {
    const extension = getExtension(name);
    if (!GENERIC_EXTENSIONS.includes(extension)) {
      return EXTENSIONS.includes(extension);
    }
    const head = openEntry(name, files).readRange(0, IDENTIFY_BYTES);
    return CONTENT_PATTERN.test(decodeText(head, findBomEncoding(head) ?? UTF_8));
  },

  async open(name, files, options) {
    const source = openEntry(name, files);
    const encoding =
      options.encoding ?? scanEncodingOnce(files, name, () => detectFileEncoding(source));
    const {kinds, crs, featureCount, hasMeaningfulIds} = scanOnce(
      files,
      [name, 'schema', encoding],
      () => scanGeoJson(source, encoding),
    );
    const collector = new FieldCollector(source.name, kinds);
    return [
      {
        kind: 'vector',
        name: getBaseName(name),
        crs,
        fields: collector.getFields(),
        encoding,
        estimatedCount: featureCount,
        *readFeatures({withAttributes}) {
          let recordNumber = 0;
          for (const feature of readRawFeatures(source, encoding)) {
            const geometry = readFeatureGeometry(feature, source.name, ++recordNumber);
            const record = hasMeaningfulIds
              ? {[ID_FIELD]: feature.id, ...feature.properties}
              : feature.properties;
            yield {
              geometry: options.swapAxes ? swapAxes(geometry) : geometry,
              values: withAttributes ? collector.getValues(record) : [],
            };
          }
        },
      },
    ];
  },
};

function scanGeoJson(source: ByteSource, encoding: string): GeoJsonScan {
  const collector = new FieldCollector(source.name);
  let crs: CrsDeclaration | null = WGS84_DECLARATION;
  const readRoot = (root: Record<string, unknown>) => {
    crs = root.crs ? readLegacyCrs(root.crs) : crs;
  };
  let featureCount = 0;
  let firstId: unknown;
  let hasMeaningfulIds = false;
  for (const {id, properties} of readRawFeatures(source, encoding, readRoot)) {
    firstId = featureCount === 0 ? id : firstId;
    // Ids that count the features from 0 or 1 say no more than the row number.
    const isRowNumber = (firstId === 0 || firstId === 1) && id === firstId + featureCount;
    if (!isRowNumber && (id ?? null) !== null && !(ID_FIELD in properties)) {
      hasMeaningfulIds = true;
      collector.addRecord({[ID_FIELD]: id});
    }
    collector.addRecord(properties);
    featureCount++;
  }
  return {kinds: collector.listKinds(), crs, featureCount, hasMeaningfulIds};
}

function readFeatureGeometry(
  feature: RawFeature,
  fileName: string,
  recordNumber: number,
): Geometry | null {
  try {
    return readGeometry(feature.geometry);
  } catch (error) {
    throw createRecordError(fileName, recordNumber, getErrorMessage(error));
  }
}

function* readRawFeatures(
  source: ByteSource,
  encoding: string,
  onRoot?: (root: Record<string, unknown>) => void,
): Generator<RawFeature> {
  let hasRoot = false;
  for (const piece of new JsonStream(source.name).readPieces(readTextChunks(source, encoding))) {
    if (piece.type === 'features') {
      for (const value of piece.values) {
        yield toRawFeature(value, source.name);
      }
      continue;
    }
    hasRoot = true;
    if (isRecord(piece.value)) {
      onRoot?.(piece.value);
      if (!Array.isArray(piece.value.features)) {
        yield toRawFeature(piece.value, source.name);
      }
    }
  }
  if (!hasRoot) {
    throw createDamagedError(source.name, 'no JSON object');
  }
}

function toRawFeature(value: unknown, fileName: string): RawFeature {
  if (isRecord(value)) {
    if (value.type === 'Topology' || ('attributes' in value && !('type' in value))) {
      throw createUnsupportedError(fileName, value.type === 'Topology' ? 'TopoJSON' : 'Esri JSON');
    }
    if ('coordinates' in value || 'geometries' in value) {
      return {id: undefined, geometry: value, properties: {}};
    }
    if ('geometry' in value || value.type === 'Feature') {
      const properties = isRecord(value.properties) ? value.properties : {};
      return {id: value.id, geometry: value.geometry, properties};
    }
  }
  throw createDamagedError(fileName, 'expected a FeatureCollection, a Feature or a geometry');
}

/** Reads the `crs` member of the 2008 specification. Coordinates are always easting first. */
function readLegacyCrs(member: unknown): CrsDeclaration | null {
  const properties = isRecord(member) && isRecord(member.properties) ? member.properties : {};
  const text = properties.name ?? properties.urn ?? properties.href ?? member;
  if (properties.code !== undefined) {
    return {type: 'epsg', code: Number(properties.code)};
  }
  if (typeof text !== 'string') {
    return null;
  }
  if (/CRS:?84$/i.test(text)) {
    return WGS84_DECLARATION;
  }
  const code = /^[^[]*epsg\b.*?\b(\d{4,6})(?:\/[\w/]*)?$/i.exec(text)?.[1];
  return code ? {type: 'epsg', code: Number(code)} : {type: 'text', text};
}
