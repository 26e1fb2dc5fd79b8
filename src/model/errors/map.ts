export type MapErrorCode = 'dotLimitExceeded' | 'themeFieldMissing';
