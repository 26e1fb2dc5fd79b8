import type {RasterDataType} from '../../../model/rasterLayer';

export const COMPRESSION = {
  none: 1,
  modifiedHuffman: 2,
  group3: 3,
  group4: 4,
  lzw: 5,
  jpeg: 7,
  deflate: 8,
  packBits: 32773,
  oldDeflate: 32946,
  lerc: 34887,
  zstd: 50000,
  webp: 50001,
};

export const PHOTOMETRIC = {minIsWhite: 0, minIsBlack: 1, rgb: 2, palette: 3, cmyk: 5, yCbCr: 6};

/** How the samples of one TIFF image are stored. */
export interface TiffLayout {
  compression: number;
  photometric: number;
  predictor: number;
  bitCount: number;
  dataType: RasterDataType;
  bandCount: number;
  /** 1 when each band has its own blocks, otherwise `bandCount`. */
  bandsPerBlock: number;
  blockWidth: number;
  isLittleEndian: boolean;
  hasReversedBits: boolean;
}

/** Rows are padded to whole bytes. */
export function getRowBytes({blockWidth, bandsPerBlock, bitCount}: TiffLayout): number {
  return Math.ceil((blockWidth * bandsPerBlock * bitCount) / 8);
}
