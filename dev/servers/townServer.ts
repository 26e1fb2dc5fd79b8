import type {Bounds} from '../../src/model/geometry';
import {drawTown} from './drawTown';
import type {ServerReply, ServerRequest} from './loopbackServer';
import {TOWN_LAYERS} from './sampleTown';
import {serveWfs} from './wfsService';
import {serveWms} from './wmsService';

const MERCATOR_EXTENT = 20037508.342789244;
export const TILE_BACKGROUND_COLOR = '#e9ecdf';

async function serveTile(scheme: string, [level, column, row]: number[]): Promise<ServerReply> {
  const size = (2 * MERCATOR_EXTENT) / 2 ** level;
  const left = column * size - MERCATOR_EXTENT;
  const bottom =
    scheme === 'tms' ? row * size - MERCATOR_EXTENT : MERCATOR_EXTENT - (row + 1) * size;
  const box: Bounds = [left, bottom, left + size, bottom + size];
  const body = await drawTown({
    layers: TOWN_LAYERS,
    epsg: 3857,
    box,
    size: 256,
    background: TILE_BACKGROUND_COLOR,
  });
  return {type: 'image/png', body};
}

/** Serves the sample town at `/wms`, `/wfs`, `/tiles/{z}/{x}/{y}.png` and `/tms/{z}/{x}/{y}.png`. */
export async function serveTown(request: ServerRequest): Promise<ServerReply> {
  const {pathname} = request.url;
  const [, scheme, ...address] = /^\/(tiles|tms)\/(\d+)\/(\d+)\/(\d+)\.png$/.exec(pathname) ?? [];
  if (scheme) {
    return serveTile(scheme, address.map(Number));
  }
  if (pathname === '/wms') {
    return serveWms(request);
  }
  return pathname === '/wfs' ? serveWfs(request) : {status: 404};
}
