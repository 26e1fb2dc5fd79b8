import type {EditingErrorCode} from '../../model/errors/editing';
import type * as english from '../en/editing';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {};

export const errors: ErrorTexts<EditingErrorCode> = {};
