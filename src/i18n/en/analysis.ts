import type {AnalysisErrorCode} from '../../model/errors/analysis';
import type {ErrorTexts} from '../types';

export const messages = {};

export const errors: ErrorTexts<AnalysisErrorCode> = {};
