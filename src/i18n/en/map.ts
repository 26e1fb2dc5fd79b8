import type {MapErrorCode} from '../../model/errors/map';
import type {ErrorTexts} from '../types';

export const messages = {};

export const errors: ErrorTexts<MapErrorCode> = {};
