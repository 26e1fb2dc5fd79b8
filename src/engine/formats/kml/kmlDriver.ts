import {kmlWithFolders, type F as KmlFeature, type Folder} from '@tmcw/togeojson';

import type {FeatureStyle} from '../../../model/style';
import {createNoFeaturesError, toFileError} from '../common/errors';
import {
  convertNumericProperties,
  createRecordLayer,
  type FeatureRecord,
} from '../common/recordLayer';
import {mergeParts} from '../common/rings';
import {getBaseName, getExtension, openEntry} from '../common/siblings';
import {WGS84_DECLARATION} from '../common/wgs84';
import {getXmlEncoding, readXmlFile, type XmlDocument} from '../common/xml';
import type {FileSet, FormatDriver} from '../driver';
import {isRecord, readGeometry} from '../geojson/geoJsonGeometry';
import {createKmlStyle, PRESENTATION_PATTERN} from './kmlStyle';

const TEXT_PROPERTIES = ['name', 'description', 'address', 'phoneNumber', 'folder'];
/** The name that every KMZ gives its main document. */
const KMZ_DOCUMENT_PATTERN = /\.kmz\/doc\.kml$/i;

export const kmlDriver: FormatDriver = {
  format: 'KML',

  identify: name => getExtension(name) === '.kml',

  async open(name, files, options) {
    const source = openEntry(name, files);
    const encoding = options.encoding ?? getXmlEncoding(source);
    const document = readXmlFile(source, encoding);
    let records: FeatureRecord[];
    try {
      records = readRecords(document);
    } catch (error) {
      throw toFileError(error, source.name);
    }
    if (records.length === 0) {
      // GDAL's KMZ has an index that links to a document for each layer, which opens by itself.
      if (linksToSibling(document, name, files)) {
        return [];
      }
      throw createNoFeaturesError(source.name);
    }
    const layerName = getBaseName(name.replace(KMZ_DOCUMENT_PATTERN, '.kmz'));
    return [
      createRecordLayer({name: layerName, crs: WGS84_DECLARATION, encoding}, records, source.name),
    ];
  },
};

function linksToSibling(document: XmlDocument, name: string, files: FileSet): boolean {
  const directory = name.slice(0, name.lastIndexOf('/') + 1);
  return Array.from(document.getElementsByTagName('href'))
    .map(link => directory + (link.textContent ?? '').trim())
    .some(target => target !== name && getExtension(target) === '.kml' && files.find(target));
}

function readRecords(document: XmlDocument): FeatureRecord[] {
  // togeojson drops positions with spaces around their commas, which Google Earth accepts.
  for (const element of Array.from(document.getElementsByTagName('coordinates'))) {
    element.textContent = (element.textContent ?? '').replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
  }
  // The picture of a ground overlay is not drawn; its feature is the stated box, as in GDAL.
  for (const rotation of Array.from(document.getElementsByTagName('rotation'))) {
    rotation.parentNode?.removeChild(rotation);
  }
  const textNames = new Set([...TEXT_PROPERTIES, ...takeDeclaredTextFields(document)]);
  const styles = new Map<string, FeatureStyle>();
  const records: FeatureRecord[] = [];
  const addChildren = (children: (Folder | KmlFeature)[], folderNames: string[]) => {
    for (const child of children) {
      if (child.type === 'folder') {
        addChildren(child.children, [...folderNames, String(child.meta.name ?? '')]);
      } else if (child.properties?.['@geometry-type'] !== 'networklink') {
        const properties = child.properties ?? {};
        records.push({
          geometry: mergeParts(readGeometry(child.geometry)),
          properties: getDataProperties(properties, folderNames),
          style: shareStyle(createKmlStyle(properties), styles),
        });
      }
    }
  };
  addChildren(kmlWithFolders(document).children, []);
  convertNumericProperties(records, name => textNames.has(name));
  return records;
}

/**
 * Returns the names of the schema's text fields, and removes the numeric types: togeojson would
 * turn an empty value into 0 and round a 64-bit integer.
 */
function takeDeclaredTextFields(document: XmlDocument): string[] {
  return Array.from(document.getElementsByTagName('SimpleField')).flatMap(field => {
    const type = field.getAttribute('type') ?? '';
    if (type !== 'bool') {
      field.removeAttribute('type');
    }
    return type.endsWith('string') ? [field.getAttribute('name') ?? ''] : [];
  });
}

function getDataProperties(
  properties: Record<string, unknown>,
  folderNames: string[],
): Record<string, unknown> {
  const {description, timespan} = properties;
  const entries = Object.entries({
    ...properties,
    description: isRecord(description) ? description.value : description,
    timespan: undefined,
    ...(isRecord(timespan) && timespan),
    folder: properties.folder ?? (folderNames.filter(Boolean).join(' / ') || undefined),
  });
  return Object.fromEntries(
    entries.filter(([name, value]) => value !== undefined && !PRESENTATION_PATTERN.test(name)),
  );
}

function shareStyle(
  style: FeatureStyle,
  styles: Map<string, FeatureStyle>,
): FeatureStyle | undefined {
  const key = JSON.stringify(style);
  if (!styles.has(key) && Object.keys(style).length > 0) {
    styles.set(key, style);
  }
  return styles.get(key);
}
