/** Entry point of a codec worker. */
import {getErrorMessage} from '../../../model/errors/AppError';
import {releaseBytes} from '../../io/releaseBytes';
import {executeCodecTask, type CodecRequest, type CodecResponse} from './codecTasks';

function respond(response: CodecResponse, transfer: Transferable[] = []): void {
  self.postMessage(response, {transfer});
}

self.onmessage = ({data: request}: MessageEvent<CodecRequest>) => {
  executeCodecTask(request)
    .then(
      result => respond({id: request.id, result}, [result.buffer as ArrayBuffer]),
      error => respond({id: request.id, errorMessage: getErrorMessage(error)}),
    )
    .finally(() => releaseBytes(request.bytes));
};
