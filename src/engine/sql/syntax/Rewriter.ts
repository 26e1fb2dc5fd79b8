import type {Token} from '../../../model/sql/tokenize';
import {isGroup, listTokens, type SyntaxNode} from './tree';

export interface RewrittenSql {
  sql: string;
  /** Returns the source token that produced the character at `offset` of `sql`. */
  findSourceToken(offset: number): Token;
}

/** Collects edits of single tokens, so that an error in the output maps back to the source. */
export class Rewriter {
  private readonly replacements = new Map<Token, string>();
  private readonly prefixes = new Map<Token, string>();
  private readonly suffixes = new Map<Token, string>();

  constructor(private readonly nodes: SyntaxNode[]) {}

  /** Replaces the text of `nodes`. Text that was inserted before or after them stays. */
  replace(nodes: SyntaxNode[], text: string): void {
    listTokens(nodes).forEach((token, index) => {
      this.replacements.set(token, index === 0 ? text : '');
    });
  }

  /** A later insertion goes outside an earlier one. */
  insertBefore(node: SyntaxNode, text: string): void {
    const token = isGroup(node) ? node.open : node;
    this.prefixes.set(token, text + (this.prefixes.get(token) ?? ''));
  }

  /** A later insertion goes outside an earlier one. */
  insertAfter(node: SyntaxNode, text: string): void {
    const token = isGroup(node) ? node.close : node;
    this.suffixes.set(token, (this.suffixes.get(token) ?? '') + text);
  }

  /** Returns the edited text of `nodes`, and puts `text` in its place. */
  extract(nodes: SyntaxNode[], text: string): string {
    const tokens = listTokens(nodes);
    const extracted = tokens.map(token => this.formatToken(token)).join('');
    for (const token of tokens) {
      this.prefixes.delete(token);
      this.suffixes.delete(token);
    }
    this.replace(nodes, text);
    return extracted;
  }

  render(): RewrittenSql {
    const tokens = listTokens(this.nodes);
    const endOffsets: number[] = [];
    let sql = '';
    for (const token of tokens) {
      sql += this.formatToken(token);
      endOffsets.push(sql.length);
    }
    return {
      sql,
      findSourceToken: offset =>
        tokens[endOffsets.findIndex(end => offset < end)] ?? tokens[tokens.length - 1],
    };
  }

  private formatToken(token: Token): string {
    const text = this.replacements.get(token) ?? token.text;
    return `${this.prefixes.get(token) ?? ''}${text}${this.suffixes.get(token) ?? ''} `;
  }
}
