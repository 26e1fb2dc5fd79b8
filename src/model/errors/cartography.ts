export type CartographyErrorCode = 'themeFieldNotNumeric' | 'fieldHasNoValues' | 'dotValueTooSmall';
