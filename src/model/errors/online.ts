export type OnlineErrorCode = never;
