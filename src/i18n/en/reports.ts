import type {ReportsErrorCode} from '../../model/errors/reports';
import type {ErrorTexts} from '../types';

export const messages = {};

export const errors: ErrorTexts<ReportsErrorCode> = {};
