import type {MapErrorCode} from '../../model/errors/map';
import type * as english from '../en/map';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {};

export const errors: ErrorTexts<MapErrorCode> = {};
