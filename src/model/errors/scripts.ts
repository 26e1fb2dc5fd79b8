export type ScriptsErrorCode = never;
