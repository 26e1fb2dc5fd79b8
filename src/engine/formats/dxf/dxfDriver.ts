import type {TextObject} from '../../../model/feature';
import type {Geometry, Position} from '../../../model/geometry';
import {getLines, getPoints, getPolygons} from '../../../model/geometryParts';
import {recordOmission} from '../../../model/omissions';
import {mapPositions} from '../../../model/projections/transform';
import type {ByteSource} from '../../io/ByteSource';
import {createNoFeaturesError, toFileError} from '../common/errors';
import {assertFieldCount, makeNamesUnique} from '../common/fields';
import {readPrjFile} from '../common/prjFile';
import {scanEncodingOnce, scanOnce} from '../common/scanOnce';
import {getBaseName, getExtension, openEntry} from '../common/siblings';
import type {FormatDriver, SourceFeature} from '../driver';
import {getDxfEncoding, readDxfDrawing, type DxfDrawing} from './dxfDrawing';
import {GROUP, type DxfEntity} from './DxfEntity';
import {ColorStyles} from './dxfStyles';
import {decodeDxfText, type TextFrame} from './dxfText';
import {EntityExpander, type DrawnItem} from './EntityExpander';
import {SkippedEntities} from './SkippedEntities';

const FIELD_NAMES = ['Layer', 'Entity', 'Block', 'Text'];

interface DxfDataset {
  drawing: DxfDrawing;
  /** The attribute tags of the inserted blocks, each of which is a field. */
  tags: string[];
  styles: ColorStyles;
  isSwapped: boolean;
}

interface DxfScan {
  tags: string[];
  entityCount: number;
  /** See `SkippedEntities.formatCounts`. */
  skippedCounts: string;
  definitionRecordCount: number;
}

export const dxfDriver: FormatDriver = {
  format: 'DXF',

  identify: name => getExtension(name) === '.dxf',

  async open(name, files, options) {
    const source = openEntry(name, files);
    const encoding =
      options.encoding ?? scanEncodingOnce(files, name, () => getDxfEncoding(source));
    const {tags, entityCount, skippedCounts, definitionRecordCount} = scanOnce(
      files,
      [name, 'schema', encoding],
      () => scanDxf(source, encoding),
    );
    const styles = new ColorStyles();
    const isSwapped = options.swapAxes ?? false;
    return [
      {
        kind: 'vector',
        name: getBaseName(name),
        crs: readPrjFile(name, files).crs,
        fields: makeNamesUnique(
          [...FIELD_NAMES, ...tags].map(fieldName => ({
            name: fieldName,
            type: 'char',
            width: null,
          })),
        ),
        encoding,
        metadata: recordOmission('skippedEntities', skippedCounts),
        estimatedCount: entityCount,
        *readFeatures({withAttributes}) {
          try {
            const drawing = readDxfDrawing(source, encoding, {
              maxRecordCount: definitionRecordCount,
            });
            yield* readFeatures({drawing, tags, styles, isSwapped}, withAttributes);
          } catch (error) {
            throw toFileError(error, source.name);
          }
        },
      },
    ];
  },
};

function scanDxf(source: ByteSource, encoding: string): DxfScan {
  const tags = new Set<string>();
  const skippedEntities = new SkippedEntities();
  let entityCount = 0;
  const {blocks, definitionRecordCount} = readDxfDrawing(source, encoding, {
    onEntity(entity) {
      entityCount++;
      skippedEntities.addEntity(entity);
      readBlockAttributes(entity).forEach((_value, tag) => tags.add(tag));
      assertFieldCount(FIELD_NAMES.length + tags.size, source.name);
    },
  });
  if (entityCount === 0) {
    throw createNoFeaturesError(source.name);
  }
  skippedEntities.addInsertedBlocks(blocks);
  return {
    tags: [...tags],
    entityCount,
    skippedCounts: skippedEntities.formatCounts(),
    definitionRecordCount,
  };
}

function readBlockAttributes(entity: DxfEntity): Map<string, string> {
  const attributes = entity.type === 'INSERT' ? entity.children : [];
  return new Map(
    attributes.map(attribute => [
      decodeDxfText(attribute.getText(GROUP.name)),
      decodeDxfText(attribute.getText(GROUP.text)),
    ]),
  );
}

function* readFeatures(
  {drawing, tags, styles, isSwapped}: DxfDataset,
  withAttributes: boolean,
): Generator<SourceFeature> {
  const expander = new EntityExpander(
    drawing,
    isSwapped ? ([x, y, z]) => [y, x, z] : position => position,
  );
  for (const entity of drawing.readEntities()) {
    for (const item of expander.expandEntity(entity)) {
      const {content} = item;
      const isText = 'text' in content;
      yield {
        geometry: dropZeroHeights(
          isText ? {type: 'Point', coordinates: content.points[0]} : content,
        ),
        values: withAttributes ? getValues(entity, item, tags) : [],
        style: styles.getStyle(item.color),
        textObject: isText ? createTextObject(content) : undefined,
      };
    }
  }
}

function getValues(
  topEntity: DxfEntity,
  {entity, content, layer}: DrawnItem,
  tags: string[],
): (string | null)[] {
  const attributes = readBlockAttributes(topEntity);
  return [
    decodeDxfText(layer),
    entity.type,
    topEntity.type === 'INSERT' ? decodeDxfText(topEntity.getText(GROUP.name)) : null,
    'text' in content ? content.text : null,
    ...tags.map(tag => attributes.get(tag) ?? null),
  ];
}

function createTextObject({text, points: [anchor, ahead, above]}: TextFrame): TextObject {
  const angle = (Math.atan2(ahead[1] - anchor[1], ahead[0] - anchor[0]) * 180) / Math.PI;
  // Far from the origin, differences of coordinates carry rounding noise.
  const roundValue = (value: number) => Number(value.toFixed(6));
  return {
    text,
    angle: roundValue(angle),
    height: roundValue(Math.hypot(above[0] - anchor[0], above[1] - anchor[1])),
  };
}

/** Every DXF point has a Z; a shape that lies at zero is two-dimensional. */
function dropZeroHeights(geometry: Geometry): Geometry {
  const paths: Position[][] = [
    getPoints(geometry),
    ...getLines(geometry),
    ...getPolygons(geometry).flat(),
  ];
  const hasHeight = paths.some(path => path.some(position => position[2] !== 0));
  return hasHeight ? geometry : mapPositions(geometry, ([x, y]) => [x, y]);
}
