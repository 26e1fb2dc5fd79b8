import type {ScriptsErrorCode} from '../../model/errors/scripts';
import type {ErrorTexts} from '../types';

export const messages = {};

export const errors: ErrorTexts<ScriptsErrorCode> = {};
