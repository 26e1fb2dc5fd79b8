import type {OnlineErrorCode} from '../../model/errors/online';
import type * as english from '../en/online';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {};

export const errors: ErrorTexts<OnlineErrorCode> = {};
