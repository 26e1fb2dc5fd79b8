import type {FeatureInfo} from '../../model/protocol/online';
import {getChildElements, type XmlElement} from '../formats/common/xml';
import {listGmlMembers, parseFeatureCollection, readGmlFeature} from './featureCollection';
import {
  createUnexpectedError,
  findServiceException,
  isJson,
  isWebPage,
  parseXmlReply,
  stripMarkup,
  type Reply,
} from './replies';
import {toAttributeValue} from './rows';

const MAX_INFO_RECORD_COUNT = 10;
const MAX_INFO_TEXT_LENGTH = 20_000;

export function describeProperties(records: Record<string, unknown>[]): FeatureInfo {
  const formatRecord = (record: Record<string, unknown>) =>
    Object.fromEntries(
      Object.entries(record).map(([name, value]) => [name, String(toAttributeValue(value) ?? '')]),
    );
  return {records: records.slice(0, MAX_INFO_RECORD_COUNT).map(formatRecord), text: ''};
}

function listXmlRecords(root: XmlElement): Record<string, unknown>[] {
  const children = getChildElements(root);
  // MapServer nests `<name_feature>` in `<name_layer>`. ArcGIS has the attributes of `<FIELDS>`.
  const mapServerFeatures = children
    .flatMap(layer => getChildElements(layer))
    .filter(element => element.localName?.endsWith('_feature'));
  const arcGisRecords = getChildElements(root, 'FIELDS').map(({attributes}) =>
    Object.fromEntries(Array.from(attributes, ({name, value}) => [name, value])),
  );
  const features = [...listGmlMembers(root), ...mapServerFeatures].map(readGmlFeature);
  return [...features.map(feature => feature.properties), ...arcGisRecords];
}

/** Reads a GetFeatureInfo reply. HTML becomes plain text, so nothing in it can run. */
export function parseFeatureInfo(reply: Reply): FeatureInfo {
  const exception = findServiceException(reply);
  if (exception) {
    throw exception;
  }
  if (isJson(reply)) {
    return describeProperties(
      parseFeatureCollection(reply).features.map(feature => feature.properties),
    );
  }
  const isMarkup = reply.text.startsWith('<');
  if (isMarkup && !isWebPage(reply) && /^<\?xml|xmlns/.test(reply.text)) {
    try {
      return describeProperties(listXmlRecords(parseXmlReply(reply)));
    } catch (error) {
      throw error instanceof TypeError ? createUnexpectedError(reply) : error;
    }
  }
  const text = isMarkup ? stripMarkup(reply.text) : reply.text;
  return {records: [], text: text.slice(0, MAX_INFO_TEXT_LENGTH)};
}
