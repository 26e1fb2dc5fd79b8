import type {TextObject} from '../../../model/feature';
import {mergeBounds, type Bounds} from '../../../model/geometry';
import {BLOCK_TYPE, OBJECT_BLOCK, OBJECT_TYPE} from '../../formats/tab/mapLayout';
import type {GeometryParts} from '../../geometry/parts';
import {ByteWriter, CHUNK_BYTES} from '../ByteWriter';
import type {TextEncoderFunction} from '../encodings';
import type {ExportFeature, ExportJob} from '../ExportJob';
import {classifyFeature, type ObjectKind} from '../mapinfo/objects';
import {createClauseLookup} from '../mapinfo/styleClauses';
import {BLOCK_SIZE, BlockAllocator, BlockChain, type Block, type IndexEntry} from './blocks';
import {writeCollection, writeMultipoint, writePolyline, writeRegion} from './multipartObjects';
import type {Grid, ObjectContext, WrittenObject} from './ObjectContext';
import {writePoint, writeText} from './pointObjects';
import {writeSpatialIndex} from './spatialIndex';
import {ToolRegistry} from './ToolRegistry';

export const MAP_HEADER_BYTES = 2 * BLOCK_SIZE;

/** The largest object of each kind, with its type and id. */
const MAX_OBJECT_BYTES = {
  point: 26,
  text: 53,
  polyline: 75,
  region: 75,
  multipoint: 87,
  collection: 66,
};
/** The header counts points, lines, regions and texts. */
const COUNT_INDEXES = {point: 0, multipoint: 0, polyline: 1, region: 2, collection: 2, text: 3};

/** What the `.map` header, the `.id` and the `.tab` need, known only after the last object. */
export interface MapContents {
  idBytes: Uint8Array;
  indexRoot: IndexEntry | null;
  indexDepth: number;
  objectCounts: number[];
  maxCoordinateBytes: number;
  toolCounts: number[];
  toolBlocks: BlockChain;
  /** The oldest file version that has every object type in use. */
  version: number;
}

/** An object block that is being filled, with the coordinates of its objects. */
class ObjectBlock {
  readonly coordinates: BlockChain;
  private readonly block: Block;
  private position = OBJECT_BLOCK.size;
  private bounds: Bounds | null = null;

  constructor(allocator: BlockAllocator) {
    this.block = allocator.allocate(BLOCK_TYPE.object);
    this.coordinates = new BlockChain(allocator, BLOCK_TYPE.coordinate);
  }

  hasRoom(length: number): boolean {
    return this.position + length <= BLOCK_SIZE;
  }

  /** Returns the object's address. */
  append({type, bounds}: WrittenObject, id: number, body: Uint8Array): number {
    const {view, bytes, address} = this.block;
    const start = this.position;
    view.setUint8(start, type);
    view.setInt32(start + 1, id, true);
    bytes.set(body, start + 5);
    this.position += 5 + body.length;
    this.bounds = mergeBounds(this.bounds, bounds);
    return address + start;
  }

  close(): IndexEntry {
    const {view, address} = this.block;
    const bounds = this.bounds as Bounds;
    view.setInt16(OBJECT_BLOCK.dataLength, this.position - OBJECT_BLOCK.size, true);
    view.setInt32(OBJECT_BLOCK.center, (bounds[0] + bounds[2]) / 2, true);
    view.setInt32(OBJECT_BLOCK.center + 4, (bounds[1] + bounds[3]) / 2, true);
    view.setInt32(OBJECT_BLOCK.firstCoordinateBlock, this.coordinates.firstAddress, true);
    view.setInt32(OBJECT_BLOCK.lastCoordinateBlock, this.coordinates.lastAddress, true);
    return {bounds, address};
  }
}

function writeObject(
  context: ObjectContext,
  feature: ExportFeature,
  kind: Exclude<ObjectKind, 'none'>,
  parts: GeometryParts,
): WrittenObject {
  switch (kind) {
    case 'point':
      return writePoint(context, parts.points[0]);
    case 'text':
      return writeText(context, parts.points[0], feature.textObject as TextObject);
    case 'multipoint':
      return writeMultipoint(context, parts);
    case 'polyline':
      return writePolyline(context, parts);
    case 'region':
      return writeRegion(context, parts);
    case 'collection':
      return writeCollection(context, parts);
  }
}

function getObjectVersion(type: number): number {
  const firstTypes = [
    [OBJECT_TYPE.region800, 800],
    [OBJECT_TYPE.multipoint, 650],
    [OBJECT_TYPE.region450, 450],
  ];
  return firstTypes.find(([firstType]) => type >= firstType)?.[1] ?? 300;
}

/** Yields the blocks of a `.map` that follow its header. */
export function* writeMapBlocks(
  job: ExportJob,
  grid: Grid,
  encode: TextEncoderFunction,
): Generator<Uint8Array, MapContents> {
  const allocator = new BlockAllocator(MAP_HEADER_BYTES);
  const tools = new ToolRegistry();
  const getClauses = createClauseLookup(job.defaultStyle);
  const [output, object, ids] = [new ByteWriter(), new ByteWriter(), new ByteWriter()];
  const closedBlocks: IndexEntry[] = [];
  const totals = {objectCounts: [0, 0, 0, 0], maxCoordinateBytes: 0, version: 300};
  let block: ObjectBlock | null = null;
  let rowNumber = 0;

  function closeBlock(closing: ObjectBlock | null): void {
    if (closing) {
      closedBlocks.push(closing.close());
    }
    allocator.takeBlocks().forEach(bytes => output.writeBytes(bytes));
  }

  for (const feature of job.readFeatures('geometry')) {
    rowNumber++;
    const {kind, parts} = classifyFeature(feature);
    if (kind === 'none') {
      ids.writeInt32(0);
      continue;
    }
    if (!block?.hasRoom(MAX_OBJECT_BYTES[kind])) {
      closeBlock(block);
      block = new ObjectBlock(allocator);
    }
    const {coordinates} = block;
    const previousLength = coordinates.dataLength;
    const context = {object, coordinates, grid, tools, encode, clauses: getClauses(feature.style)};
    const written = writeObject(context, feature, kind, parts);
    ids.writeInt32(block.append(written, rowNumber, object.takeBytes()));
    totals.objectCounts[COUNT_INDEXES[kind]]++;
    totals.maxCoordinateBytes = Math.max(
      totals.maxCoordinateBytes,
      coordinates.dataLength - previousLength,
    );
    totals.version = Math.max(totals.version, getObjectVersion(written.type));
    if (output.length >= CHUNK_BYTES) {
      yield output.takeBytes();
    }
  }
  closeBlock(block);
  const {root, depth} = writeSpatialIndex(allocator, closedBlocks);
  const toolBlocks = tools.writeBlocks(allocator, encode);
  closeBlock(null);
  yield output.takeBytes();
  return {
    ...totals,
    version: Math.max(totals.version, tools.hasPointWidthPen() ? 450 : 300),
    idBytes: ids.takeBytes(),
    indexRoot: root,
    indexDepth: depth,
    toolCounts: tools.getCounts(),
    toolBlocks,
  };
}
