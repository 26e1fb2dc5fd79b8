import {
  createDamagedError,
  createLineError,
  createTruncatedError,
  createUnsupportedError,
} from '../common/errors';
import {parseFieldLine, type MapInfoField} from '../mapinfo/fieldTypes';

export interface TabHeader {
  version: string;
  charset: string;
  tableType: 'native' | 'dbf';
}

const TABLE_TYPES: Record<string, TabHeader['tableType']> = {
  NATIVE: 'native',
  LINKED: 'native',
  DBF: 'dbf',
};

/** Parses the keywords of a `.tab`, which are readable before its encoding is known. */
export function parseTabHeader(text: string, fileName: string): TabHeader {
  if (!/^\s*(?:ï»¿)?!table/i.test(text)) {
    throw createDamagedError(fileName, 'the first line is not "!table"');
  }
  if (/^[ \t]*create view/im.test(text)) {
    throw createUnsupportedError(fileName, 'MapInfo view');
  }
  if (/"\\IsSeamless"\s*=\s*"TRUE"/i.test(text)) {
    throw createUnsupportedError(fileName, 'MapInfo seamless table');
  }
  const [, typeName = 'NATIVE', typeClauses = ''] =
    /^[ \t]*Type[ \t]+"?(\w+)([^;\r\n]*)$/im.exec(text) ?? [];
  const tableType = TABLE_TYPES[typeName.toUpperCase()];
  if (!tableType) {
    throw createUnsupportedError(fileName, `MapInfo ${typeName}`);
  }
  return {
    version: /^[ \t]*!version\s+(\d+)/im.exec(text)?.[1] ?? '300',
    charset:
      (/Charset\s+"([^"]+)"/i.exec(typeClauses) ??
        /^[ \t]*!charset\s+"?([\w-]+)/im.exec(text))?.[1] ?? 'Neutral',
    tableType,
  };
}

export function parseTabFields(text: string, fileName: string): MapInfoField[] {
  const lines = text
    .split(/\r\n?|\n/)
    .map((content, index) => ({content, number: index + 1}))
    .filter(line => line.content.trim());
  const countIndex = lines.findIndex(line => /^\s*Fields\s+\d+\s*$/i.test(line.content));
  const fieldCount = Number(lines[countIndex]?.content.replace(/\D/g, ''));
  if (countIndex < 0 || countIndex + fieldCount >= lines.length) {
    throw createTruncatedError(fileName);
  }
  return lines.slice(countIndex + 1, countIndex + 1 + fieldCount).map(line => {
    const field = parseFieldLine(line.content);
    if (!field) {
      throw createLineError(fileName, line.number, 'expected a field name and type');
    }
    return field;
  });
}

/** Returns the name of the attribute file, where the header gives one. */
export function findDataFileName(text: string): string | null {
  return /^[ \t]*File\s+"(?:[^"]*[\\/])?([^"]+)"/im.exec(text)?.[1] ?? null;
}
