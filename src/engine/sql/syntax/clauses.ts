/** Finds the clauses and table references of each SELECT and UPDATE in a syntax tree. */
import {
  getName,
  getParenthesized,
  isKeyword,
  isOperator,
  isSubquery,
  listSiblingLists,
  splitAtCommas,
  splitNodes,
  type SyntaxNode,
} from './tree';

/** One item of a FROM clause, or the target of an UPDATE. */
export interface TableReference {
  /** The table name, subquery or function call, without its alias. */
  nodes: SyntaxNode[];
  /** Case-folded; null for anything but a plain table name. */
  tableName: string | null;
  alias: string | null;
  /** Upper-case words of the join operator before the item, such as `LEFT` and `JOIN`. */
  joinWords: string[];
  on: SyntaxNode[];
  hasUsing: boolean;
}

/** A simple SELECT (one side of a compound), or an UPDATE. */
export interface QueryBlock {
  nodes: SyntaxNode[];
  isDistinct: boolean;
  resultColumns: SyntaxNode[][];
  updateTarget: TableReference | null;
  from: TableReference[];
  where: SyntaxNode[];
  groupBy: SyntaxNode[][];
}

const CLAUSE_KEYWORDS = ['SELECT', 'UPDATE', 'SET', 'FROM', 'WHERE', 'GROUP', 'HAVING', 'ORDER'];
const JOIN_KEYWORDS = ['NATURAL', 'LEFT', 'RIGHT', 'FULL', 'OUTER', 'INNER', 'CROSS', 'JOIN'];

export function splitCompound(nodes: SyntaxNode[]): SyntaxNode[][] {
  return splitNodes(nodes, node => isKeyword(node, 'UNION', 'INTERSECT', 'EXCEPT'));
}

/** Returns the query blocks at every depth, innermost first. */
export function findQueryBlocks(nodes: SyntaxNode[]): QueryBlock[] {
  return listSiblingLists(nodes)
    .flatMap(splitCompound)
    .filter(part => part.some(node => isKeyword(node, 'SELECT', 'UPDATE')))
    .map(parseQueryBlock);
}

/** One definition of a WITH clause. */
export interface CommonTable {
  /** Case-folded. */
  name: string;
  body: SyntaxNode;
  hasColumnList: boolean;
  hasMaterializationHint: boolean;
}

export function findCommonTables(nodes: SyntaxNode[]): CommonTable[] {
  return listSiblingLists(nodes)
    .filter(siblings => isKeyword(siblings[0], 'WITH'))
    .flatMap(siblings => {
      const end = siblings.findIndex(node => isKeyword(node, 'SELECT', 'UPDATE', 'VALUES'));
      return splitTerms(siblings.slice(isKeyword(siblings[1], 'RECURSIVE') ? 2 : 1, end));
    })
    .map(definition => ({
      name: getName(definition[0]) ?? '',
      body: definition[definition.length - 1],
      hasColumnList: getParenthesized(definition[1]) !== null,
      hasMaterializationHint: isKeyword(definition.at(-2), 'MATERIALIZED'),
    }));
}

function isClauseStart(nodes: SyntaxNode[], index: number): boolean {
  const node = nodes[index];
  if (isKeyword(node, 'FROM') && isKeyword(nodes[index - 1], 'DISTINCT')) {
    return false;
  }
  const isWindowClause = isKeyword(node, 'WINDOW') && isKeyword(nodes[index + 2], 'AS');
  return isWindowClause || isKeyword(node, ...CLAUSE_KEYWORDS, 'LIMIT');
}

/** Returns the nodes after `keyword` up to the next clause, or none without that clause. */
export function getClause(nodes: SyntaxNode[], keyword: string): SyntaxNode[] {
  const start = nodes.findIndex(
    (node, index) => isKeyword(node, keyword) && isClauseStart(nodes, index),
  );
  if (start < 0) {
    return [];
  }
  const end = nodes.findIndex((_, index) => index > start && isClauseStart(nodes, index));
  const skippedCount = isKeyword(nodes[start + 1], 'BY') ? 2 : 1;
  return nodes.slice(start + skippedCount, end < 0 ? undefined : end);
}

export function splitTerms(nodes: SyntaxNode[]): SyntaxNode[][] {
  return splitAtCommas(nodes).filter(term => term.length > 0);
}

function parseQueryBlock(nodes: SyntaxNode[]): QueryBlock {
  const select = getClause(nodes, 'SELECT');
  const update = getClause(nodes, 'UPDATE');
  const target = update.slice(isKeyword(update[0], 'OR') ? 2 : 0);
  return {
    nodes,
    isDistinct: isKeyword(select[0], 'DISTINCT'),
    resultColumns: splitTerms(select.slice(isKeyword(select[0], 'DISTINCT', 'ALL') ? 1 : 0)),
    updateTarget: target.length > 0 ? parseTableReference(target, []) : null,
    from: parseFromClause(getClause(nodes, 'FROM')),
    where: getClause(nodes, 'WHERE'),
    groupBy: splitTerms(getClause(nodes, 'GROUP')),
  };
}

export function parseFromClause(nodes: SyntaxNode[]): TableReference[] {
  const items = [{joinWords: [] as string[], itemNodes: [] as SyntaxNode[]}];
  nodes.forEach((node, index) => {
    const isJoinWord =
      isKeyword(node, 'JOIN') ||
      (isKeyword(node, ...JOIN_KEYWORDS) &&
        isKeyword(nodes[index + 1], ...JOIN_KEYWORDS) &&
        !isOperator(nodes[index - 1], '.'));
    const isSeparator = isJoinWord || isOperator(node, ',');
    if (isSeparator && items[items.length - 1].itemNodes.length > 0) {
      items.push({joinWords: [], itemNodes: []});
    }
    const item = items[items.length - 1];
    if (!isSeparator) {
      item.itemNodes.push(node);
    } else if (node.kind === 'word') {
      item.joinWords.push(node.text.toUpperCase());
    }
  });
  return items
    .filter(item => item.itemNodes.length > 0)
    .map(item => parseTableReference(item.itemNodes, item.joinWords));
}

function parseTableReference(itemNodes: SyntaxNode[], joinWords: string[]): TableReference {
  const isQualified = isOperator(itemNodes[1], '.');
  const isFunctionCall = getParenthesized(itemNodes[1]) !== null;
  const length = isQualified ? 3 : isFunctionCall ? 2 : 1;
  const rest = itemNodes.slice(length);
  const onIndex = rest.findIndex(node => isKeyword(node, 'ON'));
  return {
    nodes: itemNodes.slice(0, length),
    tableName: length === 1 ? getName(itemNodes[0]) : null,
    alias: getName(rest[isKeyword(rest[0], 'AS') ? 1 : 0]),
    joinWords,
    on: onIndex < 0 ? [] : rest.slice(onIndex + 1),
    hasUsing: rest.some(node => isKeyword(node, 'USING')),
  };
}

/** Returns the name that qualifies the columns of `reference`; null for a bare subquery. */
export function getQualifier(reference: TableReference): string | null {
  const {alias, nodes} = reference;
  return alias ?? getName(isOperator(nodes[1], '.') ? nodes[2] : nodes[0]);
}

export function isOuterJoin({joinWords}: TableReference): boolean {
  return joinWords.some(word => word === 'LEFT' || word === 'RIGHT' || word === 'FULL');
}

/** True for a parenthesized join, such as `(a JOIN b)`. */
export function isNestedJoin({nodes}: TableReference): boolean {
  return nodes[0].kind === 'parentheses' && !isSubquery(nodes[0]);
}

/** Returns the conditions that must all hold for `condition` to hold. */
export function splitConjuncts(condition: SyntaxNode[]): SyntaxNode[][] {
  if (condition.some(node => isKeyword(node, 'OR'))) {
    return [condition];
  }
  let isInBetween = false;
  const conjuncts = splitNodes(condition, node => {
    const isConjunction = isKeyword(node, 'AND') && !isInBetween;
    isInBetween = isKeyword(node, 'BETWEEN') || (isInBetween && !isKeyword(node, 'AND'));
    return isConjunction;
  });
  return conjuncts.flatMap(conjunct => {
    const inner =
      conjunct.length === 1 && !isSubquery(conjunct[0]) && getParenthesized(conjunct[0]);
    return inner ? splitConjuncts(inner) : [conjunct];
  });
}

/** Returns the operands of a top-level OR; a condition without one is its only operand. */
export function splitDisjuncts(condition: SyntaxNode[]): SyntaxNode[][] {
  return splitNodes(condition, node => isKeyword(node, 'OR'));
}

/** Parses `name` or `qualifier.name`; returns null for any other expression. */
export function parseColumnReference(
  nodes: SyntaxNode[],
): {qualifier: string | null; name: string} | null {
  const name = getName(nodes[nodes.length - 1]);
  const qualifier = nodes.length === 3 && isOperator(nodes[1], '.') ? getName(nodes[0]) : null;
  return name !== null && (nodes.length === 1 || qualifier !== null) ? {qualifier, name} : null;
}
