import {csvDriver} from './csv/csvDriver';
import type {FormatDriver} from './driver';
import {dxfDriver} from './dxf/dxfDriver';
import {geoJsonDriver} from './geojson/geoJsonDriver';
import {gpkgDriver} from './gpkg/gpkgDriver';
import {gpxDriver} from './gpx/gpxDriver';
import {kmlDriver} from './kml/kmlDriver';
import {mifDriver} from './mif/mifDriver';
import {shpDriver} from './shp/shpDriver';
import {tabDriver} from './tab/tabDriver';

export const vectorDrivers: FormatDriver[] = [
  shpDriver,
  tabDriver,
  mifDriver,
  geoJsonDriver,
  gpkgDriver,
  kmlDriver,
  gpxDriver,
  dxfDriver,
  csvDriver,
];
