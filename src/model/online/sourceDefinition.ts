import {AppError, getErrorMessage} from '../errors/AppError';
import type {TileSource} from '../onlineLayer';
import {MAX_TILE_ZOOM} from './limits';
import {findTemplateProblem} from './tileTemplate';
import {findUrlProblem} from './url';

export interface TileDefinition extends TileSource {
  name: string;
}

export interface ServiceDefinition {
  type: 'wms' | 'wfs';
  name: string;
  url: string;
}

export interface DatabaseDefinition {
  type: 'database';
  name: string;
  url: string;
  user: string;
}

/** What is remembered of a source, and what its definition file holds. */
export type SourceDefinition = TileDefinition | ServiceDefinition | DatabaseDefinition;

export function getDefinitionAddress(definition: SourceDefinition): string {
  return definition.type === 'tiles' ? definition.template : definition.url;
}

function isZoom(value: unknown): value is number {
  return Number.isInteger(value) && Number(value) >= 0 && Number(value) <= MAX_TILE_ZOOM;
}

function readDefinition(
  type: SourceDefinition['type'],
  content: Record<string, unknown>,
): SourceDefinition | null {
  const readText = (key: string) => (typeof content[key] === 'string' ? String(content[key]) : '');
  const [name, url, template] = ['name', 'url', 'template'].map(readText);
  if (type === 'tiles') {
    const {minZoom, maxZoom, isTms} = content;
    const attribution = readText('attribution');
    return isZoom(minZoom) &&
      isZoom(maxZoom) &&
      minZoom <= maxZoom &&
      !findTemplateProblem(template)
      ? {type, name, template, isTms: isTms === true, minZoom, maxZoom, attribution}
      : null;
  }
  if (findUrlProblem(url)) {
    return null;
  }
  return type === 'database' ? {type, name, url, user: readText('user')} : {type, name, url};
}

export function createSourceFileError(fileName: string, detail: string): AppError {
  return new AppError('sourceFileInvalid', `not a source definition: name=${fileName}, ${detail}`, {
    fileName,
  });
}

function parseJson(json: string, fileName: string) {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw createSourceFileError(fileName, getErrorMessage(error));
  }
}

/** Validates the content of a definition file that should be of `type`. */
export function parseSourceDefinition(
  type: SourceDefinition['type'],
  json: string,
  fileName: string,
): SourceDefinition {
  const content = parseJson(json, fileName);
  const definition = content?.type === type ? readDefinition(type, content) : null;
  if (!definition) {
    throw createSourceFileError(fileName, `expectedType=${type}`);
  }
  return definition;
}
