import type {SqlErrorCode} from '../../model/errors/sql';
import type {ErrorTexts} from '../types';

export const messages = {};

export const errors: ErrorTexts<SqlErrorCode> = {};
