import {normalizeLineEndings, type Node} from '@xmldom/xmldom';
import {SaxesParser} from 'saxes';

import {parseXml, type XmlElement} from './xml';

const NODE_TYPE = {element: 1, text: 3, cdata: 4} as const;
const ROOT_NAME = '#document';

type TreeNode = TreeElement | TreeText;

type TreeNodeList = TreeNode[] & {item(index: number): TreeNode};

function getItem(this: TreeNode[], index: number): TreeNode {
  return this[index];
}

class TreeText {
  nextSibling: TreeNode | null = null;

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
  parentNode: TreeElement | null = null;
  nextSibling: TreeNode | null = null;
  private firstChild: TreeNode | null = null;
  private lastChild: TreeNode | null = null;
  /** Made on first use, since an array for each element would double the size of the tree. */
  private nodeList: TreeNodeList | null = null;

  constructor(readonly tagName: string, readonly attributes: Record<string, string> = {}) {}

  get localName(): string {
    return this.tagName.slice(this.tagName.indexOf(':') + 1);
  }

  get childNodes(): TreeNodeList {
    if (!this.nodeList) {
      const nodes = [] as TreeNode[] as TreeNodeList;
      nodes.item = getItem;
      for (let child = this.firstChild; child; child = child.nextSibling) {
        nodes.push(child);
      }
      this.nodeList = nodes;
    }
    return this.nodeList;
  }

  get textContent(): string {
    let text = '';
    for (let child = this.firstChild; child; child = child.nextSibling) {
      text += child.textContent;
    }
    return text;
  }

  set textContent(text: string) {
    this.firstChild = this.lastChild = this.nodeList = null;
    this.appendText(NODE_TYPE.text, text);
  }

  getAttribute(name: string): string | null {
    return this.attributes[name] ?? null;
  }

  /** Returns the child elements, or only those named `localName` in any namespace. */
  listChildren(localName?: string): TreeElement[] {
    const elements: TreeElement[] = [];
    for (let child = this.firstChild; child; child = child.nextSibling) {
      if (child.nodeType === NODE_TYPE.element && (!localName || child.localName === localName)) {
        elements.push(child);
      }
    }
    return elements;
  }

  getElementsByTagName(tagName: string, matches: TreeElement[] = []): TreeElement[] {
    for (let child = this.firstChild; child; child = child.nextSibling) {
      if (child.nodeType === NODE_TYPE.element) {
        if (child.tagName === tagName) {
          matches.push(child);
        }
        child.getElementsByTagName(tagName, matches);
      }
    }
    return matches;
  }

  getElementsByTagNameNS(namespace: '*', localName: string): TreeElement[] {
    return this.listChildren().flatMap(child => [
      ...(child.localName === localName ? [child] : []),
      ...child.getElementsByTagNameNS(namespace, localName),
    ]);
  }

  appendChild(child: TreeElement): TreeElement {
    child.parentNode = this;
    this.appendNode(child);
    return child;
  }

  appendText(nodeType: TreeText['nodeType'], text: string): void {
    if (text) {
      this.appendNode(new TreeText(nodeType, text));
    }
  }

  /** `textContent` already joins adjacent text nodes. */
  normalize(): void {}

  /** Returns a copy without a parent or siblings, which shares the children of this element. */
  copyDetached(): TreeElement {
    const copy = new TreeElement(this.tagName, this.attributes);
    copy.firstChild = this.firstChild;
    copy.lastChild = this.lastChild;
    return copy;
  }

  private appendNode(node: TreeNode): void {
    if (this.lastChild) {
      this.lastChild.nextSibling = node;
    } else {
      this.firstChild = node;
    }
    this.lastChild = node;
    this.nodeList = null;
  }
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
  parser.on('error', error => {
    // Both parsers keep the text of an HTML entity, such as `&nbsp;` in a description.
    if (!error.message.includes('undefined entity')) {
      throw error;
    }
  });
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
