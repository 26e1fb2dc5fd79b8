import type {ExportErrorCode} from '../../model/errors/export';
import type * as english from '../en/export';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {};

export const errors: ErrorTexts<ExportErrorCode> = {};
