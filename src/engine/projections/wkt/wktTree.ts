import {createTokenError, isNumberText, splitTokens, TokenCursor, type Token} from '../tokens';

export interface WktNode {
  /** Uppercase. */
  keyword: string;
  token: Token;
  /** Quoted texts without their quotes, numbers and enumeration words. */
  values: Token[];
  children: WktNode[];
}

const WKT_TOKEN = /"(?:[^"]|"")*"|[[\](),"]|[^\s[\](),"]+/g;
const MAX_DEPTH = 16;

/** Parses the bracket structure that all versions of WKT share. Text after it is ignored. */
export function parseWktTree(text: string): WktNode {
  const cursor = new TokenCursor(splitTokens(text, WKT_TOKEN));
  const keyword = cursor.next();
  if (!acceptOpening(cursor)) {
    throw createTokenError('projectionUnexpectedToken', keyword);
  }
  return parseNode(keyword, cursor, 0);
}

function acceptOpening(cursor: TokenCursor): boolean {
  return cursor.accept('[') || cursor.accept('(');
}

function parseNode(token: Token, cursor: TokenCursor, depth: number): WktNode {
  if (depth > MAX_DEPTH) {
    throw createTokenError('projectionUnexpectedToken', token);
  }
  const node: WktNode = {keyword: token.text.toUpperCase(), token, values: [], children: []};
  do {
    const item = cursor.next();
    if (/^".*"$/.test(item.text)) {
      node.values.push({...item, text: item.text.slice(1, -1).replaceAll('""', '"')});
    } else if (!isNumberText(item.text) && !/^\w[\w:.-]*$/.test(item.text)) {
      throw createTokenError('projectionUnexpectedToken', item);
    } else if (acceptOpening(cursor)) {
      node.children.push(parseNode(item, cursor, depth + 1));
    } else {
      node.values.push(item);
    }
  } while (cursor.accept(','));
  if (!cursor.accept(')')) {
    cursor.expect(']');
  }
  return node;
}

export function findChild(node: WktNode | undefined, ...keywords: string[]): WktNode | undefined {
  return node?.children.find(child => keywords.includes(child.keyword));
}

export function getChild(node: WktNode, ...keywords: string[]): WktNode {
  const child = findChild(node, ...keywords);
  if (!child) {
    throw createTokenError('projectionIncomplete', node.token);
  }
  return child;
}

export function getValue(node: WktNode, index: number): Token {
  if (index >= node.values.length) {
    throw createTokenError('projectionIncomplete', node.values.at(-1) ?? node.token);
  }
  return node.values[index];
}
