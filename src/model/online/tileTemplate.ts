import type {TileSource} from '../onlineLayer';
import type {TileAddress} from './tileGrid';
import {findUrlProblem, type UrlProblem} from './url';

const PLACEHOLDER_PATTERN = /\{(z|x|y|-y)\}/g;

export type TemplateProblem = UrlProblem | 'templateIncomplete' | 'templateUnknownPlaceholder';

export function findTemplateProblem(template: string): TemplateProblem | null {
  const urlProblem = findUrlProblem(template);
  if (urlProblem) {
    return urlProblem;
  }
  if (![/\{z\}/, /\{x\}/, /\{-?y\}/].every(pattern => pattern.test(template))) {
    return 'templateIncomplete';
  }
  return /[{}]/.test(template.replace(PLACEHOLDER_PATTERN, ''))
    ? 'templateUnknownPlaceholder'
    : null;
}

export function formatTileUrl(
  {template, isTms}: Pick<TileSource, 'template' | 'isTms'>,
  {level, column, row}: TileAddress,
): string {
  const rowFromBottom = 2 ** level - 1 - row;
  const values: Record<string, number> = {
    z: level,
    x: column,
    y: isTms ? rowFromBottom : row,
    '-y': rowFromBottom,
  };
  return template.replace(PLACEHOLDER_PATTERN, (_, name: string) => String(values[name]));
}
