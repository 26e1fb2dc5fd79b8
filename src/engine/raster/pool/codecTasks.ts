import {decodeCompressedBlock, subsampleCompressedBlock} from '../../formats/geotiff/blockSamples';
import {decodeTile, encodeTile} from '../pyramid/tileCodec';

/** The work that codec workers take: bytes and plain options in, a new typed array out. */
export const CODEC_TASKS = {
  decodeCompressedBlock,
  subsampleCompressedBlock,
  decodeTile,
  encodeTile,
};

export type CodecTaskName = keyof typeof CODEC_TASKS;
export type CodecOptions<Name extends CodecTaskName> = Parameters<(typeof CODEC_TASKS)[Name]>[1];
export type CodecResult<Name extends CodecTaskName> = Awaited<
  ReturnType<(typeof CODEC_TASKS)[Name]>
>;

export interface CodecRequest {
  id: number;
  name: CodecTaskName;
  bytes: Uint8Array;
  options: unknown;
}

export type CodecResponse =
  | {id: number; result: ArrayBufferView}
  | {id: number; errorMessage: string};

export function executeCodecTask({
  name,
  bytes,
  options,
}: Omit<CodecRequest, 'id'>): Promise<ArrayBufferView> {
  return CODEC_TASKS[name](bytes, options as never);
}
