export type FormatsErrorCode = never;
