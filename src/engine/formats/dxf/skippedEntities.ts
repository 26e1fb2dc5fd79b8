import type {DxfBlock, DxfDrawing} from './dxfDrawing';
import {GROUP, type DxfEntity} from './DxfEntity';
import {hasBlockContent, MULTILEADER_TYPES} from './dxfMultiLeader';

/** The types that become features. */
const READ_TYPES = new Set([
  ...['POINT', 'LINE', 'LWPOLYLINE', 'POLYLINE', 'MLINE', 'LEADER', 'DIMENSION', 'INSERT'],
  ...['CIRCLE', 'ARC', 'ELLIPSE', 'SPLINE', 'HELIX', 'HATCH', 'SOLID', 'TRACE', '3DFACE'],
  ...['TEXT', 'MTEXT', 'ATTRIB', 'ATTDEF', ...MULTILEADER_TYPES],
]);
/** Aids of the CAD program that are no part of what is drawn. */
const AUXILIARY_TYPES = new Set(['VIEWPORT', 'WIPEOUT', 'LIGHT', 'XLINE', 'RAY']);
const MAX_LISTED_TYPE_COUNT = 10;

function getSkippedType(entity: DxfEntity): string | null {
  if (MULTILEADER_TYPES.includes(entity.type) && hasBlockContent(entity)) {
    return `${entity.type} BLOCK`;
  }
  return READ_TYPES.has(entity.type) || AUXILIARY_TYPES.has(entity.type) ? null : entity.type;
}

/** Lists what is not read, such as `3DSOLID (2), IMAGE (1)`. An inserted block counts once. */
export function describeSkippedEntities({entities, blocks}: DxfDrawing): string {
  const countsByType = new Map<string, number>();
  // Iteration also visits the blocks that are added meanwhile.
  const containers = new Set<Pick<DxfBlock, 'entities'>>([{entities}]);
  for (const container of containers) {
    for (const entity of container.entities) {
      const type = getSkippedType(entity);
      const block =
        entity.type === 'INSERT' && blocks.get(entity.getText(GROUP.name).toUpperCase());
      if (type) {
        countsByType.set(type, (countsByType.get(type) ?? 0) + 1);
      } else if (block) {
        containers.add(block);
      }
    }
  }
  return [...countsByType]
    .slice(0, MAX_LISTED_TYPE_COUNT)
    .map(([type, count]) => `${type} (${count})`)
    .join(', ');
}
