export type ScriptsErrorCode =
  | 'scriptTimeout'
  | 'scriptOutOfMemory'
  | 'pythonStopped'
  | 'scriptWorkspaceClosed'
  | 'scriptChangesRefused'
  | 'scriptChangesTooLarge'
  | 'scriptFileTooLarge'
  | 'scriptFileNotText'
  | 'scriptFeatureNotFound'
  | 'scriptInvalidGeometry';
