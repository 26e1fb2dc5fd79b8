export type AnalysisErrorCode =
  | 'invalidGeometry'
  | 'invalidWkt'
  | 'overlayFailed'
  | 'geometryOutsideProjection'
  | 'invalidAnalysisDistance'
  | 'invalidBufferSegments'
  | 'analysisFieldNotFound'
  | 'analysisFieldNotNumeric'
  | 'analysisResultEmpty'
  | 'analysisFailedAtFeature';
