import type {FeatureRecord} from '../formats/common/recordLayer';
import {getChildElements, type XmlElement} from '../formats/common/xml';
import {isRecord, readGeometry} from '../formats/geojson/geoJsonGeometry';
import {getInheritedAttribute, isGmlGeometry, readGmlGeometry} from './gmlGeometry';
import {createUnexpectedError, isJson, parseJsonReply, parseXmlReply, type Reply} from './replies';

export interface ServiceFeature extends FeatureRecord {
  id: string | null;
  /** The CRS that the geometry is labelled with. */
  crsCode: string | null;
}

export interface FeatureCollection {
  format: 'gml' | 'geojson';
  features: ServiceFeature[];
  matchedCount: number | null;
}

function parseCount(value: unknown): number | null {
  return /^\d+$/.test(String(value)) ? Number(value) : null;
}

/** Nested properties are flattened to `parent_child`. Of several geometries the first is kept. */
export function readGmlFeature(element: XmlElement): ServiceFeature {
  const properties = new Map<string, string>();
  const geometryElements: XmlElement[] = [];
  function readProperty(property: XmlElement, name: string): void {
    const children = getChildElements(property);
    const text = children.length === 0 ? property.textContent?.trim() ?? '' : null;
    if (text !== null) {
      const value = text || (property.getAttribute('xlink:href') ?? '');
      properties.set(name, properties.has(name) ? `${properties.get(name)}, ${value}` : value);
    }
    for (const child of children) {
      if (isGmlGeometry(child)) {
        geometryElements.push(child);
      } else {
        readProperty(child, `${name}_${child.localName}`);
      }
    }
  }
  getChildElements(element)
    .filter(property => property.localName !== 'boundedBy')
    .forEach(property => readProperty(property, property.localName ?? ''));
  const [geometryElement] = geometryElements;
  return {
    id: element.getAttribute('gml:id') || element.getAttribute('fid') || null,
    geometry: geometryElement ? readGmlGeometry(geometryElement) : null,
    crsCode: geometryElement ? getInheritedAttribute(geometryElement, 'srsName') : null,
    properties: Object.fromEntries(properties),
  };
}

export function listGmlMembers(root: XmlElement): XmlElement[] {
  return getChildElements(root)
    .filter(child => /^(member|featureMembers?)$/.test(child.localName ?? ''))
    .flatMap(member => getChildElements(member));
}

function readGml(reply: Reply): FeatureCollection {
  const root = parseXmlReply(reply);
  if (root.localName !== 'FeatureCollection') {
    throw createUnexpectedError(reply);
  }
  const features = listGmlMembers(root).map(readGmlFeature);
  const [envelope] = getChildElements(root, 'boundedBy').flatMap(box => getChildElements(box));
  features.forEach(feature => (feature.crsCode ||= envelope?.getAttribute('srsName') || null));
  // In WFS 1.1 `numberOfFeatures` counts the matches only in a reply without features.
  const hitCount = features.length === 0 ? parseCount(root.getAttribute('numberOfFeatures')) : null;
  return {
    format: 'gml',
    features,
    matchedCount: parseCount(root.getAttribute('numberMatched')) ?? hitCount,
  };
}

function readGeoJson(reply: Reply): FeatureCollection {
  const {features, crs, numberMatched, totalFeatures} = parseJsonReply(reply);
  if (!Array.isArray(features)) {
    throw createUnexpectedError(reply);
  }
  const crsName = isRecord(crs) && isRecord(crs.properties) ? crs.properties.name : null;
  return {
    format: 'geojson',
    matchedCount: parseCount(numberMatched ?? totalFeatures),
    features: features.filter(isRecord).map(({id, geometry, properties}) => ({
      // OGR numbers the features of each reply from zero, so only a text id identifies one.
      id: typeof id === 'string' ? id : null,
      geometry: readGeometry(geometry),
      crsCode: typeof crsName === 'string' ? crsName : null,
      properties: isRecord(properties) ? properties : {},
    })),
  };
}

/** Reads a GetFeature reply, with coordinates as they are written. */
export function parseFeatureCollection(reply: Reply): FeatureCollection {
  try {
    return isJson(reply) ? readGeoJson(reply) : readGml(reply);
  } catch (error) {
    throw error instanceof TypeError ? createUnexpectedError(reply) : error;
  }
}
