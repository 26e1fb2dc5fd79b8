import {BYTES_PER_MEGABYTE} from '../../../model/limits';
import type {ByteSource} from '../../io/ByteSource';
import {readTextChunks} from './encoding';
import {assertDocumentSize, createNestingError, MAX_NESTING_DEPTH} from './errors';
import {findUnparsedSection, MAX_XML_BYTES} from './xml';
import {parseLenientXml, parseWellFormedXml, type TreeElement} from './xmlTree';

/** A small file is one part, in which definitions and their uses may come in any order. */
const MIN_FIRST_PART_LENGTH = BYTES_PER_MEGABYTE;
/** The tree of such a part is freed by a minor garbage collection, which halves the time. */
const MIN_PART_LENGTH = 32 * 1024;
/** A quoted attribute value may hold `>`. */
const TAG_PATTERN = /<[^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*)*>/y;
const TAG_NAME_PATTERN = /[^\s</>]+/;

interface OpenElement {
  name: string;
  /** The start tag, followed by the `<name>` child once that has been read. */
  head: string;
  /** Where the element starts in `text`. It stays valid only for a `<name>`. */
  offset: number;
}

/** Returns the index after the markup that starts at `start`, or -1 when it has no end in `text`. */
function findMarkupEnd(text: string, start: number): number {
  const section = findUnparsedSection(text, start);
  TAG_PATTERN.lastIndex = start;
  if (!section && TAG_PATTERN.test(text)) {
    return TAG_PATTERN.lastIndex;
  }
  if (!section && !text.includes('<', start + 1)) {
    return -1;
  }
  const terminator = section?.terminator ?? '>';
  const index = text.indexOf(terminator, start);
  return index < 0 ? -1 : index + terminator.length;
}

function* splitText(
  source: ByteSource,
  encoding: string,
  recordNames: string[],
): Generator<string> {
  const ancestors: OpenElement[] = [];
  /** The heads of the elements that were open at the previous split. */
  let prefix = '';
  let minPartLength = MIN_FIRST_PART_LENGTH;
  /** The start of the current part. Searching it again with each chunk would copy it each time. */
  let scannedText = '';
  /** The rest of the part. */
  let text = '';
  let scannedLength = 0;
  for (const chunk of readTextChunks(source, encoding)) {
    text += chunk;
    let start: number;
    while ((start = text.indexOf('<', scannedLength)) >= 0) {
      const end = findMarkupEnd(text, start);
      if (end < 0) {
        break;
      }
      scannedLength = end;
      const marker = text[start + 1];
      if (marker === '/') {
        const element = ancestors.pop();
        if (element?.name === 'name' && ancestors.length > 0) {
          ancestors[ancestors.length - 1].head += text.slice(element.offset, end);
        }
      } else if (marker !== '!' && marker !== '?') {
        const head = text.slice(start, end);
        const name = TAG_NAME_PATTERN.exec(head)?.[0] ?? '';
        if (scannedText.length + start >= minPartLength && recordNames.includes(name)) {
          const endTags = ancestors.map(element => `</${element.name}>`).reverse();
          yield prefix + scannedText + text.slice(0, start) + endTags.join('');
          prefix = ancestors.map(element => element.head).join('');
          minPartLength = Math.max(MIN_PART_LENGTH, prefix.length);
          scannedText = '';
          text = text.slice(start);
          scannedLength -= start;
        }
        if (!head.endsWith('/>')) {
          ancestors.push({name, head, offset: scannedLength - head.length});
        }
        if (ancestors.length > MAX_NESTING_DEPTH) {
          throw createNestingError(source.name);
        }
      }
    }
    assertDocumentSize({name: source.name, size: scannedText.length + text.length}, MAX_XML_BYTES);
    if (!ancestors.some(element => element.name === 'name')) {
      const length = start < 0 ? text.length : start;
      scannedText += text.slice(0, length);
      text = text.slice(length);
      scannedLength = 0;
    }
  }
  yield prefix + scannedText + text;
}

/**
 * Parses an XML file of any size as a sequence of small documents, split before elements named in
 * `recordNames`. Each repeats the elements that enclose its first record, with their `<name>`.
 */
export function* readXmlParts(
  source: ByteSource,
  encoding: string,
  recordNames: string[],
): Generator<TreeElement> {
  for (const text of splitText(source, encoding, recordNames)) {
    // saxes is several times faster than xmldom, but stops at errors such as a bare `&`.
    yield parseWellFormedXml(text) ?? parseLenientXml(text, source.name);
  }
}
