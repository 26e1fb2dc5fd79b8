import {fromByteArray} from 'base64-js';
import type {Engine} from '../bridge/EngineClient';
import {createId} from '../model/createId';
import {deserializeError, type AppError} from '../model/errors/AppError';
import type {ErrorCode} from '../model/errors/codes';
import {createServerError} from '../model/online/problems';
import {getHost, getOrigin} from '../model/online/url';
import {TEMPORARY_DIRECTORY} from '../model/paths';
import {explainReply, type ReplyFile} from '../model/protocol/online';
import type {FileSystem} from '../services/fileSystem';
import {sendRequest, type HttpRequest} from './http';
import {inspectImageBytes} from './imageBytes';

const MAX_EXPLAINED_BYTES = 64 * 1024;
const NO_CONTENT = 204;
const NOT_FOUND = 404;
const CODES_BY_STATUS: Record<number, ErrorCode> = {
  401: 'accessRefused',
  403: 'accessRefused',
  429: 'serverBusy',
};

/** Sends requests and turns each kind of failed reply into an error that names its cause. */
export class ServiceClient {
  constructor(readonly engine: Engine, private readonly files: FileSystem) {}

  async fetchBytes(request: HttpRequest): Promise<Uint8Array> {
    const {status, bytes, url} = await sendRequest(request);
    const host = getHost(request.url);
    if (request.authorization && getOrigin(url) !== getOrigin(request.url)) {
      throw createServerError('connectionRedirected', host, {target: getOrigin(url)});
    }
    if (status < 200 || status >= 300) {
      throw await this.explainStatus(status, bytes, host);
    }
    return bytes;
  }

  /** Resolves to null where the server has no image. */
  async fetchImage(request: HttpRequest): Promise<Uint8Array | null> {
    const {status, bytes} = await sendRequest(request);
    const host = getHost(request.url);
    if (status === NOT_FOUND || status === NO_CONTENT) {
      return null;
    }
    if (status >= 300) {
      throw await this.explainStatus(status, bytes, host);
    }
    switch (inspectImageBytes(bytes)) {
      case 'complete':
        return bytes;
      case 'cutOff':
        throw createServerError('replyCutOff', host);
      case 'notImage':
        throw (await this.explainBody(bytes, host)) ?? createServerError('replyUnexpected', host);
    }
  }

  /** Saves the reply for the engine. The file lasts until `removeFile` or the next start-up. */
  async fetchFile(request: HttpRequest): Promise<ReplyFile> {
    const bytes = await this.fetchBytes(request);
    const path = `${TEMPORARY_DIRECTORY}/${createId()}`;
    await this.files.makeDirectory(TEMPORARY_DIRECTORY);
    await this.files.writeBase64(path, fromByteArray(bytes));
    return {path, host: getHost(request.url)};
  }

  removeFile(file: ReplyFile): Promise<void> {
    return this.files.remove(file.path);
  }

  /** Passes the saved reply to `read`, and removes it afterwards. */
  async readReply<Result>(
    request: HttpRequest,
    read: (file: ReplyFile) => Promise<Result>,
  ): Promise<Result> {
    const file = await this.fetchFile(request);
    try {
      return await read(file);
    } finally {
      await this.removeFile(file);
    }
  }

  private async explainStatus(status: number, bytes: Uint8Array, host: string): Promise<AppError> {
    if (status in CODES_BY_STATUS) {
      return createServerError(CODES_BY_STATUS[status], host, {status});
    }
    const failure = await this.explainBody(bytes, host);
    return failure?.code === 'serviceException' || failure?.code === 'queryRejected'
      ? failure
      : createServerError(status === NOT_FOUND ? 'addressNotFound' : 'serverError', host, {status});
  }

  private async explainBody(bytes: Uint8Array, host: string): Promise<AppError | null> {
    const base64 = fromByteArray(bytes.subarray(0, MAX_EXPLAINED_BYTES));
    const failure = await this.engine.call(explainReply, {base64, host});
    return failure && deserializeError(failure);
  }
}
