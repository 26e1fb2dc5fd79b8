import type {FormatsErrorCode} from '../../model/errors/formats';
import type {ErrorTexts} from '../types';

export const messages = {};

export const errors: ErrorTexts<FormatsErrorCode> = {};
