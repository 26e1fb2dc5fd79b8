import type {Geometry, Position} from '../../../model/geometry';
import {mapPositions} from '../../../model/projections/transform';
import {createCollection, mergeParts} from '../common/rings';
import {MAX_NESTING_DEPTH} from '../common/errors';
import {drawDimension} from './dxfDimension';
import type {DxfBlock, DxfDrawing} from './dxfDrawing';
import {GROUP, type DxfEntity} from './DxfEntity';
import {drawMultiLeader, MULTILEADER_TYPES} from './dxfMultiLeader';
import {readShape} from './dxfShapes';
import {getEntityColor} from './dxfStyles';
import {readTextFrame, type TextFrame} from './dxfText';
import {getInsertTransform, INSERT_GROUP, type Transform} from './dxfTransform';

/** Blocks that insert each other multiply, so what one entity of the drawing becomes is limited. */
const MAX_ENTITY_VERTEX_COUNT = 2_000_000;
/** A drawing may exceed this by one vertex for every `CHARACTERS_PER_VERTEX` of its entities. */
const MAX_DRAWING_VERTEX_COUNT = 40_000_000;
const CHARACTERS_PER_VERTEX = 4;
/** Visiting an entity takes about as long as this many vertices. */
const ENTITY_COST = 10;

const TEXT_TYPES = ['TEXT', 'MTEXT', 'ATTRIB', 'ATTDEF'];
/** Entities of a block on this layer take the layer of the insertion. */
const INHERITING_LAYER = '0';

/** One future feature, in world coordinates. */
export interface DrawnItem {
  entity: DxfEntity;
  content: Geometry | TextFrame;
  layer: string;
  color: number;
}

interface Placement {
  transform: Transform;
  layer: string;
  color: number;
  /** The blocks being expanded, outermost first. */
  blocks: DxfBlock[];
}

/** Turns entities into geometry and text, expanding blocks. Its methods throw RangeError. */
export class EntityExpander {
  private entityBudget = 0;
  private drawingBudget = MAX_DRAWING_VERTEX_COUNT;

  constructor(private readonly drawing: DxfDrawing, private readonly worldTransform: Transform) {}

  expandEntity(entity: DxfEntity): DrawnItem[] {
    this.entityBudget = MAX_ENTITY_VERTEX_COUNT;
    this.drawingBudget += entity.textLength / CHARACTERS_PER_VERTEX;
    return this.expand(entity, {
      transform: this.worldTransform,
      layer: INHERITING_LAYER,
      color: 0,
      blocks: [],
    });
  }

  private countVertices(vertexCount: number): void {
    this.entityBudget -= vertexCount;
    this.drawingBudget -= vertexCount;
    if (this.entityBudget < 0 || this.drawingBudget < 0) {
      throw new RangeError('its blocks and curves expand to too many vertices');
    }
  }

  private expand(entity: DxfEntity, parent: Placement): DrawnItem[] {
    this.countVertices(ENTITY_COST);
    const ownLayer = entity.getText(GROUP.layer) || INHERITING_LAYER;
    const layer = ownLayer === INHERITING_LAYER ? parent.layer : ownLayer;
    const placement = {
      ...parent,
      layer,
      color: getEntityColor(entity, this.drawing.layerColors.get(layer), parent.color),
    };
    if (entity.type === 'INSERT') {
      return this.expandInsert(entity, placement);
    }
    if (entity.type === 'DIMENSION') {
      const block = this.findBlock(entity, placement);
      return block
        ? this.expandBlock(block, placement)
        : drawDimension(entity).map(content => this.placeContent(entity, content, placement));
    }
    if (MULTILEADER_TYPES.includes(entity.type)) {
      return drawMultiLeader(entity).map(content => this.placeContent(entity, content, placement));
    }
    const content = TEXT_TYPES.includes(entity.type) ? readTextFrame(entity) : readShape(entity);
    return content ? [this.placeContent(entity, content, placement)] : [];
  }

  private placeContent(
    entity: DxfEntity,
    content: Geometry | TextFrame,
    {transform, layer, color}: Placement,
  ): DrawnItem {
    const convertPosition = (position: Position) => {
      this.countVertices(1);
      const converted = transform(position);
      if (!converted.every(Number.isFinite)) {
        throw new RangeError(`a ${entity.type} has a coordinate that is not finite`);
      }
      return converted;
    };
    const placed =
      'text' in content
        ? {...content, points: content.points.map(convertPosition)}
        : mapPositions(content, convertPosition);
    return {entity, content: placed, layer, color};
  }

  /** A block that inserts itself is not expanded again. */
  private findBlock(entity: DxfEntity, {blocks}: Placement): DxfBlock | undefined {
    const block = this.drawing.blocks.get(entity.getText(GROUP.name).toUpperCase());
    if (blocks.length > MAX_NESTING_DEPTH) {
      throw new RangeError(`its blocks nest deeper than ${MAX_NESTING_DEPTH} levels`);
    }
    return block && !blocks.includes(block) ? block : undefined;
  }

  private expandBlock(block: DxfBlock, placement: Placement): DrawnItem[] {
    const inner = {...placement, blocks: [...placement.blocks, block]};
    // An attribute definition is a template; the insertion has the values.
    return block.entities.flatMap(entity =>
      entity.type === 'ATTDEF' ? [] : this.expand(entity, inner),
    );
  }

  private expandInsert(insert: DxfEntity, placement: Placement): DrawnItem[] {
    const block = this.findBlock(insert, placement);
    const columnCount = Math.max(1, insert.getNumber(INSERT_GROUP.columnCount));
    const cellCount = block
      ? columnCount * Math.max(1, insert.getNumber(INSERT_GROUP.rowCount))
      : 0;
    this.countVertices(cellCount * ENTITY_COST);
    const cells = Array.from({length: cellCount}, (_, cell) =>
      block
        ? this.expandCell(
            insert,
            block,
            [cell % columnCount, Math.floor(cell / columnCount)],
            placement,
          )
        : [],
    );
    return [
      ...cells.flat(),
      ...insert.children.flatMap(attribute => this.expand(attribute, placement)),
    ];
  }

  /** The shapes of a block become one item; each text stays its own. */
  private expandCell(
    insert: DxfEntity,
    block: DxfBlock,
    [column, row]: number[],
    placement: Placement,
  ): DrawnItem[] {
    const toContainer = getInsertTransform(insert, block.basePoint, column, row);
    const items = this.expandBlock(block, {
      ...placement,
      transform: position => placement.transform(toContainer(position)),
    });
    const shapes = items.flatMap(({content}) => {
      if ('text' in content) {
        return [];
      }
      return content.type === 'GeometryCollection' ? content.geometries : [content];
    });
    const content = shapes.length === 1 ? shapes[0] : mergeParts(createCollection(shapes));
    const texts = items.filter(item => 'text' in item.content);
    return content
      ? [{entity: insert, content, layer: placement.layer, color: placement.color}, ...texts]
      : texts;
  }
}
