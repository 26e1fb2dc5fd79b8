export type TableErrorCode = never;
