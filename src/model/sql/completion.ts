import {
  createCallSnippet,
  filterCompletions,
  NO_COMPLETIONS,
  type Completion,
  type CompletionList,
} from '../editor/completion';
import type {VectorLayer} from '../layer';
import {getSqlColumns} from './columns';
import {SQL_FUNCTIONS} from './functions';
import {foldName, formatName, unquoteToken} from './names';
import {tokenize, type Token} from './tokenize';

/** What completion knows of a table. */
export interface TableSchema {
  name: string;
  columnNames: string[];
}

const KEYWORDS = `SELECT,FROM,WHERE,AND,OR,NOT,JOIN,LEFT JOIN,ON,AS,GROUP BY,HAVING,ORDER BY,DESC,
LIMIT,DISTINCT,LIKE,BETWEEN,IN,IS NULL,IS NOT NULL,EXISTS,CASE,WHEN,THEN,ELSE,END,UNION,WITH,UPDATE,
SET`.split(/,\n?/);
const WORDS_BEFORE_TABLE = ['FROM', 'JOIN', 'UPDATE'];

const FUNCTION_COMPLETIONS = Object.values(SQL_FUNCTIONS)
  .flatMap(category => Object.keys(category))
  .map((name): Completion => ({kind: 'function', ...createCallSnippet(name)}));
const KEYWORD_COMPLETIONS = KEYWORDS.map(
  (keyword): Completion => ({kind: 'keyword', label: keyword, text: `${keyword} `}),
);

export function findMentionedTables<Table extends {name: string}>(
  sql: string,
  tables: Table[],
): Table[] {
  const names = new Set(tokenize(sql).map(getFoldedName));
  return tables.filter(table => names.has(foldName(table.name)));
}

/** Returns the tables that `sql` names, or all of them while it names none. */
export function findTablesInScope(sql: string, tables: TableSchema[]): TableSchema[] {
  const mentionedTables = findMentionedTables(sql, tables);
  return mentionedTables.length > 0 ? mentionedTables : tables;
}

/** Completes the name that ends at `offset`. */
export function completeSql(sql: string, offset: number, tables: TableSchema[]): CompletionList {
  const tokens = tokenize(sql.slice(0, offset));
  const last = tokens[tokens.length - 1];
  const isInName = last?.end === offset && (last.kind === 'word' || isOpenQuotedName(last));
  const typedText = isInName ? tokens.pop()?.text ?? '' : '';
  const [beforePrevious, previous] = [tokens[tokens.length - 2], tokens[tokens.length - 1]];

  let candidates: Completion[];
  if (previous?.text === '.' && beforePrevious) {
    candidates = listFields(findQualifiedTables(sql, getFoldedName(beforePrevious), tables));
  } else if (WORDS_BEFORE_TABLE.includes(previous?.text.toUpperCase()) && previous.end < offset) {
    candidates = listTables(tables);
  } else if (isInName) {
    const fields = listFields(findTablesInScope(sql, tables));
    const names = [
      ...fields,
      ...KEYWORD_COMPLETIONS,
      ...FUNCTION_COMPLETIONS,
      ...listTables(tables),
    ];
    candidates = previous ? names : [...KEYWORD_COMPLETIONS, ...names];
  } else {
    return NO_COMPLETIONS;
  }
  const items = filterCompletions(candidates, typedText.replace(/^"/, ''));
  return {replacedLength: typedText.length, items};
}

function isOpenQuotedName({kind, text}: Token): boolean {
  return kind === 'unterminated' && text.startsWith('"');
}

function getFoldedName(token: Token): string {
  return foldName(unquoteToken(token));
}

/** Returns the tables that are named `qualifier` or are followed by it as their alias. */
function findQualifiedTables(sql: string, qualifier: string, tables: TableSchema[]): TableSchema[] {
  const names = tokenize(sql)
    .map(getFoldedName)
    .filter(name => name !== 'as');
  const tableNames = [qualifier, ...names.filter((_, index) => names[index + 1] === qualifier)];
  return tables.filter(table => tableNames.includes(foldName(table.name)));
}

function listFields(tables: TableSchema[]): Completion[] {
  return tables.flatMap(table =>
    table.columnNames.map(
      (name): Completion => ({kind: 'field', label: name, text: formatName(name)}),
    ),
  );
}

function listTables(tables: TableSchema[]): Completion[] {
  return tables.map(({name}) => ({kind: 'table', label: name, text: formatName(name)}));
}

export function getTableSchema({name, fields}: Pick<VectorLayer, 'name' | 'fields'>): TableSchema {
  const columns = getSqlColumns(fields).filter(column => !column.isHidden);
  return {name, columnNames: columns.map(column => column.name)};
}
