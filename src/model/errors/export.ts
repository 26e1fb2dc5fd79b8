export type ExportErrorCode =
  | 'exportOutsideProjection'
  | 'exportNeedsEarthCrs'
  | 'exportCrsUnsupported'
  | 'exportRecordTooLong'
  | 'exportTooLarge'
  | 'archiveInvalid'
  | 'archiveWhileImporting';
