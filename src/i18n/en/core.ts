import type {CoreErrorCode} from '../../model/errors/core';
import type {ErrorTexts} from '../types';

export const messages = {};

export const errors: ErrorTexts<CoreErrorCode> = {};
