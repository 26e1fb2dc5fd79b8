import type {TableErrorCode} from '../../model/errors/table';
import type {ErrorTexts} from '../types';

export const messages = {};

export const errors: ErrorTexts<TableErrorCode> = {};
