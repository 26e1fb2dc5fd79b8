export type EditingErrorCode = never;
