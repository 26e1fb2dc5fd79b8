import {describeError} from '../../i18n';
import type {SerializedError} from '../../model/errors/AppError';
import {getProblemKind} from '../../model/online/problems';

export function getProblemTone(problem: SerializedError): 'error' | 'warning' {
  return getProblemKind(problem) === 'error' ? 'error' : 'warning';
}

export function formatProblem(problem: SerializedError): string {
  const {title, body} = describeError(problem);
  return `${title}. ${body}`;
}
