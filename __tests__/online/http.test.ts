import {startLoopbackServer} from '../../dev/servers/loopbackServer';
import {waitUntil} from '../../e2e/support/waitUntil';
import {NETWORK_TIMEOUT_MS} from '../../src/model/limits';
import {MAX_REQUESTS_PER_SERVER} from '../../src/model/online/limits';
import {sendRequest} from '../../src/online/http';

const withholdReply = () => new Promise(() => {});

let server;

beforeEach(async () => {
  server = await startLoopbackServer(withholdReply);
});

afterEach(() => {
  jest.useRealTimers();
  return server.close();
});

test('a server that does not answer times out after 30 s', async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  const outcome = sendRequest({url: server.url}).catch(error => error);
  await jest.advanceTimersByTimeAsync(NETWORK_TIMEOUT_MS);
  expect(await outcome).toMatchObject({code: 'serverTimeout', parameters: {seconds: 30}});
});

test('requests beyond the limit wait, and are never sent when cancelled', async () => {
  const controller = new AbortController();
  const requests = Array.from({length: 10}, () =>
    sendRequest({url: server.url, signal: controller.signal}),
  );
  await waitUntil(() => expect(server.requests).toHaveLength(MAX_REQUESTS_PER_SERVER));
  controller.abort();
  await Promise.allSettled(requests);
  server.handler = () => ({});
  await sendRequest({url: server.url});
  expect(server.requests).toHaveLength(MAX_REQUESTS_PER_SERVER + 1);
});

test('a dropped connection is unreachable, and its error holds no credentials', async () => {
  server.handler = (_request, response) => new Promise(() => response.destroy());
  const error = await sendRequest({
    url: `${server.url}/?key=SECRET`,
    authorization: 'Basic SECRET',
  }).catch(cause => cause);
  expect(error.code).toBe('serverUnreachable');
  expect(JSON.stringify([error, error.stack])).not.toContain('SECRET');
});

test('a reply shorter than its declared length is cut off', async () => {
  server.handler = (_request, response) => {
    response.writeHead(200, {'Content-Length': 100}).write('half', () => response.destroy());
    return withholdReply();
  };
  await expect(sendRequest({url: server.url})).rejects.toMatchObject({code: 'replyCutOff'});
});
