import type {CoreErrorCode} from '../../model/errors/core';
import type * as english from '../en/core';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {};

export const errors: ErrorTexts<CoreErrorCode> = {};
