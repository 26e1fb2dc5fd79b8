import type {ProjectionsErrorCode} from '../../model/errors/projections';
import type {ErrorTexts} from '../types';

export const messages = {};

export const errors: ErrorTexts<ProjectionsErrorCode> = {};
