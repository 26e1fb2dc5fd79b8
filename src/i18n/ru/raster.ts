import type {RasterErrorCode} from '../../model/errors/raster';
import type * as english from '../en/raster';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {};

export const errors: ErrorTexts<RasterErrorCode> = {};
