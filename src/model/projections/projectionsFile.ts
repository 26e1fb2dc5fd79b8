/**
 * The syntax of the projections files, which extends that of `MAPINFOW.PRJ`:
 *
 *     ; A comment
 *     "--- A category ---"
 *     "A name\p28407", a definition ; key=value ; key=value
 */

export const PROJECTIONS_ASSET_NAME = 'projections.txt';

export interface ProjectionEntry {
  name: string;
  nameRu?: string;
  epsg: number | null;
  /** MapInfo numbers, a PROJ string or WKT. */
  definition: string;
  isUserDefined: boolean;
}

export interface ProjectionLine {
  type: 'projection';
  name: string;
  epsg: number | null;
  definition: string;
  attributes: Record<string, string>;
}

export type FileLine =
  | ProjectionLine
  | {type: 'category'; name: string; attributes: Record<string, string>}
  | {type: 'comment'}
  | {type: 'invalid'};

const ATTRIBUTE_SEPARATOR = / ; (?=\w+=)/;
/** Far more than any name has. Trimming the dashes of a title takes quadratic time. */
const MAX_TITLE_LENGTH = 500;

export function parseFileLine(line: string): FileLine {
  const [content, ...pairs] = line.trim().split(ATTRIBUTE_SEPARATOR);
  if (/^($|[;#']|\/\/)/.test(content)) {
    return {type: 'comment'};
  }
  const match = /^"([^"]*)"\s*,?\s*(.*)$/.exec(content);
  if (!match || match[1].length > MAX_TITLE_LENGTH) {
    return {type: 'invalid'};
  }
  const [, title, definition] = match;
  const attributes = Object.fromEntries(pairs.map(pair => pair.split('=')));
  if (definition === '' && title.trim().startsWith('-')) {
    return {type: 'category', name: title.replace(/^[-\s]+|[-\s]+$/g, ''), attributes};
  }
  const epsg = /\\p(\d+)/.exec(title);
  const name = title.split('\\')[0].trim();
  return {type: 'projection', name, epsg: epsg && Number(epsg[1]), definition, attributes};
}

export function formatAttributes(attributes: Record<string, string>): string {
  return Object.entries(attributes)
    .map(([key, value]) => ` ; ${key}=${value}`)
    .join('');
}

export function formatProjectionLine({
  name,
  epsg,
  definition,
  attributes,
}: Omit<ProjectionLine, 'type'>): string {
  const title = epsg === null ? name : `${name}\\p${epsg}`;
  return `"${title}", ${definition.trim().replace(/\s*\n\s*/g, ' ')}${formatAttributes(
    attributes,
  )}`;
}

/** Returns the form in which names are compared for duplicates. */
export function getNameKey(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toLowerCase();
}

export function isValidProjectionName(name: string): boolean {
  return /^[^"\\;\r\n]+$/.test(name.trim());
}

/** Returns the start of `Crs.id` for the user's projection `name`; its definition follows. */
export function getUserCrsIdPrefix(name: string): string {
  return `USER:"${name}":`;
}
