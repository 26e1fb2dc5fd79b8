export type MapErrorCode = never;
