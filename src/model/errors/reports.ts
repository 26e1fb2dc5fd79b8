export type ReportsErrorCode = 'reportPrintFailed';
