import {AppError} from '../../../model/errors/AppError';
import {tokenize} from '../../../model/sql/tokenize';
import {
  buildTree,
  createSqlError,
  createSyntaxError,
  getRange,
  isKeyword,
  isOperator,
  listTokens,
  splitNodes,
  type SyntaxNode,
} from './tree';

export interface Statement {
  kind: 'select' | 'update';
  sql: string;
  nodes: SyntaxNode[];
}

const ALLOWED_STATEMENTS = ['SELECT', 'VALUES', 'UPDATE'];
const REFUSED_STATEMENTS = `ALTER ANALYZE ATTACH BEGIN COMMIT CREATE DELETE DETACH DROP END EXPLAIN
  INSERT PRAGMA REINDEX RELEASE REPLACE ROLLBACK SAVEPOINT TRUNCATE VACUUM`.split(/\s+/);

/** Parses one SELECT or UPDATE statement, and refuses any other by its name. */
export function parseStatement(sql: string): Statement {
  const statements = splitNodes(buildTree(tokenize(sql)), node => isOperator(node, ';')).filter(
    nodes => nodes.length > 0,
  );
  if (statements.length === 0) {
    throw new AppError('sqlEmpty', 'The SQL text has no statement');
  }
  const [kind] = statements.map(getStatementKind);
  if (statements.length > 1) {
    const range = getRange(statements[1]);
    throw createSqlError('sqlMultipleStatements', 'More than one statement', range);
  }
  return {kind, sql, nodes: statements[0]};
}

function getStatementKind(nodes: SyntaxNode[]): Statement['kind'] {
  const isVerb = (node: SyntaxNode) =>
    isKeyword(node, ...ALLOWED_STATEMENTS, ...REFUSED_STATEMENTS);
  const verb = isKeyword(nodes[0], 'WITH')
    ? nodes.find((node, index) => isVerb(node) && nodes[index - 1].kind === 'parentheses')
    : nodes[0];
  const refused = isKeyword(verb, ...REFUSED_STATEMENTS)
    ? verb
    : nodes.find(node => isKeyword(node, 'RETURNING'));
  if (refused?.kind === 'word') {
    const statement = refused.text.toUpperCase();
    throw createSqlError('sqlStatementRefused', `${statement} is not allowed`, refused, {
      statement,
    });
  }
  if (verb && !isKeyword(verb, ...ALLOWED_STATEMENTS)) {
    throw createSyntaxError(listTokens([verb])[0]);
  }
  return isKeyword(verb, 'UPDATE') ? 'update' : 'select';
}

/** Checks that `expression` stays one operand when it is put between parentheses. */
export function checkExpression(expression: string, allowsParameters: boolean): void {
  const nodes = buildTree(tokenize(expression));
  if (nodes.length === 0) {
    throw new AppError('sqlEmpty', 'The expression is empty');
  }
  const unexpected = nodes.find(
    node => isOperator(node, ',', ';') || isKeyword(node, 'SELECT', 'WITH', 'VALUES'),
  );
  const parameter = listTokens(nodes).find(
    token => token.kind === 'parameter' && !allowsParameters,
  );
  const [token] = unexpected ? listTokens([unexpected]) : [parameter];
  if (token) {
    throw createSyntaxError(token);
  }
}
