import type {EditingErrorCode} from '../../model/errors/editing';
import type {ErrorTexts} from '../types';

export const messages = {};

export const errors: ErrorTexts<EditingErrorCode> = {};
