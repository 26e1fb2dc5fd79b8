export type ShellErrorCode = 'crsFileMissing' | 'crsNotRecognized';
