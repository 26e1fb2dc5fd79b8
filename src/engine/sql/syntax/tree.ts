/**
 * A statement as tokens nested by brackets. SQLite does the real parsing; this tree has only the
 * structure that translation needs, so syntax that it does not know passes through unchanged.
 */
import {AppError, type ErrorParameters} from '../../../model/errors/AppError';
import type {SqlErrorCode} from '../../../model/errors/sql';
import {foldName, isReservedWord, unquoteToken} from '../../../model/sql/names';
import type {TextRange, Token} from '../../../model/sql/tokenize';

/** `( ... )` or `CASE ... END`. */
export interface Group extends TextRange {
  kind: 'parentheses' | 'case';
  open: Token;
  close: Token;
  children: SyntaxNode[];
}

export type SyntaxNode = Token | Group;

/** Keywords that SQLite also accepts as names, and that real fields have. */
const NAME_KEYWORDS = ['LEFT', 'RIGHT', 'FULL', 'INNER', 'OUTER', 'CROSS', 'NATURAL', 'END'];

/** SQLite's own limit on expression depth is 1,000. */
const MAX_NESTING_DEPTH = 500;

export function createSqlError(
  code: SqlErrorCode,
  message: string,
  {start, end}: TextRange,
  parameters: ErrorParameters = {},
): AppError {
  return new AppError(code, `${message} (offset ${start})`, {...parameters, start, end});
}

export function createSyntaxError(token: Token): AppError {
  return createSqlError('sqlSyntax', `Unexpected token ${token.text}`, token, {token: token.text});
}

export function buildTree(tokens: Token[]): SyntaxNode[] {
  const stack: Array<{open: Token; siblings: SyntaxNode[]}> = [];
  let nodes: SyntaxNode[] = [];
  for (const token of tokens) {
    const innermost = stack.at(-1);
    if (token.kind === 'unterminated') {
      throw createSqlError('sqlUnclosedQuote', 'Unterminated quote', token, {token: token.text[0]});
    }
    if (isOperator(token, '(') || isKeyword(token, 'CASE')) {
      if (stack.length === MAX_NESTING_DEPTH) {
        throw createSyntaxError(token);
      }
      stack.push({open: token, siblings: nodes});
      nodes = [];
    } else if (innermost && isClosingToken(token, innermost.open)) {
      const {open, siblings} = innermost;
      const kind = open.text === '(' ? 'parentheses' : 'case';
      siblings.push({kind, open, close: token, children: nodes, start: open.start, end: token.end});
      nodes = siblings;
      stack.pop();
    } else if (isOperator(token, ')') && !innermost) {
      throw createSyntaxError(token);
    } else {
      nodes.push(token);
    }
  }
  const unclosed = stack.at(-1)?.open;
  if (unclosed) {
    throw createSqlError('sqlUnclosedBracket', `Unclosed ${unclosed.text}`, unclosed, {
      token: unclosed.text,
      expected: unclosed.text === '(' ? ')' : 'END',
    });
  }
  return nodes;
}

function isClosingToken(token: Token, open: Token): boolean {
  return open.text === '(' ? isOperator(token, ')') : isKeyword(token, 'END');
}

export function isGroup(node: SyntaxNode | undefined): node is Group {
  return node?.kind === 'parentheses' || node?.kind === 'case';
}

export function getParenthesized(node: SyntaxNode | undefined): SyntaxNode[] | null {
  return node?.kind === 'parentheses' ? node.children : null;
}

/** `keywords` are upper case. */
export function isKeyword(node: SyntaxNode | undefined, ...keywords: string[]): boolean {
  return node?.kind === 'word' && keywords.includes(node.text.toUpperCase());
}

export function isOperator(node: SyntaxNode | undefined, ...operators: string[]): boolean {
  return node?.kind === 'operator' && operators.includes(node.text);
}

/** Returns the case-folded name that `node` spells, or null when it is not an identifier. */
export function getName(node: SyntaxNode | undefined): string | null {
  const isBareName =
    node?.kind === 'word' && (!isReservedWord(node.text) || isKeyword(node, ...NAME_KEYWORDS));
  return node?.kind === 'quotedName' || isBareName ? foldName(unquoteToken(node)) : null;
}

export function isSubquery(node: SyntaxNode | undefined): boolean {
  return isKeyword(getParenthesized(node)?.[0], 'SELECT', 'WITH', 'VALUES');
}

export function splitNodes(
  nodes: SyntaxNode[],
  isSeparator: (node: SyntaxNode) => boolean,
): SyntaxNode[][] {
  const parts: SyntaxNode[][] = [[]];
  for (const node of nodes) {
    if (isSeparator(node)) {
      parts.push([]);
    } else {
      parts[parts.length - 1].push(node);
    }
  }
  return parts;
}

export function splitAtCommas(nodes: SyntaxNode[]): SyntaxNode[][] {
  return splitNodes(nodes, node => isOperator(node, ','));
}

/** Returns `nodes` and the children of every group in it, innermost first. */
export function listSiblingLists(nodes: SyntaxNode[]): SyntaxNode[][] {
  return [...nodes.filter(isGroup).flatMap(group => listSiblingLists(group.children)), nodes];
}

export function listTokens(nodes: SyntaxNode[]): Token[] {
  return nodes.flatMap(node =>
    isGroup(node) ? [node.open, ...listTokens(node.children), node.close] : [node],
  );
}

export function getRange(nodes: SyntaxNode[]): TextRange {
  return {start: nodes[0].start, end: nodes[nodes.length - 1].end};
}
