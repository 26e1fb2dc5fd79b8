import type {RasterErrorCode} from '../../model/errors/raster';
import type {ErrorTexts} from '../types';

export const messages = {};

export const errors: ErrorTexts<RasterErrorCode> = {};
