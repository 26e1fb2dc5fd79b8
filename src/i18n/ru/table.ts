import type {TableErrorCode} from '../../model/errors/table';
import type * as english from '../en/table';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {};

export const errors: ErrorTexts<TableErrorCode> = {};
