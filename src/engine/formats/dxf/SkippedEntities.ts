import type {DxfDrawing} from './dxfDrawing';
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

/** Counts the entities that are not read. */
export class SkippedEntities {
  private readonly countsByType = new Map<string, number>();
  private readonly insertedBlockNames = new Set<string>();

  addEntity(entity: DxfEntity): void {
    const type = getSkippedType(entity);
    if (type) {
      this.countsByType.set(type, (this.countsByType.get(type) ?? 0) + 1);
    } else if (entity.type === 'INSERT') {
      this.insertedBlockNames.add(entity.getText(GROUP.name).toUpperCase());
    }
  }

  /** Adds the entities of each inserted block, once. Call it after the last `addEntity`. */
  addInsertedBlocks(blocks: DxfDrawing['blocks']): void {
    // Iteration also visits the names that are added meanwhile.
    for (const name of this.insertedBlockNames) {
      blocks.get(name)?.entities.forEach(entity => this.addEntity(entity));
    }
  }

  /** Returns a list such as `3DSOLID (2), IMAGE (1)`. */
  formatCounts(): string {
    return [...this.countsByType]
      .slice(0, MAX_LISTED_TYPE_COUNT)
      .map(([type, count]) => `${type} (${count})`)
      .join(', ');
  }
}
