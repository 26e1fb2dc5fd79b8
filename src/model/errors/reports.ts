export type ReportsErrorCode = never;
