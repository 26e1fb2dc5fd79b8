import type {ExportErrorCode} from '../../model/errors/export';
import type {ErrorTexts} from '../types';

export const messages = {};

export const errors: ErrorTexts<ExportErrorCode> = {};
