/** Entry point of a codec worker. */
import {executeCodecTask, type CodecRequest, type CodecResponse} from './codecTasks';

self.onmessage = async ({data: {id, tasks, buffer}}: MessageEvent<CodecRequest>) => {
  const outcomes = await Promise.all(tasks.map(executeCodecTask));
  const response: CodecResponse = {id, outcomes, buffer};
  const resultBuffers = outcomes.flatMap(outcome =>
    'result' in outcome ? [outcome.result.buffer as ArrayBuffer] : [],
  );
  self.postMessage(response, {transfer: [...resultBuffers, buffer.buffer as ArrayBuffer]});
};
