import type {Token} from './tokenize';

export const GEOMETRY_COLUMN = 'geom';
/** MapInfo's name for the geometry column. */
export const MAPINFO_GEOMETRY_COLUMN = 'obj';
export const FEATURE_ID_COLUMN = 'fid';
export const SELECTION_TABLE = 'Selection';

/** Words that SQLite does not accept as a bare name, or that start or end an operand. */
export const RESERVED_WORDS = new Set(
  `ADD ALL ALTER AND AS AUTOINCREMENT BETWEEN CASE CAST CHECK COLLATE COMMIT CONSTRAINT CREATE CROSS
  DEFAULT DEFERRABLE DELETE DISTINCT DROP ELSE END ESCAPE EXCEPT EXISTS FOREIGN FROM FULL GLOB GROUP
  HAVING IN INDEX INDEXED INNER INSERT INTERSECT INTO IS ISNULL JOIN LEFT LIKE LIMIT MATCH NATURAL
  NOT NOTHING NOTNULL NULL ON OR ORDER OUTER PRIMARY REFERENCES REGEXP RETURNING RIGHT SELECT SET
  TABLE THEN TO TRANSACTION UNION UNIQUE UPDATE USING VALUES WHEN WHERE WITH BY OFFSET`.split(
    /\s+/,
  ),
);

export function isReservedWord(word: string): boolean {
  return RESERVED_WORDS.has(word.toUpperCase());
}

/** Names are compared without regard to letter case, in any alphabet. */
export function foldName(name: string): string {
  return name.toLowerCase();
}

export function quoteName(name: string): string {
  return `"${name.replace(/"/g, '""')}"`;
}

export function quoteString(text: string): string {
  return `'${text.replace(/'/g, "''")}'`;
}

/** Returns `name` as a user would type it: quoted only where SQL requires it. */
export function formatName(name: string): string {
  const isBareWord = /^[A-Za-z_\u0400-\u04ff][\w\u0400-\u04ff]*$/.test(name);
  return isBareWord && !isReservedWord(name) ? name : quoteName(name);
}

/** Returns the text of a word, quoted name or string without its quotes. */
export function unquoteToken({kind, text}: Token): string {
  if (kind !== 'quotedName' && kind !== 'string') {
    return text;
  }
  const quote = text[0];
  const content = text.slice(1, -1);
  return quote === '[' ? content : content.split(quote + quote).join(quote);
}
