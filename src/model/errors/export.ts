export type ExportErrorCode = never;
