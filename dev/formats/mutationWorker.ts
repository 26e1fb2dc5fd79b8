/** The child process of `dev/tools/mutateFiles.ts`: it answers each request with one reply. */
import '../jest/workerGlobals';
import {readFileSync} from 'node:fs';

import {createMemorySource} from '../../src/engine/io/ByteSource';
import {provideRasterAssets} from '../../src/engine/raster/rasterAssets';
import {getErrorMessage} from '../../src/model/errors/AppError';
import {checkMutation, readDatasets, type DatasetSummary} from './checkMutation';
import {readDirectoryFiles} from './memoryFiles';

/** The files of `directory` whose names start with `prefix`. */
export interface Dataset {
  directory: string;
  prefix: string;
}

export interface MutationRequest {
  dataset: Dataset;
  /** Null reads the undamaged dataset. */
  seed: number | null;
}

export interface MutationReply {
  format: string | null;
  problem: string | null;
  peakMegabytes: number;
}

const datasets = new Map<string, {files: Record<string, Uint8Array>; summary: DatasetSummary}>();

provideRasterAssets({
  openAsset: name =>
    createMemorySource(
      name,
      readFileSync(require.resolve('@cornerstonejs/codec-openjpeg/decodewasm')),
    ),
});

async function runRequest({
  dataset: {directory, prefix},
  seed,
}: MutationRequest): Promise<Omit<MutationReply, 'peakMegabytes'>> {
  let dataset = datasets.get(`${directory}/${prefix}`);
  if (!dataset) {
    const files = readDirectoryFiles(directory, prefix);
    delete files['expected.json'];
    dataset = {files, summary: await readDatasets(files)};
    datasets.set(`${directory}/${prefix}`, dataset);
  }
  const {files, summary} = dataset;
  return {
    format: summary.format,
    problem: seed === null ? null : await checkMutation(files, summary, seed),
  };
}

process.on('message', async (request: MutationRequest) => {
  const outcome = await runRequest(request).catch(error => ({
    format: null,
    problem: getErrorMessage(error),
  }));
  const reply: MutationReply = {...outcome, peakMegabytes: process.resourceUsage().maxRSS / 1024};
  process.send?.(reply);
});
process.send?.('ready');
