export type CartographyErrorCode = never;
