import type {ReportsErrorCode} from '../../model/errors/reports';
import type * as english from '../en/reports';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {};

export const errors: ErrorTexts<ReportsErrorCode> = {};
