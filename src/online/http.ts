import axios, {isAxiosError} from 'axios';
import {startActiveTimeout} from '../model/activeTime';
import {createCancellation, type AppError} from '../model/errors/AppError';
import {NETWORK_TIMEOUT_MS} from '../model/limits';
import {MAX_REPLY_BYTES, MAX_REQUESTS_PER_SERVER} from '../model/online/limits';
import {createServerError} from '../model/online/problems';
import {getHost, getOrigin} from '../model/online/url';
import {RequestQueue} from './RequestQueue';

export interface HttpRequest {
  url: string;
  /** Makes the request a POST of this JSON. */
  body?: object;
  /** Android, iOS and browsers all drop this header on a redirect to another origin. */
  authorization?: string;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  bytes: Uint8Array;
  /** Differs from the request's after a redirect. */
  url: string;
}

const queuesByOrigin = new Map<string, RequestQueue>();

/** Never rethrows an axios error, since that holds the request's headers. */
async function sendNow({url, body, authorization, signal}: HttpRequest): Promise<HttpResponse> {
  const host = getHost(url);
  const controller = new AbortController();
  let abortCause: AppError | null = null;
  let hasReceivedBytes = false;
  function abortRequest(cause: AppError): void {
    abortCause ??= cause;
    controller.abort();
  }
  const cancelRequest = () => abortRequest(createCancellation());
  signal?.addEventListener('abort', cancelRequest);
  if (signal?.aborted) {
    cancelRequest();
  }
  // The timeout of axios covers the whole call on Android but only idle time on iOS.
  const cancelTimeout = startActiveTimeout(
    () =>
      abortRequest(createServerError('serverTimeout', host, {seconds: NETWORK_TIMEOUT_MS / 1000})),
    NETWORK_TIMEOUT_MS,
  );
  try {
    const response = await axios.request<ArrayBuffer>({
      url,
      method: body ? 'POST' : 'GET',
      data: body,
      headers: {Accept: '*/*', Authorization: authorization},
      responseType: 'arraybuffer',
      validateStatus: null,
      withCredentials: false,
      signal: controller.signal,
      onDownloadProgress({loaded, total = 0}) {
        hasReceivedBytes ||= loaded > 0;
        if (Math.max(loaded, total) > MAX_REPLY_BYTES) {
          abortRequest(createServerError('replyTooLarge', host, {limit: MAX_REPLY_BYTES}));
        }
      },
    });
    const {status, data, request} = response;
    return {status, bytes: new Uint8Array(data ?? 0), url: request?.responseURL || url};
  } catch (error) {
    const isCutOff = hasReceivedBytes || (isAxiosError(error) && Boolean(error.response?.status));
    throw abortCause ?? createServerError(isCutOff ? 'replyCutOff' : 'serverUnreachable', host);
  } finally {
    cancelTimeout();
    signal?.removeEventListener('abort', cancelRequest);
  }
}

/** Resolves for any status. Each server has its own queue, so a slow one delays no other. */
export function sendRequest(request: HttpRequest): Promise<HttpResponse> {
  const origin = getOrigin(request.url);
  const queue = queuesByOrigin.get(origin) ?? new RequestQueue(MAX_REQUESTS_PER_SERVER);
  queuesByOrigin.set(origin, queue);
  return queue.run(() => sendNow(request), request.signal);
}
