/** SQLite ignores letter case only in ASCII names, so other letters are lowered beforehand. */
import {quoteName, unquoteToken} from '../../../model/sql/names';
import type {Rewriter} from '../syntax/Rewriter';
import {getName, listTokens, type SyntaxNode} from '../syntax/tree';

/** Returns the spelling under which SQLite sees `name`. */
export function normalizeName(name: string): string {
  return name.replace(/[\u0080-\uffff]+/g, letters => letters.toLowerCase());
}

export function formatIdentifier(name: string): string {
  return quoteName(normalizeName(name));
}

export function normalizeIdentifiers(nodes: SyntaxNode[], rewriter: Rewriter): void {
  for (const token of listTokens(nodes)) {
    const name = unquoteToken(token);
    if (getName(token) !== null && normalizeName(name) !== name) {
      rewriter.replace([token], formatIdentifier(name));
    }
  }
}
