/** GMLJP2: OGC 05-047r3 and 08-085r8. */
import {moveOriginToCorner} from '../../../model/raster/geoTransform';
import type {GeoTransform} from '../../../model/raster/geoTransform';
import {resolveCrs} from '../../projections/resolveCrs';
import {getRasterAssets} from '../../raster/rasterAssets';
import {getChildElements, parseXml} from '../common/xml';
import type {Georeferencing} from '../rasterCommon/rasterDriver';

function parsePair(text: string | null): number[] {
  return (text ?? '')
    .trim()
    .split(/[\s,]+/)
    .map(Number);
}

export function readGmlGeoreferencing(text: string, fileName: string): Georeferencing | null {
  const document = parseXml(text.replace(/\0+$/, ''), fileName);
  const grid = document.getElementsByTagNameNS('*', 'RectifiedGrid').item(0);
  const point = grid?.getElementsByTagNameNS('*', 'Point').item(0);
  const vectors = grid ? getChildElements(grid, 'offsetVector') : [];
  if (!point || vectors.length !== 2) {
    return null;
  }
  const envelope = document.getElementsByTagNameNS('*', 'Envelope').item(0);
  const crsName =
    [point, grid, envelope].map(element => element?.getAttribute('srsName')).find(Boolean) ?? '';
  const code = Number(/EPSG.*?(\d+)$/i.exec(crsName)?.[1]);
  // The short form `EPSG:4326` is always easting first; URNs and URLs use the system's own order.
  const isSwapped =
    code > 0 &&
    !/^EPSG:/i.test(crsName) &&
    resolveCrs({type: 'epsg', code}, getRasterAssets())?.isNorthingFirst;
  const [origin, columnStep, rowStep] = [getChildElements(point)[0], ...vectors]
    .map(element => parsePair(element?.textContent))
    .map(([first, second]) => (isSwapped ? [second, first] : [first, second]));
  const transform: GeoTransform = [
    origin[0],
    columnStep[0],
    rowStep[0],
    origin[1],
    columnStep[1],
    rowStep[1],
  ];
  return {geoTransform: moveOriginToCorner(transform), crs: code ? {type: 'epsg', code} : null};
}
