export type AnalysisErrorCode = never;
