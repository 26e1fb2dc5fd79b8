import type {FormatsErrorCode} from '../../model/errors/formats';
import type * as english from '../en/formats';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {};

export const errors: ErrorTexts<FormatsErrorCode> = {};
