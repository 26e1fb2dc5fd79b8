import type {Bounds} from '../../model/geometry';
import type {
  Capabilities,
  ServiceLayer,
  ServiceType,
  WfsCapabilities,
  WmsCapabilities,
} from '../../model/online/capabilities';
import {getChildElements, getChildText, type XmlElement} from '../formats/common/xml';
import {createUnexpectedError, parseXmlReply, type Reply} from './replies';

/** Each list starts with the most preferred. */
const IMAGE_FORMATS = [/^image\/png$/, /^image\/png/, /^image\/(vnd\.)?jpeg/, /^image\/(webp|gif)/];
const INFO_FORMATS = [/json$/, /gml/, /xml/, /^text\/plain/, /^text\/html/];
const GEOJSON_FORMATS = [/^application\/(vnd\.)?(geo\+)?json(;|$)/i, /^(geo)?json$/i];

/** Returns the elements at a path of local names. */
function selectElements(parent: XmlElement, ...path: string[]): XmlElement[] {
  return path.reduce(
    (elements, name) => elements.flatMap(element => getChildElements(element, name)),
    [parent],
  );
}

function selectTexts(parent: XmlElement, ...path: string[]): string[] {
  return selectElements(parent, ...path).map(element => element.textContent?.trim() ?? '');
}

function rankFormats(formats: string[], patterns: RegExp[]): string[] {
  return [...new Set(patterns.flatMap(pattern => formats.filter(format => pattern.test(format))))];
}

function toBounds(texts: (string | null)[]): Bounds | null {
  const [west, south, east, north] = texts.map(text => Number.parseFloat(text ?? ''));
  return Number.isFinite(west + south + east + north) && south <= north
    ? [west, south, east < west ? east + 360 : east, north]
    : null;
}

function readGeographicBounds(element: XmlElement): Bounds | null {
  for (const child of getChildElements(element)) {
    switch (child.localName) {
      case 'EX_GeographicBoundingBox':
        return toBounds(
          [
            'westBoundLongitude',
            'southBoundLatitude',
            'eastBoundLongitude',
            'northBoundLatitude',
          ].map(name => getChildText(child, name)),
        );
      case 'LatLonBoundingBox':
      case 'LatLongBoundingBox':
        return toBounds(['minx', 'miny', 'maxx', 'maxy'].map(name => child.getAttribute(name)));
      case 'WGS84BoundingBox':
        return toBounds(
          ['LowerCorner', 'UpperCorner'].flatMap(name =>
            (getChildText(child, name) ?? '').split(/\s+/),
          ),
        );
    }
  }
  return null;
}

function readLayer(element: XmlElement, parent?: ServiceLayer): Omit<ServiceLayer, 'parentIndex'> {
  const name = getChildText(element, 'Name') || null;
  const queryable = element.getAttribute('queryable');
  const styles = getChildElements(element, 'Style').map(style => {
    const styleName = getChildText(style, 'Name') ?? '';
    return {name: styleName, title: getChildText(style, 'Title') || styleName};
  });
  const inheritedStyles = (parent?.styles ?? []).filter(
    inherited => !styles.some(style => style.name === inherited.name),
  );
  return {
    name,
    title: getChildText(element, 'Title') || (name ?? ''),
    // Old servers put several codes in one element.
    ownCrsCodes: getChildElements(element)
      .filter(child => /^(Default|Other)?[CS]RS$/.test(child.localName ?? ''))
      .flatMap(child => child.textContent?.match(/\S+/g) ?? []),
    bounds: readGeographicBounds(element) ?? parent?.bounds ?? null,
    styles: [...styles, ...inheritedStyles],
    isQueryable: queryable ? /^(1|true)$/.test(queryable) : parent?.isQueryable ?? false,
    attribution: selectTexts(element, 'Attribution', 'Title')[0] ?? parent?.attribution ?? '',
  };
}

function readWms(root: XmlElement): WmsCapabilities {
  const layers: ServiceLayer[] = [];
  function addLayer(element: XmlElement, parentIndex: number | null): void {
    const parent = parentIndex === null ? undefined : layers[parentIndex];
    const index = layers.push({...readLayer(element, parent), parentIndex}) - 1;
    getChildElements(element, 'Layer').forEach(child => addLayer(child, index));
  }
  selectElements(root, 'Capability', 'Layer').forEach(element => addLayer(element, null));
  const listFormats = (request: string) =>
    selectTexts(root, 'Capability', 'Request', request, 'Format');
  return {
    type: 'wms',
    version: root.getAttribute('version')?.startsWith('1.3') ? '1.3.0' : '1.1.1',
    title: selectTexts(root, 'Service', 'Title')[0] ?? '',
    layers,
    formats: rankFormats(listFormats('GetMap'), IMAGE_FORMATS),
    infoFormat: rankFormats(listFormats('GetFeatureInfo'), INFO_FORMATS)[0] ?? null,
  };
}

/** Returns the values of the OWS parameters or constraints whose name matches. */
function listOwsValues(parents: XmlElement[], namePattern: RegExp): string[] {
  return parents
    .flatMap(parent => getChildElements(parent))
    .filter(element => namePattern.test(element.getAttribute('name') ?? ''))
    .flatMap(element => [
      ...selectTexts(element, 'Value'),
      ...selectTexts(element, 'DefaultValue'),
      ...selectTexts(element, 'AllowedValues', 'Value'),
    ]);
}

function readWfs(root: XmlElement): WfsCapabilities {
  const declaredVersion = root.getAttribute('version') ?? '';
  const versions = ['1.0.0', '1.1.0'] as const;
  const scopes = [
    ...selectElements(root, 'OperationsMetadata'),
    ...selectElements(root, 'OperationsMetadata', 'Operation').filter(
      operation => operation.getAttribute('name') === 'GetFeature',
    ),
  ];
  const resultFormats = selectElements(root, 'Capability', 'Request', 'GetFeature', 'ResultFormat')
    .flatMap(element => getChildElements(element))
    .map(element => element.localName ?? '');
  const formats = [...listOwsValues(scopes, /^outputFormat$/i), ...resultFormats];
  return {
    type: 'wfs',
    version: versions.find(version => version === declaredVersion) ?? '2.0.0',
    title:
      ['ServiceIdentification', 'Service'].flatMap(name => selectTexts(root, name, 'Title'))[0] ??
      '',
    layers: selectElements(root, 'FeatureTypeList', 'FeatureType').map(element => ({
      ...readLayer(element),
      parentIndex: null,
    })),
    formats: rankFormats(formats, GEOJSON_FORMATS).slice(0, 1),
    featureCap: Number(listOwsValues(scopes, /^(CountDefault|DefaultMaxFeatures)$/)[0]) || null,
  };
}

export function parseCapabilities(reply: Reply, type: ServiceType): Capabilities {
  const root = parseXmlReply(reply);
  const rootName = root.localName ?? '';
  if (type === 'wms' && /^(WMS|WMT_MS)_Capabilities$/.test(rootName)) {
    return readWms(root);
  }
  if (type === 'wfs' && rootName === 'WFS_Capabilities') {
    return readWfs(root);
  }
  throw createUnexpectedError(reply);
}
