/** https://developers.google.com/kml/documentation/kmlreference */

import type {FieldType} from '../../model/feature';
import type {Geometry, Position} from '../../model/geometry';
import type {FeatureStyle, Style} from '../../model/style';
import {removeMeasures} from '../geometry/removeMeasures';
import {encodeTextChunks} from './chunks';
import type {ExportFeature, ExportJob, ExportPlan} from './ExportJob';
import {orientRings} from './orientRings';
import {warnIf} from './warnings';

const SCHEMA_ID = 'fields';
const NAME_FIELD = /^(name|название|наименование|имя)$/i;
const FIELD_TYPES: Record<FieldType, string> = {
  char: 'string',
  int: 'int',
  float: 'double',
  date: 'string',
  logical: 'bool',
};
const MAX_INT32 = 2 ** 31 - 1;
const XML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\r': '&#13;',
};

export function planKml(job: ExportJob): ExportPlan {
  return {
    warnings: warnIf(job.summary.hasM, 'mDropped'),
    passCount: 1,
    write: () => encodeTextChunks(writeKml(job)),
  };
}

/** XML 1.0 cannot hold control characters, so they are dropped. */
function escapeXml(text: string): string {
  return text
    .replace(/[^\t\n\r -\ufffd]/g, '')
    .replace(/[&<>"\r]/g, character => XML_ENTITIES[character]);
}

function formatElement(name: string, content: string): string {
  return `<${name}>${content}</${name}>`;
}

/** KML orders the channels alpha, blue, green, red. */
function formatColor(color: string, opacity = 1): string {
  const alpha = Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
  return formatElement('color', alpha + color.slice(5, 7) + color.slice(3, 5) + color.slice(1, 3));
}

/** KML has one line style, so each of our styles has a variant for areas and one for the rest. */
function formatStyles({symbol, line, outline, fill}: Style, index: number): string {
  const formatLine = (stroke: Style['line']) =>
    formatElement(
      'LineStyle',
      formatColor(stroke.color, stroke.width > 0 ? 1 : 0) +
        formatElement('width', String(stroke.width)),
    );
  const icon = formatElement('IconStyle', formatColor(symbol.color));
  const area = formatElement(
    'PolyStyle',
    fill.color ? formatColor(fill.color, fill.opacity) : '<fill>0</fill>',
  );
  return `<Style id="line${index}">${icon}${formatLine(
    line,
  )}${area}</Style>\n<Style id="area${index}">${formatLine(outline)}${area}</Style>\n`;
}

function formatCoordinates(positions: Position[]): string {
  return formatElement('coordinates', positions.map(String).join(' '));
}

function formatPolygon(rings: Position[][]): string {
  const boundaries = orientRings(rings, 'counterclockwise').map((ring, index) =>
    formatElement(
      index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs',
      formatElement('LinearRing', formatCoordinates(ring)),
    ),
  );
  return formatElement('Polygon', boundaries.join(''));
}

function formatGeometry(geometry: Geometry): string {
  const formatPoint = (position: Position) => formatElement('Point', formatCoordinates([position]));
  const formatLine = (line: Position[]) => formatElement('LineString', formatCoordinates(line));
  const formatMulti = (members: string[]) => formatElement('MultiGeometry', members.join(''));
  switch (geometry.type) {
    case 'Point':
      return formatPoint(geometry.coordinates);
    case 'LineString':
      return formatLine(geometry.coordinates);
    case 'Polygon':
      return formatPolygon(geometry.coordinates);
    case 'MultiPoint':
      return formatMulti(geometry.coordinates.map(formatPoint));
    case 'MultiLineString':
      return formatMulti(geometry.coordinates.map(formatLine));
    case 'MultiPolygon':
      return formatMulti(geometry.coordinates.map(formatPolygon));
    case 'GeometryCollection':
      return formatMulti(geometry.geometries.map(formatGeometry));
  }
}

function formatSchema({name, fields, summary}: ExportJob): string {
  const simpleFields = fields.map((field, index) => {
    // KML's integers have 32 bits.
    const isLarge = field.type === 'int' && summary.fields[index].maxMagnitude > MAX_INT32;
    return `<SimpleField name="${escapeXml(field.name)}" type="${
      isLarge ? 'string' : FIELD_TYPES[field.type]
    }"/>`;
  });
  return `<Schema name="${escapeXml(name)}" id="${SCHEMA_ID}">${simpleFields.join('')}</Schema>\n`;
}

function formatData({values}: ExportFeature, escapedNames: string[]): string {
  const items = values.map((value, index) => {
    const text = typeof value === 'boolean' ? Number(value) : value;
    return text === null
      ? ''
      : `<SimpleData name="${escapedNames[index]}">${escapeXml(String(text))}</SimpleData>`;
  });
  return formatElement(
    'ExtendedData',
    `<SchemaData schemaUrl="#${SCHEMA_ID}">${items.join('')}</SchemaData>`,
  );
}

function* writeKml(job: ExportJob): Generator<string> {
  const styles: (FeatureStyle | undefined)[] = [undefined, ...job.summary.styles];
  const styleIndexes = new Map(styles.map((style, index) => [style, index]));
  const escapedNames = job.fields.map(field => escapeXml(field.name));
  const nameIndex = job.fields.findIndex(field => NAME_FIELD.test(field.name));
  yield '<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>\n';
  yield formatElement('name', escapeXml(job.name));
  yield* styles.map((style, index) => formatStyles({...job.defaultStyle, ...style}, index));
  yield formatSchema(job);
  for (const feature of job.readFeatures()) {
    const {geometry, values, style, textObject} = feature;
    const name = textObject?.text ?? values[nameIndex] ?? null;
    const children = [
      name === null ? '' : formatElement('name', escapeXml(String(name))),
      formatElement(
        'styleUrl',
        `#${geometry?.type.endsWith('Polygon') ? 'area' : 'line'}${styleIndexes.get(style) ?? 0}`,
      ),
      formatData(feature, escapedNames),
    ];
    yield `<Placemark>${children.join('')}`;
    yield `${geometry ? formatGeometry(removeMeasures(geometry)) : ''}</Placemark>\n`;
  }
  yield '</Document></kml>\n';
}
