import type {ShellErrorCode} from '../../model/errors/shell';
import type {ErrorTexts} from '../types';

export const messages = {};

export const errors: ErrorTexts<ShellErrorCode> = {};
