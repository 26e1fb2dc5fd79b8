import type {CartographyErrorCode} from '../../model/errors/cartography';
import type {ErrorTexts} from '../types';

export const messages = {};

export const errors: ErrorTexts<CartographyErrorCode> = {};
