import type {Geometry, Position} from '../../../model/geometry';
import {createLineGeometry} from '../common/rings';
import {GROUP, type DxfEntity} from './DxfEntity';
import {createTextFrame, decodeFormattedText, type TextFrame} from './dxfText';

export const MULTILEADER_TYPES = ['MULTILEADER', 'MLEADER'];

/** The sections of a multileader reuse group codes, so each is read between its own markers. */
const SECTION = {contextEnd: 301, leader: 302, leaderEnd: 303, line: 304, lineEnd: 305};
const CONTEXT_GROUP = {textPoint: 12, textDirection: 13, textHeight: 41, hasBlock: 296, text: 304};
const LEADER_GROUP = {landingDirection: 11, landingLength: 40};

/** The groups that describe the text or block at the end of the leaders. */
function getContent(entity: DxfEntity): DxfEntity {
  return entity.cutAt(SECTION.contextEnd).cutAt(SECTION.leader);
}

export function hasBlockContent(entity: DxfEntity): boolean {
  return getContent(entity).getNumber(CONTEXT_GROUP.hasBlock) === 1;
}

/** Returns the leader's lines, which meet where its landing starts, and the landing. */
function traceLeader(leader: DxfEntity): Position[][] {
  const own = leader.cutAt(SECTION.line);
  const junctions = own.getPoints().slice(0, 1);
  const lines = leader
    .splitAt(SECTION.line)
    .map(line => [...line.cutAt(SECTION.lineEnd).getPoints(GROUP.point), ...junctions]);
  const length = own.getNumber(LEADER_GROUP.landingLength);
  const direction = own.getPoint(LEADER_GROUP.landingDirection);
  const landings = junctions
    .filter(() => length !== 0)
    .map(start => [start, start.map((value, axis) => value + direction[axis] * length)]);
  return [...lines, ...landings];
}

function readText(content: DxfEntity): TextFrame | null {
  const text = decodeFormattedText(content.getText(CONTEXT_GROUP.text));
  const [directionX, directionY] = content.getPoint(CONTEXT_GROUP.textDirection);
  return text
    ? createTextFrame(
        text,
        content.getPoint(CONTEXT_GROUP.textPoint),
        Math.atan2(directionY, directionX),
        content.getNumber(CONTEXT_GROUP.textHeight, 1),
      )
    : null;
}

/** Returns the leader lines, without arrowheads, and the text. */
export function drawMultiLeader(entity: DxfEntity): (Geometry | TextFrame)[] {
  const leaders = entity.cutAt(SECTION.contextEnd).splitAt(SECTION.leader);
  const lines = leaders.flatMap(leader => traceLeader(leader.cutAt(SECTION.leaderEnd)));
  return [createLineGeometry(lines), readText(getContent(entity))].filter(item => item !== null);
}
