import type {FormatDriver} from './driver';
import {geoJsonDriver} from './geojson/geoJsonDriver';
import {shpDriver} from './shp/shpDriver';
import {tabDriver} from './tab/tabDriver';

export const vectorDrivers: FormatDriver[] = [shpDriver, tabDriver, geoJsonDriver];
