export type SqlErrorCode = never;
