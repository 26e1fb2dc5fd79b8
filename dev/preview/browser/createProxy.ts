import {decodeMessage, encodeMessage, type RemoteResponse} from '../protocol';
import type {RemoteMethods} from '../server/remoteMethods';

async function callServer(method: string, parameters: unknown[]): Promise<unknown> {
  const body = encodeMessage({method, parameters});
  const httpResponse = await fetch(`/call/${method}`, {method: 'POST', body});
  const response = decodeMessage<RemoteResponse>(await httpResponse.text());
  if ('error' in response) {
    throw new Error(response.error);
  }
  return response.result;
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
