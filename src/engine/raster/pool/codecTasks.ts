import {getErrorMessage} from '../../../model/errors/AppError';
import {
  decodeTiffBlock,
  halveTiffBlock,
  subsampleTiffBlock,
} from '../../formats/geotiff/blockDecoder';
import {decodeTile, encodeTile} from '../pyramid/tileCodec';

/** The work that codec workers take: bytes and plain options in, a new typed array out. */
const CODEC_TASKS = {
  decodeTiffBlock,
  subsampleTiffBlock,
  halveTiffBlock,
  decodeTile,
  encodeTile,
};

export type CodecTaskName = keyof typeof CODEC_TASKS;
export type CodecOptions<Name extends CodecTaskName> = Parameters<(typeof CODEC_TASKS)[Name]>[1];
export type CodecResult<Name extends CodecTaskName> = Awaited<
  ReturnType<(typeof CODEC_TASKS)[Name]>
>;

export interface CodecTask {
  name: CodecTaskName;
  bytes: Uint8Array;
  options: unknown;
}

/** A batch of tasks. Their bytes are views of `buffer`. */
export interface CodecRequest {
  id: number;
  tasks: CodecTask[];
  buffer: Uint8Array;
}

export type CodecOutcome = {result: ArrayBufferView} | {errorMessage: string};

export interface CodecResponse {
  id: number;
  /** In the order of the request's tasks. */
  outcomes: CodecOutcome[];
  /** That of the request. */
  buffer: Uint8Array;
}

export async function executeCodecTask({name, bytes, options}: CodecTask): Promise<CodecOutcome> {
  try {
    return {result: await CODEC_TASKS[name](bytes, options as never)};
  } catch (error) {
    return {errorMessage: getErrorMessage(error)};
  }
}
