import type {ScriptsErrorCode} from '../../model/errors/scripts';
import type * as english from '../en/scripts';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {};

export const errors: ErrorTexts<ScriptsErrorCode> = {};
