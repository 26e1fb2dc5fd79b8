export type EditingErrorCode =
  | 'featureChanged'
  | 'invalidShape'
  | 'invalidNeighbor'
  | 'invalidAttribute'
  | 'holeOutsideFeature'
  | 'holeCoversFeature'
  | 'nothingToSplit'
  | 'mixedGeometryKinds'
  | 'tooManyVertices'
  | 'positionOutsideProjection'
  | 'locationUnavailable';
