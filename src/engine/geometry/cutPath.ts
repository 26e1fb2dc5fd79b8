import type {Position} from '../../model/geometry';
import {isSamePosition, removeRepeatedPositions} from './parts';
import {listSegments, type SegmentIndex} from './SegmentIndex';
import {
  classifyContact,
  findCrossingFraction,
  getSegmentBounds,
  interpolateSegment,
} from './segments';

/** Cuts `path` wherever a segment of `cutter` meets it at one point. Pieces keep its direction. */
export function cutPath(path: Position[], cutter: SegmentIndex): Position[][] {
  const vertices = removeRepeatedPositions(path);
  const coordinates = listSegments([vertices]);
  const pieces: Position[][] = [];
  let piece = [vertices[0]];
  const extendPiece = (position: Position) => {
    if (!isSamePosition(piece[piece.length - 1], position)) {
      piece.push(position);
    }
  };
  for (let segment = 0; segment < vertices.length - 1; segment++) {
    const fractions = cutter
      .search(getSegmentBounds(coordinates, segment))
      .filter(other => classifyContact(coordinates, segment, cutter.coordinates, other) !== 'none')
      .map(other => findCrossingFraction(coordinates, segment, cutter.coordinates, other))
      .filter(fraction => !Number.isNaN(fraction))
      .sort((first, second) => first - second);
    for (const fraction of fractions) {
      extendPiece(
        fraction === 1 ? vertices[segment + 1] : interpolateSegment(coordinates, segment, fraction),
      );
      if (piece.length > 1) {
        pieces.push(piece);
        piece = [piece[piece.length - 1]];
      }
    }
    extendPiece(vertices[segment + 1]);
  }
  return piece.length > 1 ? [...pieces, piece] : pieces;
}
