import type {AssetReader} from '../projections/catalog';

export const OPENJPEG_ASSET_NAME = 'openjpegwasm_decode.wasm';
export const CODEC_WORKER_ASSET_NAME = 'rasterCodec.js';

let assets: AssetReader | undefined;

/** Tells a worker's format drivers, which get no request context, where the engine's assets are. */
export function provideRasterAssets(reader: AssetReader): void {
  assets = reader;
}

export function getRasterAssets(): AssetReader {
  if (!assets) {
    throw new Error('provideRasterAssets was not called');
  }
  return assets;
}
