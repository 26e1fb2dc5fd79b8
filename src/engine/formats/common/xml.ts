import {DOMParser, type Document, type Element, type Node} from '@xmldom/xmldom';

import {BYTES_PER_MEGABYTE} from '../../../model/limits';
import {readAllBytes, type ByteSource} from '../../io/ByteSource';
import {
  decodeAscii,
  decodeText,
  findBomEncoding,
  findEncoding,
  detectFileEncoding,
} from './encoding';
import {assertDocumentSize, createNestingError, MAX_NESTING_DEPTH, toFileError} from './errors';

export type {Document as XmlDocument, Element as XmlElement};

/** A DOM takes up to 15 times the size of its text. */
export const MAX_XML_BYTES = 40 * BYTES_PER_MEGABYTE;

const PROLOG_BYTES = 256;
const PROLOG_ENCODING_PATTERN = /^\s*<\?xml[^>]*encoding\s*=\s*["']([^"']+)/;
const ELEMENT_NODE = 1;
/** The parser recovers from a malformed tag, slowly, so a file of them is refused. */
const MAX_MALFORMED_TAG_COUNT = 10_000;

/** Returns the encoding of the byte order mark, else of the prolog, else the detected one. */
export function getXmlEncoding(source: ByteSource): string {
  const head = source.readRange(0, PROLOG_BYTES);
  const label = PROLOG_ENCODING_PATTERN.exec(decodeAscii(head))?.[1];
  // A prolog that is readable as ASCII is not UTF-16, whatever it says.
  const declared = label && !/^utf-?16/i.test(label) ? findEncoding(label) : null;
  return findBomEncoding(head) ?? declared ?? detectFileEncoding(source);
}

export function readXmlFile(source: ByteSource): Document {
  assertDocumentSize(source, MAX_XML_BYTES);
  return parseXml(decodeText(readAllBytes(source), getXmlEncoding(source)), source.name);
}

/**
 * Parses XML without resolving external or custom entities.
 * @param fileName Names the document in `fileDamaged`, `nestingTooDeep` and `documentTooLarge`.
 */
export function parseXml(text: string, fileName: string): Document {
  assertDocumentSize({name: fileName, size: text.length}, MAX_XML_BYTES);
  assertNestingDepth(text, fileName);
  let malformedTagCount = 0;
  function countMalformedTags(_level: string, message: string): void {
    if (
      message.startsWith('element parse error') &&
      ++malformedTagCount > MAX_MALFORMED_TAG_COUNT
    ) {
      throw new Error(`more than ${MAX_MALFORMED_TAG_COUNT} malformed tags`);
    }
  }
  try {
    // Only fatal errors throw. The others, such as `&nbsp;` in a description, lose no element.
    const parser = new DOMParser({locator: false, onError: countMalformedTags});
    return parser.parseFromString(text.trimStart(), 'text/xml');
  } catch (error) {
    throw toFileError(error, fileName);
  }
}

const UNPARSED_SECTIONS = [
  {opener: '<!--', terminator: '-->'},
  {opener: '<![CDATA[', terminator: ']]>'},
];

/** Returns the delimiters of the comment or CDATA section that starts at `start`, if one does. */
export function findUnparsedSection(text: string, start: number) {
  return text[start + 1] === '!'
    ? UNPARSED_SECTIONS.find(({opener}) => text.startsWith(opener, start))
    : undefined;
}

function assertNestingDepth(text: string, fileName: string): void {
  let depth = 0;
  let start = text.indexOf('<');
  while (start >= 0) {
    const marker = text[start + 1];
    const end = text.indexOf(findUnparsedSection(text, start)?.terminator ?? '>', start);
    if (end < 0) {
      return;
    }
    if (marker === '/') {
      depth--;
    } else if (marker !== '!' && marker !== '?' && text[end - 1] !== '/') {
      depth++;
    }
    if (depth > MAX_NESTING_DEPTH) {
      throw createNestingError(fileName);
    }
    start = text.indexOf('<', end);
  }
}

/** Returns the child elements, or only those named `localName` in any namespace. */
export function getChildElements(parent: Node, localName?: string): Element[] {
  const elements: Element[] = [];
  for (let child = parent.firstChild; child; child = child.nextSibling) {
    if (child.nodeType === ELEMENT_NODE && (!localName || child.localName === localName)) {
      elements.push(child as Element);
    }
  }
  return elements;
}

/** Returns the trimmed text of the first child element named `localName`, or null. */
export function getChildText(parent: Node, localName: string): string | null {
  return getChildElements(parent, localName)[0]?.textContent?.trim() ?? null;
}
