import type {OnlineErrorCode} from '../../model/errors/online';
import type {ErrorTexts} from '../types';

export const messages = {};

export const errors: ErrorTexts<OnlineErrorCode> = {};
