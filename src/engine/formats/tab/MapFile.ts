import {AppError, getErrorMessage} from '../../../model/errors/AppError';
import type {ByteSource} from '../../io/ByteSource';
import {hasFlag} from '../common/binary';
import {createRecordError, toFileError} from '../common/errors';
import type {MapInfoObject} from '../mapinfo/shapes';
import {BlockCursor, PageCache} from './BlockCursor';
import type {MapHeader} from './mapHeader';
import {BLOCK_TYPE, DELETED_OBJECT_FLAG, OBJECT_TYPE} from './mapLayout';
import {readCollection, readMultipoint, readSectionedObject} from './multipartObjects';
import {type PackedObject, readPackedSectionedObject} from './packedObjects';
import {
  readArc,
  readBoxShape,
  readCustomSymbol,
  readFontSymbol,
  readLine,
  readSymbol,
  readText,
  type ObjectContext,
} from './simpleObjects';
import {ToolTable} from './ToolTable';

type ObjectReader<Result = MapInfoObject> = (context: ObjectContext, type: number) => Result;

const OBJECT_READERS = new Map<number, ObjectReader>([
  [OBJECT_TYPE.symbol, readSymbol],
  [OBJECT_TYPE.fontSymbol, readFontSymbol],
  [OBJECT_TYPE.customSymbol, readCustomSymbol],
  [OBJECT_TYPE.line, readLine],
  [OBJECT_TYPE.arc, readArc],
  [OBJECT_TYPE.text, readText],
  [OBJECT_TYPE.rectangle, readBoxShape],
  [OBJECT_TYPE.roundedRectangle, readBoxShape],
  [OBJECT_TYPE.ellipse, readBoxShape],
  [OBJECT_TYPE.polyline, readSectionedObject],
  [OBJECT_TYPE.multiPolyline, readSectionedObject],
  [OBJECT_TYPE.multiPolyline450, readSectionedObject],
  [OBJECT_TYPE.multiPolyline800, readSectionedObject],
  [OBJECT_TYPE.region, readSectionedObject],
  [OBJECT_TYPE.region450, readSectionedObject],
  [OBJECT_TYPE.region800, readSectionedObject],
  [OBJECT_TYPE.multipoint, readMultipoint],
  [OBJECT_TYPE.multipoint800, readMultipoint],
  [OBJECT_TYPE.collection, readCollection],
  [OBJECT_TYPE.collection800, readCollection],
]);

const NO_OBJECT: MapInfoObject = {geometry: null, clauses: {}};

/** One pass over the objects of a `.map`. It caches pages of the file, so do not keep it. */
export class MapFile {
  private readonly name: string;
  private readonly context: ObjectContext;

  constructor(source: ByteSource, header: MapHeader, decode: (bytes: Uint8Array) => string) {
    const cache = new PageCache(source, header.blockSize);
    const toolCursor = new BlockCursor(cache, header, BLOCK_TYPE.tool);
    this.name = source.name;
    try {
      if (header.firstToolBlock !== 0) {
        toolCursor.seek(header.firstToolBlock);
      }
      this.context = {
        object: new BlockCursor(cache, header, BLOCK_TYPE.object),
        coordinates: new BlockCursor(cache, header, BLOCK_TYPE.coordinate),
        tools: new ToolTable(toolCursor, decode),
        header,
        decode,
      };
    } catch (error) {
      throw toFileError(error, source.name);
    }
  }

  /** @param address From the `.id` file; 0 for a row without an object. */
  readObject(address: number, recordNumber: number): MapInfoObject {
    return this.readRecord(address, recordNumber, readSectionedObject);
  }

  /** Like `readObject`, but the geometry may be packed, and is then valid until the next call. */
  readPackedObject(address: number, recordNumber: number): PackedObject {
    return this.readRecord(address, recordNumber, readPackedSectionedObject);
  }

  private readRecord<Result>(
    address: number,
    recordNumber: number,
    readSectioned: ObjectReader<Result>,
  ): Result | MapInfoObject {
    try {
      return address === 0 ? NO_OBJECT : this.parseObject(address, recordNumber, readSectioned);
    } catch (error) {
      throw error instanceof AppError
        ? error
        : createRecordError(this.name, recordNumber, getErrorMessage(error));
    }
  }

  private parseObject<Result>(
    address: number,
    recordNumber: number,
    readSectioned: ObjectReader<Result>,
  ): Result | MapInfoObject {
    const {object} = this.context;
    object.seek(address);
    const code = object.readUint8();
    const id = object.readInt32();
    if (code === 0 || hasFlag(id, DELETED_OBJECT_FLAG)) {
      return NO_OBJECT;
    }
    if (id !== recordNumber) {
      throw new RangeError(`the .id file points at object ${id}`);
    }
    object.isCompressed = !OBJECT_READERS.has(code);
    const type = object.isCompressed ? code + 1 : code;
    const readObject = OBJECT_READERS.get(type);
    if (!readObject) {
      throw new RangeError(`unknown object type ${code}`);
    }
    return readObject === readSectionedObject
      ? readSectioned(this.context, type)
      : readObject(this.context, type);
  }
}
