import type {FeatureStyle} from '../../../model/style';
import type {ByteSource} from '../../io/ByteSource';
import {createNoFeaturesError, toFileError} from '../common/errors';
import {
  createRecordReader,
  RecordSchemaBuilder,
  type FeatureRecord,
  type RecordSchema,
} from '../common/recordLayer';
import {mergeParts} from '../common/rings';
import {scanEncodingOnce, scanOnce} from '../common/scanOnce';
import {getBaseName, getExtension, openEntry} from '../common/siblings';
import {readXmlParts} from '../common/splitXml';
import {WGS84_DECLARATION} from '../common/wgs84';
import {getXmlEncoding} from '../common/xml';
import type {FileSet, FormatDriver} from '../driver';
import {readGeometry} from '../geojson/geoJsonGeometry';
import {KmlDefinitions, type SharedDefinitions} from './KmlDefinitions';
import {readPartRecords} from './kmlRecords';
import {createKmlStyle} from './kmlStyle';

const RECORD_NAMES = ['Placemark', 'GroundOverlay'];
const TEXT_PROPERTIES = ['name', 'description', 'address', 'phoneNumber', 'folder'];
/** The name that every KMZ gives its main document. */
const KMZ_DOCUMENT_PATTERN = /\.kmz\/doc\.kml$/i;

interface KmlScan {
  schema: RecordSchema;
  definitions: SharedDefinitions;
  /** The targets of links to other KML files. */
  linkTargets: string[];
}

export const kmlDriver: FormatDriver = {
  format: 'KML',

  identify: name => getExtension(name) === '.kml',

  async open(name, files, options) {
    const source = openEntry(name, files);
    const encoding =
      options.encoding ?? scanEncodingOnce(files, name, () => getXmlEncoding(source));
    const {schema, definitions, linkTargets} = scanOnce(files, [name, 'schema', encoding], () =>
      scanKml(source, encoding),
    );
    if (schema.recordCount === 0) {
      // GDAL's KMZ has an index that links to a document for each layer, which opens by itself.
      if (linksToSibling(linkTargets, name, files)) {
        return [];
      }
      throw createNoFeaturesError(source.name);
    }
    const layerName = getBaseName(name.replace(KMZ_DOCUMENT_PATTERN, '.kmz'));
    const styles = new Map<string, FeatureStyle>();
    return [
      createRecordReader({name: layerName, crs: WGS84_DECLARATION, encoding}, schema, () =>
        readRecords(source, encoding, definitions, styles),
      ),
    ];
  },
};

function linksToSibling(linkTargets: string[], name: string, files: FileSet): boolean {
  const directory = name.slice(0, name.lastIndexOf('/') + 1);
  return linkTargets.some(target => directory + target !== name && files.find(directory + target));
}

function scanKml(source: ByteSource, encoding: string): KmlScan {
  const definitions = new KmlDefinitions();
  const builder = new RecordSchemaBuilder(
    source.name,
    property => !TEXT_PROPERTIES.includes(property) && !definitions.textFieldNames.has(property),
  );
  try {
    for (const root of readXmlParts(source, encoding, RECORD_NAMES)) {
      definitions.addPart(root);
      for (const record of readPartRecords(root, definitions.logicalFieldNames, {
        withGeometry: false,
      })) {
        builder.addRecord(record);
      }
    }
  } catch (error) {
    throw toFileError(error, source.name);
  }
  return {
    schema: builder.getSchema(),
    definitions: definitions.getSharedDefinitions(),
    linkTargets: [...definitions.linkTargets],
  };
}

function* readRecords(
  source: ByteSource,
  encoding: string,
  {logicalFieldNames, stylesByUrl}: SharedDefinitions,
  styles: Map<string, FeatureStyle>,
): Generator<FeatureRecord> {
  const sharedStyles = new Map(stylesByUrl);
  try {
    for (const root of readXmlParts(source, encoding, RECORD_NAMES)) {
      for (const record of readPartRecords(root, logicalFieldNames, {withGeometry: true})) {
        const {geometry, properties, presentation} = record;
        const sharedStyle = sharedStyles.get(String(presentation.styleUrl));
        const style = shareStyle(createKmlStyle({...sharedStyle, ...presentation}), styles);
        yield {geometry: mergeParts(readGeometry(geometry)), properties, style};
      }
    }
  } catch (error) {
    throw toFileError(error, source.name);
  }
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
