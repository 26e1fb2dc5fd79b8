import type {ProjectionsErrorCode} from '../../model/errors/projections';
import type * as english from '../en/projections';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {};

export const errors: ErrorTexts<ProjectionsErrorCode> = {};
