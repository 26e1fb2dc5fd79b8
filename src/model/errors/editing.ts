export type EditingErrorCode =
  | 'featureChanged'
  | 'featureWithoutGeometry'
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
