import type {Bounds, Geometry, Position} from '../../model/geometry';
import {WGS84, type Crs} from '../../model/projections/crs';
import {createTransformer} from '../../model/projections/transform';
import type {FeatureDecoding} from '../../model/protocol/online';
import type {FeatureRecord} from '../formats/common/recordLayer';
import {swapAxes} from '../formats/common/swapAxes';
import {getParts, getPaths} from '../geometry/parts';
import type {AssetReader} from '../projections/catalog';
import {resolveCrs} from '../projections/resolveCrs';
import type {FeatureCollection} from './featureCollection';

export type WfsDecoding = Extract<FeatureDecoding, {type: 'wfs'}>;

const REGISTRY_ORDER_PATTERN = /^urn:|\/def\/crs\//i;
const EASTING_FIRST_PATTERN = /epsg\.xml#/i;

function getFirstPosition(geometry: Geometry | null): Position | undefined {
  const parts = getParts(geometry);
  return parts.points[0] ?? getPaths(parts)[0]?.[0];
}

/** Some servers answer GeoJSON in WGS 84 whatever was requested, and do not say so. */
function getUnlabelledCrs({format, features}: FeatureCollection, layerCrs: Crs): Crs {
  const isInDegrees = (geometry: Geometry | null) => {
    const [x, y] = getFirstPosition(geometry) ?? [0, 0];
    return Math.abs(x) <= 180 && Math.abs(y) <= 90;
  };
  const isWgs84 =
    format === 'geojson' &&
    layerCrs.kind === 'projected' &&
    features.every(({geometry}) => isInDegrees(geometry));
  return isWgs84 ? WGS84 : layerCrs;
}

/** Returns null for bounds that overlap their own mirror image, which tell nothing. */
function isMirrored([first, second]: Position, [minX, minY, maxX, maxY]: Bounds): boolean | null {
  if (minX <= maxY && minY <= maxX) {
    return null;
  }
  return first < second !== minX < minY;
}

/**
 * A plain `EPSG:4326` is easting first in GeoServer and northing first in MapServer's WFS 1.1. The
 * extent of the layer decides, and failing that the order that was requested.
 */
function isGmlNorthingFirst(
  crsCode: string,
  crs: Crs,
  geometry: Geometry,
  decoding: WfsDecoding,
): boolean {
  if (!crs.isNorthingFirst || EASTING_FIRST_PATTERN.test(crsCode)) {
    return false;
  }
  if (REGISTRY_ORDER_PATTERN.test(crsCode)) {
    return true;
  }
  const position = getFirstPosition(geometry);
  const bounds = crs.id === decoding.crs.id ? decoding.bounds : null;
  return (position && bounds && isMirrored(position, bounds)) ?? decoding.expectsRegistryOrder;
}

/** Returns the features with easting first, in the layer CRS. */
export function projectFeatures(
  collection: FeatureCollection,
  decoding: WfsDecoding,
  assets: AssetReader,
): FeatureRecord[] {
  const crsByCode = new Map<string, Crs>([['', getUnlabelledCrs(collection, decoding.crs)]]);
  return collection.features.map(feature => {
    const {geometry, properties} = feature;
    const crsCode = feature.crsCode ?? '';
    const crs =
      crsByCode.get(crsCode) ?? resolveCrs({type: 'text', text: crsCode}, assets) ?? decoding.crs;
    crsByCode.set(crsCode, crs);
    const isNorthingFirst =
      collection.format === 'gml' &&
      geometry !== null &&
      isGmlNorthingFirst(crsCode, crs, geometry, decoding);
    const ordered = isNorthingFirst === decoding.swapAxes ? geometry : swapAxes(geometry);
    return {
      geometry: ordered && createTransformer(crs, decoding.crs).transformGeometry(ordered),
      properties,
    };
  });
}
