import {normalizeLineEndings, type Node} from '@xmldom/xmldom';
import {SaxesParser} from 'saxes';

import {parseXml, type XmlElement} from './xml';

const NODE_TYPE = {element: 1, text: 3, cdata: 4} as const;
const ROOT_NAME = '#document';

type TreeNode = TreeElement | TreeText;

class TreeNodeList extends Array<TreeNode> {
  item(index: number): TreeNode {
    return this[index];
  }
}

class TreeText {
  constructor(
    readonly nodeType: typeof NODE_TYPE.text | typeof NODE_TYPE.cdata,
    readonly textContent: string,
  ) {}

  normalize(): void {}
}

/**
 * The part of the DOM's `Element` that togeojson and the readers of large files use. Unlike
 * xmldom's, it has no namespaces, attribute nodes or live lists, which take most of the time there.
 */
export class TreeElement {
  readonly nodeType = NODE_TYPE.element;
  readonly childNodes = new TreeNodeList();
  readonly children: TreeElement[] = [];
  parentNode: TreeElement | null = null;

  constructor(readonly tagName: string, readonly attributes: Record<string, string> = {}) {}

  get localName(): string {
    return this.tagName.slice(this.tagName.indexOf(':') + 1);
  }

  get textContent(): string {
    let text = '';
    for (const child of this.childNodes) {
      text += child.textContent;
    }
    return text;
  }

  set textContent(text: string) {
    this.childNodes.length = 0;
    this.children.length = 0;
    this.appendText(NODE_TYPE.text, text);
  }

  getAttribute(name: string): string | null {
    return this.attributes[name] ?? null;
  }

  /** Returns the child elements named `localName` in any namespace. */
  listChildren(localName: string): TreeElement[] {
    return this.children.filter(child => child.localName === localName);
  }

  getElementsByTagName(tagName: string, matches: TreeElement[] = []): TreeElement[] {
    for (const child of this.children) {
      if (child.tagName === tagName) {
        matches.push(child);
      }
      child.getElementsByTagName(tagName, matches);
    }
    return matches;
  }

  getElementsByTagNameNS(namespace: '*', localName: string): TreeElement[] {
    return this.children.flatMap(child => [
      ...(child.localName === localName ? [child] : []),
      ...child.getElementsByTagNameNS(namespace, localName),
    ]);
  }

  appendChild(child: TreeElement): TreeElement {
    child.parentNode = this;
    this.childNodes.push(child);
    this.children.push(child);
    return child;
  }

  appendText(nodeType: TreeText['nodeType'], text: string): void {
    if (text) {
      this.childNodes.push(new TreeText(nodeType, text));
    }
  }

  /** `textContent` already joins adjacent text nodes. */
  normalize(): void {}
}

/** Returns the document as an element, or null when `text` is not well-formed. */
export function parseWellFormedXml(text: string): TreeElement | null {
  const root = new TreeElement(ROOT_NAME);
  let current = root;
  const parser = new SaxesParser({xmlns: false, position: false});
  parser.on('opentag', ({name, attributes}) => {
    current = current.appendChild(new TreeElement(name, attributes));
  });
  parser.on('closetag', () => {
    current = current.parentNode ?? root;
  });
  parser.on('text', content => current.appendText(NODE_TYPE.text, content));
  parser.on('cdata', content => current.appendText(NODE_TYPE.cdata, content));
  try {
    parser.write(normalizeLineEndings(text.trimStart())).close();
  } catch {
    // The caller's lenient parser recovers from the error or reports it.
    return null;
  }
  return root;
}

function copyChildren(parent: Node, target: TreeElement): TreeElement {
  for (let child = parent.firstChild; child; child = child.nextSibling) {
    if (child.nodeType === NODE_TYPE.element) {
      const {tagName, attributes} = child as XmlElement;
      const entries = Array.from(attributes, ({name, value}) => [name, value]);
      copyChildren(
        child,
        target.appendChild(new TreeElement(tagName, Object.fromEntries(entries))),
      );
    } else if (child.nodeType === NODE_TYPE.text || child.nodeType === NODE_TYPE.cdata) {
      target.appendText(child.nodeType, child.nodeValue ?? '');
    }
  }
  return target;
}

/** Returns the document as an element. Accepts and throws what `parseXml` does. */
export function parseLenientXml(text: string, fileName: string): TreeElement {
  return copyChildren(parseXml(text, fileName), new TreeElement(ROOT_NAME));
}
