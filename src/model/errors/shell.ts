export type ShellErrorCode = never;
