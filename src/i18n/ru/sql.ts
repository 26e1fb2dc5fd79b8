import type {SqlErrorCode} from '../../model/errors/sql';
import type * as english from '../en/sql';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {};

export const errors: ErrorTexts<SqlErrorCode> = {};
