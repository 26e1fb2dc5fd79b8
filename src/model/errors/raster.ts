export type RasterErrorCode =
  | 'migUnsupported'
  | 'gridFilesMissing'
  | 'rasterImageMissing'
  | 'rasterImageUnsupported'
  | 'rasterBlockTooLarge'
  | 'pyramidDamaged';
