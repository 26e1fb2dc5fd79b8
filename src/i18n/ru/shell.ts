import type {ShellErrorCode} from '../../model/errors/shell';
import type * as english from '../en/shell';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {};

export const errors: ErrorTexts<ShellErrorCode> = {};
