import {kmlWithFolders, type F as KmlFeature, type Folder} from '@tmcw/togeojson';

import type {FeatureStyle} from '../../../model/style';
import type {ByteSource} from '../../io/ByteSource';
import {cacheSmallFile} from '../common/cacheSmallFile';
import {createNoFeaturesError, toFileError} from '../common/errors';
import {RecordLayerBuilder, type FeatureRecord} from '../common/recordLayer';
import {mergeParts} from '../common/rings';
import {getBaseName, getExtension, openEntry} from '../common/siblings';
import {readXmlParts} from '../common/splitXml';
import {WGS84_DECLARATION} from '../common/wgs84';
import {getXmlEncoding, type XmlDocument} from '../common/xml';
import type {FileSet, FormatDriver} from '../driver';
import {isRecord, readGeometry} from '../geojson/geoJsonGeometry';
import {KmlDefinitions} from './KmlDefinitions';
import {createKmlStyle, PRESENTATION_PATTERN} from './kmlStyle';

const TEXT_PROPERTIES = ['name', 'description', 'address', 'phoneNumber', 'folder'];
/** The name that every KMZ gives its main document. */
const KMZ_DOCUMENT_PATTERN = /\.kmz\/doc\.kml$/i;

interface KmlRecord extends FeatureRecord {
  /** All that togeojson reports. A shared style of another part is there only as `styleUrl`. */
  presentation: Record<string, unknown>;
}

export const kmlDriver: FormatDriver = {
  format: 'KML',

  identify: name => getExtension(name) === '.kml',

  async open(name, files, options) {
    const source = openEntry(name, files);
    const encoding = options.encoding ?? getXmlEncoding(source);
    const definitions = new KmlDefinitions();
    const records = cacheSmallFile(source, () => readRecords(source, encoding, definitions));
    const builder = new RecordLayerBuilder(
      source.name,
      property => !TEXT_PROPERTIES.includes(property) && !definitions.textFieldNames.has(property),
    );
    for (const record of records) {
      builder.addRecord(record);
    }
    if (builder.recordCount === 0) {
      // GDAL's KMZ has an index that links to a document for each layer, which opens by itself.
      if (linksToSibling(definitions, name, files)) {
        return [];
      }
      throw createNoFeaturesError(source.name);
    }
    const layerName = getBaseName(name.replace(KMZ_DOCUMENT_PATTERN, '.kmz'));
    const styles = new Map<string, FeatureStyle>();
    function* readStyledRecords(): Generator<FeatureRecord> {
      for (const {geometry, properties, presentation} of records) {
        const sharedStyle = definitions.findStyleProperties(String(presentation.styleUrl));
        const style = shareStyle(createKmlStyle({...sharedStyle, ...presentation}), styles);
        yield {geometry, properties, style};
      }
    }
    return [
      builder.createReader({name: layerName, crs: WGS84_DECLARATION, encoding}, readStyledRecords),
    ];
  },
};

function linksToSibling({linkTargets}: KmlDefinitions, name: string, files: FileSet): boolean {
  const directory = name.slice(0, name.lastIndexOf('/') + 1);
  return [...linkTargets].some(
    target => directory + target !== name && files.find(directory + target),
  );
}

/** Also adds the definitions of each part to `definitions`. */
function* readRecords(
  source: ByteSource,
  encoding: string,
  definitions: KmlDefinitions,
): Generator<KmlRecord> {
  try {
    for (const document of readXmlParts(source, encoding, ['Placemark', 'GroundOverlay'])) {
      definitions.addPart(document);
      normalizeDocument(document, definitions);
      yield* readChildren(kmlWithFolders(document).children, []);
    }
  } catch (error) {
    throw toFileError(error, source.name);
  }
}

function normalizeDocument(document: XmlDocument, {logicalFieldNames}: KmlDefinitions): void {
  // togeojson drops positions with spaces around their commas, which Google Earth accepts.
  for (const element of Array.from(document.getElementsByTagName('coordinates'))) {
    element.textContent = (element.textContent ?? '').replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
  }
  // The picture of a ground overlay is not drawn; its feature is the stated box, as in GDAL.
  // Given a numeric field, togeojson would turn an empty value into 0 and round a 64-bit integer.
  for (const tagName of ['rotation', 'SimpleField']) {
    for (const element of Array.from(document.getElementsByTagName(tagName))) {
      element.parentNode?.removeChild(element);
    }
  }
  for (const name of logicalFieldNames) {
    const field = document.createElement('SimpleField');
    field.setAttribute('name', name);
    field.setAttribute('type', 'bool');
    document.documentElement?.appendChild(field);
  }
}

function* readChildren(
  children: (Folder | KmlFeature)[],
  folderNames: string[],
): Generator<KmlRecord> {
  for (const child of children) {
    if (child.type === 'folder') {
      yield* readChildren(child.children, [...folderNames, String(child.meta.name ?? '')]);
    } else if (child.properties?.['@geometry-type'] !== 'networklink') {
      const presentation = child.properties ?? {};
      yield {
        geometry: mergeParts(readGeometry(child.geometry)),
        properties: getDataProperties(presentation, folderNames),
        presentation,
      };
    }
  }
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
