export type EditingErrorCode =
  | 'featureChanged'
  | 'gazetteerNotInstalled'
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
