export type ProjectionsErrorCode = never;
