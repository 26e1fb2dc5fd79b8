export interface RasterReader {
  kind: 'raster' | 'grid';
  width: number;
  height: number;
}
