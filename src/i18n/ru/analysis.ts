import type {AnalysisErrorCode} from '../../model/errors/analysis';
import type * as english from '../en/analysis';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {};

export const errors: ErrorTexts<AnalysisErrorCode> = {};
