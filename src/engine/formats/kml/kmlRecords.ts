import {kmlWithFolders, type F as KmlFeature, type Folder} from '@tmcw/togeojson';

import type {Geometry} from '../../../model/geometry';
import {TreeElement} from '../common/xmlTree';
import {isRecord} from '../geojson/geoJsonGeometry';
import {toDocument} from './KmlDefinitions';
import {clearPlacemarkPaths, normalizeCoordinates, readPlacemarkPaths} from './kmlPaths';
import {PRESENTATION_PATTERN} from './kmlStyle';

type Properties = Record<string, unknown>;

export interface KmlRecord {
  /** GeoJSON that has not been validated. */
  geometry: unknown;
  properties: Properties;
  /** All that togeojson reports. A shared style of another part is there only as `styleUrl`. */
  presentation: Properties;
}

/** Yields the placemarks and ground overlays of one part of a file. It modifies `root`. */
export function* readPartRecords(
  root: TreeElement,
  logicalFieldNames: Iterable<string>,
  {withGeometry}: {withGeometry: boolean},
): Generator<KmlRecord> {
  const pathsById = withGeometry ? takePaths(root) : new Map<unknown, Geometry>();
  // togeojson drops positions with spaces around their commas.
  for (const element of root.getElementsByTagName('coordinates')) {
    element.textContent = withGeometry ? normalizeCoordinates(element.textContent) : '';
  }
  // The picture of a ground overlay is not drawn; its feature is the stated box, as in GDAL.
  for (const element of root.getElementsByTagName('rotation')) {
    element.textContent = '';
  }
  // Given a numeric field, togeojson would turn an empty value into 0 and round a 64-bit integer.
  for (const field of root.getElementsByTagName('SimpleField')) {
    field.attributes.type = 'string';
  }
  for (const name of logicalFieldNames) {
    root.appendChild(new TreeElement('SimpleField', {name, type: 'bool'}));
  }
  for (const [feature, folderNames] of listFeatures(
    kmlWithFolders(toDocument(root)).children,
    [],
  )) {
    const presentation = feature.properties ?? {};
    yield {
      geometry: pathsById.get(feature.id) ?? feature.geometry,
      properties: getDataProperties(presentation, folderNames),
      presentation,
    };
  }
}

/** Reads the lines and polygons, and removes their coordinates. Returns them by placemark id. */
function takePaths(root: TreeElement): Map<unknown, Geometry> {
  const pathsById = new Map<unknown, Geometry>();
  for (const placemark of root.getElementsByTagName('Placemark')) {
    const geometry = readPlacemarkPaths(placemark);
    if (geometry) {
      // togeojson reports the id. The file's own may be absent or repeated; a valid one has no `<`.
      placemark.attributes.id = `<${pathsById.size}>`;
      pathsById.set(placemark.attributes.id, geometry);
      clearPlacemarkPaths(placemark);
    }
  }
  return pathsById;
}

function* listFeatures(
  children: (Folder | KmlFeature)[],
  folderNames: string[],
): Generator<[KmlFeature, string[]]> {
  for (const child of children) {
    if (child.type === 'folder') {
      yield* listFeatures(child.children, [...folderNames, String(child.meta.name ?? '')]);
    } else if (child.properties?.['@geometry-type'] !== 'networklink') {
      yield [child, folderNames];
    }
  }
}

function getDataProperties(properties: Properties, folderNames: string[]): Properties {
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
