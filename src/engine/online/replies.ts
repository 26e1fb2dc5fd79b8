import type {AppError} from '../../model/errors/AppError';
import {createServerError, hasErrorCode} from '../../model/online/problems';
import {decodeText, UTF_8} from '../formats/common/encoding';
import {createNestingError, MAX_NESTING_DEPTH} from '../formats/common/errors';
import {LargeInteger} from '../formats/common/FieldCollector';
import {isLargeInteger} from '../formats/common/fields';
import {getXmlEncoding, parseXml, type XmlElement} from '../formats/common/xml';
import {isRecord} from '../formats/geojson/geoJsonGeometry';
import {readAllBytes, type ByteSource} from '../io/ByteSource';

const MAX_DETAIL_LENGTH = 400;
const HEAD_LENGTH = 4096;
const EXCEPTION_REPORT_PATTERN = /<(?:\w+:)?(?:Service)?ExceptionReport[\s>]/;
const WEB_PAGE_PATTERN = /<!doctype html|<(?:html|head|body)[\s>]/i;
const LONG_INTEGER_PATTERN = /[:,[]\s*-?\d{16,}\s*[,\]}]/;
const ENTITIES: Record<string, string> = {
  lt: '<',
  gt: '>',
  amp: '&',
  quot: '"',
  apos: "'",
  nbsp: ' ',
};

export interface Reply {
  text: string;
  host: string;
}

export function decodeReply(source: ByteSource, host: string): Reply {
  const bytes = readAllBytes(source);
  const text = decodeText(bytes, UTF_8).trim();
  const isUtf8 = isJson({text, host}) || !text.includes('\ufffd');
  return {text: isUtf8 ? text : decodeText(bytes, getXmlEncoding(source)).trim(), host};
}

export function isJson({text}: Reply): boolean {
  return text.startsWith('{');
}

export function isWebPage({text}: Reply): boolean {
  return WEB_PAGE_PATTERN.test(text.slice(0, HEAD_LENGTH).split('<![CDATA[')[0]);
}

/** Returns the text of XML or HTML that need not be well formed, with a line for each block. */
export function stripMarkup(markup: string): string {
  return markup
    .replace(/<(head|style|script)\b.*?(?:<\/\1>|$)/gis, '')
    .replace(/<!\[CDATA\[|\]\]>/g, '')
    .replace(/\s+/g, ' ')
    .replace(/<\/(?:tr|p|div|li|h\d|caption)>|<br\b[^<>]*>/gi, '\n')
    .replace(/<[^<>]*>/g, ' ')
    .replace(/&#(\d{1,5});/g, (_, code: string) => String.fromCharCode(Number(code)))
    .replace(/&(lt|gt|amp|quot|apos|nbsp);/g, (_, name: string) => ENTITIES[name])
    .replace(/ +/g, ' ')
    .replace(/ ?\n\s*/g, '\n')
    .trim();
}

export function findServiceException({text, host}: Reply): AppError | null {
  return EXCEPTION_REPORT_PATTERN.test(text.slice(0, HEAD_LENGTH))
    ? createServerError('serviceException', host, {
        detail: stripMarkup(text).slice(0, MAX_DETAIL_LENGTH),
      })
    : null;
}

function findJsonFailure(content: unknown, host: string): AppError | null {
  const failure = isRecord(content) ? content.error ?? content.message ?? content.detail : null;
  const detail = isRecord(failure) ? failure.message : failure;
  return typeof detail === 'string'
    ? createServerError('queryRejected', host, {detail: detail.slice(0, MAX_DETAIL_LENGTH)})
    : null;
}

/** Returns the failure that an exception report, a web page or a JSON error describes. */
export function findReplyFailure(reply: Reply): AppError | null {
  if (isJson(reply)) {
    try {
      return findJsonFailure(JSON.parse(reply.text), reply.host);
    } catch {
      return createServerError('replyCutOff', reply.host);
    }
  }
  return (
    findServiceException(reply) ??
    (isWebPage(reply) ? createServerError('webPageReply', reply.host) : null)
  );
}

/** Returns the error for a reply that is not the document that was requested. */
export function createUnexpectedError(reply: Reply): AppError {
  return findReplyFailure(reply) ?? createServerError('replyUnexpected', reply.host);
}

/** Web engines that do not pass `source` round such an integer. */
function reviveLargeInteger(_key: string, value: unknown, context?: {source?: string}): unknown {
  const source = typeof value === 'number' ? context?.source : undefined;
  return source && isLargeInteger(source) ? new LargeInteger(source) : value;
}

/** The readers of geometry and values are recursive. */
function assertJsonDepth({text, host}: Reply): void {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (character === '\\') {
      index++;
    } else if (character === '"') {
      isInString = !isInString;
    } else if (!isInString && (character === ']' || character === '}')) {
      depth--;
    } else if (!isInString && (character === '[' || character === '{')) {
      depth++;
    }
    if (depth > MAX_NESTING_DEPTH) {
      throw createNestingError(host);
    }
  }
}

export function parseJsonReply(reply: Reply): Record<string, unknown> {
  if (!isJson(reply)) {
    throw createUnexpectedError(reply);
  }
  assertJsonDepth(reply);
  try {
    const reviver = LONG_INTEGER_PATTERN.test(reply.text) ? reviveLargeInteger : undefined;
    return JSON.parse(reply.text, reviver);
  } catch {
    throw createServerError('replyCutOff', reply.host);
  }
}

export function parseXmlReply(reply: Reply): XmlElement {
  const {text, host} = reply;
  if (!text.startsWith('<') || findReplyFailure(reply)) {
    throw createUnexpectedError(reply);
  }
  try {
    const root = parseXml(text, host).documentElement;
    const tail = text.slice(text.lastIndexOf(`</${root?.tagName}`));
    const isEmptyElement = !root?.firstChild && text.endsWith('/>');
    if (root && (isEmptyElement || /^<\/[^<>]+>/.test(tail))) {
      return root;
    }
  } catch (error) {
    if (!hasErrorCode(error, 'fileDamaged')) {
      throw error;
    }
  }
  throw createServerError('replyCutOff', host);
}
