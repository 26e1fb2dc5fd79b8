import {createCancellation} from '../../model/errors/AppError';
import type {ChunkListener} from './tarFile';

/** An archive is a gzipped tar file of a manifest, then the files of the workspace directory. */
export const ARCHIVE_EXTENSION = 'mensula';
export const ARCHIVE_MIME_TYPE = 'application/octet-stream';
export const MANIFEST_NAME = 'manifest.json';
export const ARCHIVE_FORMAT = 'mensula-workspace';

export interface Manifest {
  format: string;
  name: string;
  /** The id within the paths that the database stores. */
  workspaceId: string;
}

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

export function trackTransfer(
  members: {size: number}[],
  {signal, onProgress}: TransferOptions,
): ChunkListener {
  const totalSize = members.reduce((sum, member) => sum + member.size, 0);
  let copiedSize = 0;
  return byteCount => {
    if (signal?.aborted) {
      throw createCancellation();
    }
    copiedSize += byteCount;
    onProgress?.(copiedSize / totalSize);
  };
}
