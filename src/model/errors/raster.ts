export type RasterErrorCode = never;
