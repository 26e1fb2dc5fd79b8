export type ScriptsErrorCode =
  | 'scriptTimeout'
  | 'scriptOutOfMemory'
  | 'pythonStopped'
  | 'scriptChangesRefused'
  | 'scriptChangesTooLarge'
  | 'scriptFileTooLarge'
  | 'scriptFileNotText'
  | 'scriptFeatureNotFound'
  | 'scriptInvalidGeometry';
