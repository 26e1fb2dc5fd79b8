export type ProjectionsErrorCode =
  | 'projectionUnexpectedToken'
  | 'projectionIncomplete'
  | 'projectionUnsupported'
  | 'projectionUnknownDatum'
  | 'projectionInvalidValue'
  | 'projectionNotComputable'
  | 'projectionNameTaken'
  | 'projectionNameInvalid'
  | 'projectionInUse'
  | 'projectionFileEmpty';
