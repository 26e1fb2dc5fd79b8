import type {Bounds} from '../model/geometry';
import {getEpsgCode, type ServiceType} from '../model/online/capabilities';
import {WMS_PIXELS_PER_DP, WMS_TILE_PIXELS} from '../model/online/tileGrid';
import {getParameter, setParameters, type UrlParameters} from '../model/online/url';
import type {WfsLayer, WmsLayer} from '../model/onlineLayer';
import type {Point} from '../model/viewport';

const NEWEST_VERSIONS = {wms: '1.3.0', wfs: '2.0.0'};
/** WMS assumes pixels of 0.28 mm. */
const STANDARD_DPI = 90;
const INFO_BOX_PIXELS = 101;
const INFO_FEATURE_COUNT = 10;

/** Asks for the version in `url`, or else the newest; a server answers with the nearest it has. */
export function formatCapabilitiesUrl(type: ServiceType, url: string): string {
  return setParameters(url, {
    SERVICE: type.toUpperCase(),
    REQUEST: 'GetCapabilities',
    VERSION: getParameter(url, 'VERSION') || NEWEST_VERSIONS[type],
  });
}

function formatBox([minX, minY, maxX, maxY]: Bounds, isNorthingFirst: boolean): string {
  return (isNorthingFirst ? [minY, minX, maxY, maxX] : [minX, minY, maxX, maxY]).join(',');
}

/** WMS 1.3.0 uses the axis order of the CRS; 1.1.1 is always easting first. */
function listMapParameters(
  {source, crs}: WmsLayer,
  box: Bounds,
  sizePixels: number,
): UrlParameters {
  const isVersion130 = source.version === '1.3.0';
  return {
    SERVICE: 'WMS',
    VERSION: source.version,
    LAYERS: source.layerName,
    STYLES: source.styleName,
    CRS: isVersion130 ? source.crsCode : null,
    SRS: isVersion130 ? null : source.crsCode,
    BBOX: formatBox(box, isVersion130 && crs.isNorthingFirst === true),
    WIDTH: sizePixels,
    HEIGHT: sizePixels,
    FORMAT: source.format,
  };
}

export function formatMapUrl(layer: WmsLayer, box: Bounds): string {
  const dpi = STANDARD_DPI * WMS_PIXELS_PER_DP;
  return setParameters(layer.source.url, {
    REQUEST: 'GetMap',
    ...listMapParameters(layer, box, WMS_TILE_PIXELS),
    TRANSPARENT: layer.source.format === 'image/jpeg' ? 'FALSE' : 'TRUE',
    // QGIS Server, MapServer and GeoServer each have their own name for the resolution.
    DPI: dpi,
    MAP_RESOLUTION: dpi,
    FORMAT_OPTIONS: `dpi:${dpi}`,
  });
}

/** Queries the center of a small map around `point`, whose pixels are `pixelSize` layer units. */
export function formatFeatureInfoUrl(layer: WmsLayer, [x, y]: Point, pixelSize: number): string {
  const {url, version, layerName, infoFormat} = layer.source;
  const radius = (pixelSize * INFO_BOX_PIXELS) / 2;
  const center = Math.floor(INFO_BOX_PIXELS / 2);
  return setParameters(url, {
    REQUEST: 'GetFeatureInfo',
    ...listMapParameters(layer, [x - radius, y - radius, x + radius, y + radius], INFO_BOX_PIXELS),
    QUERY_LAYERS: layerName,
    INFO_FORMAT: infoFormat,
    FEATURE_COUNT: INFO_FEATURE_COUNT,
    ...(version === '1.3.0' ? {I: center, J: center} : {X: center, Y: center}),
  });
}

export interface FeatureQuery {
  /** Null requests the whole layer. */
  box: Bounds | null;
  /** Null requests only the number of features. */
  count: number | null;
  startIndex: number;
}

/** From WFS 1.1 on the CRS is sent as a URN, the one spelling whose axis order servers agree on. */
export function formatFeatureUrl(
  {source, crs}: WfsLayer,
  {box, count, startIndex}: FeatureQuery,
): string {
  const {version, crsCode} = source;
  const [isVersion100, isVersion200] = [version === '1.0.0', version === '2.0.0'];
  const epsgCode = getEpsgCode(crsCode);
  const srsName = isVersion100 || epsgCode === null ? crsCode : `urn:ogc:def:crs:EPSG::${epsgCode}`;
  const isNorthingFirst = (!isVersion100 && crs.isNorthingFirst === true) !== source.swapAxes;
  return setParameters(source.url, {
    SERVICE: 'WFS',
    REQUEST: 'GetFeature',
    VERSION: version,
    TYPENAME: isVersion200 ? null : source.typeName,
    TYPENAMES: isVersion200 ? source.typeName : null,
    SRSNAME: srsName,
    BBOX: box && formatBox(box, isNorthingFirst) + (isVersion100 ? '' : `,${srsName}`),
    MAXFEATURES: isVersion200 ? null : count,
    COUNT: isVersion200 ? count : null,
    STARTINDEX: startIndex > 0 ? startIndex : null,
    RESULTTYPE: count === null ? 'hits' : null,
    OUTPUTFORMAT: count === null ? null : source.outputFormat,
  });
}
