import type {CartographyErrorCode} from '../../model/errors/cartography';
import type * as english from '../en/cartography';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {};

export const errors: ErrorTexts<CartographyErrorCode> = {};
