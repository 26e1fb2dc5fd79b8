import {decodeMessage, encodeMessage, type RemoteResponse} from '../protocol';
import type {RemoteMethods} from '../server/remoteMethods';

async function postToServer(url: string, body: string): Promise<unknown> {
  const httpResponse = await fetch(url, {method: 'POST', body});
  const response = decodeMessage<RemoteResponse>(await httpResponse.text());
  if ('error' in response) {
    throw new Error(response.error);
  }
  return response.result;
}

function callServer(method: string, parameters: unknown[]): Promise<unknown> {
  return postToServer(`/call/${method}`, encodeMessage({method, parameters}));
}

/** The text is not put into JSON, whose copies would be garbage that a phone does not make. */
export async function appendBase64OnServer(path: string, base64: string): Promise<void> {
  await postToServer(`/append/${encodeURIComponent(path)}`, base64);
}

/** Returns an object whose `methodNames` call the same methods of the dev server's service. */
export function createProxy<
  Service extends keyof RemoteMethods,
  Method extends keyof RemoteMethods[Service] & string,
>(serviceName: Service, methodNames: Method[]): Pick<RemoteMethods[Service], Method> {
  const entries = methodNames.map(methodName => [
    methodName,
    (...parameters: unknown[]) => callServer(`${serviceName}.${methodName}`, parameters),
  ]);
  return Object.fromEntries(entries);
}
